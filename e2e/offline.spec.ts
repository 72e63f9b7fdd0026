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
