import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import type { ChoiceProps } from "./choice";
import { Pressable } from "./pressable";
import { Column, Row } from "./stack";
import { Text } from "./text";

/** Segments share the width by the length of their labels, and scroll rather than clip them. */
export function SegmentedTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const crowded = options.length > 3;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <Row
        role="tablist"
        aria-label={label}
        flexGrow={1}
        borderRadius="$box"
        backgroundColor="$track"
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={chosen}
              flexGrow={1}
              minWidth="$tap"
              padding="$xxs"
              onPress={() => onChange(option.value)}
            >
              <Column
                flexGrow={1}
                justifyContent="center"
                paddingHorizontal={crowded ? "$xxs" : "$xs"}
                borderRadius="$segment"
                backgroundColor={chosen ? "$background" : "transparent"}
                boxShadow={chosen ? "0 1px 3px $shadow" : undefined}
              >
                <Text
                  variant={crowded ? "caption" : "small"}
                  weight={chosen ? "semibold" : "regular"}
                  muted={!chosen}
                  centered
                >
                  {option.label}
                </Text>
              </Column>
            </Pressable>
          );
        })}
      </Row>
    </ScrollView>
  );
}
