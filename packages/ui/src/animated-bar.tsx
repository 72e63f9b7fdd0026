import { type ReactNode, Suspense } from "react";
import { GrowingFill } from "./motion/load";
import { Column, type StackProps } from "./stack";
import type { ColorName } from "./theme";
import { useColors } from "./theme-provider";

interface AnimatedBarProps extends Omit<StackProps, "children"> {
  /** From 0 to 1. */
  share: number;
  color?: ColorName;
  height?: number;
  /** Grows from the right. */
  reversed?: boolean;
}

/** Hidden from screen readers: show the figure beside it. */
export function AnimatedBar({
  share,
  color = "navy",
  height = 8,
  reversed,
  ...frame
}: AnimatedBarProps): ReactNode {
  const colors = useColors();
  return (
    <Column
      aria-hidden
      height={height}
      flexDirection={reversed ? "row-reverse" : "row"}
      overflow="hidden"
      borderRadius="$round"
      backgroundColor="$track"
      {...frame}
    >
      <Suspense>
        <GrowingFill share={share} color={colors[color]} radius={height / 2} />
      </Suspense>
    </Column>
  );
}
