import { type RefObject, useRef } from "react";
import type { LayoutChangeEvent, ScrollView } from "react-native";

interface Centring<Key> {
  /** For the row's ScrollView. */
  row: { ref: RefObject<ScrollView | null>; onLayout: (event: LayoutChangeEvent) => void };
  /** For the View around an item. */
  item: (key: Key) => { onLayout: (event: LayoutChangeEvent) => void };
  centre: (key: Key) => void;
}

/**
 * Brings an item to the middle of a row that scrolls sideways. That shows the chosen one whole,
 * and lets a mouse, which cannot drag the row, walk along it.
 */
export function useCentring<Key>(): Centring<Key> {
  const ref = useRef<ScrollView>(null);
  const width = useRef(0);
  const middles = useRef(new Map<Key, number>());
  return {
    row: { ref, onLayout: ({ nativeEvent: { layout } }) => void (width.current = layout.width) },
    item: (key) => ({
      onLayout: ({ nativeEvent: { layout } }) =>
        void middles.current.set(key, layout.x + layout.width / 2),
    }),
    centre: (key) =>
      ref.current?.scrollTo({
        x: Math.max(0, (middles.current.get(key) ?? 0) - width.current / 2),
      }),
  };
}
