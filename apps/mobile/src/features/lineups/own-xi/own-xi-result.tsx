import type { TeamSummary } from "@football/domain/api/catalog";
import type { MatchDetail } from "@football/domain/api/matches";
import { TeamBadge } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { Icon } from "@football/ui/icon";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../../i18n/use-names";
import { ClubRecord } from "./club-record";
import { useSavedXi, useXiScore } from "./use-own-xi";

function TeamResult({ match, team }: { match: MatchDetail; team: TeamSummary }): ReactNode {
  const { t } = useTranslation("lineups");
  const name = useNames().team(team);
  const score = useXiScore(match, useSavedXi(match.id, team.id));
  if (!score) return null;
  const { fan, model, misses } = score;
  return (
    <Card navy gap="$xs" padding="$md">
      <Row gap="$sm">
        <TeamBadge name={name} imageUrl={team.badgeUrl} size={28} />
        <Column flex={1}>
          <Text variant="caption" color="$onNavyMuted">
            {t("own.of", { team: name })}
          </Text>
          <Text variant="title" color="$onNavy">
            {t("own.score", { fan, model })}
          </Text>
        </Column>
        {fan > model && <Icon icon={Trophy} size={24} color="yellowCard" />}
      </Row>
      {misses.length > 0 && (
        <Text variant="small" color="$onNavy">
          {t("own.misses", { names: misses.map((player) => player.name).join(", ") })}
        </Text>
      )}
      <ClubRecord teamId={team.id} color="$onNavyMuted" />
    </Card>
  );
}

/** How the fan's elevens did, for each team that has announced its own. */
export function OwnXiResult({ match }: { match: MatchDetail }): ReactNode {
  return [match.homeTeam, match.awayTeam].map((team) => (
    <TeamResult key={team.id} match={match} team={team} />
  ));
}
