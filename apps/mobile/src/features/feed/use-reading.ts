import { primeArticle } from "@football/client/news";
import type { Article } from "@football/domain/api/news";
import { useQueryClient } from "@tanstack/react-query";
import { useLanguage } from "../../i18n/use-locale";
import { openArticle } from "../../navigation/links";
import { useAppSelector } from "../../store/hooks";

/** Whether the reader has opened an article before, and how to open it. */
export function useReading(article: Article): { read: boolean; open: () => void } {
  const queryClient = useQueryClient();
  const language = useLanguage();
  const read = useAppSelector((state) => state.readArticles.ids.includes(article.id));

  function open(): void {
    primeArticle(queryClient, article, language);
    openArticle(article.id);
  }

  return { read, open };
}
