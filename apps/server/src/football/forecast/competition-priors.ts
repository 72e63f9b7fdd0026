import { type CompetitionId, supportedCompetitions } from "@football/domain/competitions";
import type { CompetitionPrior } from "./ratings";

/**
 * First guesses, which matches between leagues then correct. A gap of 0.1 is about a quarter of a
 * goal a match. A cup's level is that of its clubs from leagues that we do not cover.
 */
const levels: Record<CompetitionId, number> = {
  "39": 0,
  "140": -0.1,
  "135": -0.12,
  "78": -0.12,
  "61": -0.18,
  "71": -0.3,
  "94": -0.4,
  "144": -0.4,
  "88": -0.42,
  "128": -0.42,
  "203": -0.45,
  "235": -0.48,
  "197": -0.55,
  "333": -0.65,
  "2": -0.4,
  "3": -0.48,
  "11": -0.62,
  "531": 0,
  "5": 0,
  "14": 0,
};

export function priorOf(competitionId: string): CompetitionPrior {
  const competition = supportedCompetitions.find(({ id }) => id === competitionId);
  return {
    isLeague: competition?.type === "league",
    level: competition ? levels[competition.id] : 0,
  };
}
