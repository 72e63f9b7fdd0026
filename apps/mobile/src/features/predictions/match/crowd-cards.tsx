import { useCrowd, useFriendsPicks } from "@football/client/predictions";
import type { Match } from "@football/domain/api/matches";
import { scoreText } from "@football/domain/score-text";
import { AnimatedBar } from "@football/ui/animated-bar";
import { Card } from "@football/ui/card";
import { SectionTitle } from "@football/ui/section-title";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/use-format";
import { useSignedIn } from "../../accounts/use-profile";
import { OutcomeShares } from "../../matches/outcome-shares";
import { MemberPicks } from "../member-picks";

export function CrowdCard({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation("predictions");
  const format = useFormat();
  const crowd = useCrowd(match).data;
  if (!crowd || crowd.total === 0) return null;

  const { total, homeWins, draws, awayWins, scores } = crowd;
  const mostPicks = scores[0]?.picks ?? total;
  return (
    <Card gap="$md" padding="$md">
      <Column>
        <SectionTitle title={t("crowd.title")} paddingTop={0} />
        <Text variant="caption" muted>
          {t("crowd.total", { count: total, total: format.number(total) })}
        </Text>
      </Column>
      <OutcomeShares
        match={match}
        shares={{ home: homeWins / total, draw: draws / total, away: awayWins / total }}
      />
      <Column gap="$sm">
        {scores.map((score) => (
          <Row key={scoreText(score)} gap="$sm">
            <Text variant="label" minWidth={36} tabular>
              {scoreText(score)}
            </Text>
            <AnimatedBar share={score.picks / mostPicks} flex={1} />
            <Text variant="small" minWidth={44} textAlign="right" muted tabular>
              {format.percent(score.picks / total)}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

export function FriendsCard({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation("predictions");
  const picks = useFriendsPicks(match, useSignedIn()).data;
  if (!picks?.length) return null;
  return (
    <Card flush>
      <SectionTitle title={t("crowd.friends")} padding="$md" paddingTop="$md" />
      <MemberPicks picks={picks} match={match} />
    </Card>
  );
}
