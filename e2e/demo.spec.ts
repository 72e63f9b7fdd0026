import { join } from "node:path";
import { startDemoServer } from "@football/server/cli/stand-in-server";
import { readSettings } from "@football/server/platform/settings";
import { prepareDevice } from "./support/device";
import { expect, test, webDirectory } from "./support/test";

const ARSENAL = { id: 42, name: "Arsenal" };

test("a new demo has a live derby, its story, rumors, and pictures of its own", async ({
  page,
  context,
}, { outputDir }) => {
  test.slow();
  const outside: string[] = [];
  context.on("request", (request) => {
    if (!/^(http:\/\/127\.0\.0\.1|data:|blob:)/.test(request.url())) outside.push(request.url());
  });
  const settings = readSettings({ PORT: "0", DATABASE_URL: join(outputDir, "demo.db") });
  const server = await startDemoServer(settings, { webDirectory });
  try {
    await prepareDevice(context, { teams: [ARSENAL] });
    const loadUntil = (path: string, check: () => Promise<void>) =>
      expect(async () => {
        await page.goto(server.url + path);
        await check();
      }).toPass();

    const derby = page.getByTestId(/^match-card-/).filter({ hasText: "Liverpool" });
    await loadUntil("/matches", () => expect(derby).toContainText("Live"));
    await expect(page.getByText("Demo data")).toBeVisible();
    await derby.click();
    await expect(page.getByText(/Goal.*\(Liverpool\)/).first()).toBeVisible();

    const lead = page.getByTestId(/^feed-article-/).first();
    await loadUntil("/", () =>
      expect(lead).toContainText("Because you follow Arsenal", { timeout: 5000 }),
    );
    await expect(lead.locator("img").first()).toHaveJSProperty("naturalWidth", 640);

    const { items } = await (await page.request.get(`${server.url}/api/feed?language=fr`)).json();
    await page.goto(items[0].url);
    await expect(page.getByRole("heading", { name: items[0].title })).toBeVisible();

    const stages = async () => {
      const found = [];
      for (const stage of ["interest", "talks", "bid", "agreed", "official", "denied"]) {
        const reply = await page.request.get(`${server.url}/api/rumors?language=en&stage=${stage}`);
        if ((await reply.json()).items.some((rumor: { stage: string }) => rumor.stage === stage))
          found.push(stage);
      }
      return found;
    };
    await expect.poll(stages, { timeout: 120_000 }).toHaveLength(6);
    expect(outside).toEqual([]);
  } finally {
    await server.close();
  }
});
