import { styled } from "@tamagui/core";
import type { ReactNode } from "react";
import { Column, Row } from "./stack";

/** A grey block that stands where content will be. */
export const Skeleton = styled(Column, {
  height: 14,
  borderRadius: "$segment",
  backgroundColor: "$track",
});

export function SkeletonRows({ count = 6 }: { count?: number }): ReactNode {
  return (
    <Column gap="$lg" padding="$lg">
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="$md">
          <Skeleton width={40} height={40} borderRadius="$round" />
          <Column flex={1} gap="$sm">
            <Skeleton width={index % 2 ? "55%" : "75%"} />
            <Skeleton width="35%" height={10} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}
