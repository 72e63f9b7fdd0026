import { DAY, MINUTE, SECOND } from "@football/domain/time";
import { stageSeason } from "@football/server/test/club-season";
import { pick } from "@football/server/test/game-world";
import { importAll, poll } from "@football/server/test/match-day";
import { expect, test } from "./support/test";

test("a match without announced lineups says so", async ({ page, server, open }) => {
  const match = server.standIn.match({ kickoff: Date.now() + DAY });
  await importAll(server);
  await open(`/match/${match.id}`);
  await page.getByRole("tab", { name: "Lineups" }).click();
  await expect(page.getByText("Lineups not announced yet")).toBeVisible();
  await expect(page.getByText(/an hour before kickoff/)).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await expect(page.getByTestId("lineups-pitch")).toHaveCount(0);
});

test("one match from probable to finished", async ({ page, server, open }) => {
  const home = server.standIn.team({ name: "Arsenal" });
  const away = server.standIn.team({ name: "Chelsea" });
  const lastWeek = server.standIn.match({ home, away, kickoff: Date.now() - 7 * DAY });
  lastWeek.announceLineups().finish();
  const match = server.standIn.match({ home, away, kickoff: Date.now() + 40 * MINUTE });
  match.absent("home", home.shirt(11));
  await importAll(server);

  const named = (shirt: number) => ({ description: new RegExp(`Number ${shirt},`) });
  const arsenal = page.getByRole("list", { name: "Lineup: Arsenal" });
  const player = (shirt: number) => arsenal.getByRole("button", named(shirt));
  // The clock jumps past the screen's polling interval, so it updates as it would for a fan.
  async function update() {
    await poll(server);
    await page.clock.fastForward(5 * MINUTE);
  }
  await page.clock.install();
  await open(`/match/${match.id}?tab=lineups`, { user: await server.signIn() });

  await test.step("probable", async () => {
    const probable = page.getByRole("list", { name: "Probable XI, not official: Arsenal" });
    await expect(page.getByText("Lineups not announced yet")).toBeVisible();
    await expect(probable.getByRole("button")).toHaveCount(11);
    await expect(probable.getByRole("button", named(11))).toHaveCount(0);
    await expect(page.getByText("Knee injury")).toBeVisible();
  });

  await test.step("one team before the other", async () => {
    match.announceLineup("home", {
      starters: [...home.players.slice(0, 10), home.shirt(17)],
      substitutes: home.players.slice(11, 16),
    });
    await update();
    await expect(player(17)).toHaveAccessibleDescription(/New to the XI/);
    await expect(page.getByText("Still waiting for one team: Chelsea.")).toBeVisible();
    await expect(page.getByText("Probable XI", { exact: true })).toHaveCount(1);
  });

  await test.step("confirmed", async () => {
    match.announceLineup("away");
    await update();
    await expect(page.getByText("Confirmed")).toHaveCount(2);
    await expect(page.getByText(/not announced|Probable/)).toHaveCount(0);
    await expect(page.getByText(`Out: ${home.shirt(11).name}`)).toBeVisible();

    await page.getByRole("button", { name: "Predict the score" }).click();
    await page.getByRole("link", { name: /Lineups are out ?\d+ minutes left to edit/ }).click();
    await expect(player(1)).toBeVisible();
  });

  await test.step("live", async () => {
    match.goal("home", { minute: 12, player: home.shirt(9), assist: home.shirt(8) });
    match.substitute("home", { off: home.shirt(9), on: home.shirt(14), minute: 60 });
    await update();
    await expect(player(9)).toHaveAccessibleDescription(/Off at 60'.*1 goal/);
    await expect(page.getByText(`On at 60' for ${home.shirt(9).name}`)).toBeVisible();
    await page.getByRole("tab", { name: "On the pitch" }).click();
    await expect(player(14)).toBeVisible();
    await expect(player(9)).toHaveCount(0);
  });

  await test.step("finished", async () => {
    match.playerFigures("home", home.shirt(8), { rating: 8.4, passes: 57 }).finish();
    await update();
    await expect(page.getByRole("tab", { name: "Final XI" })).toBeVisible();
    await expect(
      page.getByRole("list", { name: "Unused substitutes" }).first().getByRole("button"),
    ).toHaveCount(4);
    await player(8).click();
    const sheet = page.getByRole("dialog");
    await expect(sheet).toContainText(
      /8\.4.*Best player.*1 assist.*Minutes played90.*Passing.*Passes57/,
    );
    await sheet.getByRole("button", { name: /^Next player/ }).click();
    await expect(sheet.getByRole("heading", { name: home.shirt(7).name })).toBeVisible();
    await sheet.getByRole("button", { name: /^Previous player/ }).click();
    await sheet.getByRole("button", { name: /^Follow / }).click();
    await expect(sheet.getByRole("button", { name: /^Following/ })).toBeVisible();
    await sheet.getByRole("link", { name: "Player page" }).click();
    await expect(page).toHaveURL(new RegExp(`/player/${home.shirt(8).id}$`));
  });

  await test.step("the player's page", async () => {
    await expect(page.getByRole("group", { name: /Premier League/ })).toContainText(
      /2Matches2Starts180Minutes0Goals1Assists8\.4Average rating.*2 of 2/,
    );
    await expect(page.getByRole("img", { name: /Against Chelsea.*Rating 8\.4/ })).toBeVisible();
    await page
      .getByRole("link", { name: /^Chelsea/ })
      .last()
      .click();
    await expect(page).toHaveURL(new RegExp(`/match/${lastWeek.id}\\?tab=lineups$`));
  });
});

test("Lineups opens at its start after a long commentary", async ({ page, server, open }) => {
  const match = server.standIn.match({ kickoff: Date.now() - 80 * MINUTE }).announceLineups();
  for (let minute = 1; minute <= 60; minute += 3) match.goal("home", { minute });
  await importAll(server);
  await open(`/match/${match.id}?tab=commentary`);
  await page.getByText(/opens the scoring|breaks the deadlock/).scrollIntoViewIfNeeded();
  await page.getByRole("tab", { name: "Lineups" }).click();
  await expect(page.getByRole("heading", { name: "Starting XI" })).toBeInViewport();
});

test("team news reaches an open pick and the alert, with Keep and Change", async ({
  page,
  server,
  open,
}) => {
  const { home, past, match, update } = stageSeason(server);
  for (const played of past) played.goal("home", { minute: 10 });
  await update();
  const user = await server.signIn();
  await pick(user, match.id, "2-1");
  await page.clock.install();
  const firstAlerts = page.waitForResponse(/api\/alerts/);
  await open("/predict", { user, teams: [home] });
  const card = page.getByRole("group", { name: /^Arsenal/ });
  await expect(card).toContainText("Saved");
  await firstAlerts;

  const starters = home.players.slice(0, 11).with(9, home.shirt(17));
  match.announceLineups().announceLineup("home", { starters });
  await update();
  await page.clock.fastForward(16 * SECOND);
  const news = `Arsenal: Top scorer ${home.shirt(10).lastname} is on the bench`;
  await expect(card).toContainText(news);
  await expect(
    page.getByRole("button", { name: new RegExp(`Your pick 2–1.*${news}`) }),
  ).toBeVisible();
  await page.getByRole("button", { name: "Keep", exact: true }).click();
  await expect(card).toContainText("You kept 2–1");
  await card.getByRole("button", { name: "Change" }).click();
  await expect(page).toHaveURL(new RegExp(`/match/${match.id}\\?tab=predict$`));
});
