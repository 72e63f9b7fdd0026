import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useAppSelector } from "../store/hooks";
import { TabNavigator } from "./navigators";

export function TabLayout(): ReactNode {
  const onboarded = useAppSelector((state) => state.preferences.onboarded);
  // Only the tabs wait for onboarding: a shared link or an invite opens at once.
  return onboarded ? <TabNavigator /> : <Redirect href="/onboarding" />;
}
