import { HOUR, MINUTE } from "@football/domain/time";
import { pick } from "@football/server/test/game-world";
import { foundLeague, schedule } from "@football/server/test/league-world";
import type { Page } from "@playwright/test";
import { leaveOpen } from "./support/left-open";
import { expect, test } from "./support/test";

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole("tab", { name, exact: true });

/** Lets every query in view come due. */
const aMinuteLater = (page: Page) => page.clock.fastForward("01:01");

test("a league's open screens equal a fresh load through kickoff, a goal, full time and a correction", async ({
  browser,
  server,
}) => {
  const { ana, ben, params } = await foundLeague(server, { competitionIds: ["39"] });
  const [match] = await schedule(server, [{ hours: 1 }, { hours: 170, matchday: 2 }]);
  await pick(ana, match.id, "1-0");
  await pick(ben, match.id, "4-4");
  const screens = await leaveOpen(
    { browser, server, device: { user: ana } },
    { table: `/league/${params.id}`, round: `/league/${params.id}?tab=rounds` },
  );
  const { table, round } = screens.pages;
  async function expectTrue(wait: number, onTable: string, onRound: string) {
    await server.runJobs();
    await screens.expectTrueAfter(wait);
    await expect(table.getByText(onTable).first()).toBeVisible();
    await expect(round.getByText(onRound).first()).toBeVisible();
  }

  await expect(round.getByText("1 member has yet to pick")).toBeVisible();
  await expect(round.getByText("4–4")).toHaveCount(0);
  await screens.expectTrueAfter(HOUR);
  match.kickOff();
  await expectTrue(2 * MINUTE, "One more Home 1 goal and you pass Ben to lead the round", "4–4");
  match.goal("home");
  await expectTrue(2 * MINUTE, "Ben takes the round’s lead from you", "+5");
  match.finish();
  await expectTrue(2 * MINUTE, "Winner · Matchday 1", "No. 1 of 2, 5 points");
  match.finish({ home: 1, away: 1 });
  await expectTrue(2 * MINUTE, "changed the winner. Without it: Ana.", "No. 2 of 2, 0 points");
  await screens.close();
});

test("a league left open learns of a friend, a new code and its reader's removal", async ({
  page,
  server,
  open,
}) => {
  const { ana, ben, league, params } = await foundLeague(server);
  await page.clock.install();
  await open(`/league/${league.id}?tab=members`, { user: ben });
  await expect(page.getByText("3 members")).toBeVisible();

  const dan = await server.signIn({ displayName: "Dan" });
  await dan.call("POST /leagues/join", { body: { code: league.code } });
  const { code } = await ana.call("POST /leagues/:id/code", { params });
  await aMinuteLater(page);
  await expect(page.getByText("4 members")).toBeVisible();
  await expect(page.getByText("Dan", { exact: true })).toBeVisible();
  await expect(page.getByTestId("league-code")).toHaveText(`${code.slice(0, 4)}-${code.slice(4)}`);

  await ana.call("DELETE /leagues/:id/members/:userId", { params: { ...params, userId: ben.id } });
  await aMinuteLater(page);
  await expect(page.getByText("You were removed from this league")).toBeVisible();
  await button(page, "Private leagues").click();
  await expect(page.getByText("You were removed from “The Office”")).toBeVisible();
  await button(page, "Got it").click();
  await expect(page.getByText("You were removed from “The Office”")).toBeHidden();

  await page.goto(league.inviteUrl);
  await expect(page.getByText("This invite does not work")).toBeVisible();
});

test("an owner edits the league, removes a member, hands it over and leaves", async ({
  page,
  server,
  open,
}) => {
  const { ana, ben, cleo, params } = await foundLeague(server, { competitionIds: ["39"] });
  await open(`/league/${params.id}?tab=table`, { user: ana });
  await tab(page, "Members").click();
  await button(page, "Edit the league").click();
  await page.getByRole("textbox", { name: "League name" }).fill("Third floor");
  await button(page, "Premier League (England)").click();
  await page.getByRole("checkbox", { name: /Champions League/ }).click();
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Third floor" })).toBeVisible();

  await button(page, "Remove Cleo").click();
  await button(page, "Remove").click();
  await button(page, "Hand the league to Ben").click();
  await button(page, "Hand over").click();
  await expect(button(page, "Edit the league")).toBeHidden();
  await button(page, "Leave the league").click();
  await button(page, "Leave").click();
  await expect(page.getByText("Play against your friends")).toBeVisible();

  expect((await cleo.call("GET /leagues")).items).toEqual([]);
  expect((await ben.call("GET /leagues")).items).toMatchObject([
    { ownerId: ben.id, memberCount: 1, competitionIds: ["2", "39"] },
  ]);
});
