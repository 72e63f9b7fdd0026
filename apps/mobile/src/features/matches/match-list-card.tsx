import type { Match } from "@football/domain/api/matches";
import { Card } from "@football/ui/card";
import type { ReactNode } from "react";
import { useNames } from "../../i18n/use-names";
import { MatchRow } from "./match-row";

interface MatchListCardProps {
  matches: Match[];
  /** They come from several competitions, so each row names its own. */
  mixed?: boolean;
}

/** A short list of matches from several days. */
export function MatchListCard({ matches, mixed }: MatchListCardProps): ReactNode {
  const names = useNames();
  return (
    <Card flush>
      {matches.map((match, index) => (
        <MatchRow
          key={match.id}
          match={match}
          dated
          competition={mixed ? names.competition(match.competitionId) : undefined}
          divided={index > 0}
        />
      ))}
    </Card>
  );
}
