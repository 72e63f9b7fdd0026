import { useCompetitions } from "@football/client/catalog";
import type { TeamSummary } from "@football/domain/api/catalog";
import type { Match, MatchDetail, MatchEvent } from "@football/domain/api/matches";
import { writeMinute } from "@football/domain/match-clock";
import { isInPlay } from "@football/domain/match-polling";
import { Badge } from "@football/ui/badge";
import { Ball } from "@football/ui/ball";
import { Icon } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { space } from "@football/ui/theme";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";
import { openCompetition, openTeam } from "../../navigation/links";
import { NavyTeam } from "../matches/navy-team";
import { ScoreWithCards } from "../matches/score-with-cards";
import { useMatchWords } from "../matches/use-match-words";
import { isGoal } from "./goals";

/** A list knows a match without its ground and scorers. */
type HeaderMatch = Match & Partial<Pick<MatchDetail, "venue" | "events">>;

function Team({ team }: { team: TeamSummary }): ReactNode {
  return (
    <Pressable flex={1} alignItems="stretch" onPress={() => openTeam(team.id)}>
      <NavyTeam team={team} size={56} />
    </Pressable>
  );
}

/** The round, day and ground. It leads to the round, unless its season is over. */
function Setting({ match, dated }: { match: HeaderMatch; dated: boolean }): ReactNode {
  const format = useFormat();
  const parts = [useNames().round(match.round), dated && format.day(match.kickoff), match.venue];
  const { competitionId, season, round } = match;
  const current = useCompetitions().data?.items.find(({ id }) => id === competitionId)?.season;
  return (
    <Pressable
      flexDirection="row"
      alignItems="center"
      gap="$xxs"
      marginBottom={-space.md}
      onPress={() =>
        openCompetition(competitionId, season === (current ?? season) ? round : undefined)
      }
    >
      <Text variant="caption" color="$onNavyMuted" centered flexShrink={1}>
        {parts.filter(Boolean).join(" · ")}
      </Text>
      <Icon icon={ChevronRight} size={14} color="onNavyMuted" />
    </Pressable>
  );
}

/** One line for each scorer, with all of his minutes. */
function Scorers({ goals, align }: { goals: MatchEvent[]; align: "left" | "right" }): ReactNode {
  const { t } = useTranslation("matches");
  const marks = { own_goal: t("goalMark.own"), penalty_goal: t("goalMark.penalty") };
  const lines = new Map<string, { name: string; minutes: string[] }>();
  for (const goal of goals) {
    const scorer = goal.playerId ?? goal.playerName ?? goal.id;
    const line = lines.get(scorer) ?? { name: goal.playerName ?? "", minutes: [] };
    const mark =
      goal.type === "own_goal" || goal.type === "penalty_goal" ? `\u00a0(${marks[goal.type]})` : "";
    line.minutes.push(writeMinute(goal) + mark);
    lines.set(scorer, line);
  }
  return (
    <Column flex={1}>
      {[...lines].map(([scorer, { name, minutes }]) => (
        <Text key={scorer} variant="caption" color="$onNavyMuted" textAlign={align}>
          {`${name} ${minutes.join(", ")}`.trim()}
        </Text>
      ))}
    </Column>
  );
}

export function MatchHeader({ match }: { match: HeaderMatch }): ReactNode {
  const { t } = useTranslation("matches");
  const format = useFormat();
  const { score, shortStatus, status, tone, tie, spoken } = useMatchWords(match);
  const goals = match.events?.filter(isGoal) ?? [];
  const timeSize = shortStatus.length > "20:45".length ? 22 : 28;
  const timed = match.status === "scheduled" && match.detail !== "time_to_be_confirmed";

  return (
    <Column
      testID="match-header"
      gap="$md"
      paddingHorizontal="$md"
      paddingBottom="$lg"
      backgroundColor="$navy"
    >
      <Setting match={match} dated={!timed && !isInPlay(match)} />
      <Row alignItems="flex-start" gap="$xs">
        <Team team={match.homeTeam} />
        <Column
          aria-live="polite"
          alignItems="center"
          gap="$xs"
          maxWidth={match.redCards ? "50%" : "42%"}
        >
          <ScoreWithCards match={match}>
            <Text
              {...(match.redCards && spokenAs(spoken))}
              variant="hero"
              fontSize={score ? 38 : timeSize}
              lineHeight={50}
              color="$onNavy"
              tabular
            >
              {score ?? (timed ? shortStatus : "–")}
            </Text>
          </ScoreWithCards>
          <Badge
            label={timed ? format.day(match.kickoff) : status}
            tone={tone === "neutral" ? "onNavy" : tone}
            maxWidth="100%"
          />
          {match.shootOut && (
            <Text variant="caption" color="$onNavy" centered>
              {t("shootOutScore", match.shootOut)}
            </Text>
          )}
        </Column>
        <Team team={match.awayTeam} />
      </Row>
      {tie ? (
        <Text variant="small" weight="semibold" color="$onNavy" centered>
          {tie}
        </Text>
      ) : null}
      {goals.length > 0 && (
        <Row alignItems="flex-start" gap="$md">
          <Scorers
            goals={goals.filter(({ teamId }) => teamId === match.homeTeamId)}
            align="right"
          />
          <Column aria-hidden paddingTop="$xxs">
            <Ball />
          </Column>
          <Scorers goals={goals.filter(({ teamId }) => teamId === match.awayTeamId)} align="left" />
        </Row>
      )}
    </Column>
  );
}
