import type { Clause } from "./clauses";
import { doneCues, isPredicate, linkWords, nearlyDoneCues } from "./context";
import { isInTitle, tokensOf } from "./passages";
import { isUnexplained } from "./plain-statement";
import { hasCue, hasMark, type Party, type Token } from "./tokens";

function isLink(token: Token): boolean {
  return linkWords.has(token.word) || hasMark(token, "and") || hasCue(token, "rival");
}

/** "Signs shirts for Arsenal", "agree to let X talk": the verb's object is no player, club or deal. */
function hasStrangeObject(after: Token[]): boolean {
  const end = after.findIndex(
    (each) => each.party ?? each.fee ?? hasCue(each, "position", "move", "loan", "needs", "toSign"),
  );
  const object = after.slice(0, Math.max(end, 0));
  if (object.some((each) => hasCue(each, "wanted"))) return true;
  const at = object.findIndex(isUnexplained);
  // An adjective stands right before its noun: "sign towering defender".
  return at >= 0 && (hasMark(object[at - 1], "infinitive") || object.slice(at).some(isLink));
}

/** "Joins Arsenal shortlist", "land X transfer boost": the name only qualifies another noun. */
function endsInStrangeNoun(verb: Token, after: Token[]): boolean {
  const end = after.findIndex(
    (each, at) => at > 0 && each.word !== "'s" && (isLink(each) || hasMark(each, "plain", "while")),
  );
  const phrase = end < 0 ? after : after.slice(0, end);
  const head = phrase.at(-1);
  return (
    head !== undefined &&
    phrase.some(({ party }) => party) &&
    (isUnexplained(head, phrase.length - 1, phrase) ||
      hasCue(head, "wanted", "staff", "talks") ||
      (hasCue(head, "position") && hasCue(verb, "joins")) ||
      hasMark(head, "afterBystander"))
  );
}

/**
 * "Fee agreed, then Porto double the price": the headline goes on in words that we do not know, and
 * they may undo the deal. After a signing they mostly describe it, unless another party acts.
 */
function hasUnexplainedSequel(title: Clause[], token: Token, player: Party | null): boolean {
  const tokens = tokensOf(title);
  const named = tokens.findIndex(({ party }) => party && party === player);
  // A player who is not named is described, in any words.
  if (named < 0) return false;
  const at = tokens.indexOf(token);
  // "Official:" is put before any news.
  const isLabel = token.cue === "official" && title.some((each) => each.tokens[0] === token);
  const isDone = hasCue(token, ...doneCues, "leaves") && !isLabel;
  const start = isDone
    ? tokens.findIndex(
        (each, index) =>
          index > Math.max(at, named) &&
          hasMark(each, "and", "while") &&
          tokens[index + 1]?.party !== undefined &&
          !tokens.slice(index).some(isPredicate),
      )
    : at;
  return (
    start >= 0 &&
    tokens.some(
      (each, index) =>
        index > start && index !== named - 1 && !each.quoted && isUnexplained(each, index, tokens),
    )
  );
}

/** "Neville: United will sign X", "Il annonce la signature de X": it is one person's say. */
function isHearsay(title: Clause[], clause: Clause, index: number): boolean {
  const token = clause.tokens[index];
  const subject = clause.tokens[index - 1]?.word ?? "";
  if (token?.cue === "announces") {
    // Under a club's heading, an unlisted name that announces something is a commentator's.
    const heading = tokensOf(title.slice(0, title.indexOf(clause)));
    const isUnderClub = heading.some(({ party }) => party?.kind === "team");
    return subject === "il" || (isUnderClub && /^<(name|coach)>$/.test(subject));
  }
  const [speaker, colon] = title[0]?.tokens ?? [];
  const isPerson = speaker?.party ? /^(name|coach)$/.test(speaker.party.kind) : !speaker?.cue;
  const isForecast = clause.tokens.slice(0, index + 1).some(({ cue }) => cue === "imminent");
  return isForecast && colon?.word === ":" && isPerson && !hasMark(speaker, "plain");
}

function tellsOfDeal(token: Token): boolean {
  return (
    token.mood === "fact" &&
    hasCue(token, ...doneCues, ...nearlyDoneCues, "leaves", "toSign", "toJoin", "loan", "from")
  );
}

/** Whether a headline's word for a deal could mean something else, and no text below bears it out. */
export function isAmbiguous(
  clause: Clause,
  index: number,
  { passage, player }: { passage: Clause[]; player: Party | null },
): boolean {
  const token = clause.tokens[index];
  if (token?.sentence !== 0) return false;
  if (tokensOf(passage).some((each) => each.sentence > 0 && tellsOfDeal(each))) return false;
  const title = passage.filter(isInTitle);
  const after = clause.tokens.slice(index + 1);
  const takesObject = hasCue(token, "signs", "joins", "agreed");
  return (
    (takesObject && (hasStrangeObject(after) || endsInStrangeNoun(token, after))) ||
    hasUnexplainedSequel(title, token, player) ||
    isHearsay(title, clause, index)
  );
}
