import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { useTranslation } from "react-i18next";
import { pickText } from "../picks/pick-text";
import { pickInForce } from "../picks/unsent-pick";
import { useUnsentPick } from "./use-pick-draft";

/** What a fan must be told about a pick: that its teams changed, or that an edit missed the lock. */
export function usePickNotes(match: Match, saved: Prediction | undefined, open: boolean): string[] {
  const { t } = useTranslation("predictions");
  const unsent = useUnsentPick(match, saved);
  const notes: string[] = [];
  if (saved?.teamsChanged === "swapped") notes.push(t("note.swapped"));
  if (saved?.teamsChanged === "replaced") notes.push(t(open ? "note.pickAgain" : "note.replaced"));

  const isCalledOff =
    match.status === "cancelled" || (match.status === "postponed" && !match.playSeen);
  if (unsent && !open && !isCalledOff) {
    const key = pickInForce(saved) ? "note.editMissed" : "note.pickMissed";
    notes.push(t(key, { score: pickText(unsent) }));
  }
  return notes;
}
