import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import { useRefresh } from "../refresh";
import { type LongListProps, SCREENS_AHEAD } from "./props";

export function LongList<Item>({ ref, renderItem, ...props }: LongListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => list.current?.scrollToTop({ animated: true }),
  }));
  return (
    <FlashList
      ref={list}
      testID={props.testID}
      data={props.items}
      keyExtractor={props.keyOf}
      getItemType={props.kindOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer || null}
      ListEmptyComponent={props.empty}
      contentContainerStyle={props.inset}
      onEndReached={props.onEndReached}
      onScroll={props.onScroll}
      onEndReachedThreshold={SCREENS_AHEAD}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a refresh would put its new rows out of sight, above the old first one.
      maintainVisibleContentPosition={{ disabled: true }}
      {...useRefresh()}
    />
  );
}
