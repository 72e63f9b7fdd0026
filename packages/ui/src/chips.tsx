import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { ChoiceProps } from "./choice";
import { Pressable } from "./pressable";
import { Row } from "./stack";
import { Text } from "./text";
import { useCentring } from "./use-centring";

/** One choice from a row that scrolls sideways. It brings the page's side padding with it. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { row, item, centre } = useCentring<Value>();
  return (
    <ScrollView
      {...row}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      <Row role="tablist" aria-label={label} gap="$sm" paddingHorizontal="$lg">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <View key={option.value} {...item(option.value)}>
              <Pressable
                role="tab"
                aria-selected={chosen}
                onPress={() => {
                  centre(option.value);
                  onChange(option.value);
                }}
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
            </View>
          );
        })}
      </Row>
    </ScrollView>
  );
}
