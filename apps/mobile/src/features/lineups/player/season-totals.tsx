import type { PlayerSeason } from "@football/domain/api/players";
import { TeamBadge } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/use-format";
import { useNames } from "../../../i18n/use-names";
import { useRatingText } from "../use-player-words";

const counts = ["appearances", "starts", "minutes", "goals", "assists"] as const;

/** One competition's totals, and how much of it they cover. */
export function SeasonTotals({ season }: { season: PlayerSeason }): ReactNode {
  const { t } = useTranslation("lineups");
  const names = useNames();
  const format = useFormat();
  const ratingText = useRatingText();
  const { rating, yellowCards, redCards, played, counted, teams } = season;
  const tiles = [
    ...counts.map((name) => ({ name, value: format.number(season[name]) })),
    { name: "rating", value: rating === null ? "–" : ratingText(rating) },
  ] as const;
  const notes = [
    yellowCards > 0 && t("player.yellowCards", { count: yellowCards }),
    redCards > 0 && t("page.redCards", { count: redCards }),
  ].filter(Boolean);
  const title = names.distinctCompetition(season.competitionId);
  return (
    <Card role="group" aria-label={title} padding="$md" gap="$md">
      <Row gap="$sm">
        <Column flex={1}>
          <Text role="heading" aria-level={3} variant="label">
            {title}
          </Text>
          <Text variant="caption" muted>
            {teams.map(names.team).join(", ")}
          </Text>
        </Column>
        {teams.map((team) => (
          <TeamBadge key={team.id} name={names.team(team)} imageUrl={team.badgeUrl} size={28} />
        ))}
      </Row>
      <Row flexWrap="wrap" rowGap="$md" alignItems="flex-start">
        {tiles.map(({ name, value }) => (
          <Column key={name} accessible width="33.3%" alignItems="center">
            <Text variant="heading" tabular>
              {value}
            </Text>
            <Text variant="caption" muted centered>
              {t(`page.totals.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
      <Column gap="$xxs" paddingTop="$sm" borderTopWidth={1} borderColor="$divider">
        {notes.length > 0 && <Text variant="caption">{notes.join(" · ")}</Text>}
        <Text variant="caption" muted>
          {t("page.cover", { counted, played })}
        </Text>
      </Column>
    </Card>
  );
}
