import { type ReactNode, Suspense } from "react";
import { PickTeamNews } from "./load";
import type { PickTeamNewsProps } from "./selections/pick-team-news";

/** Team news for a match that is open for picks, once both teams have named their XI. */
export function LineupsNotice(props: PickTeamNewsProps): ReactNode {
  const { lineupsOut, status, playSeen } = props.match;
  if (!lineupsOut || status !== "scheduled" || playSeen) return null;
  return (
    <Suspense>
      <PickTeamNews {...props} />
    </Suspense>
  );
}
