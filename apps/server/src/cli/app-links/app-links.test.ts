import { expect, it } from "vitest";
import { startTestServer } from "../../../test/harness";
import { readSettings } from "../../platform/settings";

const APPLE = "/.well-known/apple-app-site-association";
const GOOGLE = "/.well-known/assetlinks.json";
const fingerprint = (byte: string) => Array(32).fill(byte).join(":");

it("names the apps that may open our links", async () => {
  const server = await startTestServer({
    environment: {
      IOS_APP_ID: "ABCDE12345.com.example.scores",
      ANDROID_PACKAGE: "com.example.scores",
      ANDROID_CERT_SHA256: `${fingerprint("ab")}, ${fingerprint("0F")}`,
    },
  });
  const apple = await fetch(server.url + APPLE, { redirect: "error" });
  const google = await fetch(server.url + GOOGLE, { redirect: "error" });

  for (const { headers } of [apple, google]) {
    expect(headers.get("content-type")).toMatch(/^application\/json/);
  }
  const opened = ["/join/*", "/match/*", "/team/*", "/rumor/*"].map((path) => ({ "/": path }));
  expect(await apple.json()).toEqual({
    applinks: {
      details: [
        { appIDs: ["ABCDE12345.com.example.scores"], components: expect.arrayContaining(opened) },
      ],
    },
  });
  expect(await google.json()).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "com.example.scores",
        sha256_cert_fingerprints: [fingerprint("AB"), fingerprint("0F")],
      },
    },
  ]);
});

it("vouches for no app by default", async () => {
  const server = await startTestServer();
  for (const path of [APPLE, GOOGLE]) expect((await fetch(server.url + path)).status).toBe(404);
});

it.each([
  [{ IOS_APP_ID: "com.example.scores" }, "IOS_APP_ID must be a team id"],
  [{ ANDROID_PACKAGE: "com.example.scores" }, "must be set together"],
  [{ ANDROID_CERT_SHA256: fingerprint("AB") }, "must be set together"],
  [
    { ANDROID_PACKAGE: "com.example.scores", ANDROID_CERT_SHA256: fingerprint("AB").slice(0, 59) },
    "ANDROID_CERT_SHA256 must list SHA-256 fingerprints",
  ],
])("refuses %j", (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
