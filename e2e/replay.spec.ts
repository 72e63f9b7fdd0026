import { existsSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { startReplayServer } from "@football/server/cli/stand-in-server";
import { readSettings } from "@football/server/platform/settings";
import { prepareDevice } from "./support/device";
import { expect, test, webDirectory } from "./support/test";

const shared = fileURLToPath(new URL("../../shared/data", import.meta.url));
const folders = { provider: join(shared, "provider"), feeds: join(shared, "news/feeds") };

test.skip(
  !existsSync(shared) && !process.env.REQUIRE_ALL_SUITES,
  "It needs the recordings in ../shared/data.",
);
// The replay takes today from this machine's zone.
test.use({ timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });

test("following a recorded club pins its real match, with commentary, and lifts its news", async ({
  page,
  context,
}, { outputDir }) => {
  test.slow();
  const environment = { PORT: "0", DATABASE_URL: join(outputDir, "replay.db") };
  const settings = readSettings(environment, { mode: "replay" });
  const server = await startReplayServer(folders, settings, { webDirectory });
  try {
    expect(server.fullMatches).toEqual(["Manchester City v Tottenham"]);
    const api = async (path: string) => (await page.request.get(`${server.url}/api${path}`)).json();
    const patiently = expect.configure({ timeout: 180_000 });
    await patiently
      .poll(async () => (await api("/matches/1208140")).events?.length)
      .toBeGreaterThan(0);
    const articlesOn = async (team: number) =>
      (await api(`/feed?language=en&filter=following&teams=${team}`)).items.length;
    await patiently.poll(() => articlesOn(47)).toBeGreaterThan(3);
    // Liverpool's news is as recent, and stands among Tottenham's until the club is followed.
    await patiently.poll(() => articlesOn(40)).toBeGreaterThan(2);

    await prepareDevice(context);
    await page.goto(server.url);
    const aboutSpursInTopThree = async () => {
      const cards = await page.getByRole("article").allTextContents();
      return cards.slice(0, 3).filter((card) => /Spurs|Tottenham/.test(card)).length;
    };
    await expect(page.getByRole("article").nth(2)).toBeVisible();
    expect(await aboutSpursInTopThree()).toBeLessThan(3);

    await page.goto(`${server.url}/team/47`);
    await page.getByRole("button", { name: /^Follow/ }).click();
    await expect(page.getByText("Following")).toBeVisible();

    await page.goto(server.url);
    await expect(page.getByRole("article").first()).toContainText("Because you follow Tottenham");
    await expect.poll(aboutSpursInTopThree).toBe(3);

    await page.getByRole("tab", { name: "Matches" }).click();
    const pinned = page.getByTestId("match-card-1208140");
    await expect(pinned).toContainText(/0\s*–\s*4/);
    await pinned.click();
    await expect(page.getByText(/Goal.*Maddison.*\(Tottenham\)/)).toHaveCount(2);
  } finally {
    await server.close();
  }
});
