import { expect, it } from "vitest";
import { readSettings } from "./settings";

it("is the demo, on loopback with a database of its own, when nothing is set", () => {
  const demo = readSettings({ PROVIDER_KEY: " " });
  const live = readSettings({ PROVIDER_KEY: " key\r", SMTP_URL: "console" });
  expect(demo).toMatchObject({
    mode: "demo",
    host: "127.0.0.1",
    port: 3000,
    mail: { smtpUrl: "console" },
  });
  expect(live).toMatchObject({ mode: "live", provider: { key: "key", pollInterval: 5000 } });
  expect(live.databaseUrl).not.toBe(demo.databaseUrl);
});

it("reports every bad setting together, without their values", () => {
  const read = () =>
    readSettings({
      PROVIDER_KEY: "secret key",
      PORT: "eighty",
      PUBLIC_URL: "scores.example",
      DATABASE_URL: "mysql://root:secret@localhost/scores",
      NEWS_POLL_SECONDS: "0",
      TRUSTED_PROXIES: "10.0.0.0/8, nonsense",
    });
  for (const name of [
    "PROVIDER_KEY",
    "PORT",
    "PUBLIC_URL",
    "DATABASE_URL",
    "NEWS_POLL_SECONDS",
    "TRUSTED_PROXIES",
    "SMTP_URL",
  ]) {
    expect(read).toThrow(`\n  ${name} `);
  }
  expect(read).not.toThrow("secret");
});

it("mails no fan a link to the server's own machine", () => {
  const live = { PROVIDER_KEY: "key", SMTP_URL: "smtp://127.0.0.1:25" };
  const standIn = { PROVIDER_URL: "http://127.0.0.1:4000" };
  for (const environment of [live, { ...live, ...standIn, SMTP_URL: "smtps://mail.example" }]) {
    expect(() => readSettings(environment)).toThrow("PUBLIC_URL is required");
    expect(readSettings({ ...environment, PUBLIC_URL: "https://scores.example" })).toBeDefined();
  }
  expect(readSettings({ ...live, ...standIn }).publicUrl).toBeUndefined();
});
