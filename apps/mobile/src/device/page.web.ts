import { type ThemeName, themes } from "@football/ui/theme";

const AFTER_FIRST_SCREEN = 2000;

/** See `public/service-worker.js`. Browsers allow one only on https and localhost. */
function keepForOffline(): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  setTimeout(() => {
    navigator.serviceWorker
      .register("/service-worker.js")
      .then(() => navigator.serviceWorker.ready)
      .then(({ active }) => active?.postMessage("store"))
      .catch(() => {
        // The app works without it, though not offline.
      });
  }, AFTER_FIRST_SCREEN);
}

/** The mailed link signs in in a new tab. An older tab must not save its stale state over that. */
function reloadAfterOtherTabs(): void {
  window.addEventListener("storage", ({ key }) => {
    if (/^persist:(session|follows|preferences|drafts|bells)$/.test(key ?? "")) {
      window.addEventListener("focus", () => window.location.reload(), { once: true });
    }
  });
}

export function setUpPage(): void {
  keepForOffline();
  reloadAfterOtherTabs();
}

export function describePage(locale: string, theme: ThemeName): void {
  const { documentElement } = document;
  documentElement.lang = locale;
  documentElement.style.colorScheme = theme;
  documentElement.style.backgroundColor = themes[theme].background;
  document
    .querySelector("meta[name=theme-color]")
    ?.setAttribute("content", themes[theme].background);
}
