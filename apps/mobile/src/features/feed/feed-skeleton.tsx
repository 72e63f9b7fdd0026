import { Skeleton } from "@football/ui/skeleton";
import { Column, Row } from "@football/ui/stack";
import type { ReactNode } from "react";

export function HeadlineSkeleton(): ReactNode {
  return (
    <Row gap="$md" padding="$md" alignItems="flex-start">
      <Column flex={1} gap="$sm">
        <Skeleton />
        <Skeleton width="75%" />
        <Skeleton width="40%" height={10} marginTop="$xs" />
      </Column>
      <Skeleton width="30%" maxWidth={132} height={64} borderRadius="$box" />
    </Row>
  );
}

export function FeedSkeleton(): ReactNode {
  return (
    <Column gap="$md" paddingHorizontal="$lg" paddingTop="$sm">
      <Skeleton height={320} borderRadius="$feature" />
      <HeadlineSkeleton />
      <HeadlineSkeleton />
      <HeadlineSkeleton />
    </Column>
  );
}
