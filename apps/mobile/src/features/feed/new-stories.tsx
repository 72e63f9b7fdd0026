import type { Feed } from "@football/client/feed";
import { Button } from "@football/ui/button";
import { Row } from "@football/ui/stack";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isMuted } from "../../store/news-choices";
import { useMuted } from "./use-news-choices";

interface NewStoriesProps {
  feed: Feed;
  onPress: () => void;
}

/** Floats over the foot of the list, clear of the scores, while articles wait that it does not hold. */
export function NewStories({
  feed: { data, waiting, isOutdated },
  onPress,
}: NewStoriesProps): ReactNode {
  const { t } = useTranslation("feed");
  const muted = useMuted();
  if (!data || !waiting) return null;
  const held = new Set(data.flat().map(({ id }) => id));
  const hasNews = waiting.items.some(
    (article) => !held.has(article.id) && !isMuted(muted, article),
  );
  if (!hasNews && !isOutdated) return null;
  return (
    <Row
      aria-live="polite"
      position="absolute"
      bottom="$md"
      left={0}
      right={0}
      justifyContent="center"
      pointerEvents="box-none"
    >
      <Button
        icon={ArrowUp}
        label={t("newStories")}
        paddingHorizontal="$lg"
        borderRadius="$pill"
        borderWidth={2}
        borderColor="$background"
        onPress={onPress}
      />
    </Row>
  );
}
