import type { TestServer } from "@football/server/test/test-server";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/test";

test.use({ permissions: ["notifications"] });

/** Records the titles of the browser notifications that the page raises. */
async function watchNotifications(page: Page) {
  const titles: string[] = [];
  await page.exposeFunction("notified", (title: string) => void titles.push(title));
  await page.addInitScript(`
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        notified(title);
      }
    };
  `);
  await page.clock.install();
  return titles;
}

async function startMatch(server: TestServer) {
  const home = server.standIn.team({ name: "Arsenal", competition: 39 });
  const away = server.standIn.team({ name: "Chelsea", competition: 39 });
  const match = server.standIn.match({ home, away, kickoff: Date.now() - 30 * 60_000 });
  match.kickOff().playTo(30);
  await server.runJobs();
  return { home, match };
}

async function report(server: TestServer, page: Page) {
  await server.runJobs();
  await page.clock.fastForward(10_000);
}

test("check 4: a followed team's goal arrives with its score, and opens the match", async ({
  page,
  server,
  open,
}) => {
  const { home, match } = await startMatch(server);
  const notifications = await watchNotifications(page);
  const listening = page.waitForResponse("**/api/alerts");
  await open("/profile", { teams: [home] });
  await listening;

  match.playTo(34).goal("home", { minute: 34 });
  await report(server, page);

  await expect.poll(() => notifications).toEqual(["⚽ Arsenal 1–0 Chelsea (34')"]);
  await page.getByRole("button", { name: "⚽ Arsenal 1–0 Chelsea (34')" }).click();
  await expect(page).toHaveURL(`${server.url}/match/${match.id}`);
});

test("check 5: with red cards off, the goal after one arrives and the card does not", async ({
  page,
  server,
  open,
}) => {
  const { home, match } = await startMatch(server);
  const notifications = await watchNotifications(page);
  const listening = page.waitForResponse("**/api/alerts");
  await open("/profile", { teams: [home] });
  await listening;
  await page.getByRole("switch", { name: "Red cards", checked: true }).click();

  match.playTo(32).card("home", "Red", { minute: 32 });
  await report(server, page);
  match.playTo(40).goal("away", { minute: 40 });
  await report(server, page);

  await expect.poll(() => notifications).toEqual(["⚽ Arsenal 0–1 Chelsea (40')"]);
  const log = await server.call("GET /alerts", { query: { after: "0" } });
  expect(log.items.map(({ type }) => type)).toEqual(["red_card", "goal"]);
});
