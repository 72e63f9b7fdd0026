// What one more goal would do to a member's place.
import type { Score } from "./api/matches";
import { type CountedPick, noPoints, type Tallies, tallyOf, winnersOf } from "./league-standings";
import type { Side } from "./match-result";
import { compareTallies } from "./player-rank";

export interface NextGoal {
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

function withGoal(table: Tallies, { side, score, picks }: NextGoal): Tallies {
  const next = { ...score, [side]: score[side] + 1 };
  const changed = new Map(table);
  for (const pick of picks) {
    const { points, exactScores } = table.get(pick.userId) ?? noPoints;
    const [lost, gained] = [tallyOf(pick, score), tallyOf(pick, next)];
    changed.set(pick.userId, {
      points: points - lost.points + gained.points,
      exactScores: exactScores - lost.exactScores + gained.exactScores,
    });
  }
  return changed;
}

/** Takes the live table. Null if the goal changes nothing for the member; good news comes first. */
export function afterOneMoreGoal(now: Tallies, goal: NextGoal, userId: string): Overtaking | null {
  const then = withGoal(now, goal);
  const [own, ownThen] = [now.get(userId), then.get(userId)];
  if (!own || !ownThen) return null;
  /** Those who would be behind the member (1) or ahead (-1), and are not now. */
  const crossing = (to: number): string[] =>
    [...then]
      .filter(
        ([id, rival]) =>
          Math.sign(compareTallies(rival, ownThen)) === to &&
          Math.sign(compareTallies(now.get(id) ?? rival, own)) !== to,
      )
      .sort(([, one], [, other]) => compareTallies(one, other))
      .map(([id]) => id);
  const leadsAlone = (id: string | undefined): boolean => winnersOf(then).join() === id;

  const passed = crossing(1);
  if (passed.length > 0) return { kind: "pass", rivalIds: passed, takesLead: leadsAlone(userId) };
  const passing = crossing(-1);
  if (passing.length === 0) return null;
  const takesLead = winnersOf(now).includes(userId) && leadsAlone(passing[0]);
  return { kind: "passed", rivalIds: passing, takesLead };
}
