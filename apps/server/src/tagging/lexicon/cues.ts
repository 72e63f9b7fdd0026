import { addTo } from "../multimap";
import type { Word } from "../words";

/**
 * Words of like meaning in the four languages, folded, so that what the classifiers learn from one
 * holds for all. `fich*` is any word that starts so, and `a_b` is two words in a row.
 */
const cueTable = {
  market: `transfer transfers transfert* transferi* transfere* mercato mercado fichaje* traspas*
    gossip rumour* rumor* rumeur* window deadline_day contratac* recrutement recruitment`,
  move: `sign signs signed signing signings join joins joining swoop snap_up land lands move moves
    switch ficha fichar* fichado ficho firma firmar incorpora* refuerz* refuerc* contrata contratar
    contratou contratado reforc* assina* assinou ruma rumar rumo signe signer recrue* recrute
    recruter recrutent engage engager rejoin* rejoindre debarqu* renfort* enrol* attirer s_offre
    nuevo_jugador novo_jogador`,
  loan: `loan loans loaned cesion* cedid* cede ceder emprest* pret prete preter prets`,
  pursuit: `interest* interes* interet* target* linked eye eyes eyeing keen chase chasing pursu*
    monitor* want wants race_for pretend* sondag* sonda tantea* objetivo alvo alvos mira radar
    cobic* cible* piste* viseur convoit* courtis* pense penserait vise lorgne* dossier quiere quer
    veut voudrait suitor* approach* enquir* associado na_lista`,
  deal: `bid bids offer* oferta* ofrec* oferec* propost* propuesta* offre offres fee deal deals
    agree* acuerdo acordo accord talks negoti* negoci* medical reconocimiento exames visite_medicale
    clause clausula* price precio preco prix cerrad* cierra fecha fechad* acerta* boucl* operacion`,
  exit: `leave leaves leaving exit departure* sell sells selling sale sold release* salida* salir
    sale marcha deja venta* vende* vendid* saida* sair deixa* venda* rescin* depart departs partir
    quitte* vente* vendre vendu* libere* resili* adios adeus despede despide free_agent`,
  future: `future futuro avenir destino destination stay stays quedar* queda fica ficar rester reste`,
  nearing: `close_to close_on closing set_to set_for verge cerca_de a_un perto_de a_caminho iminente
    inminente imminent* proche vers passe_de official oficial* officiel* officialis* confirm*`,
  money: `€ £ $ million* millon* milho* milhao euros kilos`,
  renewal: `renew* extend* extension* new_contract new_deal renov* renuev* amplia* blinda*
    prolong* rempil* contrat_pro contrat_professionnel contrato_profissional`,
  staff: `coach coaches manager managers boss managerial sacked sack appoint* entrenador* tecnico
    tecnicos banquillo dt treinador* mister adjunto entraineur* selectionneur selecionador
    seleccionador adjoint banc president* chairman owner* director directeur diretor dirigente* ceo
    agent agente empresario referee arbitr* pundit legend leyenda lenda legende consultant`,
  ownership: `takeover rachat racheter actionnaire* investor* investisseur* stake dncg sponsor*`,
  role: `striker* forward winger* midfielder* defender* goalkeeper* keeper captain skipper star
    back playmaker youngster teenager player players delantero* extremo centrocampista mediocentro
    mediocampista defensa central lateral portero guardameta arquero capitan jugador* futbolista*
    canterano ariete avancado* medio defesa guarda_redes redes atacante* meia volante zagueiro*
    goleiro* centroavante capitao jogador* futebolista* craque attaquant* ailier* milieu defenseur*
    gardien* buteur* capitaine joueur* footballeur* pepite`,
  match: `win wins won beat beats defeat* draw victory loss lose highlights ratings vs v against
    face faces host hosts gana* vence* venceu derrota* empat* victoria golea* contra ante frente
    partido* amistoso* jornada vitoria triunfo jogo* enfrenta* defronta* recebe duelo x diante
    escalac* onze resumo resumen match matchs matches victoire defaite bat battu* nul contre face_a
    amical amicaux compo* final finale semi semifinal* elimin* debut* estreia*`,
  goal: `goal goals scorer* scores scored gol goles gols golo golos golaco golazo but buts penalt*`,
  injury: `injur* lesion* lesao lesoes bless* surgery cirurgia operado forfait baja suspen*`,
  speech: `says said insists admits interview dice habla entrevista asegura diz fala afirma elogia*
    explica* declara* confie explique raconte estime evoque reagit presenta* apresenta*`,
  nationalSide: `squad international internationals national_team caps world_cup euro seleccion*
    selecao selecoes selec* mundial copa_do eurocopa convoca* equipe_de coupe_du nations nacoes
    naciones qualif* eliminatoria* campeon* campea* champion champions`,
  youth: `youth academy under_17 under_18 under_19 under_20 under_21 under_23 u sub juvenil* filial
    cadete* juniores juvenis iniciados copinha revelacao espoirs gambardella equipa_b reserve
    castilla atletic`,
  women: `women womens woman wsl nwsl lionesses ladies female girls she her femenin* femeni femenil
    feminin* jugadora* jogadora* joueuse* footballeuse* bleues lyonnaises parisiennes fenottes
    delantera portera capitana entrenadora seleccionadora avancada goleira
    zagueira treinadora attaquante gardienne defenseure internationale laterale liga_f arkema
    liga_bpi navegadoras brabas palestrinas sereias mulheres mujeres la_centrocampista
    la_futbolista la_internacional a_internacional la_milieu`,
  womanPlayer: `alexia putellas aitana bonmati vicky paralluelo salma pajor mapi cata patri guijarro
    pina batlle ona caroline hansen jenni hermoso athenea linda_caicedo kika nazareth wiegman russo
    williamson lucy chloe lauren kerr hegerberg wendie amandine eugenie katoto diani diacre marta
    jessica ana maria laia claudia irene carolina beatriz sofia sara sarah emma ella hannah romeu`,
  football: `football futbol futebol foot soccer fifa uefa premier_league laliga la_liga ligue_1
    ligue_2 l_1 l_2 serie_a bundesliga champions_league des_champions brasileirao libertadores
    i_liga ii_liga efl fa_cup var cbf lfp rfef`,
  otherSport: `rugby top_14 pro_d xv cricket wicket* innings bowler batter odi ashes hundred
    tennis tenis wimbledon roland atp wta us_open golf golfe pga ryder nba nfl nhl mlb basket*
    baloncesto basquet* euroliga euroleague euroligue acb endesa palau asvel jeep_elite handball
    balonmano andebol handebol asobal hand hockey hoquei futsal futbol_sala volley* volei* voleibol
    formula formule f_1 gp grand_prix motogp moto nascar rally rallye rali ferrari mercedes mclaren
    pilot* piloto* cycli* ciclis* etape etapa peloton pelotao volta_a vuelta_a tour_de giro boxing
    boxe boxeo boxer ufc mma heavyweight snooker darts racing_tips racecourse jockey horse stakes
    athletics athletisme atletismo marat* marathon natation natacao natacion swim* judo
    surf ski biathlon olympic* olimpic* jo padel canoagem triatlo super_league netball
    beach_soccer de_praia alero poste pivot quarterback pilier talonneur demi_de troisieme_ligne`,
  otherAthlete: `verstappen hamilton norris piastri leclerc vettel sainz antonelli quartararo
    djokovic nadal federer alcaraz sinner sabalenka swiatek raducanu mcilroy scheffler lebron lakers
    celtics warriors knicks doncic wembanyama pogacar vingegaard froome pinot alaphilippe littler
    fury usyk mcgregor baskonia unicaja joventut`,
} as const;

export type Cue = keyof typeof cueTable;

const SHORTEST_STEM = 4;
const byWord = new Map<string, Cue[]>();
const byStem = new Map<string, Cue[]>();
const pairOpeners = new Set<string>();
for (const [cue, list] of Object.entries(cueTable) as [Cue, string][]) {
  for (const entry of list.split(/\s+/)) {
    if (entry.endsWith("*")) addTo(byStem, entry.slice(0, -1), cue);
    else addTo(byWord, entry, cue);
    if (entry.includes("_")) pairOpeners.add(entry.slice(0, entry.indexOf("_")));
  }
}
const stemOpeners = new Set([...byStem.keys()].map((stem) => stem.slice(0, SHORTEST_STEM)));

function cuesAt({ key }: Word, next: Word | undefined): Cue[] {
  const cues = [...(byWord.get(key) ?? [])];
  if (next && pairOpeners.has(key)) cues.push(...(byWord.get(`${key}_${next.key}`) ?? []));
  if (!stemOpeners.has(key.slice(0, SHORTEST_STEM))) return cues;
  for (let length = SHORTEST_STEM; length <= key.length; length++) {
    cues.push(...(byStem.get(key.slice(0, length)) ?? []));
  }
  return cues;
}

/** The cues that start at each word. */
export function cuesOf(words: readonly Word[]): Cue[][] {
  return words.map((word, index) => cuesAt(word, words[index + 1]));
}
