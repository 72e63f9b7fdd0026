import { IconButton } from "@football/ui/icon-button";
import type { ColorName } from "@football/ui/theme";
import { showToast } from "@football/ui/toast";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { shareLink } from "../device/links";
import { serverUrl } from "../device/server-url";
import { useShareTitle } from "./use-share-title";

/** Offers one of our own addresses to the share sheet, and says so if it is copied instead. */
export function useShareLink(title: string, path: string): () => void {
  const { t } = useTranslation();
  const markedTitle = useShareTitle(title);
  return () =>
    void shareLink(markedTitle, serverUrl + path).then(
      (outcome) => outcome === "copied" && showToast(t("link.copied")),
      () => showToast(t("error.unexpected"), { tone: "danger" }),
    );
}

interface ShareLinkButtonProps {
  title: string;
  path: string;
  color?: ColorName;
}

export function ShareLinkButton({ title, path, color }: ShareLinkButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Share2}
      label={t("link.share")}
      color={color}
      onPress={useShareLink(title, path)}
    />
  );
}
