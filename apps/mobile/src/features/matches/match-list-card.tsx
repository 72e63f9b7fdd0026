import type { Match } from "@football/domain/api/matches";
import { Card } from "@football/ui/card";
import type { ReactNode } from "react";
import { MatchRow } from "./match-row";

/** A short list of matches from several days. */
export function MatchListCard({ matches }: { matches: Match[] }): ReactNode {
  return (
    <Card flush>
      {matches.map((match, index) => (
        <MatchRow key={match.id} match={match} dated divided={index > 0} />
      ))}
    </Card>
  );
}
