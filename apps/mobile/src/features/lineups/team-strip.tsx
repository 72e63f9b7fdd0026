import { TeamBadge } from "@football/ui/avatar";
import { Badge } from "@football/ui/badge";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";
import { backgroundOf, type Side } from "./sides";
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

/** The average age and the usual starters of the eleven on show. */
function useMakeUp(side: Side): string[] {
  const { t } = useTranslation("lineups");
  const format = useFormat();
  const players = side.eleven?.starters ?? [];
  const known = players.flatMap((player) => backgroundOf(player, side) ?? []);
  const ages = known.flatMap(({ age }) => age ?? []);
  const parts = [];
  if (ages.length > players.length / 2) {
    const age = format.number(ages.reduce((sum, each) => sum + each) / ages.length);
    const partly = { age, known: ages.length };
    parts.push(
      ages.length < players.length ? t("strip.ageOfSome", partly) : t("strip.age", { age }),
    );
  }
  if (side.background?.regulars != null && known.length > 0) {
    parts.push(t("strip.regulars", { count: known.filter(({ regular }) => regular).length }));
  }
  return parts;
}

/** Whose eleven this is, in what formation, and how far it can be trusted. */
export function TeamStrip({ side, action }: { side: Side; action?: ReactNode }): ReactNode {
  const name = useNames().team(side.team);
  const formation = side.eleven?.formation;
  const makeUp = useMakeUp(side);
  return (
    <Column paddingLeft="$md" paddingRight={action ? "$xs" : "$md"} paddingVertical="$xs">
      <Row gap="$sm" minHeight={44}>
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
        <Row maxWidth="55%">
          <Column flexShrink={1}>
            <Status side={side} />
          </Column>
          {action}
        </Row>
      </Row>
      {makeUp.length > 0 && (
        <Text variant="caption" muted paddingBottom="$xs">
          {makeUp.join(" · ")}
        </Text>
      )}
    </Column>
  );
}
