import { useArticle } from "@football/client/news";
import { Icon } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { Text } from "@football/ui/text";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../i18n/use-locale";
import { CardNote, Coverage, otherArticles } from "./coverage";
import { HeadlineSkeleton } from "./feed-skeleton";
import { Headline } from "./headline";
import type { Story } from "./stories";

/** Which stories of a list are open. The list keeps it, since a phone recycles its cards. */
export function useOpenStories(): [open: string[], toggle: (storyId: string) => void] {
  const [open, setOpen] = useState<string[]>([]);
  const toggle = (id: string): void =>
    setOpen((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  return [open, toggle];
}

/** What the list holds of the story already, and the rest once the server has told it. */
function Unfolded({ story: { head, beneath, folded } }: { story: Story }): ReactNode {
  const { t } = useTranslation("feed");
  const { data, dataUpdatedAt, isError } = useArticle(head.id, useLanguage());
  const all = new Map([...(data ? otherArticles(data) : []), ...folded].map((a) => [a.id, a]));
  for (const { id } of beneath) all.delete(id);
  const missing = isError ? <CardNote>{t("moreFailed")}</CardNote> : <HeadlineSkeleton />;
  return (
    <>
      <Coverage articles={[...all.values()]} divided />
      {dataUpdatedAt === 0 && missing}
    </>
  );
}

export interface StoryFoldProps {
  story: Story;
  open: boolean;
  onToggle: (storyId: string) => void;
}

/** The rows under a story's own headline. */
export function StoryFold({ story, open, onToggle }: StoryFoldProps): ReactNode {
  const { t } = useTranslation("feed");
  const { head, beneath, folded } = story;
  const count = Math.max(head.articleCount - 1 - beneath.length, folded.length);
  return (
    <>
      {beneath.map((article, slot) => (
        <Headline key={slot} article={article} brief divided />
      ))}
      {count > 0 && (
        <Pressable
          aria-expanded={open}
          flexDirection="row"
          alignItems="center"
          gap="$sm"
          paddingHorizontal="$md"
          borderTopWidth={1}
          borderColor="$divider"
          onPress={() => onToggle(head.storyId)}
        >
          <Text variant="small" weight="semibold" color="$link" flex={1}>
            {t("coverage.more", { count })}
          </Text>
          <Icon icon={open ? ChevronUp : ChevronDown} size={18} color="link" />
        </Pressable>
      )}
      {open && <Unfolded story={story} />}
    </>
  );
}
