import { primeArticle } from "@football/client/news";
import type { Article } from "@football/domain/api/news";
import { useQueryClient } from "@tanstack/react-query";
import { createContext, use } from "react";
import { useLanguage } from "../../i18n/use-locale";
import { openArticle } from "../../navigation/links";
import { useAppSelector } from "../../store/hooks";

/** Called as the reader leaves a list through one of its cards. */
export const OnLeaveList = createContext<(() => void) | undefined>(undefined);

/** Whether the reader has opened an article before, and how to open it. */
export function useReading(article: Article): { read: boolean; open: () => void } {
  const queryClient = useQueryClient();
  const language = useLanguage();
  const onLeave = use(OnLeaveList);
  const read = useAppSelector((state) => state.readArticles.ids.includes(article.id));

  function open(): void {
    onLeave?.();
    primeArticle(queryClient, article, language);
    openArticle(article.id);
  }

  return { read, open };
}
