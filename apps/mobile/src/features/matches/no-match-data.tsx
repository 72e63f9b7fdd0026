import { useHealth } from "@football/client/health";
import { EmptyState, type EmptyStateProps } from "@football/ui/empty-state";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** An empty state that claims "there is none" only when the server could know. */
export function NoMatchData(props: EmptyStateProps): ReactNode {
  const { t } = useTranslation("matches");
  const provider = useHealth()?.provider;
  if (provider?.available === false && provider.updatedAt === null) {
    return <EmptyState icon={CloudOff} title={t("noData.title")} hint={t("noData.hint")} />;
  }
  if (typeof provider?.importProgress === "number") {
    return <EmptyState icon={Hourglass} title={t("importing.title")} hint={t("importing.hint")} />;
  }
  return <EmptyState {...props} />;
}
