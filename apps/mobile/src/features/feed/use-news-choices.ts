import type { NewsLanguages } from "@football/client/news";
import { useLanguage } from "../../i18n/use-locale";
import { useAppSelector } from "../../store/hooks";
import type { MutedPublisher } from "../../store/news-choices";
import { chooseLanguages } from "./feed-choice";

export function useNewsLanguages(): NewsLanguages {
  const added = useAppSelector((state) => state.newsChoices.languages);
  return chooseLanguages(useLanguage(), added);
}

export function useMuted(): MutedPublisher[] {
  return useAppSelector((state) => state.newsChoices.muted);
}
