import { Button } from "@football/ui/button";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { openInPhoneApp } from "../device/phone-app";

/** In a browser, a button that opens this path in the installed app. The app itself has none. */
export function OpenInApp({ path }: { path: string }): ReactNode {
  const { t } = useTranslation();
  if (!openInPhoneApp) return null;
  return (
    <Button
      label={t("openInApp")}
      variant="outline"
      icon={Smartphone}
      onPress={() => openInPhoneApp?.(path)}
    />
  );
}
