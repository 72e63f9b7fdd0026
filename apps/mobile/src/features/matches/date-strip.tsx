import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { space } from "@football/ui/theme";
import { useCentring } from "@football/ui/use-centring";
import { addDays } from "date-fns/addDays";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useFormat } from "../../i18n/use-format";
import { type ChosenDay, DAYS_EACH_WAY } from "./use-chosen-day";

const DAY_WIDTH = 50;
const offsets = Array.from({ length: 2 * DAYS_EACH_WAY + 1 }, (_, index) => index - DAYS_EACH_WAY);
// Today comes first, with enough of yesterday showing to say that the strip scrolls back too.
const START = space.lg + (DAYS_EACH_WAY - 0.75) * (DAY_WIDTH + space.xs);

export function DateStrip({ today, offset, onChange }: ChosenDay): ReactNode {
  const { t } = useTranslation("matches");
  const format = useFormat();
  const { row, item, centre } = useCentring<number>();
  const placed = useRef(false);

  function placeToday(width: number): void {
    if (placed.current || width === 0) return;
    placed.current = true;
    row.ref.current?.scrollTo({ x: START, animated: false });
  }

  return (
    <ScrollView
      {...row}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      onContentSizeChange={placeToday}
    >
      <Row role="tablist" aria-label={t("days")} gap="$xs" paddingHorizontal="$lg">
        {offsets.map((each) => {
          const date = addDays(today, each);
          const chosen = each === offset;
          const resting = each === 0 ? "$link" : "$color";
          return (
            <View key={each} {...item(each)}>
              <Pressable
                role="tab"
                aria-selected={chosen}
                {...spokenAs(format.day(date))}
                minWidth={DAY_WIDTH}
                alignItems="center"
                paddingVertical="$sm"
                paddingHorizontal={each === 0 ? "$sm" : 0}
                borderRadius="$tile"
                backgroundColor={chosen ? "$action" : each === 0 ? "$highlight" : "transparent"}
                onPress={() => {
                  centre(each);
                  onChange(each);
                }}
              >
                <Text
                  variant="micro"
                  color={chosen ? "$onAction" : each === 0 ? "$link" : "$muted"}
                >
                  {each === 0 ? format.day(date) : format.weekday(date)}
                </Text>
                <Text variant="title" tabular color={chosen ? "$onAction" : resting}>
                  {date.getDate()}
                </Text>
              </Pressable>
            </View>
          );
        })}
      </Row>
    </ScrollView>
  );
}
