import { Column } from "@football/ui/stack";
import { useColors } from "@football/ui/theme-provider";
import { Redirect, useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useAppSelector } from "../store/hooks";
import { TabBar } from "./tab-bar";

/** A browser keeps the other tabs behind the open one, where the keyboard would still reach them. */
function Scene({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column flex={1} $platform-web={{ visibility: useIsFocused() ? "inherit" : "hidden" }}>
      {children}
    </Column>
  );
}

export function TabLayout(): ReactNode {
  const colors = useColors();
  const onboarded = useAppSelector((state) => state.preferences.onboarded);
  // Only the tabs wait for onboarding: a shared link or an invite opens at once.
  if (!onboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    />
  );
}
