import { DAY, HOUR, MINUTE, SECOND } from "@football/domain/time";
import { expect, test } from "./support/test";

test.use({ serverOptions: { time: "2026-03-14T15:00:00Z" } });

test("check 2: a followed team's match is pinned at the top", async ({ page, server, open }) => {
  const { standIn, clock } = server;
  const porto = standIn.team({ name: "FC Porto", competition: 94 });
  const other = standIn.match({ kickoff: clock.now() + HOUR });
  const followed = standIn.match({ away: porto, competition: 94, kickoff: clock.now() + 5 * HOUR });
  standIn.match({ home: porto, competition: 94, kickoff: clock.now() + 3 * DAY });
  await server.runJobs();
  await open(`/team/${porto.id}`);
  await page.getByRole("button", { name: "Follow FC Porto" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Matches" }).click();

  const pinned = page.getByTestId(`match-card-${followed.id}`);
  const row = page.getByTestId(`match-row-${other.id}`);
  await expect(pinned).toContainText("20:00");
  await expect
    .poll(async () => ((await row.boundingBox())?.y ?? 0) - ((await pinned.boundingBox())?.y ?? 0))
    .toBeGreaterThan(0);

  await page.getByRole("tab", { name: "My teams" }).click();
  await expect(row).toBeHidden();
  await expect(pinned).toBeVisible();
  await page.getByRole("tab", { description: "Tomorrow" }).click();
  await expect(page.getByText("Your teams don’t play on this day")).toBeVisible();
});

for (const [timezoneId, day, otherDay, time] of [
  ["America/Sao_Paulo", "Today", "Tomorrow", "23:00"],
  ["Europe/Paris", "Tomorrow", "Today", "04:00"],
]) {
  test.describe(() => {
    test.use({ timezoneId, serverOptions: { time: "2026-06-11T15:00:00Z" } });
    test(`a match after midnight UTC is listed once, on its day in ${timezoneId}`, async ({
      page,
      server,
      open,
    }) => {
      const match = server.standIn.match({ kickoff: Date.parse("2026-06-12T02:00:00Z") });
      await server.runJobs();
      await open("/matches");
      await page.getByRole("tab", { description: day }).click();
      await expect(page.getByTestId(`match-row-${match.id}`)).toContainText(time ?? "");
      await page.getByRole("tab", { description: otherDay }).click();
      await expect(page.getByText("No matches on this day")).toBeVisible();
    });
  });
}

test("a live match polls for its score, commentary and stats, and keeps them when the provider fails", async ({
  page,
  server,
  open,
}) => {
  const { standIn, clock } = server;
  const [home, away] = [standIn.team({ name: "Lyon" }), standIn.team({ name: "Nice" })];
  const match = standIn.match({ home, away, kickoff: clock.now() - 20 * MINUTE });
  match.announceLineups();
  match.kickOff().playTo(20);
  await server.runJobs();
  await page.clock.install({ time: clock.now() });
  await open(`/match/${match.id}`);
  const header = page.getByTestId("match-header");
  await expect(header).toContainText("0 – 0");

  match.card("away", "Yellow", { minute: 22, player: away.shirt(4) });
  match.goal("home", { minute: 34, player: home.shirt(9) });
  match.statistics({ "Ball Possession": ["62%", "38%"] });
  await server.runJobs();
  await page.clock.runFor(15 * SECOND);
  await expect(header).toContainText("1 – 0");
  await expect(header).toContainText(`${home.shirt(9).lastname} 34'`);
  await expect(page.getByRole("listitem").first()).toContainText(home.shirt(9).lastname);
  await expect(page.getByRole("listitem").nth(1)).toContainText(away.shirt(4).lastname);
  await page.getByRole("tab", { name: "Stats" }).click();
  await expect(page.getByTestId("stat-possession")).toHaveText("62%Possession38%");

  standIn.fail(500);
  await expect(async () => {
    clock.advance(MINUTE);
    await server.runJobs();
    await page.clock.runFor(30 * SECOND);
    await expect(page.getByText("Scores unavailable, retrying")).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(header).toContainText("1 – 0");
});

test("a score in the commentary stays on one line at any width", async ({ page, server, open }) => {
  const match = server.standIn.match({ kickoff: server.clock.now() - 20 * MINUTE });
  match.kickOff().playTo(20);
  match.goal("home", { minute: 12 });
  await server.runJobs();
  await open(`/match/${match.id}`);
  const score = page.getByRole("listitem").getByText("1–0", { exact: true });
  const mostLines = await score.evaluate((element) => {
    const counts = Array.from({ length: 300 }, (_, width) => {
      element.parentElement!.style.maxWidth = `${width}px`;
      return element.getClientRects().length;
    });
    return Math.max(...counts);
  });
  expect(mostLines).toBe(1);
});

test("a tap on the current tab returns to the top of the day", async ({ page, server, open }) => {
  for (let count = 0; count < 20; count++) {
    server.standIn.match({ kickoff: server.clock.now() + HOUR });
  }
  await server.runJobs();
  await open("/matches");
  const heading = page.getByRole("button", { name: /Premier League/ });
  await heading.hover();
  await page.mouse.wheel(0, 400);
  await expect(heading).not.toBeInViewport();
  await page.getByRole("tab", { name: "Matches" }).click();
  await expect(heading).toBeInViewport();
});

test("Facts show probabilities, form and the head-to-head record", async ({
  page,
  server,
  open,
}) => {
  const { standIn, clock } = server;
  const [home, away] = [standIn.team({ name: "Ajax" }), standIn.team({ name: "PSV" })];
  standIn
    .match({ home: away, away: home, kickoff: clock.now() - 9 * DAY })
    .finish({ home: 0, away: 3 });
  standIn.match({ home, away, kickoff: clock.now() - 20 * DAY }).finish({ home: 1, away: 1 });
  const match = standIn.match({ home, away });
  await server.runJobs();
  await open(`/match/${match.id}`);

  await expect(page.getByText("Who will win?")).toBeVisible();
  await expect(page.getByText("Wins and draws in their last 2 meetings.")).toBeVisible();
  const result = (description: RegExp) => page.getByRole("button", { description });
  await expect(result(/^Loss: PSV 0, Ajax 3/)).toContainText("0–3");
  await expect(result(/^Win: PSV 0, Ajax 3/)).toContainText("3–0");
  await result(/^Win: PSV 0, Ajax 3/).click();
  await expect(page.getByTestId("match-header").last()).toContainText("0 – 3");
});

test("a match's header fits long names, and leads to its competition", async ({
  page,
  server,
  open,
}) => {
  const { standIn, clock } = server;
  const [home, away] = ["Borussia Mönchengladbach", "Chornomorets"].map((name) =>
    standIn.team({ name }),
  );
  const match = standIn.match({
    home,
    away,
    competition: 333,
    round: "Regular Season - 7",
    kickoff: clock.now() - DAY,
  });
  match.finish({ home: 2, away: 0 });
  await server.runJobs();
  await page.setViewportSize({ width: 320, height: 700 });
  await open(`/match/${match.id}`);

  await expect(page.getByRole("heading", { name: "Premier League · Ukraine" })).toBeVisible();
  for (const name of ["Gladbach", "Chornomorets"]) {
    const label = page.getByTestId("match-header").getByText(name, { exact: true });
    await expect(label).toHaveCSS("height", "20px");
  }
  await page.getByRole("button", { name: /^Matchday 7/ }).click();
  await expect(page).toHaveURL(/fixtures/);
  await page.reload();
  await expect(page.getByTestId(`match-row-${match.id}`)).toBeVisible();
});

test("a toast leaves by itself", async ({ page, server, open }) => {
  const match = server.standIn.match();
  await server.runJobs();
  await page.clock.install();
  await open(`/match/${match.id}`);
  await page.getByRole("main").getByLabel("Alerts for this match").click();
  const toast = page.getByText("Alerts on for this match");
  await expect(toast).toBeVisible();
  await page.clock.runFor(5 * SECOND);
  await expect(toast).toBeHidden();
});

test("the reader's home league is listed first", async ({ page, server, open }) => {
  const kickoff = server.clock.now() + HOUR;
  server.standIn.match({ competition: 39, kickoff });
  const brazilian = server.standIn.match({ competition: 71, kickoff });
  await server.runJobs();
  await open("/matches", { language: "pt" });
  const rows = page.getByTestId(/^match-row/);
  await expect(rows).toHaveCount(2);
  await expect(rows.first()).toHaveAttribute("data-testid", `match-row-${brazilian.id}`);
});

test("competitions show their tables, or say why there is none", async ({ page, server, open }) => {
  const { standIn } = server;
  const [inter, brest] = [standIn.team({ name: "Inter" }), standIn.team({ name: "Brest" })];
  standIn.standings({
    competition: 2,
    group: "Group A",
    rows: [{ team: inter, win: 2, draw: 1, lose: 0, goalsFor: 5, goalsAgainst: 1 }],
  });
  standIn.standings({
    competition: 2,
    group: "Group B",
    rows: [{ team: brest, win: 1, draw: 0, lose: 2, goalsFor: 2, goalsAgainst: 4 }],
  });
  const superCup = standIn.match({ competition: 531, round: "Final" });
  await server.runJobs();
  await open("/competitions", { teams: [brest] });
  const visit = (name: RegExp) => page.getByRole("button", { name }).click();

  await visit(/Champions League/);
  await expect(page.getByRole("heading", { level: 2, name: /^Group/ })).toHaveText([
    "Group A",
    "Group B",
  ]);
  const row = (team: typeof inter) => page.getByTestId(`standing-${team.id}`);
  await expect(row(inter)).toHaveAccessibleDescription(
    "1. Inter, played 3, won 2, drawn 1, lost 0, goal difference +4, points 7",
  );
  await expect(row(inter)).toHaveCSS("background-color", "rgba(0, 0, 0, 0)");
  await expect(row(brest)).not.toHaveCSS("background-color", "rgba(0, 0, 0, 0)");
  await visit(/^Back$/);
  await visit(/Eredivisie/);
  await expect(page.getByText("Season not started")).toBeVisible();
  await visit(/^Back$/);
  await visit(/Super Cup/);
  await expect(page.getByTestId(`match-row-${superCup.id}`)).toBeVisible();
});

test("search leads to a player and on to his team, whose next match skips a postponed one", async ({
  page,
  server,
  open,
}) => {
  const { standIn, clock } = server;
  const team = standIn.team({ name: "Arsenal" });
  team.addPlayer({ firstname: "Søren", lastname: "Ødemark" });
  standIn.match({ home: team, kickoff: clock.now() - DAY }).postpone();
  const saturday = standIn.match({ home: team, kickoff: clock.now() + 7 * DAY });
  await server.runJobs();
  await open("/search");

  await page.getByRole("textbox").fill("odemark");
  await page.getByRole("button", { name: /Ødemark.*Arsenal/ }).click();
  await page.getByRole("button", { name: /Arsenal.*Club/ }).click();
  await expect(page.getByTestId(/^match-row/)).toHaveCount(1);
  await expect(page.getByTestId(`match-row-${saturday.id}`)).toBeVisible();
  await page.getByRole("tab", { name: "Squad" }).click();
  await page.getByRole("button", { name: "Follow Søren Ødemark" }).last().click();
  await expect(page.getByRole("button", { name: "Following Søren Ødemark" }).last()).toBeVisible();
});
