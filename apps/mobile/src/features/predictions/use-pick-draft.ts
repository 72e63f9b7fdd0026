import type { Prediction } from "@football/domain/api/predictions";
import { isSamePick } from "@football/domain/points";
import { feelTick } from "../../device/haptics";
import { draftChanged, draftCleared, type DraftPick } from "../../store/drafts";
import { useAppDispatch, useAppSelector } from "../../store/hooks";

interface PickDraft {
  /** What the steppers show: the draft while picks are open, else the saved pick. */
  shown: DraftPick | undefined;
  unsaved: boolean;
  change: (change: Partial<DraftPick>) => void;
}

/** Drafts live in the store by match, so they outlast a recycled row, a sign-in and a restart. */
export function usePickDraft(
  matchId: string,
  saved: Prediction | undefined,
  open: boolean,
): PickDraft {
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => state.drafts.byMatch[matchId]);
  const draft = open && stored && !isSamePick(stored, saved) ? stored : undefined;
  const shown = draft ?? saved;
  return {
    shown,
    unsaved: draft !== undefined,
    change(change) {
      const next = {
        homeGoals: shown?.homeGoals ?? 0,
        awayGoals: shown?.awayGoals ?? 0,
        ...change,
      };
      feelTick();
      dispatch(
        isSamePick(next, saved) ? draftCleared(matchId) : draftChanged({ matchId, ...next }),
      );
    },
  };
}
