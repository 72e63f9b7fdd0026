import type { PickToSave } from "@football/client/save-pick";
import { useAppSelector } from "../../../store/hooks";
import { toSave, unsentPick } from "../../picks/unsent-pick";
import type { RoundEntry } from "./use-round-entries";

/** The drafts that differ from what is saved, for matches that are still open. */
export function useUnsentPicks(entries: RoundEntry[]): PickToSave[] {
  const drafts = useAppSelector((state) => state.drafts.byMatch);
  return entries.flatMap(({ match, saved, open }) => {
    const pick = unsentPick(match, drafts[match.id], saved);
    return open && pick ? toSave(match, pick, saved) : [];
  });
}
