import type { Back } from "@football/ui/screen";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

/** A screen opened from a link has nothing behind it, so it leads home. */
function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** The `back` of a `Screen` that opens above the tabs. */
export function useBack(): Back {
  const { t } = useTranslation();
  return { label: t("back"), onPress: goBack };
}
