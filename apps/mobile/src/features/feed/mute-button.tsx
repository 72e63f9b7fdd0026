import type { Article } from "@football/domain/api/news";
import { Button } from "@football/ui/button";
import { showToast } from "@football/ui/toast";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../store/hooks";
import { isMuted, publisherMuted, publisherUnmuted } from "../../store/news-choices";
import { useMuted } from "./use-news-choices";

export function MuteButton({ article }: { article: Article }): ReactNode {
  const { t } = useTranslation("feed");
  const dispatch = useAppDispatch();
  const muted = isMuted(useMuted(), article);
  const { publisher, sourceName: name } = article;

  function toggle(): void {
    dispatch((muted ? publisherUnmuted : publisherMuted)({ publisher, sourceName: name }));
    if (!muted) showToast(t("mute.done", { name }));
  }

  return (
    <Button
      variant="ghost"
      icon={muted ? Eye : EyeOff}
      label={t(muted ? "mute.undo" : "mute.action", { name })}
      onPress={toggle}
    />
  );
}
