import { refreshGame } from "@football/client/leaderboard";
import { space } from "@football/ui/theme";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useRefresh } from "../../components/use-refresh";

/** A section of the Predict tab: a long list with the page's padding, pulled to refresh. */
export function GameList<Item>(props: FlashListProps<Item>): ReactNode {
  const queryClient = useQueryClient();
  const refresh = useRefresh(() => refreshGame(queryClient));
  return (
    <FlashList
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}
      // The rows change under a header that has to stay where it is.
      maintainVisibleContentPosition={{ disabled: true }}
      {...refresh}
      {...props}
    />
  );
}
