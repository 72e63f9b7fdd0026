import type { Match } from "@football/domain/api/matches";
import { Row } from "@football/ui/stack";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ShareLinkButton } from "../../components/share-link-button";
import { matchPath } from "../../navigation/links";
import { MatchBell } from "../alerts/match-bell";
import { useMatchWords } from "../matches/use-match-words";

export function MatchActions({ match }: { match: Match }): ReactNode {
  const { home, away, score, status } = useMatchWords(match);
  const title = score ? `${home} ${score} ${away} (${status})` : `${home} – ${away}`;
  // That tab shares the pick, and two buttons of one name would be confused.
  const isPredicting = useLocalSearchParams<{ tab?: string }>().tab === "predict";
  return (
    <Row>
      {!isPredicting && <ShareLinkButton title={title} path={matchPath(match.id)} color="onNavy" />}
      {match.status !== "finished" && match.status !== "cancelled" && <MatchBell match={match} />}
    </Row>
  );
}
