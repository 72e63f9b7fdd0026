import { readFile } from "node:fs/promises";
import { finishMatch, pick } from "@football/server/test/game-world";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/test";

const regions = {
  homeBadge: [130, 320, 120, 120],
  awayBadge: [830, 320, 120, 120],
  homeName: [40, 520, 300, 110],
  awayName: [740, 520, 300, 110],
  score: [350, 280, 380, 220],
  outcome: [240, 740, 600, 130],
};

/** Decodes a PNG in the browser, and tells for each region how much of it is ink and what it holds. */
function inspect(page: Page, png: Buffer) {
  return page.evaluate(
    async ([base64, areas]) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes], { type: "image/png" }));
      const canvas = new OffscreenCanvas(image.width, image.height).getContext("2d");
      if (!canvas) throw new Error("no canvas");
      canvas.drawImage(image, 0, 0);
      const measure = ([x = 0, y = 0, width = 0, height = 0]: number[]) => {
        const pixels = new Uint32Array(canvas.getImageData(x, y, width, height).data.buffer);
        const ink = pixels.filter((pixel) => pixel !== pixels[0]).length / pixels.length;
        return { ink, print: pixels.reduce((sum, pixel) => (Math.imul(sum, 31) + pixel) | 0, 0) };
      };
      return {
        size: [image.width, image.height],
        corner: [...canvas.getImageData(4, 4, 1, 1).data],
        parts: Object.fromEntries(
          Object.entries(areas).map(([name, area]) => [name, measure(area)]),
        ),
      };
    },
    [png.toString("base64"), regions] as const,
  );
}

test("Share hands the share sheet a picture of the teams and the score, even with no badge", async ({
  page,
  server,
  open,
}, info) => {
  const { standIn } = server;
  const home = standIn.team({ name: "Arsenal" });
  const first = standIn.match({ home, away: standIn.team({ name: "Chelsea" }) });
  const second = standIn.match({ home, away: standIn.team({ name: "Wolverhampton Wanderers" }) });
  await server.runJobs();
  const user = await server.signIn();
  await pick(user, first.id, "2-1");
  await pick(user, second.id, "0-3");
  await finishMatch(server, String(second.id), "0-3");
  await server.runJobs("settle-picks");
  await page.route("**/pictures/*", (route) => route.abort());

  await open(`/match/${first.id}?tab=predict`, { user });
  const shared = page.evaluate(
    () =>
      new Promise<number[]>((resolve) => {
        navigator.canShare = () => true;
        navigator.share = async (data) => {
          const bytes = await data?.files?.[0]?.arrayBuffer();
          resolve([...new Uint8Array(bytes ?? [])]);
        };
      }),
  );
  await page.getByText("Share", { exact: true }).click();
  const sharedPng = Buffer.from(await shared);
  await info.attach("shared", { body: sharedPng, contentType: "image/png" });
  const open21 = await inspect(page, sharedPng);

  // A browser without a share sheet downloads the picture.
  await open(`/match/${second.id}?tab=predict`);
  const download = page.waitForEvent("download");
  await page.getByText("Share", { exact: true }).click();
  const scored03 = await inspect(page, await readFile(await (await download).path()));
  await expect(page.getByText("Picture downloaded")).toBeVisible();

  for (const { size, corner, parts } of [open21, scored03]) {
    expect(size).toEqual([1080, 1080]);
    expect(corner).toEqual([0x48, 0x62, 0x84, 255]);
    for (const name of ["homeBadge", "awayBadge", "homeName", "awayName", "score"]) {
      expect(parts[name]?.ink, name).toBeGreaterThan(0.03);
    }
  }
  const differs = (name: string) => open21.parts[name]?.print !== scored03.parts[name]?.print;
  expect(Object.keys(regions).filter(differs)).toEqual([
    "awayBadge",
    "awayName",
    "score",
    "outcome",
  ]);
});
