import { EmptyState } from "@football/ui/empty-state";
import { Screen } from "@football/ui/screen";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBack } from "./use-back";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const back = useBack();
  return (
    <Screen title={t("appName")} back={back}>
      <EmptyState
        icon={SearchX}
        title={t("notFound.title")}
        hint={t("notFound.hint")}
        action={back}
      />
    </Screen>
  );
}
