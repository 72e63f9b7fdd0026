import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";

/** A large number over its label, for a navy card. */
export function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column role="group" aria-label={label} flexGrow={1} flexShrink={1}>
      <Text
        variant={value.length > 5 ? "heading" : "hero"}
        lineHeight={38}
        color="$onNavy"
        centered
        tabular
      >
        {value}
      </Text>
      <Text variant="caption" color="$onNavyMuted" centered>
        {label}
      </Text>
    </Column>
  );
}
