import { MINUTE, SECOND } from "@football/domain/time";
import { pick } from "@football/server/test/game-world";
import { leaveOpen } from "./support/left-open";
import { expect, test } from "./support/test";

test("game and table screens left open through a match and its correction equal a fresh load", async ({
  browser,
  server,
}) => {
  test.slow();
  const { standIn, clock } = server;
  const [home, away] = [standIn.team({ name: "Arsenal" }), standIn.team({ name: "Chelsea" })];
  const match = standIn.match({ home, away, kickoff: clock.now() + 5 * MINUTE });
  // It keeps the round current once the match is over.
  standIn.match({ kickoff: clock.now() + 3000 * MINUTE });
  const tableAfter = (goalsFor: number) =>
    standIn.standings({
      rows: [
        { team: home, win: 3 + Math.sign(goalsFor), goalsFor },
        { team: away, win: 2, lose: 1 + Math.sign(goalsFor), goalsAgainst: goalsFor },
      ],
    });
  tableAfter(0);
  await server.runJobs();
  const user = await server.signIn({ displayName: "Ana" });
  const friend = await server.signIn({ displayName: "Bruno" });
  const { code } = await user.call("POST /leagues", { body: { name: "Office" } });
  await friend.call("POST /leagues/join", { body: { code } });
  await pick(user, match.id, "1-0");
  await pick(friend, match.id, "2-0");

  const screens = await leaveOpen(
    { browser, server, device: { user } },
    {
      predict: `/match/${match.id}?tab=predict`,
      round: "/predict?scope=39",
      history: "/predict?section=history",
      leaderboard: "/predict?section=leaderboard",
      table: "/competition/39",
    },
  );
  const { predict, history } = screens.pages;
  async function report(wait: number) {
    await server.runJobs();
    await screens.expectTrueAfter(wait);
  }

  match.kickOff();
  await report(5 * MINUTE + SECOND);
  await expect(history.getByText("0 pts now")).toBeVisible();

  match.goal("home", { minute: 30 });
  await report(MINUTE);
  await expect(predict.getByText("As it stands: 5 points")).toBeVisible();

  match.finish();
  tableAfter(1);
  await server.runJobs();
  // One poll of a match in play is enough for the pick, its points and the friend's.
  await history.clock.fastForward(15 * SECOND);
  await expect(history.getByRole("button", { name: /Arsenal.*1–0.*5 pts$/ })).toBeVisible();
  await expect(history.getByRole("group", { name: "Total points" })).toHaveText(/^5/);
  await predict.clock.fastForward(15 * SECOND);
  await expect(predict.getByText("2 pts", { exact: true })).toBeVisible();
  await screens.expectTrueAfter(MINUTE);

  match.finish({ home: 2, away: 0 });
  tableAfter(2);
  await report(5 * MINUTE);
  await expect(predict.getByText("Result corrected")).toBeVisible();
  await expect(screens.pages.leaderboard.getByTestId("leaderboard-own-row")).toHaveText(
    /^2.*2 pts$/,
  );
  await screens.close();
});
