import { useColors } from "@football/ui/theme-provider";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabBar } from "./tab-bar";

export function TabLayout(): ReactNode {
  const colors = useColors();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    />
  );
}
