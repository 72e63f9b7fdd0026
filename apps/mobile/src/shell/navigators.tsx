import { useColors } from "@football/ui/theme-provider";
import { Stack } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement, ReactNode } from "react";
import { enableScreens, screensEnabled } from "react-native-screens";
import { RouteFrame } from "./route-frame";
import { TabBar } from "./tab-bar";

// Phones have this on already. Without it a browser keeps the other tabs within a keyboard's reach.
if (!screensEnabled()) enableScreens();

function framed({ children }: { children: ReactNode }): ReactElement {
  return <RouteFrame>{children}</RouteFrame>;
}

export function StackNavigator(): ReactNode {
  const contentStyle = { backgroundColor: useColors().background };
  return <Stack screenLayout={framed} screenOptions={{ headerShown: false, contentStyle }} />;
}

export function TabNavigator(): ReactNode {
  const sceneStyle = { backgroundColor: useColors().background };
  return (
    <Tabs
      tabBar={(bar) => <TabBar {...bar} />}
      screenLayout={framed}
      screenOptions={{ headerShown: false, sceneStyle }}
    />
  );
}
