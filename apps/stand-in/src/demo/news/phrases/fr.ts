import { FEMININE_CLUBS, type Phrasebook, type Preposition } from "./phrasebook";

const wordings: Phrasebook["wordings"] = {
  preview: {
    titles: `{club} - {other} : les compos probables et les clés du match
      {coach} réclame de l'intensité {to club} contre {the other}
      {the club} compte sur {surname} face {to other}
      {club} - {other} : les trois duels à suivre
      Un vrai test pour {the other} sur la pelouse {of club}`,
    leads: `{the club} reçoit {the other} {competition}, avec {player} comme principal atout.
      {the other} se déplace sur le terrain {of club} {competition} et devra surveiller {player}.
      {coach} hésite encore sur son onze avant le match {of club} contre {the other} {competition}.`,
    followUps: `« Nous les respectons, mais nous sommes chez nous », a prévenu l'entraîneur.
      La bataille du milieu devrait donner le ton.
      Le stade affichera complet.`,
  },
  lineups: {
    titles: `{surname} titulaire avec {the club} contre {the other}
      Les compos officielles : {the club} en {formation} face {to other}
      {club} : {coach} aligne {surname} contre {the other}`,
    leads: `{player} figure dans le onze {of club} pour affronter {the other} {competition}.
      {coach} organise {the club} en {formation} face {to other}, avec {player} en attaque.`,
    followUps: `Les deux équipes sont à l'échauffement.
      Le coup d'envoi sera donné dans moins d'une heure.`,
  },
  opener: {
    titles: `{surname} ouvre le score pour {the club} contre {the other}
      En direct : {the club} frappe en premier face {to other}
      {surname} marque, {the club} mène contre {the other}`,
    leads: `{player} a ouvert le score pour {the club} contre {the other} à la {minute}e minute.
      {the club} a pris l'avantage face {to other} {competition} grâce à {player}.`,
    followUps: `C'était la première vraie occasion du match.
      {coach} a exulté sur son banc.`,
  },
  win: {
    titles: `{surname} offre la victoire {to club} contre {the other}
      {the club} s'impose {score} face {to other}
      {surname} fait la différence, {the club} bat {the other}
      {the club} fait le métier contre {the other}
      {the other} s'incline face {to club}
      {the club} vient à bout {of other}`,
    leads: `{player} a marqué à la {minute}e minute et {the club} a battu {the other} {score} {competition}.
      {the club} a dominé {the other} ({score}) grâce à un but décisif signé {player}.
      Un but signé {player} a lancé {the club} vers un succès {score} contre {the other} {competition}.`,
    followUps: `Les joueurs ont défendu leur avantage sans trembler.
      {the other} a poussé en fin de match, sans trouver la dernière passe.
      Une victoire de patience plus que de panache.`,
  },
  rout: {
    titles: `{the club} écrase {the other} {score}
      Le festival {of club} contre {the other}
      {the other} coule face {to club}
      {surname} et {the club} corrigent {the other}`,
    leads: `{the club} a surclassé {the other} {score} {competition}, avec {player} parmi les buteurs.
      {the other} n'a pas existé face {to club}, qui l'emporte {score} avec un but signé {player}.`,
    followUps: `{coach} a salué le meilleur match de la saison.
      L'addition aurait pu être plus lourde encore.
      Le suspense n'a pas duré.`,
  },
  lateWin: {
    titles: `{surname} délivre {the club} sur le fil contre {the other}
      {the club} fait craquer {the other} en fin de match
      {the club} arrache la victoire face {to other}
      {surname}, héros tardif {of club}`,
    leads: `{player} a marqué dans les dernières minutes le but du {score} pour {the club} contre {the other} {competition}.
      {the other} tenait le nul quand {player} a offert la victoire {to club} ({score}).`,
    followUps: `Tout le banc a couru célébrer le but.
      « Cette équipe y croit toujours », a savouré {coach}.`,
  },
  comeback: {
    titles: `{the club} renverse {the other} ({score})
      {surname} conclut la remontée {of club} face {to other}
      {the other} gâche son avance contre {the club}
      {the club} s'en sort au caractère contre {the other}`,
    leads: `{the club} a renversé {the other} {score} {competition}, {player} inscrivant le but décisif.
      {the other} avait ouvert le score, mais {player} a fait basculer le match pour {the club} à la {minute}e minute.`,
    followUps: `{coach} a salué le sang-froid de ses joueurs.
      Le match n'a plus changé de camp.`,
  },
  brace: {
    titles: `{surname} voit double, {the club} bat {the other}
      Un doublé pour {surname} et {the club} domine {the other}
      {the other} n'a rien pu faire contre {surname}
      {club} - {other} ({score}) : le show {surname}`,
    leads: `{player} a inscrit un doublé lors du succès {score} {of club} contre {the other} {competition}.
      Deux buts signés {player} ont porté {the club} face {to other} ({score}).`,
    followUps: `Il a quitté la pelouse sous les applaudissements.
      « Avec lui, tout paraît simple », a résumé {coach}.`,
  },
  draw: {
    titles: `{surname} sauve un point pour {the club} contre {the other}
      {the club} et {the other} se quittent dos à dos
      {the club} accroche {the other} ({score})
      Pas de vainqueur entre {the club} et {the other}
      {the other} laisse filer la victoire face {to club}`,
    leads: `{player} a égalisé à la {minute}e minute et {the club} a fait match nul {score} contre {the other} {competition}.
      {the other} n'a pas conservé son avance, {player} ramenant {the club} à {score}.`,
    followUps: `Les deux équipes ont eu la balle de match.
      {coach} a jugé le résultat logique.`,
  },
  goalless: {
    titles: `{the club} bute sur {the other}
      Ni but ni vainqueur entre {the club} et {the other}
      {the other} résiste sur la pelouse {of club}`,
    leads: `{the club} et {the other} ont fait match nul 0-0 {competition}.
      {player} a eu la meilleure occasion {of club}, mais {the other} a tenu le 0-0.`,
    followUps: `Les occasions franches ont été rares.
      {coach} a reconnu un manque d'idées.`,
  },
  praise: {
    titles: `{coach} encense {surname} après la victoire {of club}
      Les notes {of club} : {surname} au-dessus du lot contre {the other}
      {club} : « {surname} nous apporte autre chose »
      {surname} prévient : « Le meilleur {of club} reste à venir »`,
    leads: `{coach}, l'entraîneur {of club}, a félicité {player} après le {score} contre {the other}.
      {player} a été le meilleur joueur {of club} lors du succès face {to other} {competition}.`,
    followUps: `« Personne ne travaille plus que lui, et cela se voit », a dit le technicien.
      Il assure que l'équipe ne fait que commencer.`,
  },
  inquest: {
    titles: `{coach} exige une réaction après la défaite {of club} contre {the other}
      Pourquoi {the club} a déraillé face {to other}
      {club} : « Ce n'est pas suffisant », admet {surname}`,
    leads: `{the club} cherche des explications après sa défaite {score} contre {the other} {competition}.
      {player} a reconnu le mauvais match {of club} face {to other} ({score}).`,
    followUps: `{coach} envisage des changements pour le prochain match.
      Le groupe a eu droit à une séance vidéo supplémentaire.`,
  },
  injury: {
    titles: `{the club} perd {surname} pour {weeks} semaines sur blessure
      Coup dur pour {the club} : {surname} se blesse
      {club} : {surname} forfait, blessé {ailment}
      La blessure qui prive {the club} de son {position} {surname}`,
    leads: `{player}, {position} {of club}, sera absent environ {weeks} semaines après une blessure {ailment}.
      Les examens ont confirmé la blessure {ailment} subie par {player} à l'entraînement {of club}.`,
    followUps: `Une opération n'est pas nécessaire.
      {coach} ne veut prendre aucun risque.`,
  },
  renewal: {
    titles: `{surname} prolonge avec {the club} jusqu'en {year}
      {the club} prolonge {surname}
      « Je suis chez moi » : {surname} prolonge son contrat avec {the club}`,
    leads: `{player} a prolongé son contrat avec {the club} jusqu'en {year}.
      {the club} a annoncé la prolongation de son {position} {player}, désormais lié jusqu'en {year}.`,
    followUps: `{coach} en fait une pièce maîtresse de son projet.
      « Je n'ai jamais pensé à être ailleurs », a-t-il déclaré.`,
  },
  analysis: {
    titles: `Décryptage : comment {surname} fait jouer {the club}
      Le réglage tactique derrière le nouveau pressing {of club}
      Pourquoi {coach} construit {the club} avec {surname} au centre
      Dans les coulisses {of club} : « Tout se joue sur des détails »`,
    leads: `{coach} a donné plus de liberté à {player} dans le jeu {of club}, et les adversaires peinent à le suivre.
      {the club} récupère le ballon plus haut, et {player} est souvent le premier servi.`,
    followUps: `Retour sur les circuits qui expliquent ce changement.
      Reste à savoir si cela tiendra face aux meilleurs.`,
  },
  prospect: {
    titles: `Qui est {player}, la pépite {of club} ?
      {surname} frappe à la porte de l'équipe première {of club}
      {club} : {coach} demande de la patience avec {surname}`,
    leads: `{player} s'entraîne avec les professionnels {of club} et ne dépareille pas.
      {the club} voit en {player} son meilleur {position} depuis des années.`,
    followUps: `« Son heure viendra vite », a promis {coach}.
      Ses coéquipiers louent son calme devant le but.`,
  },
  interest: {
    titles: `Mercato : {the other} s'intéresse à {player}
      {the other} veut recruter {player}
      {player} dans le viseur {of other}
      Mercato : {the other} cible {player}, {position} {of club}`,
    leads: `{the other} veut recruter {player}, {position} {of club}, estimé à {fee} M€.
      {the other} s'intéresse à {player}, sous contrat avec {the club}, en vue d'un transfert.`,
    followUps: `Des recruteurs l'ont observé plusieurs fois cette saison.
      Il fait partie d'une liste de trois noms.`,
  },
  talks: {
    titles: `Mercato : {the other} négocie pour {player}
      {the other} ouvre les discussions avec {the club} pour {player}
      {player} négocie son transfert {to other}
      {the other} accélère les négociations pour {player}`,
    leads: `{the other} négocie avec {the club} pour recruter {player}.
      {the other} discute d'un transfert d'environ {fee} M€ pour {player}, {position} {of club}.`,
    followUps: `Les modalités de paiement séparent encore les deux clubs.
      Le joueur est ouvert à un départ.`,
  },
  bid: {
    titles: `Mercato : {the other} offre {fee} M€ pour {player}
      {the other} transmet une offre pour {player}
      {the club} reçoit une offre {of other} pour {player}
      {the other} fait une offre pour recruter {player}`,
    leads: `{the other} a transmis une offre de {fee} M€ pour recruter {player}, {position} {of club}.
      {the other} a proposé {fee} M€ {to club} pour s'offrir {player}.`,
    followUps: `La réponse est attendue dans les prochains jours.
      L'offre comprend des bonus liés aux matchs joués.`,
  },
  agreed: {
    titles: `Mercato : {the other} trouve un accord pour {player}
      {player} attendu {to other} pour sa visite médicale
      {the other} tient un accord avec {the club} pour {player}
      Accord trouvé : {player} va rejoindre {the other}`,
    leads: `{the other} a trouvé un accord avec {the club} pour recruter {player} contre {fee} M€.
      {player} va rejoindre {the other} après un accord à {fee} M€ avec {the club}.`,
    followUps: `La visite médicale est prévue cette semaine.
      Il ne manque plus que la signature.`,
  },
  official: {
    titles: `Officiel : {the other} recrute {player}
      {player} signe {to other} (officiel)
      {the other} officialise le transfert de son nouveau {position} {player}
      Officiel : {player} quitte {the club} et rejoint {the other}`,
    leads: `{the other} a officiellement recruté {player}, en provenance {of club}, pour {fee} M€.
      {player} a signé {to other}, qui verse {fee} M€ {to club}.`,
    followUps: `« J'ai hâte de commencer », a-t-il déclaré.
      Il s'entraînera dès demain avec ses nouveaux coéquipiers.`,
  },
  denied: {
    titles: `Mercato : {the other} renonce à {player}
      {the other} dément vouloir recruter {player}
      {player} ne signera pas {to other}
      {the other} abandonne la piste {player}`,
    leads: `{the other} a renoncé à recruter {player}, {position} {of club}.
      {the other} ne recrutera pas {player}, qui reste {to club}.`,
    followUps: `Le prix demandé a été jugé trop élevé.
      La priorité va désormais à un autre poste.`,
  },
};

/** Clubs called after their town take no article. These do. */
const TAKES_ARTICLE =
  /^(Real |PSG|PSV|PAOK|Bayer|Borussia|Paris FC|FC |RB |SC |AC |AZ |AEK |Atlético|Athletic|Inter$|Ajax|Sporting|Celt|Club |Rayo|Racing|Eintracht|Werder|Union|Shakhtar|Dynamo|Olympiakos|Torino|Genoa)/;

function inflect(preposition: Preposition, name: string): string {
  if (name.startsWith("Le ")) return { the: "Le", of: "du", to: "au" }[preposition] + name.slice(2);
  const startsWithVowel = /^[AEIOU]/.test(name);
  const isFeminine = FEMININE_CLUBS.test(name);
  if (!isFeminine && !TAKES_ARTICLE.test(name)) {
    return { the: "", of: startsWithVowel ? "d'" : "de ", to: "à " }[preposition] + name;
  }
  if (startsWithVowel) return { the: "l'", of: "de l'", to: "à l'" }[preposition] + name;
  if (isFeminine) return { the: "la ", of: "de la ", to: "à la " }[preposition] + name;
  return { the: "le ", of: "du ", to: "au " }[preposition] + name;
}

export const FRENCH: Phrasebook = {
  language: "fr",
  markets: ["France", "Belgium"],
  wordings,
  competitions: {
    2: "en Ligue des champions",
    3: "en Ligue Europa",
    11: "en Copa Sudamericana",
    531: "en Supercoupe d'Europe",
    39: "en Premier League",
    140: "en Liga",
    135: "en Serie A",
    61: "en Ligue 1",
    78: "en Bundesliga",
    144: "en Pro League",
  },
  otherLeague: "en championnat",
  ailments: {
    Hamstring: "à la cuisse",
    Knee: "au genou",
    Ankle: "à la cheville",
    Calf: "au mollet",
    Groin: "aux adducteurs",
    Shoulder: "à l'épaule",
  },
  positions: {
    Goalkeeper: "gardien",
    Defender: "défenseur",
    Midfielder: "milieu",
    Attacker: "attaquant",
  },
  notice: "Données de démonstration. Ce média, son article et les personnes citées sont inventés.",
  inflect,
};
