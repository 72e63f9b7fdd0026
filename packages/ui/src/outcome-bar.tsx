import type { ReactNode } from "react";
import { Column, Row } from "./stack";
import { Text } from "./text";

interface Outcome {
  label: string;
  /** The share in words, such as "45%". */
  value: string;
  share: number;
}

const parts = [
  { name: "home", color: "$action", textAlign: "left" },
  { name: "draw", color: "$silver", textAlign: "center" },
  { name: "away", color: "$bronze", textAlign: "right" },
] as const;

/** Home win, draw and away win as three parts of one bar. */
export function OutcomeBar(outcomes: Record<"home" | "draw" | "away", Outcome>): ReactNode {
  return (
    <Column gap="$sm">
      <Row aria-hidden gap={3}>
        {parts
          .filter(({ name }) => outcomes[name].share > 0)
          .map(({ name, color }) => (
            <Column
              key={name}
              flexGrow={outcomes[name].share * 100}
              height={8}
              borderRadius="$round"
              backgroundColor={color}
            />
          ))}
      </Row>
      <Row gap="$xs" alignItems="flex-start">
        {parts.map(({ name, textAlign }) => (
          <Column key={name} {...(name !== "draw" && { flex: 1, flexBasis: 0 })}>
            <Text variant="title" tabular textAlign={textAlign}>
              {outcomes[name].value}
            </Text>
            <Text variant="caption" muted textAlign={textAlign}>
              {outcomes[name].label}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
