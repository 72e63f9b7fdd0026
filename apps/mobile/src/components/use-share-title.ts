import { useIsDemo } from "@football/client/health";
import { useTranslation } from "react-i18next";

/** A shared link's title. A demo story is invented, and says so wherever it is sent. */
export function useShareTitle(title: string): string {
  const { t } = useTranslation();
  return useIsDemo() ? `${title} · ${t("demoData")}` : title;
}
