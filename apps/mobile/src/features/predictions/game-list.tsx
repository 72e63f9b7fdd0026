import { space } from "@football/ui/theme";
import { LongList, type LongListHandle, type LongListProps } from "@football/ui/long-list";
import { useScrollToTop } from "expo-router";
import { type ReactNode, useRef } from "react";

/** A section of the Predict tab: a long list with the page's padding. */
export function GameList<Item>(props: LongListProps<Item>): ReactNode {
  const list = useRef<LongListHandle>(null);
  useScrollToTop(list);
  return (
    <LongList
      ref={list}
      inset={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}
      {...props}
    />
  );
}
