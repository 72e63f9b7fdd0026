import { DAY, HOUR, MINUTE } from "@football/domain/time";
import { expect, test } from "./support/test";

test.use({ serviceWorkers: "allow" });

test("check 9: reopened offline, the matches show under the banner and Submit is disabled", async ({
  page,
  context,
  server,
  open,
}) => {
  const home = server.standIn.team({ name: "Arsenal", competition: 39 });
  const away = server.standIn.team({ name: "Chelsea", competition: 39 });
  // Noon on both clocks, so that the match is today's at any hour of a run.
  const noon = new Date().setUTCHours(12, 0, 0, 0);
  server.clock.set(noon);
  await page.clock.setSystemTime(noon);
  const match = server.standIn.match({ home, away });
  await server.runJobs();
  const user = await server.signIn();
  const submit = page.getByRole("button", { name: "Submit" });
  const banner = page.getByText(/^Offline, updated 12:\d\d$/);
  const stored = () => page.evaluate(() => localStorage.getItem("persist:cache"));

  await open(`/match/${match.id}?tab=predict`, { user });
  await expect(submit).toBeEnabled();
  await expect.poll(stored).toContain("GET /predictions");
  await page.goto(`${server.url}/matches`);
  await expect(page.getByText("Chelsea")).toBeVisible();
  await expect.poll(stored).toMatch(/GET \/matches\\"/);
  await expect.poll(() => page.evaluate(async () => Boolean(await caches.match("/")))).toBe(true);

  await context.setOffline(true);
  await page.reload();

  await expect(banner).toBeVisible();
  await page.getByText("Chelsea").click();
  await page.getByRole("tab", { name: "Predict" }).click();
  await expect(submit).toBeDisabled();

  await context.setOffline(false);
  await expect(banner).toBeHidden();
  await expect(submit).toBeEnabled();
});

test("while the provider fails, stored scores show with a notice", async ({
  page,
  server,
  open,
}) => {
  const away = server.standIn.team({ name: "Chelsea", competition: 39 });
  server.standIn.match({ away, kickoff: Date.now() - 60_000 }).kickOff();
  await server.runJobs();
  server.standIn.fail(500);
  server.clock.advance(3 * 60_000);
  await server.runJobs().catch(() => {});
  await open("/matches");

  await expect(page.getByText("Scores unavailable, retrying")).toBeVisible();
  await expect(page.getByText("Chelsea")).toBeVisible();
});

test("offline past midnight, the days keep their matches and one opens under its header", async ({
  page,
  context,
  server,
  open,
}) => {
  const lateEvening = new Date().setUTCHours(23, 50, 0, 0);
  server.clock.set(lateEvening);
  await page.clock.install({ time: lateEvening });
  const { standIn } = server;
  const [chelsea, fulham] = ["Chelsea", "Fulham"].map((name) =>
    standIn.team({ name, competition: 39 }),
  );
  standIn.match({ away: chelsea, kickoff: lateEvening + 5 * MINUTE });
  standIn.match({ away: fulham, kickoff: lateEvening + DAY - 4 * HOUR });
  await server.runJobs();
  const TODAY = 7;
  const days = page.getByRole("tablist", { name: "Match days" });
  await open("/matches");
  await expect(page.getByText("Chelsea")).toBeVisible();
  await days
    .getByRole("tab")
    .nth(TODAY + 1)
    .click();
  await expect(page.getByText("Fulham")).toBeVisible();
  await expect.poll(() => page.evaluate(async () => Boolean(await caches.match("/")))).toBe(true);

  await context.setOffline(true);
  await page.clock.fastForward(15 * MINUTE);

  await expect(days.getByRole("tab", { selected: true })).toContainText("Today");
  await expect(page.getByText("Fulham")).toBeVisible();
  await expect(page.getByText(/^Offline, updated .*23:5\d$/)).toBeVisible();
  await days
    .getByRole("tab")
    .nth(TODAY - 1)
    .click();
  await page.getByText("Chelsea").click();
  await expect(page.getByTestId("match-header")).toContainText("Chelsea");
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByRole("tab", { name: "Facts" })).toBeVisible();
});

test("offline, the feed outlasts an unfollow and a change of language", async ({
  page,
  context,
  server,
  open,
}) => {
  const title = "Arsenal beat Chelsea with a late goal in the Premier League";
  const arsenal = server.standIn.team({ name: "Arsenal", competition: 39 });
  server.standIn.publisher({ name: "The Post", language: "en" }).publish({ title });
  await server.runJobs();
  await open("/", { teams: [arsenal] });
  await expect(page.getByText(title)).toBeVisible();
  await expect.poll(() => page.evaluate(async () => Boolean(await caches.match("/")))).toBe(true);

  await context.setOffline(true);
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Unfollow Arsenal" }).click();
  await page.getByText("Français").click();
  await page.getByRole("tab", { name: "Pour vous" }).click();
  await expect(page.getByText(title)).toBeVisible();

  const renewed = page.waitForResponse(/feed\?language=fr&filter=trending/);
  await context.setOffline(false);
  await renewed;
});
