import type { ReactNode } from "react";
import { Pressable } from "./pressable";
import { Column, Row } from "./stack";
import { Text } from "./text";

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is easy to hit and is read out once. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      paddingVertical="$sm"
      onPress={() => onChange(!value)}
    >
      <Column flex={1}>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" muted>
            {hint}
          </Text>
        ) : null}
      </Column>
      <Row
        width={48}
        padding={3}
        borderRadius="$round"
        justifyContent={value ? "flex-end" : "flex-start"}
        backgroundColor={value ? "$action" : "$outline"}
      >
        <Column width={22} height={22} borderRadius="$round" backgroundColor="$onNavy" />
      </Row>
    </Pressable>
  );
}
