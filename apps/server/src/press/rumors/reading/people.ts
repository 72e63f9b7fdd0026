import { foldedWords } from "@football/domain/fold-text";
import { wordSet } from "../../../football/catalog/words";
import { committedUsage } from "../../tagging/linker/name-usage";
import { isPlayerAsSubject, isPredicate, linkWords } from "./context";
import { hasCue, hasMark, type Party, type Token } from "./tokens";

/** Words of competitions, grounds, firms and clubs, which are in nobody's name. */
const impersonalWords = wordSet(`
  league liga ligue laliga serie bundesliga eredivisie premier championship champions cup copa coupe taca
  mundial euro europa mls fifa uefa stadium stade estadio arena bridge road lane nation nations sport
  sports group media news tv fc cf sc ac park united city town real atletico club clube academy
  islands islas ilhas iles`);
/** Shorter ones are more often initials, or the end of a word that a feed has garbled. */
const SHORTEST_NAME = 4;
const AGE = /^(1[5-9]|[23]\d|4[0-2])$/;

function isAdjective(token: Token | undefined): boolean {
  return !!token && !token.cue && !token.party && /^\p{L}{5}/u.test(token.word);
}

/** Whether the name at `index` is introduced by such a word: "winger X", "extremo croata X". */
function isIntroduced(tokens: Token[], index: number, by: (token?: Token) => boolean): boolean {
  const [last, second, third] = [1, 2, 3].map((back) => tokens[index - back]);
  if (by(last)) return true;
  if (tokens[index]?.party?.id || isPlayerAsSubject(tokens, index - 2)) return false;
  const isOfClub = last?.party?.kind === "team" && linkWords.has(second?.word ?? "");
  return (isAdjective(last) && by(second)) || (isOfClub && by(third));
}

/** The few words that describe the name at `index`: "X, Porto's 23-year-old winger". */
function appositionOf(tokens: Token[], index: number): Token[] {
  if (![",", "("].includes(tokens[index + 1]?.word ?? "")) return [];
  const words = tokens.slice(index + 2, index + 6);
  const end = words.findIndex(
    (token) =>
      (isPredicate(token) && token.cue !== "newcomer") ||
      (token.party && token.party.kind !== "team") ||
      /^[,).:]/.test(token.word),
  );
  return end < 0 ? words : words.slice(0, end);
}

function isJob(token?: Token): boolean {
  return hasMark(token, "job");
}

function isPosition(token?: Token): boolean {
  return hasCue(token, "position");
}

function isStaff(tokens: Token[], index: number): boolean {
  const [first, second] = appositionOf(tokens, index);
  return isIntroduced(tokens, index, isJob) || isJob(first) || (isJob(second) && !first?.party);
}

function isDescribedAsPlayer(tokens: Token[], index: number): boolean {
  const apposition = appositionOf(tokens, index);
  return (
    isIntroduced(tokens, index, isPosition) ||
    AGE.test(apposition[0]?.word ?? "") ||
    apposition.some((token) => isPosition(token) || token.cue === "newcomer")
  );
}

/** Whether the name stands where a sentence puts the one who moves: "sign X", "X joins". */
export function standsAsMover(tokens: readonly Token[], index: number): boolean {
  const link = tokens[index - 1]?.word ?? "";
  const before = tokens[index - (link === "de" ? 2 : 1)];
  const isDealFor =
    /^(for|por|pour)$/.test(link) &&
    tokens.slice(0, index).some((token) => hasCue(token, "agreed", "talks", "bid"));
  return (
    isDealFor ||
    hasCue(before, "signs", "toSign", "sells", "announces") ||
    hasCue(tokens[index + 1], "joins", "toJoin", "leaves", "newcomer")
  );
}

export function couldBePerson({ name }: Party): boolean {
  return (
    name.length >= SHORTEST_NAME && !foldedWords(name).some((word) => impersonalWords.has(word))
  );
}

function hasGivenName({ name }: Party): boolean {
  const [given = "", surname] = foldedWords(name);
  return surname !== undefined && committedUsage.asGiven(given) > 0;
}

/** Settles who is staff, and which names outside the catalogue the article shows to be players'. */
export function tellPeopleApart(tokens: Token[]): void {
  const speaksOfPlayer = tokens.some((token) => isPosition(token) || hasCue(token, "loan"));
  tokens.forEach(({ party }, index) => {
    if (party?.kind !== "name" && party?.kind !== "player") return;
    if (isStaff(tokens, index)) party.kind = "coach";
    else if (party.kind === "name" && couldBePerson(party)) {
      party.vouched ||=
        isDescribedAsPlayer(tokens, index) ||
        (speaksOfPlayer && hasGivenName(party) && standsAsMover(tokens, index));
    }
  });
  for (const token of tokens) if (token.party?.kind === "coach") token.word = "<coach>";
}

/** Whether a player is only mentioned here: "X's brother", "to replace X". */
export function isBystander(tokens: readonly Token[], index: number): boolean {
  return (
    hasMark(tokens[index - 1], "beforeBystander") || hasMark(tokens[index + 1], "afterBystander")
  );
}

/** The players who are named in one breath with this one: "X, Y and Z". */
export function listedWith(tokens: readonly Token[], player: Party): Party[] {
  const isJoint = (token?: Token): boolean => token?.word === "," || hasMark(token, "and");
  const movers = moversIn(tokens);
  const start = tokens.findIndex(({ party }) => party === player);
  return [-1, 1].flatMap((side) => {
    const listed: Party[] = [];
    for (let at = start + side; start >= 0 && isJoint(tokens[at]); at += 2 * side) {
      const party = tokens[at + side]?.party;
      if (!party || !movers.includes(party)) break;
      listed.push(party);
    }
    return listed;
  });
}

/** The players whose move these words could tell of, in order. */
export function moversIn(tokens: readonly Token[]): Party[] {
  const movers = tokens.flatMap(({ party }, index) => {
    const isPerson =
      party?.kind === "player" ||
      (party?.kind === "name" &&
        (party.vouched || (couldBePerson(party) && standsAsMover(tokens, index))));
    return isPerson && !isBystander(tokens, index) ? party : [];
  });
  return [...new Set(movers)];
}
