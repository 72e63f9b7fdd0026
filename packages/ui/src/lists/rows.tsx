import { type ReactNode, type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import { inGroupsOf } from "./groups";
import { createNearness, type Nearness } from "./nearness";
import { type LongListProps, SCREENS_AHEAD } from "./props";
import { Slot } from "./slot";

/** A far block is one gap, so a thousand rows cost little more than a hundred. */
const ROWS_IN_BLOCK = 20;
/** Titles and tabs take the rest. */
const SHARE_OF_WINDOW = 0.7;
/** For what follows the rows. A browser would hold it in place, and so skip each page that comes. */
export const NO_ANCHOR = { overflowAnchor: "none" } as const;

interface EndProps {
  items: readonly unknown[];
  nearness: Nearness;
  onNear?: () => void;
}

/** It looks again at each change of the items, since a page may only add to rows that are there. */
function End({ items, nearness, onNear }: EndProps): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  const moved = useEffectEvent((near: boolean) => near && onNear?.());
  useEffect(() => nearness.watch(element.current!, (near) => moved(near)), [nearness, items]);
  return <div ref={element} style={NO_ANCHOR} />;
}

interface RowsProps<Item> extends LongListProps<Item> {
  scroller: RefObject<Element | null>;
}

/** The rows of a long list in a browser. */
export function Rows<Item>(props: RowsProps<Item>): ReactNode {
  const { items, keyOf, renderItem, rowHeight, empty, onEndReached, scroller } = props;
  const [close] = useState(() => createNearness(scroller, 1));
  const [ahead] = useState(() => createNearness(scroller, SCREENS_AHEAD));
  const [firstScreen] = useState(() => (window.innerHeight * SHARE_OF_WINDOW) / rowHeight);
  const [heights] = useState(() => new Map<string, number>());

  function row(item: Item, index: number): ReactNode {
    const key = keyOf(item);
    return (
      <Slot
        key={key}
        nearness={close}
        draw={() => renderItem(item, index)}
        reserved={index < firstScreen ? undefined : (heights.get(key) ?? rowHeight)}
        onLeave={(height) => heights.set(key, height)}
      />
    );
  }

  function block(rows: Item[], first: number): ReactNode {
    return (
      <Slot
        key={first}
        nearness={ahead}
        draw={() => rows.map((item, offset) => row(item, first + offset))}
        reserved={first < firstScreen ? undefined : rows.length * rowHeight}
      />
    );
  }

  if (items.length === 0) return empty;
  return (
    <>
      {inGroupsOf(ROWS_IN_BLOCK, items).map((rows, place) => block(rows, place * ROWS_IN_BLOCK))}
      <End items={items} nearness={ahead} onNear={onEndReached} />
    </>
  );
}
