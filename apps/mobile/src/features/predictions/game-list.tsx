import { refreshGame } from "@football/client/leaderboard";
import { space } from "@football/ui/theme";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

/** A section of the Predict tab: a long list with the page's padding, pulled to refresh. */
export function GameList<Item>(props: FlashListProps<Item>): ReactNode {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  return (
    <FlashList
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}
      // The rows change under a header that has to stay where it is.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void refreshGame(queryClient).finally(() => setRefreshing(false));
      }}
      {...props}
    />
  );
}
