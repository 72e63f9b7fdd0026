import { MINUTE } from "../../time";
import { otherSide, type Score, type Side, SIDES } from "../../world/model";
import type { Genesis } from "../dice";
import { range, sortedBy } from "../lookup";
import type { Fixture } from "../schedule/fixture";

const BREAK = 15;
const AVERAGE_GOALS = { home: 1.5, away: 1.15 };
const STRENGTH_EFFECT = 0.028;
/** Goals come from a fixed number of chances, which keeps freak scores as rare as they really are. */
const CHANCES = 7;

/** The little that tables and lists need of a match. Moments are real minutes since its kickoff. */
export interface Outcome {
  halfTimeAt: number;
  restartAt: number;
  fullTimeAt: number;
  goals: { side: Side; at: number }[];
  shootOut?: Score;
}

export function scoreAt({ goals }: Outcome, moment: number): Score {
  const score = { home: 0, away: 0 };
  for (const { side, at } of goals) if (at <= moment) score[side] += 1;
  return score;
}

function aggregateOf(outcome: Outcome, carried: Score | undefined): Score {
  const { home, away } = scoreAt(outcome, Infinity);
  return { home: home + (carried?.home ?? 0), away: away + (carried?.away ?? 0) };
}

export function winnerOf(outcome: Outcome, carried?: Score): Side {
  const { home, away } = outcome.shootOut ?? aggregateOf(outcome, carried);
  return home > away ? "home" : "away";
}

/** The moment at which this share of the playing time has passed. */
export function momentOf({ halfTimeAt, fullTimeAt }: Outcome, share: number): number {
  const played = share * (fullTimeAt - BREAK);
  return played < halfTimeAt ? played : played + BREAK;
}

export function clockAt(
  outcome: Outcome,
  moment: number,
): { minute: number; addedMinute: number | null } {
  const { halfTimeAt, restartAt, fullTimeAt } = outcome;
  const [limit, running] =
    moment < restartAt
      ? [45, Math.min(moment, halfTimeAt)]
      : [90, 45 + Math.min(moment, fullTimeAt) - restartAt];
  const minute = Math.max(Math.ceil(running), limit - 44);
  return { minute: Math.min(minute, limit), addedMinute: minute > limit ? minute - limit : null };
}

export const expectedGoals = (fixture: Fixture, side: Side): number =>
  AVERAGE_GOALS[side] *
  Math.exp(STRENGTH_EFFECT * (fixture[side].strength - fixture[otherSide(side)].strength));

export function playOut(genesis: Genesis, fixture: Fixture): Outcome {
  const dice = genesis.dice("outcome", fixture.id);
  const halfTimeAt = 45 + dice.integer(1, 4);
  const restartAt = halfTimeAt + BREAK;
  const fullTimeAt = restartAt + 45 + dice.integer(3, 7);
  const outcome: Outcome = { halfTimeAt, restartAt, fullTimeAt, goals: [] };

  const goals = SIDES.flatMap((side) =>
    range(CHANCES)
      .filter(() => dice.chance(expectedGoals(fixture, side) / CHANCES))
      .map(() => ({
        side,
        at: momentOf(outcome, dice.between(0.01, 1) ** 0.9),
      })),
  );
  if (fixture.sureGoalAt) {
    const at = (fixture.sureGoalAt - fixture.kickoff) / MINUTE;
    goals.push({ side: "away", at: dice.between(4, 14) }, { side: "home", at });
  }
  outcome.goals = sortedBy(goals, ({ at }) => at);

  const { home, away } = aggregateOf(outcome, fixture.carried);
  if (fixture.carried && home === away) {
    const most = dice.integer(4, 5);
    outcome.shootOut = { home: most, away: most, [dice.pick(SIDES)]: most - 1 };
  }
  return outcome;
}
