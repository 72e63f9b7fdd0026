import { createContext, type ReactNode, use, useLayoutEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import { Column } from "./stack";
import { COLUMN_WIDTH, WIDE_COLUMN_WIDTH } from "./theme";

const Margin = createContext(0);
const CountWideParts = createContext<(change: (count: number) => number) => void>(() => {});

/** Holds a screen to the middle of a wide window. */
export function CentredColumn({ children }: { children: ReactNode }): ReactNode {
  const [wideParts, countWideParts] = useState(0);
  const width = wideParts > 0 ? WIDE_COLUMN_WIDTH : COLUMN_WIDTH;
  const margin = Math.max(0, (useWindowDimensions().width - width) / 2);
  return (
    <CountWideParts value={countWideParts}>
      <Margin value={margin}>
        <Column flex={1} marginHorizontal={margin}>
          {children}
        </Column>
      </Margin>
    </CountWideParts>
  );
}

/** The room on each side of the column. What scrolls reaches over it, so the wheel works there. */
export function useMargin(): number {
  return use(Margin);
}

/**
 * Widens the column of the `Screen` above the caller for as long as the caller is drawn and wants
 * it. Returns the column's width then, padding included.
 */
export function useWideColumn(wanted = true): number {
  const countWideParts = use(CountWideParts);
  useLayoutEffect(() => {
    if (!wanted) return undefined;
    countWideParts((count) => count + 1);
    return () => countWideParts((count) => count - 1);
  }, [wanted, countWideParts]);
  return Math.min(useWindowDimensions().width, wanted ? WIDE_COLUMN_WIDTH : COLUMN_WIDTH);
}
