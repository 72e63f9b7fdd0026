import { Column, Row } from "@football/ui/stack";
import type { ReactNode } from "react";

/** A card for each player sent off. Rows and the header say it in words as well. */
export function RedCards({
  count = 0,
  height = 12,
}: {
  count?: number;
  height?: number;
}): ReactNode {
  if (count === 0) return null;
  return (
    <Row aria-hidden testID="red-cards" gap="$xxs">
      {Array.from({ length: count }, (_, index) => (
        <Column
          key={index}
          width={0.7 * height}
          height={height}
          borderRadius={2}
          backgroundColor="$redCard"
        />
      ))}
    </Row>
  );
}
