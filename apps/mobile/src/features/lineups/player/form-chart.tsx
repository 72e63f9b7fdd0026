import type { PlayerMatch } from "@football/domain/api/players";
import { TeamBadge } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/use-format";
import { useNames } from "../../../i18n/use-names";
import { toneOfRating } from "../marks";
import { useRatingText } from "../use-player-words";

const TALLEST_BAR = 150;
/** Nearly all ratings lie above this, so bars from zero would look alike. */
const FLOOR = 5;
const fills = { good: "$live", fair: "$gold", poor: "$redCard" } as const;

/** Recent ratings, oldest first, each over its opponent's badge. */
export function FormChart({ form }: { form: PlayerMatch[] }): ReactNode {
  const { t } = useTranslation("lineups");
  const names = useNames();
  const format = useFormat();
  const ratingText = useRatingText();
  return (
    <Card padding="$md" gap="$sm">
      <Row
        role="list"
        aria-label={t("page.form")}
        gap="$xxs"
        alignItems="flex-end"
        justifyContent="center"
      >
        {[...form].reverse().map(({ matchId, opponent, kickoff, rating }) => {
          const value = rating ?? FLOOR;
          const spoken = [
            t("last.against", { opponent: names.team(opponent), day: format.day(kickoff) }),
            t("player.rating", { rating: ratingText(value) }),
          ];
          return (
            <Column key={matchId} role="listitem" flex={1} flexBasis={0} maxWidth={56}>
              <Column
                accessible
                role="img"
                aria-label={spoken.join(", ")}
                alignItems="center"
                gap="$xs"
              >
                <Text variant="micro" weight="semibold" tabular allowFontScaling={false}>
                  {ratingText(value)}
                </Text>
                <Column
                  width="70%"
                  height={Math.max(4, (TALLEST_BAR * (value - FLOOR)) / (10 - FLOOR))}
                  borderRadius="$badge"
                  backgroundColor={fills[toneOfRating(value)]}
                />
                <TeamBadge name={names.team(opponent)} imageUrl={opponent.badgeUrl} size={22} />
              </Column>
            </Column>
          );
        })}
      </Row>
      <Row justifyContent={form.length > 1 ? "space-between" : "center"}>
        {[...new Set([form.at(-1), form[0]])].map((match, index) => (
          <Text key={index} variant="micro" muted>
            {match && format.shortDate(match.kickoff)}
          </Text>
        ))}
      </Row>
    </Card>
  );
}
