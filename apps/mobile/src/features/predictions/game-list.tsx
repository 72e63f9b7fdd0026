import { refreshGame } from "@football/client/leaderboard";
import { space } from "@football/ui/theme";
import { LongList, type LongListHandle, type LongListProps } from "@football/ui/long-list";
import { useQueryClient } from "@tanstack/react-query";
import { useScrollToTop } from "expo-router";
import { type ReactNode, useRef } from "react";
import { useRefresh } from "../../components/use-refresh";

/** A section of the Predict tab: a long list with the page's padding, pulled to refresh. */
export function GameList<Item>(props: LongListProps<Item>): ReactNode {
  const queryClient = useQueryClient();
  const refresh = useRefresh(() => refreshGame(queryClient));
  const list = useRef<LongListHandle>(null);
  useScrollToTop(list);
  return (
    <LongList
      ref={list}
      inset={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}
      refresh={refresh}
      {...props}
    />
  );
}
