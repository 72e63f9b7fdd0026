import { fileURLToPath } from "node:url";
import {
  createTestServer,
  type TestServer,
  type TestServerOptions,
} from "@football/server/test/test-server";
import { test as base, expect } from "@playwright/test";
import { abortOutsideRequests, type Device, prepareDevice } from "./device";

export { expect };

export const webDirectory = fileURLToPath(new URL("../../dist/web", import.meta.url));

interface Fixtures {
  serverOptions: TestServerOptions;
  /** The real server on an empty database, with a scripted provider. Its clock is the real one. */
  server: TestServer;
  /** Opens the app at a path, on a device that has been through onboarding. */
  open: (path: string, device?: Device) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async context({ context }, provide) {
    const errors: Error[] = [];
    context.on("weberror", (error) => errors.push(error.error()));
    await abortOutsideRequests(context);
    await provide(context);
    expect(errors, "uncaught errors in the page").toEqual([]);
  },

  async server({ serverOptions }, provide) {
    const server = await createTestServer({ webDirectory, ...serverOptions });
    await provide(server);
    await server.close();
  },

  async open({ server, page, context }, provide) {
    await provide(async (path, device) => {
      await prepareDevice(context, device);
      await page.goto(server.url + path);
    });
  },
});
