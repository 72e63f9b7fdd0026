import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Language } from "@football/domain/languages";
import { DAY, isoTime } from "@football/domain/time";
import { startDemoServer } from "@football/server/cli/stand-in-server";
import { readSettings } from "@football/server/settings";
import { createCaller } from "@football/server/test/api-caller";
import { readSignInMail } from "@football/server/test/smtp-inbox";
import { prepareDevice } from "./support/device";
import { accessFaults, layoutFaults } from "./support/screen-faults";
import { expect, test, webDirectory } from "./support/test";

const ARSENAL = { id: 42, name: "Arsenal" };
const patience = { timeout: 300_000 };

/** The demo, once it has filled, with a user who has a pick and a league. */
async function startDemo() {
  const folder = await mkdtemp(join(tmpdir(), "every-screen-"));
  let mail = "";
  const server = await startDemoServer(
    readSettings({ PORT: "0", DATABASE_URL: join(folder, "demo.db") }),
    { webDirectory, sendMail: async ({ text }) => void (mail = text) },
  );
  const guest = createCaller(() => server.url);
  const rumors = async () => (await guest("GET /rumors", { query: { language: "en" } })).items;
  await expect
    .poll(async () => (await guest("GET /health")).provider.importProgress, patience)
    .toBeNull();
  await expect.poll(rumors, patience).not.toHaveLength(0);

  await guest("POST /auth/email-link", { body: { email: "fan@example.com" } });
  const { sessionToken, profile } = await guest("POST /auth/verify", {
    body: { token: readSignInMail(mail).token },
  });
  const call = createCaller(() => server.url, sessionToken);

  const range = { from: isoTime(Date.now() - 7 * DAY), to: isoTime(Date.now() + 7 * DAY) };
  const { items: matches } = await call("GET /matches", { query: range });
  const live = matches.find(({ status }) => status === "live")!;
  const upcoming = matches.findLast(({ status, detail }) => status === "scheduled" && !detail)!;
  await call("PUT /predictions/:matchId", {
    params: { matchId: upcoming.id },
    body: { homeGoals: 2, awayGoals: 1 },
  });
  const league = await call("POST /leagues", { body: { name: "Sunday friends" } });
  const [article] = (await call("GET /feed", { query: {} })).items;
  const { squad } = await call("GET /teams/:id", { params: { id: String(ARSENAL.id) } });

  return {
    url: server.url,
    user: { ...profile, token: sessionToken },
    plainScreens: [
      "/",
      "/matches",
      "/competitions",
      "/profile",
      "/search",
      "/rumors",
      "/leagues",
    ].concat(
      `/article/${article?.id}`,
      `/rumor/${(await rumors())[0]?.id}`,
      `/player/${squad[0]?.id}`,
      `/join/${league.code}`,
      `/match/${upcoming.id}?tab=predict`,
      `/match/${upcoming.id}?tab=lineups`,
      "/sign-in?token=none",
      "/nowhere",
    ),
    tabbedScreens: [
      "/predict",
      `/match/${live.id}`,
      `/team/${ARSENAL.id}`,
      "/competition/39",
      `/league/${league.id}`,
    ],
    close: () => server.close().finally(() => rm(folder, { recursive: true })),
  };
}

// Each theme gets axe-core once. Every language gets the layout checks.
const looks: { language: Language; locale: string; axeIn?: "light" | "dark" }[] = [
  { language: "en", locale: "en-GB", axeIn: "light" },
  { language: "fr", locale: "fr-FR", axeIn: "dark" },
  { language: "es", locale: "es-ES" },
  { language: "pt", locale: "pt-BR" },
];

test.describe.configure({ mode: "default", timeout: 480_000 });
let demo: Awaited<ReturnType<typeof startDemo>>;
test.beforeAll(async () => {
  test.setTimeout(600_000);
  demo = await startDemo();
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
      await prepareDevice(context, { teams: [ARSENAL], user: demo.user });
      for (const path of demo.plainScreens) {
        await page.goto(demo.url + path);
        await inspect(path);
      }
      for (const path of demo.tabbedScreens) {
        await page.goto(demo.url + path);
        await inspect(path);
        const [, ...otherTabs] = await shown("tablist").first().getByRole("tab").all();
        for (const tab of otherTabs) {
          await tab.click();
          await expect(tab).toHaveAttribute("aria-selected", "true");
          await inspect(`${path} ${await tab.innerText()}`);
        }
      }
      expect(faults).toEqual([]);
    });
  });
}
