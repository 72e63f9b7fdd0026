// Writes what this release stores, on a server and on a device, for later releases' tests to open.
import { mkdir, writeFile } from "node:fs/promises";
import { isoTime } from "@football/domain/time";
import { type LivedInWorld, liveIn } from "@football/server/test/lived-in-world";
import { dumpAsSql } from "@football/server/test/sql-dump";
import { createTestServer, type TestServer } from "@football/server/test/test-server";
import type { Page } from "@playwright/test";
import { abortOutsideRequests, prepareDevice } from "../e2e/support/device";
import { version } from "../package.json";
import { launchBrowser, webDirectory } from "./bench/browser";

async function keep(app: string, name: string, content: string | object): Promise<void> {
  const folder = new URL(`../apps/${app}/test/releases/${version}/`, import.meta.url);
  await mkdir(folder, { recursive: true });
  const text = typeof content === "string" ? content : `${JSON.stringify(content, null, 2)}\n`;
  await writeFile(new URL(name, folder), text);
}

/** Leaves something in every part of the device's store. */
async function browse(page: Page, server: TestServer, world: LivedInWorld): Promise<void> {
  async function visit(path: string, act?: () => Promise<void>): Promise<void> {
    await page.goto(server.url + path, { waitUntil: "networkidle" });
    await act?.();
    // Replies are stored a second after they arrive.
    await page.waitForTimeout(2500);
  }
  const { matches, arsenal, leagues } = world;
  const [article] = (await server.call("GET /feed", { query: {} })).items;
  await visit(`/article/${article?.id}`);
  const [inPortuguese] = (await server.call("GET /feed", { query: { language: "pt" } })).items;
  await visit(`/article/${inPortuguese?.id}`, () =>
    page.getByRole("button", { name: /^Mute/ }).click(),
  );
  const [rumor] = (await server.call("GET /rumors", { query: {} })).items;
  await visit(`/rumor/${rumor?.id}`, () =>
    page.getByRole("switch", { name: /Follow this rumor/ }).click(),
  );
  await visit(`/match/${matches.coming.id}?tab=lineups`, async () => {
    await page.getByRole("button", { name: "Pick your XI: Arsenal" }).click();
    await page.getByRole("button", { name: "Save my XI" }).click();
  });
  await visit(`/match/${matches.live.id}`, () =>
    page.getByRole("switch", { name: "Alerts for this match" }).click(),
  );
  await visit(`/match/${matches.coming.id}?tab=predict`, () =>
    page.getByRole("button", { name: "One more goal for Arsenal" }).click(),
  );
  await visit(`/match/${matches.played.id}`);
  await visit(`/team/${arsenal.id}`);
  await visit(`/league/${leagues[0].id}`);
  for (const path of ["/", "/matches", "/predict", "/rumors", "/profile"]) await visit(path);
}

const server = await createTestServer({ time: "2026-03-14T12:00:00Z", webDirectory });
const world = await liveIn(server);
const endedLeague = { id: world.leagues[1].id };
await world.bruno.call("PUT /leagues/:id/reminders", {
  params: endedLeague,
  body: { reminders: true },
});
await world.bruno.call("POST /leagues/:id/seasons", { params: endedLeague, body: { ends: 1 } });
await server.runJobs();
const time = isoTime(server.clock.now());
await keep("server", "database.sql", await dumpAsSql(server.db));
await keep("server", "session.json", { time, token: world.ana.token });

const browser = await launchBrowser();
const context = await browser.newContext({ timezoneId: "UTC", permissions: ["notifications"] });
await abortOutsideRequests(context);
const user = { ...(await world.ana.call("GET /account")), token: world.ana.token };
await prepareDevice(context, { user, language: "en", preferences: { theme: "dark" } });
await context.clock.install({ time });
await browse(await context.newPage(), server, world);
const [origin] = (await context.storageState()).origins;
const entries = origin?.localStorage.map(({ name, value }) => [name, value]) ?? [];
await keep("mobile", "device.json", { time, storage: Object.fromEntries(entries) });
await browser.close();
await server.close();
