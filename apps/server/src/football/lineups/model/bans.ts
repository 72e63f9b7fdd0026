import { DAY } from "@football/domain/time";
import type { Fixture, History } from "./history";

export const SEASON_BREAK = 65 * DAY;
const USUAL_YELLOW_LIMIT = 5;
const yellowLimits: Partial<Record<string, number>> = { "71": 3, "203": 4, "235": 4 };

export interface Discipline {
  /** Sent off in the competition's previous match, which is a ban everywhere. */
  sentOff: boolean;
  /** The season's yellow cards if one came in that match, else 0. */
  yellowsReached: number;
  /** Only likely to be a ban: leagues differ in when they count and serve them. */
  atYellowLimit: boolean;
}

/** The matches whose cards count towards a ban in this fixture. */
export function matchesThatCount(fixture: Fixture, history: History): History {
  const counted = [];
  let later = fixture.kickoff;
  for (const match of history) {
    if (later - match.kickoff > SEASON_BREAK) break;
    later = match.kickoff;
    if (match.competitionId === fixture.competitionId) counted.push(match);
  }
  return counted;
}

export function disciplineOf(playerId: string, counted: History): Discipline {
  const [previous] = counted;
  const last = previous?.appearances.get(playerId);
  if (!previous || !last?.booked || last.sentOff) {
    return { sentOff: last?.sentOff ?? false, yellowsReached: 0, atYellowLimit: false };
  }
  const yellows = counted.filter((match) => {
    const appearance = match.appearances.get(playerId);
    return appearance?.booked && !appearance.sentOff;
  }).length;
  const limit = yellowLimits[previous.competitionId] ?? USUAL_YELLOW_LIMIT;
  return { sentOff: false, yellowsReached: yellows, atYellowLimit: yellows % limit === 0 };
}
