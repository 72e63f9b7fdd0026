import { DAY, HOUR, MINUTE, SECOND } from "@football/domain/time";
import { expect, test } from "./support/test";

test.use({ serverOptions: { time: "2026-03-14T15:00:00Z" } });

test("a tie shows who went through, in its round and in the bracket", async ({
  page,
  server,
  open,
}) => {
  const { standIn, clock } = server;
  const [paris, villa] = ["Paris", "Villa"].map((name) => standIn.team({ name, competition: 2 }));
  const leg = (daysAgo: number) => ({
    competition: 2,
    round: "Quarter-finals",
    kickoff: clock.now() - daysAgo * DAY,
  });
  standIn.match({ ...leg(8), home: paris, away: villa }).finish({ home: 3, away: 1 });
  const second = standIn.match({ ...leg(1), home: villa, away: paris });
  second.card("away", "Red", { minute: 80 });
  second.finish({ home: 3, away: 2 });
  const semi = { round: "Semi-finals" };
  const inter = standIn.team({ name: "Inter", competition: 2 });
  standIn.match({ ...leg(-9), ...semi, home: paris, away: inter });
  standIn.match({ ...leg(-16), ...semi, home: inter, away: paris });
  await server.runJobs();
  await open(`/match/${second.id}`);

  await expect(page.getByTestId("match-header")).toContainText("Agg. 4–5 · Paris go through");
  await page.getByRole("button", { name: /^Quarter-finals/ }).click();
  const row = page.getByTestId(`match-row-${second.id}`).last();
  await expect(row.getByText("Paris", { exact: true })).toHaveCSS("font-family", /SemiBold/);
  await expect(row.getByText("Villa", { exact: true })).toHaveCSS("font-family", /Regular/);
  await expect(row.getByTestId("red-cards")).toBeVisible();

  await page.getByRole("tab", { name: "Standings" }).click();
  await expect(page.getByText("No table for this stage")).toBeVisible();
  await page.getByRole("button", { name: "See the results" }).click();
  await page.getByRole("button", { description: "Round: Quarter-finals" }).click();
  await page.getByRole("radio", { name: /Semi-finals/ }).click();
  await expect(page.getByRole("button", { description: "Round: Semi-finals" })).toBeVisible();

  await page.getByRole("tab", { name: "Bracket" }).click();
  await expect(page.getByRole("button", { description: /Paris go through/ })).toHaveText(
    /Paris325.*Villa134/,
  );
  await expect(page.getByText(/^1st leg · Mon 23 Mar/)).toBeVisible();
  await page.getByRole("tab", { name: "Fixtures" }).click();
  await expect(page.getByRole("button", { description: "Round: Semi-finals" })).toBeVisible();
});

test("a table left open follows a goal, and the scorers follow full time", async ({
  page,
  server,
  open,
}) => {
  const { standIn, clock } = server;
  const [first, second] = [standIn.team({ name: "Leeds" }), standIn.team({ name: "Hull" })];
  standIn.match({ home: first, away: second, kickoff: clock.now() - 7 * DAY }).finish();
  standIn.standings({ rows: [first, second].map((team) => ({ team, draw: 1 })) });
  const match = standIn.match({ home: second, away: first, kickoff: clock.now() - 20 * MINUTE });
  match.kickOff().playTo(20);
  await server.runJobs();
  await page.clock.install({ time: clock.now() });
  await open("/competition/39");
  const top = page.getByTestId(/^standing-/).first();
  await expect(top).toContainText("LeedsLive 0–0");

  match.goal("home", { minute: 21, player: second.shirt(9) });
  await server.runJobs();
  await page.clock.runFor(15 * SECOND);
  await expect(top).toHaveAccessibleDescription(/^1\. Hull, played 2, won 1.* points 4, Live 1–0$/);

  match.finish();
  await server.runJobs();
  await page.getByRole("tab", { name: "Scorers" }).click();
  await expect(
    page.getByRole("button", { name: new RegExp(`${second.shirt(9).lastname} Hull 1$`) }),
  ).toBeVisible();
});

test("Matches lists a followed team's league first, and filters what is live", async ({
  page,
  server,
  open,
}) => {
  const { standIn, clock } = server;
  const flamengo = standIn.team({ name: "Flamengo", competition: 71 });
  const english = standIn.match({ kickoff: clock.now() - 10 * MINUTE }).kickOff();
  const brazilian = standIn.match({ competition: 71, kickoff: clock.now() + HOUR });
  await server.runJobs();
  await open("/matches", { teams: [flamengo] });
  const rows = page.getByTestId(/^match-row/);
  await expect(rows.first()).toHaveAttribute("data-testid", `match-row-${brazilian.id}`);

  await page.getByRole("tab", { description: "Tomorrow" }).click();
  await page.getByRole("tab", { name: "Live" }).click();
  await expect(rows).toHaveAttribute("data-testid", `match-row-${english.id}`);
});

test("a team lists its whole season under its local name, and shares its calendar", async ({
  page,
  context,
  server,
  open,
}) => {
  const { standIn, clock } = server;
  const home = standIn.team({ name: "Sevilla", competition: 140 });
  const postponed = standIn
    .match({ home, competition: 140, kickoff: clock.now() - DAY })
    .postpone();
  const cupTie = standIn.match({ home, competition: 3, kickoff: clock.now() + 40 * DAY });
  await server.runJobs();
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await open(`/team/${home.id}?tab=matches`, { language: "fr" });

  await expect(page.getByRole("heading", { name: "Séville" })).toBeVisible();
  await expect(page.getByTestId(`match-row-${postponed.id}`)).toContainText("LaLiga");
  await expect(page.getByTestId(`match-row-${cupTie.id}`)).toContainText("Ligue Europa");
  await page.getByRole("button", { name: "Ajouter à mon agenda" }).click();
  await page.getByRole("button", { name: "Adresse pour un autre agenda" }).click();
  await expect(page.getByText("Lien copié")).toBeVisible();
  const calendar = await fetch(await page.evaluate(() => navigator.clipboard.readText()));
  expect(await calendar.text()).toContain("SUMMARY:Séville");
});
