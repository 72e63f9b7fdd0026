import { DAY, MINUTE } from "@football/domain/time";
import { importAll } from "@football/server/test/match-day";
import type { Locator } from "@playwright/test";
import { expect, test } from "./support/test";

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

test("long names and many marks stay in their places, in every layer and side by side", async ({
  page,
  server,
  open,
}) => {
  const { standIn } = server;
  const surnames = ["Papastathopoulos", "Alexander-Arnold", "van de Wiel-Lewandowski"];
  const players = Array.from({ length: 14 }, (_, index) => ({
    firstname: `${String.fromCodePoint(65 + index)}lex`,
    lastname: surnames[index % 3]!,
    nationality: "Malawi",
  }));
  const home = standIn.team({ name: "Borussia Mönchengladbach", players });
  const away = standIn.team({ name: "Mainz" });
  const meeting = (week: number, kickoff: number) =>
    standIn.match({ home, away, round: `Regular Season - ${week}`, kickoff });
  const busy = home.shirt(2);

  const earlier = meeting(1, Date.now() - 7 * DAY).announceLineups();
  earlier.announceLineup("home", {
    formation: "5-4-1",
    starters: home.players.slice(0, 11).with(2, home.shirt(13)),
  });
  for (let minute = 1; minute <= 10; minute++) {
    earlier.goal("home", { minute, player: busy });
    earlier.goal("home", { minute: minute + 20, assist: busy });
  }
  earlier.finish();

  const match = meeting(2, Date.now() - 150 * MINUTE);
  match.announceLineups().announceLineup("home", { formation: "5-4-1" });
  for (const minute of [10, 20]) match.goal("home", { minute, player: busy });
  for (const minute of [30, 40]) match.goal("home", { minute, assist: busy });
  match.goal("away", { minute: 50, player: busy, detail: "Own Goal" });
  match.card("home", "Yellow", { minute: 55, player: busy });
  match.substitute("home", { off: home.shirt(3), on: home.shirt(14), minute: 90 }).addedMinute = 10;
  match.substitute("home", { off: busy, on: home.shirt(13), minute: 108 });
  match.playerFigures("home", home.shirt(3), { rating: 6.5 });
  match.playerFigures("home", busy, { rating: 10, captain: true }).finish();
  const next = meeting(3, Date.now() + 2 * DAY);
  await importAll(server);

  const pitch = page.getByTestId("lineups-pitch");
  const layers = [
    [match, "Rating", "90+10"],
    [match, "Age", /\d\d/],
    [match, "Nationality", "MWI"],
    [match, "Goals and assists", "1010"],
    [next, "Chance to start", /\d%.*or [A-Z]/],
  ] as const;
  for (const [{ id }, name, mark] of layers) {
    if (!page.url().includes(`/match/${id}`)) await open(`/match/${id}?tab=lineups`);
    await page.getByRole("tab", { name }).click();
    await expect(pitch.getByRole("button", { description: /Number/ })).toHaveCount(22);
    await expect(pitch.getByRole("list").first()).toContainText(mark);
    for (const width of [320, 390, 768]) {
      await page.setViewportSize({ width, height: 844 });
      await expect
        .poll(async () => (await pitch.boundingBox())?.width)
        .toBeCloseTo(width - (width < 360 ? 14 : 36), -1);
      await expect
        .poll(() => spills(pitch.getByRole("listitem").getByRole("button")), `${name} at ${width}`)
        .toEqual([]);
    }
    const [left, right] = await Promise.all(
      (await pitch.getByRole("list").all()).map((half) => half.boundingBox()),
    );
    expect([right?.x, right?.y]).toEqual([left!.x + left!.width, left!.y]);
  }
});
