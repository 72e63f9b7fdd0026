import { MINUTE } from "@football/domain/time";
import { expect, test } from "./support/test";

test("a table left open through a result and its correction equals a fresh load", async ({
  page,
  context,
  server,
  open,
}) => {
  const { standIn } = server;
  const [home, away] = [standIn.team({ name: "Arsenal" }), standIn.team({ name: "Chelsea" })];
  const report = (first: object, second: object) =>
    standIn.standings({
      rows: [
        { team: home, ...first },
        { team: away, ...second },
      ],
    });
  report({ win: 1 }, { win: 1 });
  const match = standIn.match({ home, away, kickoff: Date.now() - MINUTE });
  await server.runJobs();
  await page.clock.install();
  await open("/competition/39");
  const rowsOf = (tab: typeof page) => tab.getByTestId(/^standing-/);
  await expect(rowsOf(page)).toHaveCount(2);

  async function expectPoints(points: number) {
    await server.runJobs();
    await page.clock.fastForward(MINUTE);
    await expect(rowsOf(page).first()).toHaveAccessibleDescription(
      new RegExp(`points ${points}\\b`),
    );
  }

  match.kickOff();
  match.goal("home");
  match.finish();
  report({ win: 2 }, { win: 1, lose: 1 });
  await expectPoints(6);
  report({ win: 1, draw: 1 }, { win: 1, draw: 1 });
  await expectPoints(4);

  const fresh = await context.newPage();
  await fresh.goto(page.url());
  await expect(rowsOf(fresh)).toHaveText(await rowsOf(page).allTextContents());
});
