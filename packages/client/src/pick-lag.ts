// A match and the pick for it come in separate replies, so for a moment either may be the older.
import type { Match, Score } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { pairingChange, pickFor } from "@football/domain/pairing";
import { isSameScore } from "@football/domain/points";
import { SECOND } from "@football/domain/time";

export const CATCH_UP_INTERVAL = 3 * SECOND;

/** A pick that 0.1.0 stored on the device names no teams. */
function hasOtherTeams(pick: Prediction, match: Match): boolean {
  return !!pick.homeTeamId && pairingChange(pick, match) !== null;
}

function turned(score: Score | null): Score | null {
  return score && { home: score.away, away: score.home };
}

/** The pick as it reads beside this copy of its match. */
export function besideMatch(pick: Prediction, match: Match | undefined): Prediction {
  if (!match || !hasOtherTeams(pick, match)) return pick;
  const swapped = pickFor(match, pick);
  if (!swapped) return { ...pick, state: "void", teamsChanged: "replaced" };
  return { ...swapped, result: turned(pick.result), correctedFrom: turned(pick.correctedFrom) };
}

/** Whether the match has moved on in a way that the server will soon show in the pick. */
export function lagsBehind(pick: Prediction, match: Match): boolean {
  if (pick.teamsChanged === "replaced") return !hasOtherTeams(pick, match);
  if (hasOtherTeams(pick, match)) return true;
  if (pick.savedTooLate && pick.state === "void") return false;
  if (match.status === "cancelled" || pick.state === "void") {
    return match.status !== "cancelled" || pick.state !== "void";
  }
  if (match.status === "finished" && match.regularScore) {
    return !pick.result || !isSameScore(pick.result, match.regularScore);
  }
  return match.playSeen && pick.state === "open";
}
