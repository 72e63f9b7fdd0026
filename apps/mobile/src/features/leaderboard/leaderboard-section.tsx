import { useLeaderboard } from "@football/client/leaderboard";
import type { BoardQuery } from "@football/domain/api/leaderboard";
import { EmptyState } from "@football/ui/empty-state";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import Trophy from "lucide-react-native/icons/trophy";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useFormat } from "../../i18n/use-format";
import { useProfile } from "../accounts/use-profile";
import { GameList } from "../predictions/game-list";
import { BoardSelect } from "./board-select";
import { PlaceRow } from "./place-row";
import { Podium, PODIUM_SIZE } from "./podium";

export function LeaderboardSection({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation("leaderboard");
  const format = useFormat();
  const displayName = useProfile()?.displayName ?? "";
  const [board, setBoard] = useState<BoardQuery>({ period: "overall" });
  const leaderboard = useLeaderboard(board);
  const { items = [], players = 0, me } = leaderboard.data ?? {};
  const ownIndex = me?.index ?? null;
  return (
    <>
      <GameList
        items={items.slice(PODIUM_SIZE)}
        rowHeight={56}
        renderItem={(place, index) => (
          <PlaceRow place={place} own={index + PODIUM_SIZE === ownIndex} />
        )}
        keyOf={(place) => place.displayName}
        header={
          <Column gap="$md">
            {header}
            <BoardSelect board={board} onChange={setBoard} />
            <QueryView query={leaderboard}>
              {() =>
                items.length > 0 ? (
                  <Podium places={items} ownIndex={ownIndex} />
                ) : (
                  <EmptyState icon={Trophy} title={t("empty")} hint={t("emptyHint")} />
                )
              }
            </QueryView>
          </Column>
        }
        footer={
          players > 0 && (
            <Text variant="caption" paddingTop="$md" muted centered>
              {t("players", { count: players, players: format.number(players) })}
            </Text>
          )
        }
      />
      {me && (
        <Column
          paddingHorizontal="$lg"
          paddingVertical="$xs"
          borderTopWidth={1}
          borderColor="$divider"
        >
          <PlaceRow place={{ ...me, displayName }} own />
        </Column>
      )}
    </>
  );
}
