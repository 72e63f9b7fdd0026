import { groupBy } from "@football/domain/groups";
import type { Cue } from "../../vocabulary/wording";
import { isPredicate } from "./context";
import type { Claim } from "./facts";
import { isInTitle, tokensOf } from "./passages";
import { isBystander } from "./people";
import { hasCue, hasMark, type Token } from "./tokens";

function reportsMove(token: Token): boolean {
  return (
    isPredicate(token) &&
    !hasCue(token, "toLeave", "stays", "renews") &&
    !["asked", "opined", "recalled", "quoted"].includes(token.mood ?? "")
  );
}

/** "Porto and Arsenal agree a loan" does not say which of them lends. */
function isOneOfTwoSides(tokens: Token[], { from, to }: Claim): boolean {
  const isJoint = (token?: Token): boolean => token?.word === "," || hasMark(token, "and");
  const at = tokens.findIndex(({ party }) => party === to);
  const isPaired = [-1, 1].some(
    (side) => isJoint(tokens[at + side]) && tokens[at + 2 * side]?.party?.kind === "team",
  );
  const says = (...cues: Cue[]): boolean => tokens.some((token) => hasCue(token, ...cues));
  return !from && isPaired && says("agreed", "talks") && !says("toSign", "toJoin", "wants");
}

/**
 * Whether one statement has the player, the club and a word for the move. Otherwise the model has
 * only pieced the move together, which is too little to start a rumor with.
 */
export function isStatedOutright(claim: Claim): boolean {
  const { passage, player } = claim;
  const headline = tokensOf(passage.filter(isInTitle)).filter(isPredicate);
  if (headline.length > 0 && headline.every(({ mood }) => mood === "opined")) return false;
  return [...groupBy(passage, ({ statement }) => statement).values()].some((clauses) => {
    const tokens = tokensOf(clauses);
    const describesPlayer =
      tokens.some((token) => hasCue(token, "position")) &&
      tokens.every(({ party }) => party?.kind !== "player" && !party?.vouched);
    return (
      !isOneOfTwoSides(tokens, claim) &&
      clauses.some((clause, index) => {
        // What a clause leaves unsaid stands before it, or after its colon.
        const next = clauses[index + 1]?.link === "break" ? 2 : 1;
        const context = tokensOf(clauses.slice(0, index + next));
        return (
          clause.tokens.some(reportsMove) &&
          context.some(({ party, quoted }) => party === claim.to && !quoted) &&
          (describesPlayer ||
            context.some(({ party }, at) => party === player && !isBystander(context, at))) &&
          (clause.tokens.some(({ party }) => party === claim.to) ||
            clause.tokens.every(({ party }) => party?.kind !== "team" || party === claim.from))
        );
      })
    );
  });
}
