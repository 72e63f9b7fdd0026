import { readdirSync, readFileSync } from "node:fs";
import type { Language } from "@football/domain/languages";
import type { Page } from "@playwright/test";
import axe from "axe-core";

function leaves(value: unknown, key = ""): [key: string, text: string][] {
  if (typeof value === "string") return [[key, value]];
  return Object.entries(value as object).flatMap(([name, inner]) =>
    leaves(inner, key ? `${key}.${name}` : name),
  );
}

function interfaceTexts(language: Language) {
  const folder = new URL(`../../locales/${language}/`, import.meta.url);
  const entries = readdirSync(folder)
    .filter((file) => file.endsWith(".json") && file !== "names.json")
    .flatMap((file) => leaves(JSON.parse(readFileSync(new URL(file, folder), "utf8"))));
  return {
    keys: entries.map(([key]) => key.replace(/_\w+$/, "")).filter((key) => /[.A-Z]/.test(key)),
    texts: entries.map(([, text]) => text),
  };
}

/** Runs in the page. Headlines and names may be cut short on purpose; the interface's words not. */
function findLayoutFaults({ keys, texts }: { keys: string[]; texts: string[] }) {
  const faults: string[] = [];
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));

  for (const element of document.querySelectorAll<HTMLElement>("#root *")) {
    if (!element.checkVisibility() || element.closest("[aria-hidden=true], svg")) continue;
    const style = getComputedStyle(element);
    const tooWide = element.scrollWidth > element.clientWidth + 1;
    const scrollsDown = /auto|scroll/.test(style.overflowY);
    if (tooWide && scrollsDown)
      faults.push(`wider than the page: ${element.innerText.slice(0, 40)}`);

    const node = element.firstChild;
    if (!(node instanceof Text)) continue;
    const text = element.textContent;
    if (keys.includes(text) || text.includes("{{")) faults.push(`raw key: ${text}`);
    if (!texts.includes(text)) continue;

    const tooTall = element.scrollHeight > element.clientHeight + 2;
    if (style.overflowX !== "visible" && (tooWide || tooTall)) faults.push(`clipped: ${text}`);
    for (const word of node.data.matchAll(/\p{L}+/gu)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      if (range.getClientRects().length > 1) faults.push(`broken word: ${word[0]}`);
    }
    // Rows of chips scroll by design. Segments, which stand on a track, and all else must fit.
    const group = element.closest("[role=tablist]");
    const segment = group && getComputedStyle(group).backgroundColor !== "rgba(0, 0, 0, 0)";
    const chip = !segment && scrollsSideways(element);
    if (!chip && element.getBoundingClientRect().right > innerWidth)
      faults.push(`off the screen: ${text}`);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push("the page scrolls sideways");
  return faults;
}

export function layoutFaults(page: Page, language: Language) {
  return page.evaluate(findLayoutFaults, interfaceTexts(language));
}

/** What axe-core finds serious or critical. */
export async function accessFaults(page: Page) {
  if (!(await page.evaluate("'axe' in window"))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'] })",
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(
      ({ id, nodes: [first] }) =>
        `${id}: ${first?.failureSummary} ${first?.html.replace(/ class="[^"]*"/g, "")}`,
    );
}
