import type { Clause } from "./clauses";
import { doneCues, isPredicate, nearlyDoneCues } from "./context";
import { isInTitle, tokensOf } from "./passages";
import { hasCue, hasMark, type Party, type Token } from "./tokens";

/** "…as sporting director", "agree deal for chief scout": the job is what somebody takes. */
function isAppointment({ tokens, movers }: Clause): boolean {
  return tokens.some((token, index) => {
    if (!hasMark(token, "job") || hasMark(tokens[index - 1], "job")) return false;
    const lead = tokens.slice(Math.max(index - 3, 0), index).filter(({ party }) => !party);
    const isTaken = lead
      .slice(-2)
      .some((each) => hasMark(each, "role") || hasCue(each, "signs", "toSign", "announces"));
    const holder = tokens.slice(index + 1, index + 4).find(({ party }) => party?.kind === "coach");
    // "A signing for coach X" names the job only to introduce its holder.
    return (
      isTaken && (!holder || movers.length === 0) && !tokens.some((each) => each.cue === "position")
    );
  });
}

/** Whether the clause deals with a renewal, a job, a sponsor or a ground. */
export function isAboutOtherBusiness(clause: Clause): boolean {
  const { tokens, movers } = clause;
  const hiresStaff =
    movers.length === 0 &&
    tokens.some(
      (token, index) =>
        token.party?.kind === "coach" &&
        (hasCue(tokens[index + 1], "joins", "toJoin", "newcomer", "imminent", "agreed") ||
          tokens.slice(0, index).some(isPredicate)),
    ) &&
    !tokens.some((token) => hasCue(token, "position", "needs", "newcomer"));
  return (
    hiresStaff ||
    isAppointment(clause) ||
    tokens.some((token) => hasMark(token, "renewal", "business"))
  );
}

function isDeal(token: Token): boolean {
  return hasCue(token, ...doneCues, ...nearlyDoneCues, "talks", "close", "bid", "renews");
}

/** A player who "signs" or "agrees" with the club that he is at has renewed. */
function dealsWithOwnClub(tokens: Token[], player: Party | null): boolean {
  const clubs = tokens.flatMap(({ party }) => (party?.kind === "team" ? party : []));
  const isOnlyOwnClub = clubs.length > 0 && clubs.every(({ id }) => id && id === player?.teamId);
  const tellsOfMove = tokens.some(
    (token) =>
      hasMark(token, "newClub") ||
      hasCue(token, "leaves", "toLeave", "sells", "unnamedClubs", "wanted") ||
      token.party?.kind === "name",
  );
  return isOnlyOwnClub && !tellsOfMove && tokens.some(isDeal);
}

/** Whether every deal in a player's headline is something other than a move. */
export function isNoMove(passage: readonly Clause[], player: Party | null): boolean {
  const tokens = tokensOf(passage);
  if (dealsWithOwnClub(tokens, player)) return true;
  const title = passage.filter(isInTitle);
  const other = title.filter(isAboutOtherBusiness);
  const rest = tokensOf(title.filter((clause) => !other.includes(clause)));
  if (other.length === 0 || rest.some((token) => isPredicate(token) && !isDeal(token)))
    return false;
  const clubs = new Set(tokens.flatMap(({ party }) => (party?.kind === "team" ? party : [])));
  const isRenewal = tokensOf(other).some((token) => hasMark(token, "renewal"));
  // To renew while another club wants him is to turn that club down.
  if (isRenewal)
    return clubs.size < 2 && !tokens.some((token) => hasCue(token, "toLeave", "stays"));
  return !rest.some(({ party }) => party && party === player && party.kind === "player");
}
