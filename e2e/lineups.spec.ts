import { DAY, MINUTE } from "@football/domain/time";
import { importAll, poll } from "@football/server/test/match-day";
import type { Locator } from "@playwright/test";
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
    await page.getByRole("link", { name: /Lineups are out\. \d+ minutes left to edit/ }).click();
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
    await expect(sheet).toContainText(/8\.4.*Best player.*1 assist.*Minutes played90.*Passes57/);
    await sheet.getByRole("button", { name: /^Follow / }).click();
    await expect(sheet.getByRole("button", { name: /^Following/ })).toBeVisible();
    await sheet.getByRole("link", { name: "Player page" }).click();
    await expect(page).toHaveURL(new RegExp(`/player/${home.shirt(8).id}$`));
  });
});

/** Whatever is drawn for a player and crosses the edge of the box that the geometry gave him. */
function spills(players: Locator) {
  return players.evaluateAll((cells) =>
    cells.flatMap((cell) => {
      const box = cell.getBoundingClientRect();
      const outside = [...cell.querySelectorAll("*")]
        .map((part) => part.getBoundingClientRect())
        .some(
          (part) =>
            part.width > 0 &&
            Math.max(
              box.left - part.left,
              part.right - box.right,
              box.top - part.top,
              part.bottom - box.bottom,
            ) > 0.5,
        );
      return outside ? cell.textContent : [];
    }),
  );
}

test("long names and many marks stay in their places", async ({ page, server, open }) => {
  const surnames = ["Papastathopoulos", "Alexander-Arnold", "van de Wiel-Lewandowski"];
  const players = Array.from({ length: 14 }, (_, index) => ({
    firstname: `${String.fromCodePoint(65 + index)}lex`,
    lastname: surnames[index % 3]!,
  }));
  const home = server.standIn.team({ name: "Borussia Mönchengladbach", players });
  const match = server.standIn.match({ home, kickoff: Date.now() - 150 * MINUTE });
  match.announceLineups().announceLineup("home", { formation: "5-4-1" });
  const busy = home.shirt(2);
  for (const minute of [10, 20]) match.goal("home", { minute, player: busy });
  for (const minute of [30, 40]) match.goal("home", { minute, assist: busy });
  match.goal("away", { minute: 50, player: busy, detail: "Own Goal" });
  match.card("home", "Yellow", { minute: 55, player: busy });
  match.substitute("home", { off: busy, on: home.shirt(13), minute: 108 });
  match.playerFigures("home", busy, { rating: 10, captain: true }).finish();
  await importAll(server);
  await open(`/match/${match.id}?tab=lineups`);

  const pitch = page.getByTestId("lineups-pitch");
  await expect(pitch.getByRole("button")).toHaveCount(22);
  for (const width of [320, 390, 768]) {
    await page.setViewportSize({ width, height: 844 });
    await expect.poll(async () => (await pitch.boundingBox())?.width).toBeGreaterThan(width - 40);
    await expect.poll(() => spills(pitch.getByRole("button"))).toEqual([]);
  }
});
