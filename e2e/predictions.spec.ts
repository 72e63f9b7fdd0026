import { pick, pickOf } from "@football/server/test/game-world";
import type { TestServer } from "@football/server/test/test-server";
import type { Locator, Page } from "@playwright/test";
import { expect, test } from "./support/test";

const MINUTE = 60_000;

async function derby(server: TestServer) {
  const { standIn, clock } = server;
  const home = standIn.team({ name: "Arsenal" });
  const away = standIn.team({ name: "Chelsea" });
  const match = standIn.match({ home, away, kickoff: clock.now() + 10 * MINUTE });
  await server.runJobs();
  return {
    match,
    user: await server.signIn({ displayName: "Ana" }),
    path: `/match/${match.id}?tab=predict`,
  };
}

const more = (page: Page | Locator, team: string) =>
  page.getByRole("button", { name: `One more goal for ${team}` });
const fewer = (page: Page, team: string) =>
  page.getByRole("button", { name: `One goal fewer for ${team}` });
const goals = (page: Page, team: string) => page.getByRole("group", { name: `Goals for ${team}` });
const submit = (page: Page) => page.getByRole("button", { name: "Submit", exact: true });

test("a pick can be edited until kickoff, when the screen locks by itself despite a wrong device clock", async ({
  page,
  server,
  open,
}) => {
  const { match, user, path } = await derby(server);
  await page.clock.install({ time: Date.now() - 180 * MINUTE });
  await open(path, { user });

  await expect(page.getByRole("timer")).toContainText(/Locks in \d min/);
  await more(page, "Arsenal").dblclick();
  await more(page, "Chelsea").click();
  await submit(page).click();
  await expect(page.getByText("Prediction saved: 2–1")).toBeVisible();
  await fewer(page, "Arsenal").click();
  await submit(page).click();
  await expect(page.getByText("Prediction saved: 1–1")).toBeVisible();
  await more(page, "Chelsea").click();

  server.clock.advance(10 * MINUTE);
  await page.clock.fastForward(10 * MINUTE);
  await expect(page.getByText("Locked at kickoff")).toBeVisible();
  await expect(page.getByText("Your change to 1–2 wasn’t submitted in time")).toBeVisible();
  for (const team of ["Arsenal", "Chelsea"]) {
    await expect(more(page, team)).toBeDisabled();
    await expect(fewer(page, team)).toBeDisabled();
    await expect(goals(page, team)).toHaveText("1");
  }
  expect(await pickOf(user, match.id)).toMatchObject({
    homeGoals: 1,
    awayGoals: 1,
    state: "locked",
  });
});

test("2–1 against 3–2 earns 3 points, in play, on the receipt, on the match row and in the ranking", async ({
  page,
  server,
  open,
}) => {
  const { match, user, path } = await derby(server);
  await pick(user, match.id, "2-1");
  server.clock.advance(10 * MINUTE);
  match.kickOff().goal("home");
  await server.runJobs();
  await page.clock.install();
  await open(path, { user });
  await expect(page.getByText("As it stands: 3 points")).toBeVisible();
  await expect(page.getByText("How everyone picked")).toBeVisible();

  match.finish({ home: 3, away: 2 });
  await server.runJobs();
  await page.clock.fastForward(15_000);
  await expect(page.getByText("3 points", { exact: true })).toBeVisible();
  await expect(page.getByText("Correct goal difference")).toBeVisible();

  await open("/predict?section=leaderboard");
  await expect(page.getByRole("group", { name: "Total points" })).toHaveText(/^3/);
  await expect(page.getByTestId("leaderboard-own-row")).toHaveText(/^1.*Ana \(you\).*3 pts$/);
  await page.getByRole("tab", { name: "My predictions" }).click();
  await expect(page.getByRole("button", { name: /Arsenal.*2–1.*3 pts/ })).toBeVisible();
  await open(`/team/${match.state.home.id}`);
  await expect(page.getByText("Your pick 2–1 · 3 pts")).toBeVisible();
});

test("a cancelled match makes the pick void, for 0 points", async ({ page, server, open }) => {
  const { match, user, path } = await derby(server);
  await pick(user, match.id, "2-1");
  match.cancel();
  await server.runJobs();
  await open(path, { user });

  await expect(page.getByText("Void", { exact: true })).toBeVisible();
  await expect(page.getByText("0 points", { exact: true })).toBeVisible();
  await expect(more(page, "Arsenal")).toBeDisabled();
});

test("a pick and its draft turn with a swap, and a replaced team asks for a new pick", async ({
  page,
  server,
  open,
}) => {
  const { match, user, path } = await derby(server);
  await pick(user, match.id, "2-0");
  await page.clock.install();
  await open(path, { user });
  await more(page, "Arsenal").click();
  match.swapSides();
  await server.runJobs();
  await page.clock.fastForward(5 * MINUTE);
  await expect(page.getByText("Home and away were swapped")).toBeVisible();
  await expect(page.getByText("Your saved pick is 0–2")).toBeVisible();
  await expect(goals(page, "Arsenal")).toHaveText("3");

  match.state.home = server.standIn.team({ name: "Fulham" });
  await server.runJobs();
  await submit(page).click();
  await expect(page.getByText("The teams have changed")).toBeVisible();
  await expect(page.getByText("your pick is void. Pick again")).toBeVisible();
  await expect(goals(page, "Arsenal")).toHaveText("0");
  await more(page, "Fulham").click();
  await submit(page).click();
  await expect(page.getByText("Prediction saved: 1–0")).toBeVisible();
  await expect(page.getByText("your pick is void")).toBeHidden();
});

test("a conflict shows the other device's score, and a second tap replaces it", async ({
  page,
  server,
  open,
}) => {
  const { match, user } = await derby(server);
  await open("/predict", { user });
  await more(page, "Arsenal").click();
  await pick(user, match.id, "0-3");
  await page.getByRole("button", { name: "Submit 1 pick" }).click();
  await expect(page.getByText("Another device saved 0–3")).toBeVisible();
  await expect(page.getByText("Not submitted (saved: 0–3)")).toBeVisible();
  await page.getByRole("button", { name: "Submit 1 pick" }).click();
  await expect(page.getByText("Prediction saved: 1–0")).toBeVisible();
});

test("a match that was stopped says why its pick is locked or void", async ({
  page,
  server,
  open,
}) => {
  const { match, user, path } = await derby(server);
  await pick(user, match.id, "2-1");
  match.kickOff();
  await server.runJobs();
  match.postpone();
  await server.runJobs();
  await open("/predict?section=history", { user });
  await expect(page.getByText("Locked: play had already begun")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Awaiting result" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Live" })).toBeHidden();

  match.set({ status: "ABD" });
  await server.runJobs();
  await open(path);
  await expect(page.getByText("The match was abandoned")).toBeVisible();
});

test("a save whose reply is lost is read back, and nothing can be submitted offline", async ({
  page,
  context,
  server,
  open,
}) => {
  const { match, user, path } = await derby(server);
  await page.route("**/api/predictions/*", async (route) => {
    if (route.request().method() !== "PUT") return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await open(path, { user });
  await more(page, "Arsenal").click();
  await submit(page).click();
  await expect(page.getByText("Prediction saved: 1–0")).toBeVisible();

  await more(page, "Arsenal").click();
  await expect(submit(page)).toBeEnabled();
  await context.setOffline(true);
  await expect(submit(page)).toBeDisabled();
  await context.setOffline(false);
  await expect(submit(page)).toBeEnabled();
  expect(await pickOf(user, match.id)).toMatchObject({ homeGoals: 1, revision: 1 });
});

test("the Round opens on the competition last chosen", async ({ page, server, open }) => {
  const { user } = await derby(server);
  server.standIn.match({ home: server.standIn.team({ name: "Ajax" }), competition: 88 });
  await server.runJobs();
  await open("/predict", { user });
  await page.getByRole("button", { name: /Premier League/ }).click();
  await page.getByText("Eredivisie").click();
  await expect(more(page, "Ajax")).toBeVisible();
  await expect.poll(() => page.evaluate("localStorage['persist:preferences']")).toContain("88");

  await open("/predict");
  await expect(more(page, "Ajax")).toBeVisible();
});

test("Predict keeps its section through a visit to another tab", async ({ page, server, open }) => {
  const { user } = await derby(server);
  await open("/predict", { user });
  await page.getByRole("tab", { name: "Leaderboard" }).click();
  await page.getByRole("tab", { name: "Competitions" }).click();
  await expect(page.getByRole("heading", { name: "Competitions" })).toBeVisible();
  await page.getByRole("tab", { name: "Predict" }).click();
  await expect(page).toHaveURL(/section=leaderboard/);
  await expect(page.getByRole("tab", { name: "Leaderboard", selected: true })).toBeVisible();
});

test("in a round of 60, each row keeps its own draft while scrolling, and one tap submits all", async ({
  page,
  server,
  open,
}) => {
  const { standIn, clock } = server;
  for (let row = 1; row <= 60; row++) {
    const [home, away] = [
      standIn.team({ name: `Home ${row}` }),
      standIn.team({ name: `Away ${row}` }),
    ];
    standIn.match({
      home,
      away,
      round: "Regular Season - 7",
      kickoff: clock.now() + (6000 + row) * MINUTE,
    });
  }
  await server.runJobs();
  const user = await server.signIn();
  await open("/predict", { user });
  const card = (row: number) =>
    page.getByRole("group", { name: `Home ${row} – Away ${row}`, exact: true });
  const scores = (row: number) => card(row).getByRole("group");
  const scrollTo = (row: number, step: number) =>
    expect(async () => {
      await page.mouse.wheel(0, step);
      await expect(card(row)).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0] });

  await expect(page.getByText("60 still to pick")).toBeVisible();
  await more(card(1), "Home 1").click({ clickCount: 3 });
  await scrollTo(40, 500);
  await expect(card(1)).toHaveCount(0);
  await expect(scores(40)).toHaveText(["–", "–"]);
  await card(40).getByRole("button", { name: "Pick 1–1" }).click();
  await scrollTo(1, -5000);
  await expect(scores(1)).toHaveText(["3", "0"]);

  await page.getByRole("button", { name: "Submit 2 picks" }).click();
  await expect(page.getByText("2 predictions saved")).toBeVisible();
  await expect(page.getByText("58 still to pick")).toBeVisible();
  expect((await user.call("GET /predictions")).items).toHaveLength(2);
});
