import type { Match } from "@football/domain/api/matches";
import { DAY, isoTime } from "@football/domain/time";

const team = (id: string, name: string) => ({
  id,
  name,
  shortName: name,
  badgeUrl: `http://127.0.0.1/${id}.png`,
  national: false,
});
export const arsenal = team("42", "Arsenal");

export function matchAgainst(id: string, opponent: string, kickoff = Date.now() + DAY): Match {
  return {
    id,
    competitionId: "39",
    season: "2026",
    round: "Regular Season - 7",
    homeTeamId: arsenal.id,
    awayTeamId: id,
    homeTeam: arsenal,
    awayTeam: team(id, opponent),
    kickoff: isoTime(kickoff),
    status: "scheduled",
    detail: null,
    minute: null,
    addedMinute: null,
    homeScore: null,
    awayScore: null,
    regularScore: null,
    shootOut: null,
    playSeen: false,
    lineupsOut: false,
    probabilities: null,
    updatedAt: isoTime(0),
  };
}
