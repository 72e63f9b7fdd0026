import { isAmbiguous } from "./ambiguity";
import type { Clause } from "./clauses";
import { doneCues, isPredicate, nearlyDoneCues, openCues, setbackCues } from "./context";
import { isAboutOtherBusiness } from "./other-business";
import { isInTitle, tokensOf } from "./passages";
import { couldBePerson, isBystander, listedWith } from "./people";
import { isPlainStatement } from "./plain-statement";
import { hasCue, hasMark, type Party, type Token } from "./tokens";

/** One player's clauses, and the clubs that were read from them. */
export interface Claim {
  passage: Clause[];
  player: Party | null;
  from: Party | null;
  to: Party | null;
}

export type Settlement = "agreed" | "official";

function names({ tokens }: Clause, party: Party | null): boolean {
  return party !== null && tokens.some((token) => token.party === party);
}

function namesThirdClub({ tokens }: Clause, { from, to }: Claim): boolean {
  return tokens.some(({ party }) => party?.kind === "team" && party !== from && party !== to);
}

/** Whether the clause is about this move, rather than about the player and some other club. */
function concerns(clause: Clause, claim: Claim): boolean {
  return names(clause, claim.to) || !namesThirdClub(clause, claim);
}

/** "Confirm" and "set to" say nothing until their object does. */
function hasObject({ tokens }: Clause, index: number, { passage, player }: Claim): boolean {
  const token = tokens[index];
  const after = tokens.slice(index + 1);
  const isOfMove = (each: Token): boolean =>
    hasCue(each, ...doneCues, "toSign", "toJoin", "toLeave", "move", "loan", "medical", "agreed");
  if (hasCue(token, "signs", "joins", "sells", "leaves", "newcomer")) return true;
  if (after.some((each) => hasCue(each, ...openCues, ...setbackCues))) return false;
  if (token?.cue === "agreed" || token?.cue === "medical") return true;
  if (tokens.some((each) => each.cue === "bid")) return false;
  if (token?.cue === "official") return true;
  const sentence = tokensOf(passage).filter((each) => each.sentence === token?.sentence);
  if (token?.cue === "announces") {
    const next = sentence.slice(sentence.indexOf(token) + 1).slice(0, 7);
    const isOfSomeone = (each: Token): boolean =>
      each.party === player || hasCue(each, "position", "needs");
    return next.find(isPredicate)?.mood === "fact"
      ? next.some(isOfMove)
      : after.slice(0, 3).some((each) => isOfSomeone(each) || isOfMove(each));
  }
  // What somebody says will happen is his forecast.
  if (sentence.some((each) => hasMark(each, "speech"))) return false;
  return (
    after.slice(0, 4).some((each) => each.party?.kind === "team") ||
    (tokens.length > 3 ? tokens : sentence).some(isOfMove)
  );
}

/** Whether the player, and no other in the clause, is the one of whom the cue speaks. */
function isOfPlayer(
  { tokens, movers }: Clause,
  index: number,
  { player, from, to }: Claim,
): boolean {
  const places = tokens.flatMap(({ party }, at) =>
    party && movers.includes(party) && party !== from && party !== to && !isBystander(tokens, at)
      ? at
      : [],
  );
  if (!player) return true;
  if (places.length === 0)
    return !tokens.some(({ party }, at) => party === player && isBystander(tokens, at));
  const [before, after] = [places.findLast((at) => at < index), places.find((at) => at > index)];
  const isSubjectVerb = hasCue(tokens[index], "joins", "leaves", "newcomer", "imminent");
  const nearest = tokens[(isSubjectVerb ? (before ?? after) : (after ?? before)) ?? 0]?.party;
  return nearest === player || listedWith(tokens, player).some((other) => other === nearest);
}

/** A farewell or an agreement with his own club does not say where he goes. */
function reachesBuyer(clause: Clause, token: Token, claim: Claim): boolean {
  const { passage, to } = claim;
  if (!to || names(clause, to)) return true;
  if (namesThirdClub(clause, claim)) return false;
  const withBuyer = passage.filter((each) => names(each, to));
  const isOnlySuitor = withBuyer.every(({ tokens }) =>
    tokens.some((each) => hasCue(each, ...openCues) || (isPredicate(each) && each.mood !== "fact")),
  );
  const goesThere = tokensOf(withBuyer).some((each) => hasCue(each, "toJoin", ...doneCues));
  return !isOnlySuitor && (goesThere || !hasCue(token, "leaves"));
}

function isSetback(token: Token): boolean {
  return (
    hasCue(token, ...setbackCues) ||
    hasMark(token, "failure", "untrue") ||
    (isPredicate(token) && token.mood === "negated")
  );
}

/** "Fee agreed, but he says no": what follows in the sentence takes it back. */
function isTakenBack(clause: Clause, token: Token, claim: Claim): boolean {
  const later = claim.passage
    .slice(claim.passage.indexOf(clause) + 1)
    .filter(({ tokens, link }) => tokens[0]?.sentence === token.sentence && link !== "background");
  const isDone = hasCue(token, ...doneCues);
  return later.some(
    (each) =>
      (each.link === "but" && (!isDone || each.tokens.some((one) => hasMark(one, "negation")))) ||
      (concerns(each, claim) &&
        each.tokens.some(
          (one) =>
            !one.quoted &&
            (isDone
              ? hasMark(one, "failure", "untrue")
              : isSetback(one) || hasMark(one, "unsettled")),
        )),
  );
}

function factsIn(clause: Clause, claim: Claim): Token[] {
  if (isAboutOtherBusiness(clause)) return [];
  const { player, passage } = claim;
  const tokens = tokensOf(passage);
  const isOfPlayers =
    player?.kind === "player" ||
    player?.vouched === true ||
    tokens.some(
      (token) =>
        hasCue(token, "position", "newcomer", "needs", "loan") || hasMark(token, "footballer"),
    );
  const isStranger =
    player !== null &&
    couldBePerson(player) &&
    // What follows "to play at" is a place.
    !tokens.some(({ party }, at) => party === player && hasCue(tokens[at - 1], "toJoin")) &&
    (passage.some(({ movers }) => movers.includes(player)) ||
      tokens.some((token) => hasCue(token, "move", "toSign", "toJoin") && token.word !== "deal"));
  if (!isOfPlayers && !isStranger) return [];
  return clause.tokens.filter(
    (token, index) =>
      token.mood === "fact" &&
      hasCue(token, ...doneCues, ...nearlyDoneCues, "leaves") &&
      hasObject(clause, index, claim) &&
      isPlainStatement(clause, index, isOfPlayers ? null : player) &&
      !isAmbiguous(clause, index, claim) &&
      isOfPlayer(clause, index, claim) &&
      reachesBuyer(clause, token, claim) &&
      !isTakenBack(clause, token, claim),
  );
}

/** The furthest that the article asserts of this very move, whatever else its words suggest. */
export function assertedSettlement(claim: Claim): Settlement | null {
  const { passage, player } = claim;
  const title = passage.filter(
    (clause) => isInTitle(clause) && clause.link !== "background" && concerns(clause, claim),
  );
  const isOpen = (clause: Clause): boolean =>
    clause.tokens.some((token) => hasCue(token, ...openCues, "bid")) &&
    factsIn(clause, claim).length === 0;
  const open = title.filter(isOpen);
  const facts = passage.flatMap((clause) => {
    // "Porto sign a striker and want X": the signing is another's.
    const isBorrowed =
      isInTitle(clause) && !names(clause, player) && open.some((each) => names(each, player));
    return isBorrowed ? [] : factsIn(clause, claim);
  });
  const isHeadlined = facts.some(({ sentence }) => sentence === 0);
  // A headline that calls the move off outweighs an agreement recounted beside or below it.
  const isCalledOff = title.some(
    ({ tokens }) =>
      tokens.some((token) => !token.quoted && isSetback(token)) &&
      !tokens.some((token) => facts.includes(token)),
  );
  const isSigned = facts.some((token) => token.sentence === 0 && hasCue(token, "signs", "joins"));
  if (isCalledOff && !isSigned) return null;
  const isDone = facts.some((token) => hasCue(token, ...doneCues, "leaves"));
  if (isDone && (isHeadlined || open.length === 0)) return "official";
  return facts.some((token) => hasCue(token, ...nearlyDoneCues)) ? "agreed" : null;
}

/** Whether the article itself says that the move is off, and does not ask or fear it. */
export function assertsDenial(claim: Claim): boolean {
  return tokensOf(claim.passage.filter((clause) => concerns(clause, claim))).some(
    (token) =>
      isSetback(token) &&
      !["asked", "supposed", "hoped", "recalled"].includes(token.mood ?? "") &&
      !(hasCue(token, ...setbackCues) && token.mood === "negated"),
  );
}
