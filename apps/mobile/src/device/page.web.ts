/// <reference types="expo/types/metro-require" />
import { type ThemeName, themes } from "@football/ui/theme";

const AFTER_FIRST_SCREEN = 2000;

/** See `public/service-worker.js`. Browsers allow one only on https and localhost. */
async function keepForOffline(): Promise<void> {
  await navigator.serviceWorker.register("/service-worker.js");
  (await navigator.serviceWorker.ready).active?.postMessage("store");
}

/** A screen whose code is here opens at once. Behind a skeleton, React holds it for 300 ms. */
async function fetchOtherScreens(): Promise<void> {
  const routes = require.context("../app", true, /\.tsx$/, "lazy");
  for (const route of routes.keys()) await routes(route);
}

/** The mailed link signs in in a new tab. An older tab must not save its stale state over that. */
function reloadAfterOtherTabs(): void {
  window.addEventListener("storage", ({ key }) => {
    // At once, since this tab would go on storing the replies of the account that left.
    if (key === "session-token") window.location.reload();
    if (/^persist:(session|follows|preferences|drafts|bells)$/.test(key ?? "")) {
      window.addEventListener("focus", () => window.location.reload(), { once: true });
    }
  });
}

export function setUpPage(): void {
  // The app works without either.
  const prepare = (): unknown => Promise.allSettled([keepForOffline(), fetchOtherScreens()]);
  if (!__DEV__) setTimeout(prepare, AFTER_FIRST_SCREEN);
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
