import type { CueWords } from "./cue-words";

/** The words of other sports. */
export const otherSportCues = {
  /** Sports, their competitions and terms that football never uses. */
  otherSport: {
    all: `rugby cricket tennis tenis tenista* wimbledon roland_garros atp wta itf us_open golf pga
      ryder nba nfl nhl mlb basket* basquet* eurobasket euroliga euroleague euroligue eurocup
      hockey futsal volley* volei* f_1 f_2 f_3 grand_prix motogp moto_gp moto_2 moto_3 nascar ufc mma
      judo surf ski padel baseball wnba ncaa epcr fiba ehf ihf fih fivb cev wse uci fia indycar wrc wec wwe
      lpga badminton snowboard* triathlon paralymp* eurovolley masters_1000 grand_slam superbike*
      formula_1 formula_2 formula_3 formula_e karate taekwondo kickbox* jiu_jitsu muay_thai bmx
      skate skating squash snooker curling dakar ironman motocross karting kart rallycross
      world_athletics world_aquatics diamond_league tour_de beach_soccer sand_series cs_go pickleball lacrosse
      bodyboard* kitesurf* windsurf* world_tour esports super_bowl indian_wells cincinnati_open
      flushing_meadows all_blacks springboks wallabies harlem_globetrotters paddock peloton`,
    en: `wicket* innings bowler bowlers batter batters batting batsman odi t_20 cycling cyclist*
      boxing boxer boxers heavyweight darts racecourse jockey horse horses filly gelding athletics
      swimmer* swimming netball softball quarterback six_nations bowling_attack all_rounder
      test_series test_match test_captain the_hundred county_championship scrum* fly_half lineout
      touchdown* linebacker wide_receiver running_back tight_end cornerback pitcher pitchers homer
      homers home_run shortstop outfielder bullpen inning birdie* bogey* putt solheim qualifying_lap
      gymnast* rowing title_fight welterweight middleweight featherweight bantamweight cruiserweight
      flyweight undercard racing_tips cricketer* golfer* commonwealth_games davis_cup grands_prix
      group_one formula_one straight_sets point_guard rebounds three_pointer stanley_cup flag_football college_football
      american_football fantasy_points fall_camp offensive_coordinator defensive_coordinator winter_olympics
      sprinter* decathl* heptathl* pole_vault wrestl* handball_team nine_darter`,
    es: `baloncesto acb liga_endesa balonmano asobal futbol_sala futbol_playa futbol_americano lnfs
      piloto pilotos ciclis* boxeo boxeador* pugil* atletismo natacion nadador* alero ala_pivot
      vi_naciones seis_naciones canasta* rebotes basquetbol waterpolo voleibol golfista* escuderia*
      motociclismo automovilismo turismo_carretera gran_premio rally patines ok_liga beisbol
      piraguis* gimnasta* esgrima ajedrez regata* remero* triatl* esqui* halterofil* hipica turf
      hipodromo copa_davis freestyle contrarreloj maillot handbol rugbier* los_pumas las_leonas
      pertiga velocista* marchador* parrilla_de monoplaza* ala_cierre peso_pesado`,
    pt: `andebol* handebol* hoquei hoquista* patins patinagem patinador* piloto pilotos rali ralis
      rally ciclis* pelotao boxe pugilis* atletismo natacao nadador* canoagem canoista* triatl* duatlo
      futebol_praia de_praia futebol_americano basquetebol* voleibol* raguebi rugbi judoca* surfista* surfe
      golfe golfista* ginasta* ginastica automobilismo motociclismo motonautica camisola_amarela
      velejador* regata* remador* esgrima* esgrimista* xadrez xadrezista* hipismo equestre dardos
      bilhar halterofil* paralimp* paraolimp* skatista* mesatenista* lutador* karateca* corfebol
      polo_aquatico aguas_abertas desportos_aquaticos contrarrelogio grande_premio
      base_norte base_internacional base_portugues base_de o_base base_espanhol base_brasileiro poste_norte poste_de extremo_poste
      ressaltos rebotes cesto cestos cesta cestinha ala_pivo ponteira oposto_de
      oposto_brasileiro distribuidor* libero_de zona_4 superliga_feminina superliga_masculina nbb
      liga_placard liga_europeia liga_una liga_solverde elite_cup taca_continental supertaca_iberica
      taca_iberica proliga liga_diamante golden_cat rinque stick stickada
      pavilhao pavilhoes dragao_arena multiusos estafeta* velocista* fundista* maratonista* marchador*
      saltador* lancador* triplo_salto corta_mato meia_maratona metros_livres metros_costas
      metros_brucos metros_mariposa metros_estilos metros_barreiras metros_obstaculos brucos mariposa
      btt velodromo monolugar* escuderia treinos_livres stock_car cinturao octogono nocaute
      taca_davis quadro_principal singulares challenger raquete* tiro_com carabina
      herois_do ala_brasileiro ala_portugues ala_internacional o_fixo fixo_de o_pivo pivo_de
      o_pivot pivot_de o_universal ponta_esquerdo k_1 k_2 k_4 jogos_mundiais
      comite_olimpico primeira_linha sete_metros main_round divisao_b hugo_dos extremo_norte
      taca_challenge ronda_principal joaquim_agostinho boccia goalball surdolimp* pentatl* trampoli*
      acrobatica alpinista* beisebol criquete hipico teqball futevolei kempo luta_livre lutas_amadoras
      summer_league duplo_duplo triplo_duplo tie_break`,
    fr: `top_14 pro_d xv federale asvel jeep_elite betclic_elite pro_a pro_b handball hand formule_1
      formule_2 formule_e pilote pilotes rallye* cycli* boxe boxeu* athletisme natation biathl* voile
      escalade patinage talonneur demi_de troisieme_ligne deuxieme_ligne rugbym* ovalie melee
      ouvreur lnr ffr lnb lnh starligue handballeu* basketteu* volleyeu* meneur_americain ecurie_de
      coureur* grand_chelem maillot_jaune judoka* nageu* skieu* escrime* perchiste golfeu* hippi*
      quinte navigateur* vendee_globe salary_cap six_nations coupe_davis rebonds
      monoplace* tennisman aviron petanque sprinteu* slalom football_americain`,
  },
  /** Positions that are other words in football, such as the goalpost, until someone signs one. */
  courtRole: {
    en: "guard lock prop hooker flanker",
    es: "escolta pivot",
    pt: "poste pivo pivot fixo oposto oposta libero",
    fr: "pivot pilier interieur",
  },
  /** Commoner in other sports, but not unknown in football. */
  podium: {
    all: `open gp mvp all_star giro vuelta sprint ranking km kg indoor pole moto motos masters major
      sets tour final_four doping trail slam circuit* pivot olimpico olimpicos olimpica olympic olympics olympiques`,
    en: `medal* gold bronze silver athlete* metres race races racing lap laps podium driver* rider*
      seed seeded bout fight fighter knockout ring runs tries try ashes marathon
      lightweight super_league franchise draft yards court stakes test tests prix engine`,
    es: `medalla* oro bronce plata atleta* metros carrera podio etapa vueltas palau triples escolta
      parquet pista pabellon combate velada raqueta maraton seccion secciones cuarto anotador
      franquicia draft prueba pruebas motor coche`,
    pt: `medalh* ouro bronze prata metros corrida* podio etapa etapas modalidade modalidades pista
      combate combates prova_de maratona mundiais europeus nacionais_de masculin* parciais parcial
      triplos quadra ginasio dupla pares recorde_nacional recorde_mundial quilometros geral meta
      vela remo seccao poste pivo fixo oposto libero cinco_inicial ensaio ensaios
      grelha carro motor cabeca_de numero_um atletas norte_americano norte_americana ala
      ponta_esquerda ponta_direita negra corredor corredores fuga classica ronda_de segunda_ronda
      primeira_ronda terceira_ronda tiro escalada cavaleiro lobos luso lusos lusa lusas periodo`,
    fr: `medaill* bronze athlete* metres course courses podium etape combat ring parquet panier*
      meneur interieur pilier trois_quarts essai essais jo mondiaux ecurie franchise draft moteur
      tournoi dauphine marathon manche manches`,
  },
} satisfies Record<string, CueWords>;
