import type { Language } from "@football/domain/languages";
import { ARSENAL, startDemo } from "./support/demo";
import { prepareDevice } from "./support/device";
import { accessFaults, layoutFaults } from "./support/screen-faults";
import { expect, test, webDirectory } from "./support/test";

type Demo = Awaited<ReturnType<typeof startDemo>>;

const plainScreens = ({ ids }: Demo) => [
  ..."/ /matches /competitions /profile /search /rumors /leagues /nowhere".split(" "),
  `/article/${ids.article}`,
  `/rumor/${ids.rumor}`,
  `/player/${ids.player}`,
  `/join/${ids.invite}`,
  `/match/${ids.upcomingMatch}?tab=predict`,
  `/match/${ids.upcomingMatch}?tab=lineups`,
  "/competition/2?tab=bracket",
  "/sign-in?token=none",
];

const tabbedScreens = ({ ids }: Demo) => [
  "/predict",
  `/match/${ids.liveMatch}`,
  `/team/${ids.team}`,
  "/competition/39",
  `/league/${ids.league}`,
];

// The demo's goals fall at any moment, and axe-core would judge a toast halfway through its fade.
const noAlerts = {
  alerts: { goal: false, redCard: false, kickoff: false, fullTime: false, lineups: false },
  transferAlerts: false,
};

// Each theme gets axe-core once. Every language gets the layout checks.
const looks: { language: Language; locale: string; axeIn?: "light" | "dark" }[] = [
  { language: "en", locale: "en-GB", axeIn: "light" },
  { language: "fr", locale: "fr-FR", axeIn: "dark" },
  { language: "es", locale: "es-ES" },
  { language: "pt", locale: "pt-BR" },
];

test.describe.configure({ mode: "default", timeout: 480_000 });
let demo: Demo;
test.beforeAll(async () => {
  test.setTimeout(600_000);
  demo = await startDemo(webDirectory);
});
test.afterAll(() => demo.close());

for (const { language, locale, axeIn } of looks) {
  test.describe(language, () => {
    test.use({ locale, colorScheme: axeIn ?? "light", viewport: { width: 320, height: 900 } });

    test(`every screen fits 320 px${axeIn ? ` and passes axe-core in the ${axeIn} theme` : ""}`, async ({
      page,
      context,
    }) => {
      const faults: string[] = [];
      const shown = (role: "tab" | "heading" | "progressbar" | "button" | "tablist") =>
        page.getByRole(role);

      async function inspect(name: string) {
        await expect(shown("heading").first(), name).toBeVisible();
        await expect(shown("progressbar"), name).toHaveCount(0);
        await page.evaluate("document.fonts.ready");
        const found = await layoutFaults(page, language);
        if (axeIn) found.push(...(await accessFaults(page)));
        faults.push(...new Set(found.map((fault) => `${name}: ${fault}`)));
      }

      await page.goto(demo.url);
      for (const step of [1, 2, 3, 4]) {
        await inspect(`onboarding step ${step}`);
        if (step === 2) await page.getByRole("checkbox").first().click();
        if (step < 4) await shown("button").last().click();
      }
      await page.goto(`${demo.url}/sign-in`);
      await inspect("/sign-in");

      await page.evaluate("localStorage.clear()");
      await prepareDevice(context, { teams: [ARSENAL], user: demo.user, preferences: noAlerts });
      for (const path of plainScreens(demo)) {
        await page.goto(demo.url + path);
        await inspect(path);
      }
      for (const path of tabbedScreens(demo)) {
        await page.goto(demo.url + path);
        await inspect(path);
        const [, ...otherTabs] = await shown("tablist").first().getByRole("tab").all();
        for (const tab of otherTabs) {
          await tab.click();
          await expect(tab).toHaveAttribute("aria-selected", "true");
          await inspect(`${path} ${await tab.innerText()}`);
        }
      }
      await page.goto(`${demo.url}/match/${demo.ids.secondLeg}?tab=lineups`);
      await inspect("a second leg");
      await page.getByTestId("edit-own-xi").first().click();
      await expect(page.getByRole("dialog")).toBeVisible();
      await inspect("the editor of a fan's XI");
      expect(faults).toEqual([]);
    });
  });
}
