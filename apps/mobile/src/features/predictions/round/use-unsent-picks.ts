import { isSamePick } from "@football/domain/points";
import { useAppSelector } from "../../../store/hooks";
import type { useSubmitPicks } from "../use-submit-picks";
import type { RoundEntry } from "./use-round-entries";

type Submission = Parameters<ReturnType<typeof useSubmitPicks>["submit"]>[0];

/** The drafts that differ from what is saved, for matches that are still open. */
export function useUnsentPicks(entries: RoundEntry[]): Submission {
  const drafts = useAppSelector((state) => state.drafts.byMatch);
  return entries.flatMap(({ match, saved, open }) => {
    const draft = drafts[match.id];
    if (!open || !draft || isSamePick(draft, saved)) return [];
    return { ...draft, matchId: match.id, baseRevision: saved?.revision ?? 0 };
  });
}
