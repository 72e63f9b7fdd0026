import type { TestServer } from "@football/server/test/test-server";
import { type Browser, expect, type Page } from "@playwright/test";
import { abortOutsideRequests, type Device, prepareDevice } from "./device";

const textOf = (page: Page) => page.locator("body").innerText();

/** Opens each path on a device of its own, to be compared later with what a new device shows. */
export async function leaveOpen<Name extends string>(
  { browser, server, device }: { browser: Browser; server: TestServer; device?: Device },
  paths: Record<Name, string>,
) {
  async function newDevice() {
    const context = await browser.newContext();
    await abortOutsideRequests(context);
    await prepareDevice(context, device);
    await context.clock.install({ time: server.clock.now() });
    return context.newPage();
  }
  const load = (page: Page, name: Name) =>
    page.goto(server.url + paths[name], { waitUntil: "networkidle" });

  const names = Object.keys(paths) as Name[];
  const pages = {} as Record<Name, Page>;
  for (const name of names) await load((pages[name] = await newDevice()), name);

  return {
    pages,

    /** Lets the time pass on every device, after which each must show what a fresh load does. */
    async expectTrueAfter(wait: number) {
      server.clock.advance(wait);
      // A real server would have gone on polling, and would not take the wait for an outage.
      await server.runDueJobs("live-scores");
      await expect
        .poll(async () => (await server.call("GET /health")).provider.available)
        .toBe(true);
      for (const name of names) await pages[name].clock.fastForward(wait);
      const fresh = await newDevice();
      for (const name of names) {
        await load(fresh, name);
        await expect(async () => {
          expect(await textOf(pages[name]), name).toBe(await textOf(fresh));
        }).toPass({ timeout: 10_000 });
      }
      await fresh.context().close();
    },

    close: () => Promise.all(names.map((name) => pages[name].context().close())),
  };
}
