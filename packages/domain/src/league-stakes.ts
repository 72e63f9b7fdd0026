// What one more goal would do to a member's place.
import type { Score } from "./api/matches";
import {
  type CountedPick,
  subtractTallies,
  sumTallies,
  type Tallies,
  tallyPicks,
} from "./league-standings";
import type { Side } from "./match-result";
import { compareTallies } from "./player-rank";

export interface NextGoal {
  matchId: string;
  side: Side;
  /** The score before it, and the members' picks for the match. */
  score: Score;
  picks: readonly CountedPick[];
}

export interface Overtaking {
  /** `pass`: the member would go ahead of the rivals. `passed`: they would go ahead of the member. */
  kind: "pass" | "passed";
  /** Best placed first. */
  rivalIds: string[];
  /** Whether whoever goes ahead would then be first, alone. */
  takesLead: boolean;
}

function withGoal(table: Tallies, { matchId, side, score, picks }: NextGoal): Tallies {
  const against = (result: Score): Tallies => tallyPicks(picks, new Map([[matchId, result]]));
  const rest = subtractTallies(table, against(score));
  return sumTallies([rest, against({ ...score, [side]: score[side] + 1 })]);
}

/** Who is ahead of the member (-1), level (0) or behind (1). */
function standing(tallies: Tallies, userId: string, rivalId: string): number {
  const [own, rival] = [tallies.get(userId), tallies.get(rivalId)];
  return own && rival ? Math.sign(compareTallies(rival, own)) : 0;
}

/** Takes the live table. Null if the goal changes nothing for the member; good news comes first. */
export function afterOneMoreGoal(now: Tallies, goal: NextGoal, userId: string): Overtaking | null {
  const then = withGoal(now, goal);
  const order = [...then].sort(([, one], [, other]) => compareTallies(one, other));
  const ids = order.map(([id]) => id);
  const crossing = (to: number): string[] =>
    ids.filter((id) => standing(then, userId, id) === to && standing(now, userId, id) !== to);
  const [first = "", second = ""] = ids;
  const leader = standing(then, first, second) > 0 ? first : undefined;

  const passed = crossing(1);
  if (passed.length > 0) return { kind: "pass", rivalIds: passed, takesLead: leader === userId };
  const passing = crossing(-1);
  if (passing.length === 0) return null;
  const wasAhead = ids.every((id) => standing(now, userId, id) >= 0);
  return { kind: "passed", rivalIds: passing, takesLead: wasAhead && leader === passing[0] };
}
