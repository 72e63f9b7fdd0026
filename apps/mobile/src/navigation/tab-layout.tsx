import { useColors } from "@football/ui/theme-provider";
import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useAppSelector } from "../store/hooks";
import { TabBar } from "./tab-bar";

export function TabLayout(): ReactNode {
  const colors = useColors();
  const onboarded = useAppSelector((state) => state.preferences.onboarded);
  // Only the tabs wait for onboarding: a shared link or an invite opens at once.
  if (!onboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    />
  );
}
