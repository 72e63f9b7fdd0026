import { useMatchDay } from "@football/client/feed";
import { Skeleton } from "@football/ui/skeleton";
import { Row } from "@football/ui/stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";
import { MatchDayCard } from "./match-day-card";

const CARD_WIDTH = 196;
const CARD_HEIGHT = 135;

/** The followed teams' live, just finished and next matches, in a row that scrolls sideways. */
export function MatchDayStrip({ teams }: { teams: string[] }): ReactNode {
  const { t } = useTranslation("feed");
  const { data, isError } = useMatchDay(teams);
  const width = CARD_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  if (data ? data.items.length === 0 : isError) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <Row
        role="group"
        aria-label={t("matchDay.title")}
        flexGrow={1}
        gap="$sm"
        paddingHorizontal="$lg"
        paddingBottom="$md"
      >
        {data?.items.map((match) => (
          <MatchDayCard key={match.id} match={match} width={width} />
        )) ?? <Skeleton height={CARD_HEIGHT} borderRadius="$tile" />}
      </Row>
    </ScrollView>
  );
}
