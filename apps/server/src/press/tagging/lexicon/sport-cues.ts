import type { CueWords } from "./cue-words";
import { footballPeopleCues } from "./football-people";
import { footballCues } from "./football-words";
import { otherAthleteCues } from "./other-athletes";
import { otherSportCues } from "./other-sports";

/** Words for play on the pitch, for who is playing, and for other sports. */
export const sportCues = {
  role: {
    en: "striker* forward winger* midfielder* defender* goalkeeper* keeper captain skipper star back playmaker youngster teenager attacker talent starlet player players",
    es: "delanter* extremo centrocampista mediocentro mediocampista defensa central lateral portero guardameta arquero capitan jugador* futbolista* canterano ariete joya promesa perla",
    pt: "avancado* extremo medio defesa central lateral guarda_redes redes atacante* meia volante zagueiro* goleiro* centroavante capitao jogador* futebolista* craque joia",
    fr: "attaquant* ailier* milieu defenseur* lateral gardien* buteur* capitaine joueur* footballeur* pepite crack espoir",
  },
  match: {
    all: "final finale semifinal* elimin* debut* vs v x",
    en: "win wins won beat beats defeat* draw victory loss lose highlights ratings against face faces host hosts meet meeting semi quarter friendly opener lead",
    es: "gana* vence* vencio derrota* empat* recibe recibir puntos victoria golea* contra ante frente partido* amistoso* jornada triunfo enfrenta* duelo once resumen alineacion* estreno",
    pt: "ganha* vence* derrota* empat* vitoria golea* contra frente diante jogo* partida amistoso* jornada rodada triunfo enfrenta* defronta* duelo escalac* onze* resumo estrei* estreou oitavas quartas",
    fr: "match matchs matches victoire defaite bat battu* nul contre face_a incline pelouse recoit amical amicaux compo* affront* journee s_impose",
  },
  preview: {
    en: "preview prediction predictions to_watch kick_off tv_channel what_time live_stream ahead_of build_up",
    es: "previa horario* donde_ver como_ver que_hora pronostico*",
    pt: "antevisao onde_assistir onde_ver horario* que_horas palpite* lancamento",
    fr: "quelle_chaine quelle_heure avant_match pronostic* streaming diffusion",
  },
  lineup: {
    en: "lineup* line_up line_ups xi xis team_news starting_eleven",
    es: "alineacion* once onces convocatoria convocados lista_de formaciones",
    pt: "escalac* escalad* onze onzes convocados relacionados convocatoria",
    fr: "compo compos composition* onze le_groupe titulaire*",
  },
  result: {
    en: "beat beats beaten win wins won defeat victory draw held thrash* rout highlights ratings result report equalis* comeback",
    es: "gana gano vence vencio derrota empata empato empate golea* victoria triunfo resumen cronica notas remonta* resultado",
    pt: "vence venceu vencem ganha ganhou bate derrota derrotad* empata empatam empatou empate golea* goleia goleiam vitoria triunf* resumo cronica notas atuacoes perde perdeu reviravolta virada melhores_momentos",
    fr: "bat battu* victoire defaite nul incline impose domine ecrase renverse notes resume succes",
  },
  goal: {
    en: "goal goals scorer* scores scored penalt*",
    es: "gol goles golazo penalt*",
    pt: "gol gols golo golos golaco marca marcou bisa* penalt*",
    fr: "but buts penalt*",
  },
  training: {
    en: "training train trains",
    es: "entrenamiento* entrena entreno sesion pretemporada convocatoria",
    pt: "treino* reapresenta* treina treinou treinar convocados convocatoria",
    fr: "entrainement* stage reprise rentree seance des_loges",
  },
  injury: {
    en: "injur* surgery suspen*",
    es: "lesion* quirofano operado baja sancion*",
    pt: "lesao lesoes lesion* cirurgia operado desfalc* castigo suspen*",
    fr: "bless* absent indisponib* positif* forfait suspen*",
  },
  speech: {
    en: "says said insists admits interview explains reveals",
    es: "dice habla entrevista asegura explica* presentacion",
    pt: "diz fala falou afirma elogia* explica* entrevista comenta* analis* revela",
    fr: "confie explique raconte estime evoque reagit entretien interview premiers_mots exprime tacle",
  },
  history: {
    en: "ago anniversary recalls retire*",
    es: "aniversario recuerda cumplen asi_fue retira*",
    pt: "recorda relembr* lembra antigo carreira",
    fr: "souvenir* ancien retraite carriere",
  },
  nationalSide: {
    all: "euro mundial",
    en: "squad international internationals national_team caps world_cup nations qualif* champion champions",
    es: "seleccion* eurocopa convoca* naciones eliminatoria* campeon* copa_del",
    pt: "selecao selecoes selecionad* copa convoca* nacoes eliminatoria* campea* internacional_pelo internacional_pela internacional_por",
    fr: "selection* equipe_de coupe_du nations qualif* eliminatoire* can",
  },
  youth: {
    all: "u_15 u_16 u_17 u_18 u_19 u_20 u_21 u_23 sub youth",
    en: "academy under_17 under_18 under_19 under_20 under_21 under_23",
    es: "juvenil* filial cadete* castilla atletic",
    pt: "juniores juvenis iniciados copinha revelacao equipa_b",
    fr: "espoirs gambardella reserve",
  },
  women: {
    all: "women womens wsl nwsl uwcl wafcon",
    en: "woman lionesses ladies female girls she her lioness matildas uswnt mum pregnan*",
    es: "femenin* femeni femenil jugadora* portera capitana entrenadora seleccionadora liga_f mujeres la_centrocampista la_futbolista la_internacional chicas la_guardameta nueva_guardameta la_defensora la_atacante la_capitana la_extremo una_centrocampista cedida fichada goleadora canterana la_reina reinas",
    pt: "feminin* jogadora* goleira zagueira treinadora selecionadora liga_bpi navegadoras brabas palestrinas sereias mulheres leoas encarnadas a_avancada a_futebolista a_internacional a_media convocadas internacional_portuguesa internacional_brasileira internacional_espanhola avancada_de media_de media_portuguesa a_atleta a_atacante a_guarda a_meia capita emprestada arbitra artilheira campeas nomeadas",
    fr: "feminin* dames joueuse* footballeuse* bleues lyonnaises parisiennes fenottes attaquante* gardienne defenseure defenseuse* laterale arkema la_milieu l_internationale buteuse* selectionneuse entraineure pretee",
  },
  womansName: {
    all: `aitana alessia alexandra alexia amandine ana andreia aurelie batlle beatriz beth bonmati
      camille carolina caroline cata catarina chloe claudia daniela diani elisa ella ellie emma
      eugenie gabby gabriela guijarro hannah hegerberg ines irene jenni jessica joana julie
      katoto keira kerolin kika laia lauren leah lucia lucy mapi mariana marta martina matilde
      megan olivia ona pajor paralluelo patri paula pauline putellas salma sara sarah sofia
      tatiana vicky wendie wiegman abby adriana aggie alice aline alisha alyssa amanda amel
      amelie amy angela anna ariana athenea barbara barbra bia bruna caitlin carla carlota
      christine cristiana cristina debinha delphine diana eleanor elena emily erin esmee esther
      eva ewa fran_kirby francisca frida gabi geyse griedge hayley helena inma irina isabel
      ivana jana jennifer jill joanna karchaoui katie kadidiatou kenza khadija khadijah kirsty
      laura laurina leticia lindsey lineth lorena luana ludmila mackenzie madalena magui mallory
      margarida mariona mayra megane melissa melvine michelle millie monica naomi natalia nerea
      niamh nikita olga patricia pernille rachel rafaela raquel rebecca rita sakina sam_kerr
      sandra selma sheila silvia sophia sophie stina sydney tabitha tamires telma teresa vanessa
      vania vivianne yasmim kayla mathilde viviane`,
  },
  ...footballCues,
  ...footballPeopleCues,
  ...otherSportCues,
  ...otherAthleteCues,
} satisfies Record<string, CueWords>;
