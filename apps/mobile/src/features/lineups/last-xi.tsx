import { useLastLineup } from "@football/client/lineups";
import type { TeamSummary } from "@football/domain/api/catalog";
import { type ReactNode, Suspense } from "react";
import { LastEleven } from "./load";

/** A titled section of the Team screen, left out until the team has a lineup to show. */
export function LastXi({ team }: { team: TeamSummary }): ReactNode {
  const last = useLastLineup(team.id).data?.last;
  return <Suspense>{last && <LastEleven team={team} last={last} />}</Suspense>;
}
