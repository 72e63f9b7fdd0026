import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import type { ChoiceProps } from "./choice";
import { Pressable } from "./pressable";
import { Row } from "./stack";
import { Text } from "./text";

/** One choice from a row that scrolls sideways. It brings the page's side padding with it. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      <Row role="tablist" aria-label={label} gap="$sm" paddingHorizontal="$lg">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChange(option.value)}
            >
              <Row
                minHeight={34}
                paddingHorizontal="$md"
                borderRadius="$pill"
                backgroundColor={chosen ? "$action" : "$track"}
              >
                <Text variant="small" weight="semibold" color={chosen ? "$onAction" : "$color"}>
                  {option.label}
                </Text>
              </Row>
            </Pressable>
          );
        })}
      </Row>
    </ScrollView>
  );
}
