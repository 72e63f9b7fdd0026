import { type ComponentProps, lazy, type ReactNode, useRef } from "react";
import { View } from "react-native";
import type * as Parts from "./parts";

/** For a browser that went offline before it had the moving ones. */
const stillParts: typeof Parts = {
  GrowingFill: ({ share, color, radius }: ComponentProps<typeof Parts.GrowingFill>): ReactNode => (
    <View style={{ width: `${share * 100}%`, backgroundColor: color, borderRadius: radius }} />
  ),
  Swipeable: ({ children }) => children,
};

const load = (): Promise<typeof Parts> => import("./parts").catch(() => stillParts);

export const GrowingFill = lazy(async () => ({ default: (await load()).GrowingFill }));
const LoadedSwipeable = lazy(async () => ({ default: (await load()).Swipeable }));

const DRAG_DISTANCE = 10;

/** A browser ends a mouse drag with a click, which must not open the row. */
export function Swipeable(props: ComponentProps<typeof Parts.Swipeable>): ReactNode {
  const pressedAt = useRef(0);
  return (
    <div
      onPointerDownCapture={({ clientX }) => (pressedAt.current = clientX)}
      onClickCapture={(click) => {
        const byPointer = click.detail > 0;
        if (byPointer && Math.abs(click.clientX - pressedAt.current) > DRAG_DISTANCE)
          click.stopPropagation();
      }}
    >
      <LoadedSwipeable {...props} />
    </div>
  );
}
