import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";

export function StepHeading({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Column gap="$xs">
      <Text role="heading" aria-level={1} variant="heading">
        {title}
      </Text>
      <Text variant="small" muted>
        {text}
      </Text>
    </Column>
  );
}
