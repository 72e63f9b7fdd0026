import { readFile } from "node:fs/promises";
import { SECOND } from "@football/domain/time";
import { stageSeason } from "@football/server/test/club-season";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/test";

/** The size of the picture that a button shares, and the colour near its goal line. */
async function sharedBy(page: Page, name: RegExp) {
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name }).click();
  const png = await readFile(await (await download).path());
  return page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const image = await createImageBitmap(new Blob([bytes], { type: "image/png" }));
    const canvas = new OffscreenCanvas(image.width, image.height).getContext("2d")!;
    canvas.drawImage(image, 0, 0);
    const [red = 0, green = 0, blue = 0] = canvas.getImageData(1000, 900, 1, 1).data;
    const goalkeeper = new Uint32Array(canvas.getImageData(490, 820, 100, 140).data.buffer);
    return {
      size: [image.width, image.height],
      ground: green > Math.max(red, blue) ? "grass" : "board",
      hasPlayers: new Set(goalkeeper).size > 50,
    };
  }, png.toString("base64"));
}

test("a guest's XI, from editing to its score", async ({ page, server, open }) => {
  const { home, match, update } = stageSeason(server);
  await update();
  await page.clock.install();
  await open(`/match/${match.id}?tab=lineups`);
  const sheet = page.getByRole("dialog");
  const wearing = (shirt: number) =>
    sheet.getByRole("button", { description: new RegExp(`Number ${shirt},`) });
  const picture = { size: [1080, 1080], hasPlayers: true };

  await test.step("editing", async () => {
    await page.getByRole("button", { name: "Pick your XI: Arsenal" }).click();
    await sheet.getByRole("tab", { name: "3-5-2" }).click();
    for (const [out, into] of [
      [9, 17],
      [10, 18],
      [2, 13],
    ] as const) {
      await wearing(out).click();
      await sheet.getByRole("button", { name: home.shirt(into).name }).click();
      await expect(wearing(into)).toBeVisible();
    }
    await sheet.getByRole("button", { name: "Save my XI" }).click();
    expect(await sharedBy(page, /^Share.*My XI/)).toEqual({ ...picture, ground: "board" });
    await page.reload();
    await expect(page.getByText("3-5-2 · 3 changes from ours")).toBeVisible();
  });

  await test.step("the announcement", async () => {
    const starters = home.players.slice(0, 11).with(8, home.shirt(17)).with(9, home.shirt(18));
    match.announceLineup("home", { starters });
    await update();
    await page.clock.fastForward(16 * SECOND);
    await expect(page.getByText("You got 10 of 11; our model got 9")).toBeVisible();
    await expect(page.getByText(`Not among the starters: ${home.shirt(13).name}`)).toBeVisible();
    await expect(page.getByRole("button", { name: /XI: Arsenal/ })).toHaveCount(0);
    expect(await sharedBy(page, /^Share.*Starting XI/)).toEqual({ ...picture, ground: "grass" });
  });

  await test.step("the record", async () => {
    await open(`/team/${home.id}`);
    await expect(page.getByText(/after 1 match: you 10, our model 9, of 11/)).toBeVisible();
  });
});
