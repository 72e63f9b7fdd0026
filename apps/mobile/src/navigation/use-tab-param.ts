import { router, useLocalSearchParams } from "expo-router";

/** A screen's chosen tab, kept in its address so that a reload or a shared link opens the same one. */
export function useTabParam<Tab extends string>(
  tabs: readonly Tab[],
  first: Tab,
): [Tab, (tab: Tab) => void] {
  const asked = useLocalSearchParams<{ tab?: string }>().tab;
  return [tabs.find((tab) => tab === asked) ?? first, (tab) => router.setParams({ tab })];
}
