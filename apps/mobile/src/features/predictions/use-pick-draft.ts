import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { pairingOf } from "@football/domain/pairing";
import { isSamePick, type PickedGoals } from "@football/domain/points";
import { feelTick } from "../../device/haptics";
import { draftChanged, draftCleared } from "../../store/drafts";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { pickInForce, unsentPick } from "../picks/unsent-pick";

interface PickDraft {
  /** What the steppers show: the draft while picks are open, else the saved pick. */
  shown: PickedGoals | undefined;
  unsaved: boolean;
  change: (change: Partial<PickedGoals>) => void;
}

/** Drafts live in the store by match, so they outlast a recycled row, a sign-in and a restart. */
export function useUnsentPick(
  match: Match,
  saved: Prediction | undefined,
): PickedGoals | undefined {
  const draft = useAppSelector((state) => state.drafts.byMatch[match.id]);
  return unsentPick(match, draft, saved);
}

export function usePickDraft(
  match: Match,
  saved: Prediction | undefined,
  open: boolean,
): PickDraft {
  const dispatch = useAppDispatch();
  const unsent = useUnsentPick(match, saved);
  const draft = open ? unsent : undefined;
  const shown = draft ?? pickInForce(saved);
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
        isSamePick(next, pickInForce(saved))
          ? draftCleared(match.id)
          : draftChanged({ matchId: match.id, ...pairingOf(match), ...next }),
      );
    },
  };
}
