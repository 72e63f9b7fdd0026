// In a browser FlashList lays the page out twice for each row that it recycles, within one frame,
// and leaves the rows out of order for keyboards and screen readers. Here they stay in the flow.
import { type ReactNode, useDeferredValue, useImperativeHandle, useRef } from "react";
import { useMargin } from "../centred-column";
import type { LongListProps } from "./props";
import { NO_ANCHOR, Rows } from "./rows";

export function LongList<Item>(props: LongListProps<Item>): ReactNode {
  const { ref, testID, inset, header, footer, onScroll, ...content } = props;
  const margin = useMargin();
  const scroller = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scroller.current?.scrollTo({ top: 0, behavior: "smooth" }),
  }));
  // A new page is taken in between frames, while the reader scrolls on.
  const rows = useDeferredValue(<Rows {...content} scroller={scroller} />);
  return (
    <div
      ref={scroller}
      data-testid={testID}
      onScroll={onScroll}
      style={{
        flex: "1 1 0",
        overflow: "hidden auto",
        willChange: "scroll-position",
        marginInline: -margin,
        paddingInline: margin + (inset?.paddingHorizontal ?? 0),
        paddingTop: inset?.paddingTop,
        paddingBottom: inset?.paddingBottom,
      }}
    >
      {header}
      {rows}
      <div style={NO_ANCHOR}>{footer}</div>
    </div>
  );
}
