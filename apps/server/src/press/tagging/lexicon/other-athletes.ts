import type { CueWords } from "./cue-words";

const worldwide = `
  alaphilippe alcaraz antetokounmpo antonelli anthony_joshua ayuso aryna badosa bagnaia bezzecchi
  biles usain_bolt bortoleto bottas bublik canelo carapaz cavendish charles_leclerc chet_holmgren
  christian_horner colapinto curry grigor djokovic doncic jack_draper duplantis kevin_durant antoine_dupont embiid
  evenepoel federer fernando_alonso taylor_fritz froome tyson_fury gasly gasquet gauff gilgeous hadjar
  hamilton harden hulkenberg ingebrigtsen jokic jorge_martin khabib kipchoge kipyegon kobe_bryant
  kyrgios lando leclerc lebron ledecky littler lyles mahomes makhachev marc_marquez alex_marquez
  leon_marchand mayweather mcgregor mcilroy mcintosh medvedev michael_jordan monfils musetti nadal
  ngannou norris ocon ohtani pacquiao pedro_acosta pegula phelps piastri pidcock pinot
  pogacar poatan popovici quartararo raducanu ricciardo riner roglic rublev casper_ruud rybakina sabalenka
  carlos_sainz scheffler michael_schumacher mick_schumacher ayrton_senna serena_williams venus_williams sharapova shelton shiffrin
  sinner stokes swiatek tatum tiger_woods tom_brady topuria toto_wolff tsitsipas tsonga tsunoda
  mike_tyson usyk valentino_rossi van_aert der_poel del_toro verstappen vettel vinales vingegaard
  wawrinka wembanyama wemby yastremska zarco zverev andreeva anisimova aliassime minaur cerundolo
  davidovich karabatic gidsel dika_mem campazzo llull hezonja laprovittola satoransky
  hernangomez gasol scariolo chus_mateo penarroya xavi_pascual mirotic ricky_rubio jon_rahm
  lillard rodman tony_parker gobert fournier nkamhoua joel_parra querejeta kevin_punter abrines brizuela
  vesely shengelia clyburn juan_nunez gabriel_deck garuba walter_tavares edy_tavares mouhoudine dyego
  ferrao aleix_gomez ludovic_fabregas emil_nielsen ferran_font parisse dominici ntamack
  jonathan_milan merlier philipsen lipowitz ben_healy arensman wellens kaden_groves mads_pedersen
  ciccone geraint_thomas lance_armstrong paolini madison_keys naomi_osaka mboko bencic kostyuk
  svitolina cobolli holger_rune khachanov tiafoe mensik lehecka boris_becker andy_murray agassi
  mcenroe george_russell albon liam_lawson lance_stroll briatore helmut_marko vasseur
  jack_miller razgatlioglu aldeguer giannantonio morbidelli ogier tanak rovanpera neuville loeb
  hulk_hogan jake_paul jon_jones dana_white manel_kape plessis chimaev poirier shaquille
  caitlin_clark cooper_flagg sha_carri warholm femke_bol`;

/** The big Portuguese clubs field these sports under the football side's name and nicknames. */
const portugal = `
  nuno_dias joao_matos zicky tomas_paco bernardo_paco merlim taynan rafagnin goncalo_portugal
  sokolov chishkala felipe_valerio allan_guilherme ruben_freire pany erick_mendonca cassiano_klein
  gugiel andre_coelho afonso_jesus silvestre_ferreira lucio_rocha higor_de diego_nunes kutchy
  carlos_monteiro raul_moreira peleh diogo_carrera jorge_braz joel_rocha ricardinho fifo janice
  bruno_coelho tiago_brito fabio_cecilio edu_sousa mario_narciso be_martins
  leo_martins jordan_santos
  kiko_costa francisco_costa ricardo_costa martim_costa salvador_salvador thorkelsson natan_suarez jan_gurri edy_silva
  mohamed_aly pedro_portela emil_berlin magnus_andersson jota_gonzalez
  luis_frade iturriza daymaro antonio_areia diogo_rema capdeville alexandre_cavalcanti
  fabio_magalhaes leonel_fernandes thorsteinn stiven_valencia belone rahmel alfredo_quintana
  gilberto_duarte carlos_resende diogo_branquinho ricardo_brandao christian_moga
  edo_bosch edu_castro ricardo_ares paulo_freitas nuno_resende girao xano_edo gonzalo_romero
  rafa_bessa alessandro_verona facundo_navarro facundo_bridge pujadas henrique_magalhaes rampulla
  goncalo_alves di_benedetto helder_nunes xavi_malian ezequiel_mena telmo_pinto edu_lamas manrubia
  lucas_ordonez nil_roca bargallo conti_acevedo diogo_rafael rui_neto reinaldo_ventura
  neemias queta norberto_alves fernando_sa luis_magalhaes mario_gomes travante betinho_gomes
  broussard diogo_ventura miguel_queiroz rafael_lisboa carlos_lisboa diogo_brito diogo_gameiro
  romdhane ruben_prey penicheiro francisco_amarante relvao voytso joana_soeiro eugenio_rodrigues
  marcel_matz joao_coelho hugo_gaspar edson_valencia tiago_violas ivo_casas miguel_maia
  joao_pedrosa hugo_campos galabov pablo_natan
  pichardo isaac_nader dongmo mamona agate salome_afonso nelson_evora liliana_ca fatoumata_diallo
  gerson_balde jessica_inchude rosa_mota domingos_castro samuel_barata mariana_machado
  fernando_pimenta messias_baptista teresa_portela jose_ramalho diogo_ribeiro camila_rebelo
  francisca_martins angelica_andre jorge_fonseca patricia_sampaio telma_monteiro catarina_costa
  rochele barbara_timo vasco_vilaca ricardo_batista maria_tome joao_almeida iuri_leitao
  rui_oliveira ivo_oliveira nelson_oliveira antonio_morgado eulalio nych rafael_reis
  ruben_guerreiro nuno_borges jaime_faria henrique_rocha francisco_cabral gastao_elias
  frederico_silva francisca_jorge matilde_jorge miguel_oliveira felix_da filipe_albuquerque
  armindo_araujo kris_meeke ivan_domingues marcos_freitas tiago_apolonia fu_yu jieni bonvalot
  frederico_morais kikas yolanda_hopkins francisca_veselko gustavo_ribeiro ricardo_melo
  sofia_araujo tomas_appleton simon_mannix filipa_martins gabriel_albuquerque`;

const brazil = `
  joao_fonseca bia_haddad haddad_maia rebeca_andrade rayssa gabriel_medina italo_ferreira
  filipe_toledo yago_dora calderano alison_dos isaquias bernardinho lucarelli
  gabi_guimaraes charles_do alex_pereira drugovich barrichello felipe_massa caio_bonfim yago_dos`;

/** People and teams of other sports. A name that the catalogue or a football club bears is ignored. */
export const otherAthleteCues = {
  otherAthlete: { all: `${worldwide} ${portugal} ${brazil}` },
  otherClub: {
    all: `
      ferrari mclaren mercedes aston_martin red_bull ducati yamaha aprilia ktm pramac sauber
      visma movistar ineos soudal cofidis uae_emirates anicolor efapel decathlon_ag
      lakers celtics knicks warriors clippers mavericks nuggets sixers pistons raptors cavaliers
      grizzlies timberwolves pacers bucks chicago_bulls miami_heat brooklyn_nets houston_rockets
      phoenix_suns okc antonio_spurs trail_blazers sacramento_kings yankees dodgers
      red_sox white_sox astros phillies cubs orioles steelers packers patriots
      cowboys ravens broncos seahawks bengals buccaneers dolphins niners maple_leafs oilers
      baskonia unicaja joventut anadolu_efes valencia_basket obradoiro breogan
      palau_blaugrana el_pozo elpozo palma_futsal jimbee inter_movistar magnus_futsal
      peniscola veszprem kielce fuchse flensburg szeged kolstad melsungen bidasoa ademar_leon
      aguas_santas povoa_ac ovarense galitos esgueira oquei oc_barcelos valongo
      riba_d juventude_pacense sporting_tomar sp_tomar turquel liceo reus_deportiu igualada
      trissino porto_salvo fundao eletrico electrico dos_lombos caxinas nun_alvares
      do_bastardo ala_nun esmoriz sada_cruzeiro praia_clube sesi
      stade_toulousain stade_francais racing_92 section_paloise asm_clermont rct ubb aviron_bayonnais
      castres asbh saracens harlequins leinster hull_kr warrington st_helens leeds_rhinos
      super_giants`,
  },
} satisfies Record<string, CueWords>;
