import type { Match } from "@football/domain/api/matches";
import { Badge } from "@football/ui/badge";
import { PressableCard } from "@football/ui/card";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { memo, type ReactNode } from "react";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";
import { openMatch } from "../../navigation/links";
import { usePickMark } from "../picks/use-pick-mark";
import { MatchMarks } from "./match-marks";
import { NavyTeam } from "./navy-team";
import { ScoreWithCards } from "./score-with-cards";
import { useMatchWords } from "./use-match-words";

/** A match that matters to the user, on navy. */
export const MatchCard = memo(function MatchCard({ match }: { match: Match }): ReactNode {
  const names = useNames();
  const format = useFormat();
  const { score, shortStatus, status, tone, tie, spoken } = useMatchWords(match);
  const pick = usePickMark(match);
  const scheduled = match.status === "scheduled";
  return (
    <PressableCard
      navy
      testID={`match-card-${match.id}`}
      {...spokenAs(pick ? `${spoken}. ${pick.label}` : spoken)}
      gap="$sm"
      padding="$md"
      onPress={() => openMatch(match.id)}
    >
      <Row gap="$sm">
        <Text variant="caption" color="$onNavyMuted" flex={1}>
          {names.distinctCompetition(match.competitionId)}
        </Text>
        <Badge
          label={scheduled ? format.day(match.kickoff) : status}
          tone={tone === "neutral" ? "onNavy" : tone}
          maxWidth="60%"
        />
      </Row>
      <Row alignItems="flex-start" gap="$xs">
        <Column flex={1}>
          <NavyTeam team={match.homeTeam} size={40} />
        </Column>
        <ScoreWithCards match={match}>
          <Text variant={score ? "hero" : "heading"} lineHeight={40} color="$onNavy" tabular>
            {score ?? (scheduled ? shortStatus : "–")}
          </Text>
        </ScoreWithCards>
        <Column flex={1}>
          <NavyTeam team={match.awayTeam} size={40} />
        </Column>
      </Row>
      {tie ? (
        <Text variant="caption" color="$onNavyMuted" centered>
          {tie}
        </Text>
      ) : null}
      <MatchMarks match={match} pick={pick} onNavy />
    </PressableCard>
  );
});
