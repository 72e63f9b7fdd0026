import { DAY, MINUTE } from "../../time";
import type { Match } from "../../world/model";
import type { Fixture } from "../schedule/fixture";
import { clockAt, type Outcome, scoreAt } from "./outcome";

const NOTICE = 2 * DAY;
const WAIT_FOR_NEW_DATE = 6 * DAY;

type State = Omit<Match, "id" | "competition" | "season" | "round" | "home" | "away">;

export const momentIn = ({ kickoff }: Fixture, time: number): number => (time - kickoff) / MINUTE;

/** What the provider would say of a match at this time. */
export function stateAt(fixture: Fixture, outcome: Outcome, time: number): State {
  const { kickoff, postponedFrom } = fixture;
  if (postponedFrom && time < postponedFrom + WAIT_FOR_NEW_DATE) {
    return { kickoff: postponedFrom, status: time < postponedFrom - NOTICE ? "NS" : "PST" };
  }
  if (fixture.cancelled && time >= kickoff - NOTICE) return { kickoff, status: "CANC" };

  const moment = momentIn(fixture, time);
  if (moment < 0) return { kickoff, status: "NS" };
  const play = {
    kickoff,
    ...clockAt(outcome, moment),
    goals: scoreAt(outcome, moment),
    halftime: scoreAt(outcome, Math.min(moment, outcome.halfTimeAt)),
  };
  if (moment < outcome.halfTimeAt) return { ...play, status: "1H" };
  if (moment < outcome.restartAt) return { ...play, status: "HT", addedMinute: null };
  if (moment < outcome.fullTimeAt) return { ...play, status: "2H" };
  const { shootOut } = outcome;
  return { ...play, status: shootOut ? "PEN" : "FT", fulltime: play.goals, penalty: shootOut };
}
