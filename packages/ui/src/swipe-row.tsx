import { type ReactNode, Suspense } from "react";
import { Swipeable } from "./motion/load";
import { Column } from "./stack";
import { Text } from "./text";

interface SwipeRowProps {
  /** What a swipe to the left does. Offer the same through a button. */
  label: string;
  onSwipe: () => void;
  children: ReactNode;
}

export function SwipeRow({ label, onSwipe, children }: SwipeRowProps): ReactNode {
  const row = <Column backgroundColor="$card">{children}</Column>;
  const behind = (
    <Column
      aria-hidden
      flex={1}
      alignItems="flex-end"
      justifyContent="center"
      paddingRight="$lg"
      backgroundColor="$danger"
    >
      <Text variant="label" color="$onDanger">
        {label}
      </Text>
    </Column>
  );
  return (
    <Suspense fallback={row}>
      <Swipeable behind={behind} onSwipe={onSwipe}>
        {row}
      </Swipeable>
    </Suspense>
  );
}
