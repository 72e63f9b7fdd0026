import type { MatchDetail } from "@football/domain/api/matches";
import { Skeleton } from "@football/ui/skeleton";
import { type ReactNode, Suspense } from "react";
import { MatchLineups, preload } from "./load";

// As soon as a match opens, so that the tab is ready even if the connection then drops.
preload();

export function LineupsTab({ match }: { match: MatchDetail }): ReactNode {
  return (
    <Suspense fallback={<Skeleton height={420} borderRadius="$feature" />}>
      <MatchLineups match={match} />
    </Suspense>
  );
}
