import type { CueWords } from "./cue-words";

export const footballCues = {
  /** The game and its competitions. */
  football: {
    all: `football futbol futebol foot soccer fifa uefa premier_league laliga la_liga ligue_1
      ligue_2 l_1 l_2 serie_a serie_b bundesliga champions_league des_champions brasileirao
      libertadores i_liga ii_liga liga_europa conference efl fa_cup mls var cbf fff lfp rfef
      ballon_d balon_de mercato europa_league eredivisie league_one league_two conmebol
      sudamericana sul_americana dncg carabao wsl concacaf youth_league fifpro wafcon nwsl
      usmnt uswnt figc golden_boy`,
    en: "footballer* spfl non_league national_league scottish_premiership",
    es: "futbolist* primera_federacion segunda_division hypermotion liga_mx liga_profesional afa",
    pt: `futebolist* liga_3 liga_2 liga_portugal liga_revelacao liga_bpi liga_conferencia
      fpf  liga_principal meu_super primeira_liga segunda_liga bola_de copa_do
      paulistao serie_c liga_record liga_saudita liga_inglesa liga_espanhola liga_italiana
      liga_francesa liga_turca copinha`,
    fr: "footballeur* national_2 national_3",
  },
  /** What football has and the indoor sports of the same clubs lack. */
  turf: {
    all: "hat_trick euro_2025 euro_2028 mundial_2026 mundial_2030",
    en: `striker* midfielder* winger* centre_back full_back goalkeeper* offside clean_sheet
      stoppage_time free_kick header dugout matchday`,
    es: `delanter* centrocampista* mediocentro* mediocampista* mediapunta ariete cesped estadio
      corner banquillo pichichi zaguero* carrilero volante arquero clausula
      bernabeu camp_nou metropolitano mestalla valdebebas masia filial atletic castilla traspaso`,
    pt: `avancado avancados avancada medio medios centrocampista defesa_central defesa_direito
      defesa_esquerdo de_lanca dianteiro trinco zagueir* volante atacante* centroavante meia_atacante
      meio_campo relvado* relva gramado* estadio* onze sad saf clausula olheiro* videoarbitr*
      impedimento escanteio cabeceamento descontos acrescimos compensacao balneario
      alvalade seixal olival alcochete jamor maracana equipa_b sub_23 emprestimo emprestado
      cedencia arbitragem distrital benfica_b sporting_b porto_b braga_b revelacao
      titularidade baliza pre_eliminatoria golaco expuls* de_cabeca lateral_direito lateral_esquerdo`,
    fr: `attaquant* milieu_de defenseur* buteur* pelouse hors_jeu corner coup_franc
      des_princes velodrome`,
  },
  /** A club's politics and business, which belong to its football side. */
  boardroom: {
    all: "adidas nike",
    en: "chairman owner owners takeover sponsor* supporters tickets kit kits",
    es: "presidente presidencia elecciones socios junta directiva patrocin* entradas camiseta aficion",
    pt: `presidente presidencia eleic* eleitoral candidat* socios adeptos claque* torcida torcedor*
      assembleia patrocin* bilhete* ingressos camisola* equipamento comentador* cmtv btv comunicado`,
    fr: "president actionnaire* sponsor* supporters ultras billets maillot",
  },
  /** Any team game. General news has none of these. */
  game: {
    en: "club clubs team league season fans referee* match game",
    es: "club clubes equipo liga temporada arbitr* plantilla vestuario",
    pt: "clube clubes equipa time liga campeonato epoca adeptos arbitr* plantel elenco jogos desportiv*",
    fr: "club clubs equipe ligue saison championnat supporters arbitr* effectif vestiaire",
  },
  /** Football clubs that are too small for a catalogue, and would leave their news without a sign. */
  smallClub: {
    all: `mafra amarante fafe varzim trofense sanjoanense lourosa lusitania paredes marco_09
      anadia covilha caldas amora lusitano santarem louletano olhanense beira_mar salgueiros
      tirsense vilaverdense lank leca vianense limianos braganca mirandela camacha machico fatima_sad
      marinhense peniche alcains sintrense barreirense moncarapachense serpa elvas
      rebordosa cinfaes gondomar_sc damaiense valadares albergaria racing_power`,
  },
  /** News that is no sport at all. */
  offPitch: {
    all: `trump putin biden zelensky netanyahu hamas gaza netflix iphone google nasa oscars grammy*
      bitcoin tesla whatsapp chatgpt taylor_swift kardashian euromil* eurovis* big_brother`,
    en: `album singer actor actress film movie novel museum minister* parliament senat* congress
      government election* voters brexit shares stocks inflation tax economy scientist* climate
      murder* troops earthquake smartphone app royal hotel* restaurant* wildfire* celebrit* lottery
      recipe* mortgage* airline* tourist* labour tory tories republican* democrat* horoscope`,
    es: `album cantante actor actriz pelicula cine museo ministr* parlamento senad* congreso gobierno
      diputad* ibex inflacion impuesto* economia cientific* asesin* ejercito terremoto hotel*
      restaurante* incendio* loteria receta* hipoteca* turista* turismo psoe vox alcalde* influencer
      presentador* horoscopo vivienda* bomberos concierto*`,
    pt: `album cantor* ator atriz filme cinema ministr* parlamento senad* congresso governo deputad*
      dow_jones ibovespa inflacao imposto* economia cientist* homicid* exercito sismo hotel hoteis
      restaurante* incendio* fogos bombeiro* autarquic* autarca* legislativas presidenciais ps psd
      cds pcp bloco_de partido partidos andre_ventura bolsonaro lula stf influencer
      apresentador* novela bebe gravida gravidez namorad* casamento biquini concerto*
      turista* turismo habitacao sns ipma meteorolog* temperaturas totoloto mega_sena loteria
      greve combustiveis despiste atropel* imigra* tarifas reality`,
    fr: `album chanteu* chanson acteur actrice film cinema roman musee ministre* parlement senat*
      gouvernement depute* cac_40 inflation impot* scientifique* meurtre* seisme hotel* restaurant*
      incendie* pompiers loto recette* touriste* municipales macron influenceu* horoscope concert
      concerts meteo canicule`,
  },
} satisfies Record<string, CueWords>;
