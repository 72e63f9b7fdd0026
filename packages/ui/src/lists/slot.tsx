import {
  type CSSProperties,
  type ReactNode,
  startTransition,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import type { Nearness } from "./nearness";

const drawnStyle: CSSProperties = {
  display: "flex",
  flexDirection: "column",
  // Lets a browser reuse what it has laid out and painted. It cuts off a shadow.
  contain: "content",
};

interface SlotProps {
  nearness: Nearness;
  draw: () => ReactNode;
  /** The height to keep free until it is near, or nothing to draw at once. */
  reserved: number | undefined;
  onLeave?: (height: number) => void;
}

/** Its content while that is near the screen, and otherwise a gap of the same height. */
export function Slot({ nearness, draw, reserved, onLeave }: SlotProps): ReactNode {
  const [gap, setGap] = useState(reserved);
  const element = useRef<HTMLDivElement>(null);
  const moved = useEffectEvent((near: boolean, height: number) => {
    if (!near) onLeave?.(height);
    // A transition draws in short slices, between frames.
    startTransition(() => setGap(near ? undefined : height));
  });
  useEffect(
    () => nearness.watch(element.current!, (near, height) => moved(near, height)),
    [nearness],
  );
  return (
    <div ref={element} style={gap === undefined ? drawnStyle : { height: gap }}>
      {gap === undefined && draw()}
    </div>
  );
}
