import { useColors } from "@football/ui/theme-provider";
import { Stack } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabBar } from "./tab-bar";

export function StackNavigator(): ReactNode {
  const contentStyle = { backgroundColor: useColors().background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }} />;
}

export function TabNavigator(): ReactNode {
  const sceneStyle = { backgroundColor: useColors().background };
  return (
    <Tabs
      tabBar={({ state, navigation }) => <TabBar state={state} navigation={navigation} />}
      screenOptions={{ headerShown: false, sceneStyle }}
    />
  );
}
