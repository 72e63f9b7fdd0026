import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";

export function FormIntro({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Column gap="$sm" paddingVertical="$md">
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <Text muted>{text}</Text>
    </Column>
  );
}
