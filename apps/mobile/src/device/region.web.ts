// A page's first number or date formatter is slow to make, and expo-localization makes both.
import { useSyncExternalStore } from "react";
import type { Clock, DeviceLocale } from "./region-settings";

function localesOf(tags: string): DeviceLocale[] {
  return tags.split(",").map((tag) => {
    // `Intl.Locale` would throw at some tags that browsers give, such as "en-US@posix".
    const [, languageCode = null, regionCode = null] =
      /^([a-z]+)(?:-[a-z]{4})?(?:-([a-z]{2}|\d{3})\b)?/i.exec(tag) ?? [];
    return { languageCode, regionCode: regionCode?.toUpperCase() ?? null };
  });
}

const languageTags = (): string => navigator.languages.join();

function onLanguageChange(listener: () => void): () => void {
  window.addEventListener("languagechange", listener);
  return () => window.removeEventListener("languagechange", listener);
}

export function deviceLocales(): DeviceLocale[] {
  return localesOf(languageTags());
}

export function useDeviceLocales(): DeviceLocale[] {
  return localesOf(useSyncExternalStore(onLanguageChange, languageTags));
}

let has24Hours: boolean | undefined;

/** A browser's dates are in its time zone already, and its language and region set the clock. */
const clock: Clock = {
  timeZone: null,
  has24Hours: () =>
    (has24Hours ??= !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions()
      .hour12),
};

export function useClock(): Clock {
  return clock;
}
