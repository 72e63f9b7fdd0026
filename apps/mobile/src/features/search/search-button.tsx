import { IconButton } from "@football/ui/icon-button";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { openSearch } from "../../navigation/links";

export function SearchButton(): ReactNode {
  const { t } = useTranslation("teams");
  return <IconButton icon={Search} label={t("search.label")} onPress={openSearch} />;
}
