import { TeamBadge } from "@football/ui/avatar";
import { Badge } from "@football/ui/badge";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import type { Side } from "./sides";
import { useRatingText } from "./use-player-words";

function Status({ side: { lineup, probable } }: { side: Side }): ReactNode {
  const { t } = useTranslation("lineups");
  const ratingText = useRatingText();
  if (probable) return <Badge tone="warning" label={t("status.probable")} />;
  if (!lineup) return null;
  if (lineup.layout === "incomplete")
    return <Badge tone="warning" label={t("status.incomplete")} />;
  const ratings = [...lineup.starters, ...lineup.subs].flatMap(({ rating }) => rating ?? []);
  if (ratings.length < lineup.starters.length) {
    return <Badge tone="success" icon={CircleCheck} label={t("status.confirmed")} />;
  }
  const rating = ratingText(ratings.reduce((sum, value) => sum + value) / ratings.length);
  return <Badge label={t("status.average", { rating })} />;
}

/** Whose eleven this is, in what formation, and how far it can be trusted. */
export function TeamStrip({ side }: { side: Side }): ReactNode {
  const name = useNames().team(side.team);
  const formation = side.eleven?.formation;
  return (
    <Row gap="$sm" minHeight={52} paddingHorizontal="$md" paddingVertical="$sm">
      <TeamBadge name={name} imageUrl={side.team.badgeUrl} size={28} />
      <Column flex={1}>
        <Text role="heading" aria-level={2} variant="label">
          {name}
        </Text>
        {formation ? (
          <Text variant="caption" muted tabular>
            {formation}
          </Text>
        ) : null}
      </Column>
      <Column maxWidth="50%">
        <Status side={side} />
      </Column>
    </Row>
  );
}
