import { Icon } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { COLUMN_WIDTH } from "@football/ui/theme";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleUser from "lucide-react-native/icons/circle-user";
import Newspaper from "lucide-react-native/icons/newspaper";
import Target from "lucide-react-native/icons/target";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

const tabs = [
  { name: "index", label: "tabs.forYou", icon: Newspaper },
  { name: "matches", label: "tabs.matches", icon: CalendarDays },
  { name: "predict", label: "tabs.predict", icon: Target },
  { name: "competitions", label: "tabs.competitions", icon: Trophy },
  { name: "profile", label: "tabs.profile", icon: CircleUser },
] as const;

/** Tabs are as wide as their labels need, where the stock bar would cut "Competiciones" short. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();

  function open(name: string): void {
    const route = state.routes.find((each) => each.name === name);
    navigation.emit({ type: "tabPress", target: route?.key, canPreventDefault: true });
    // The params hold where the reader was, such as the section of Predict.
    navigation.navigate(name, route?.params);
  }

  return (
    <Row
      role="tablist"
      aria-label={t("tabs.label")}
      paddingHorizontal={Math.max(0, (width - COLUMN_WIDTH) / 2)}
      paddingBottom={insets.bottom}
      borderTopWidth={1}
      borderColor="$divider"
      backgroundColor="$background"
    >
      {tabs.map(({ name, label, icon }) => {
        const current = state.routes[state.index]?.name === name;
        const color = current ? "link" : "muted";
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={current}
            flexGrow={1}
            minWidth={48}
            minHeight={54}
            alignItems="center"
            gap={3}
            onPress={() => open(name)}
          >
            <Icon icon={icon} size={22} color={color} />
            <Text
              variant="micro"
              weight="semibold"
              fontSize={10}
              color={`$${color}`}
              maxFontSizeMultiplier={1.15}
            >
              {t(label)}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}
