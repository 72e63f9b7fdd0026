import type { ReactElement, Ref } from "react";

export interface LongListHandle {
  scrollToTop: () => void;
}

export interface LongListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** A phone recycles a row only into one of the same kind. */
  kindOf?: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Of a typical row. A browser keeps this much room for each that it has yet to draw. */
  rowHeight: number;
  header?: ReactElement;
  footer?: ReactElement | false;
  empty?: ReactElement;
  /** Around the header, rows and footer. */
  inset?: { paddingHorizontal?: number; paddingTop?: number; paddingBottom?: number };
  /** Called three screens before the end. */
  onEndReached?: () => void;
  onScroll?: () => void;
  ref?: Ref<LongListHandle>;
  testID?: string;
}

export const SCREENS_AHEAD = 3;
