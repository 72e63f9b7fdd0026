import type { Match } from "@football/domain/api/matches";
import { Row } from "@football/ui/stack";
import type { ReactNode } from "react";
import { ShareLinkButton } from "../../components/share-link-button";
import { matchPath } from "../../navigation/links";
import { MatchBell } from "../alerts/match-bell";
import { useMatchWords } from "../matches/use-match-words";

export function MatchActions({ match }: { match: Match }): ReactNode {
  const { home, away, score, status } = useMatchWords(match);
  const title = score ? `${home} ${score} ${away} (${status})` : `${home} – ${away}`;
  return (
    <Row>
      <ShareLinkButton title={title} path={matchPath(match.id)} color="onNavy" />
      {match.status !== "finished" && match.status !== "cancelled" && <MatchBell match={match} />}
    </Row>
  );
}
