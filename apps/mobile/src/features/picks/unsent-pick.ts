import type { PickToSave } from "@football/client/save-pick";
import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { pairingOf, pickFor } from "@football/domain/pairing";
import { isSamePick, type PickedGoals } from "@football/domain/points";
import type { DraftPick } from "../../store/drafts";

/** A pick for a team that has since been replaced is as good as none. */
export function pickInForce(saved: Prediction | undefined): Prediction | undefined {
  return saved?.teamsChanged === "replaced" ? undefined : saved;
}

/** The draft as it reads for the match now, unless it is saved already or was for other teams. */
export function unsentPick(
  match: Match,
  draft: DraftPick | undefined,
  saved: Prediction | undefined,
): PickedGoals | undefined {
  const pick = draft && pickFor(match, { ...pairingOf(match), ...draft });
  return pick && !isSamePick(pick, pickInForce(saved)) ? pick : undefined;
}

export function toSave(
  match: Match,
  { homeGoals, awayGoals }: PickedGoals,
  saved: Prediction | undefined,
): PickToSave {
  const baseRevision = saved?.revision ?? 0;
  return { matchId: match.id, homeGoals, awayGoals, teams: pairingOf(match), baseRevision };
}
