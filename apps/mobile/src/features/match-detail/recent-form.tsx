import type { TeamSummary } from "@football/domain/api/catalog";
import type { Match } from "@football/domain/api/matches";
import { resultFor } from "@football/domain/match-result";
import { TeamBadge } from "@football/ui/avatar";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import { openMatch } from "../../navigation/links";
import { ResultBadge } from "../matches/result-badge";
import { useMatchWords } from "../matches/use-match-words";

const FORM_LENGTH = 5;

function Result({ teamId, match }: { teamId: string; match: Match }): ReactNode {
  const { t } = useTranslation("matches");
  const { spoken } = useMatchWords(match);
  const result = resultFor(teamId, match);
  const [opponent, scored, conceded] =
    teamId === match.homeTeamId
      ? [match.awayTeam, match.homeScore, match.awayScore]
      : [match.homeTeam, match.awayScore, match.homeScore];
  return (
    <Pressable
      {...spokenAs(`${t(`result.${result}`)}: ${spoken}`)}
      width={`${100 / FORM_LENGTH}%`}
      alignItems="center"
      gap="$xs"
      onPress={() => openMatch(match.id)}
    >
      <TeamBadge name={opponent.name} imageUrl={opponent.badgeUrl} size={26} />
      <Text variant="caption" tabular>{`${scored}–${conceded}`}</Text>
      <ResultBadge result={result} width={30} />
    </Pressable>
  );
}

/** A team's last results, the newest at the left, each with the team's score first. */
export function RecentForm({ team, matches }: { team: TeamSummary; matches: Match[] }): ReactNode {
  const { t } = useTranslation("matches");
  const name = useNames().team(team);
  return (
    <Column gap="$md">
      <Row gap="$sm">
        <TeamBadge name={name} imageUrl={team.badgeUrl} size={22} />
        <Text variant="label" flex={1}>
          {name}
        </Text>
      </Row>
      {matches.length === 0 ? (
        <Text variant="small" muted>
          {t("facts.noForm")}
        </Text>
      ) : (
        <Row>
          {matches.map((match) => (
            <Result key={match.id} teamId={team.id} match={match} />
          ))}
        </Row>
      )}
    </Column>
  );
}
