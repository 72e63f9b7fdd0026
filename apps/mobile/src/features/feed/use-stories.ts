import type { ArticlePages } from "@football/client/article-list";
import { useEffect } from "react";
import { foldStories, type Story } from "./stories";
import { useMuted } from "./use-news-choices";

/** A list's stories. A page that is all folded or muted adds no card, so the next follows it at once. */
export function useStories({ data, more, loadMore }: ArticlePages): Story[] | undefined {
  const muted = useMuted();
  const stories = data && foldStories(data, muted);
  const pageCount = data?.length ?? 0;
  const isStalled = more === "available" && stories?.at(-1)?.page !== pageCount - 1;
  useEffect(() => {
    if (isStalled) loadMore();
  }, [isStalled, loadMore, pageCount]);
  return stories;
}
