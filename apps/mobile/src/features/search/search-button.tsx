import { IconButton } from "@football/ui/icon-button";
import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function SearchButton(): ReactNode {
  const { t } = useTranslation("teams");
  return (
    <IconButton icon={Search} label={t("search.label")} onPress={() => router.push("/search")} />
  );
}
