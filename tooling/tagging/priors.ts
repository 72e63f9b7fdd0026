import type { Weights } from "@football/server/platform/linear-model";
import type { ClassifierName } from "@football/server/press/tagging/tagger";

/** `weight: feature, feature`, one weight a line. */
function weightsOf(table: string): Weights {
  return Object.fromEntries(
    table
      .trim()
      .split("\n")
      .flatMap((line) => {
        const [weight, features = ""] = line.trim().split(/: (.*)/);
        return features.split(", ").map((feature) => [feature, Number(weight)]);
      }),
  );
}

/**
 * Common sense, as log-odds. A few thousand labels cannot teach every sign, and what they do not
 * show must still come out right for other seasons and other catalogues.
 */
export const priors: Record<ClassifierName, Weights> = {
  team: weightsOf(`
    3: club name, nation nickname
    1.5: club nickname, club unlisted, severalWords, affix, namedElsewhere, besideTeam
    1: hasSquad, playerNamed, besideNumber, homePress
    1: doubtful name homePress, doubtful name playerNamed, doubtful name compatriotNamed
    2: doubtful name namedElsewhere, doubtful nickname namedElsewhere
    -1: nation name, club shortened, alsoPlayer, insideName, youthNearby, club title:youth
    -2: doubtful name, commonWord, commonOpening, personElsewhere
    -3: doubtful nickname, insidePerson
    -5: otherSide, venue, place inside, place institution
    -2: place offPitch
    1: club es<el, club es<del, club es<al, club pt<o, club pt<do, club pt<ao, club pt<pelo
    -3: club es<en, club pt<em
    -1.5: club en<in, club es<a, club es<de, club es<hacia, club es<desde, club pt<de
    3: nation after1:role, nation after1:nationalSide, nation after1:staff
    2: nation before1:match, nation after1:match, nation <equipe de, nation <seleccion de
    2: nation <selecao de, nation <selecao da, nation <selecao do, nation fr<avec, nation es<con
    1: nation before4:match, nation after4:match, nation before4:nationalSide, nation title:nationalSide
    0.7: nation after4:nationalSide, nation before4:goal, nation title:match, nations>1, nation noClubs
    -2.5: nation en<in, nation es<en, nation pt<em, nation pt<na, nation pt<no, nation pt<nos
    -2.5: nation fr<en, nation fr<au, nation fr<aux, nation >move, nation >tour
    -1: nation en<to, nation en<from, nation es<a, nation pt<para, nation title:move`),
  player: weightsOf(`
    4: whole, repeat
    -1: whole before:differs, whole after:differs, whole given, whole middle
    -2: whole before:alike, whole after:alike, whole before:initial
    -3: whole nonPlayer
    1.5: whole clubNamed, part clubNamed, part nickname, clash severalWords, clash clubNamed
    -4: clash
    1: part surname, part only, part linkedClubNamed, part nationNamed, part knownAtClub, clash only
    1: unmistakable, share>0.65, part severalWords, before2:role
    0.5: part lead>0.3, part lead>1.5, part lead>4, fame>0, fame>4, share>0.15, share>0.4, famousClub
    -0.5: bearers>1, bearers>3, strangers>1, strangers>8, short, commonOpening, cutOff
    -1.5: part, part given, part middle, before2:staff
    -2: commonWord, alsoTeam
    -3: nonPlayerSurname
    -4: anothersName, venue`),
  football: weightsOf(`
    2: %football>0
    1.5: %turf>0, %footballPerson>0, %footballClubs>0, %clubAffairs
    1: %smallClub>0, %people>0, %playerAtHisClub, %perhapsPlayer
    0.7: %turf>1, %footballClubs>1, %surePlayer, %fame>4, %fame>9, %personInFull, %score football
    -0.7: %offPitch>0, %podium>0, %podium>2, %unproven club stranger, %unproven nations
    -1: %title otherSport, %podium>1, %unproven, %unproven podium, %the europeus, %offPitch>1
    -1.5: %otherAthlete>1, %otherClub>1, %score futsal, %silent lead
    -2: %otherSport>1, %the volta, %the mundiais
    -2.5: %only offPitch, %courtSigning
    -3: %otherClub>0
    -4: %otherSport>0, %otherAthlete>0, %score tennis
    -5: %score handball`),
  women: weightsOf(`
    3: #women>0
    1.5: #title women, #women>1, #womansName>0, #title womansName
    -2: #player>0, #coach>0`),
  transfer: weightsOf(`
    0.7: #market>0, #move>0, #loan>0, #pursuit>0, #deal>0, #exit>0
    -1: #noMoveCue, #renewal>0, #title renewal, #title staff, #title business, #title match`),
};
