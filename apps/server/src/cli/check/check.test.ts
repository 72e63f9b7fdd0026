import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { HOUR } from "@football/domain/time";
import { readRecordings } from "@football/stand-in/replay/recordings";
import type { Fault } from "@football/stand-in/scripted/faults";
import type { SMTPServerOptions } from "smtp-server";
import { describe, expect, it, onTestFinished } from "vitest";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import { askProvider } from "../../../test/match-day";
import { createScratchDatabase } from "../../../test/scratch-database";
import { buildCommandLine } from "../../../test/server-process";
import { startSmtpInbox } from "../../../test/smtp-inbox";
import { readSettings } from "../../platform/settings";
import { checkAddress } from "./address-check";
import { checkDatabase } from "./database-check";
import { checkFeeds } from "./feed-check";
import { type Finding, printFinding } from "./finding";
import { checkMail } from "./mail-check";
import { checkProvider } from "./provider-check";

const settingsOf = (environment: Record<string, string | undefined>) =>
  readSettings(environment, { mode: "live", sendsMail: false });
const printed = async (findings: Promise<Finding[]>) =>
  (await findings).map(printFinding).join("\n");
const start = () => startTestServer({ time: undefined });

async function startInbox(options?: SMTPServerOptions) {
  const inbox = await startSmtpInbox(options);
  onTestFinished(inbox.close);
  return inbox;
}

it("passes sound settings, sends the test mail, and fails bad ones without showing a secret", async () => {
  const [program, server, inbox] = await Promise.all([buildCommandLine(), start(), startInbox()]);
  onTestFinished(() => program.remove());
  server.standIn.match({ kickoff: Date.now() - 3 * HOUR }).finish();
  server.standIn.publisher({ name: "Gazette", language: "en" }).publish({ title: "Arsenal win" });
  const environment = { ...server.environment, SMTP_URL: inbox.url, PUBLIC_URL: server.url };

  const { status, output } = await program.run(
    ["check", "--mail-to", "olga@example.com"],
    environment,
  );
  expect(output).toMatch(/^ok +Premier League \(England\): season \d+, teams: 2, matches: 1/m);
  expect(output).toMatch(/^warning +LaLiga \(Spain\): .*matches: 0/m);
  expect(output).toMatch(/^ok +Feed Gazette \(en\): recent articles: 1/m);
  expect(output).toMatch(/^ok +Public address: .* reaches a live server/m);
  expect(output).not.toContain("operator@example.com");
  expect([status, inbox.mails.length]).toEqual([0, 1]);

  const wrong = { ...environment, PROVIDER_KEY: "secret-typo", SMTP_URL: undefined };
  const failed = await program.run(["check"], wrong);
  expect([failed.status, failed.output]).toEqual([1, expect.stringContaining("Faults: 2.")]);
  expect(failed.output).not.toContain("secret-typo");
});

describe("checking the provider", () => {
  it("names each refusal and outage with its remedy", async () => {
    const { standIn, environment, folder } = await start();
    const check = () => printed(checkProvider(settingsOf(environment), folder));
    const cases: [Fault, string, RegExp][] = [
      ["token", "/", /^FAULT +Provider's key: .*Set PROVIDER_KEY/],
      ["requests", "/", /^FAULT .*quota is spent/],
      ["rateLimit", "/", /^FAULT .*minute's limit/],
      [500, "/", /^FAULT .*status 500.*PROVIDER_URL/],
      ["rubbish", "/", /^FAULT .*no usable reply/],
      ["empty", "/leagues", /^FAULT +Competitions: .*no current season/m],
      ["plan", "/fixtures?league=39", /^FAULT +Premier League \(England\): .*paid plan/m],
      [429, "/fixtures?live", /^FAULT +Live scores.*429/m],
    ];
    for (const [fault, path, expected] of cases) {
      standIn.fail(fault, { path });
      expect(await check()).toMatch(expected);
      standIn.recover();
    }

    for (const [quota, expected] of [
      [{ plan: "Free", dayLimit: 100, dayRemaining: 100 }, /^FAULT +Provider's plan: Free.*Ultra/m],
      [{ plan: "Pro", dayLimit: 7500, dayRemaining: 7500 }, /^warning +Provider's plan: Pro/m],
      [{ plan: "Ultra", dayLimit: 75_000, dayRemaining: 0 }, /^FAULT +Provider's quota: spent/m],
    ] as const) {
      Object.assign(standIn.quota, quota);
      expect(await check()).toMatch(expected);
    }
    expect(await printed(checkProvider(settingsOf({}), folder))).toContain(
      "PROVIDER_KEY is not set",
    );
  });

  it("saves the replies that it cannot read, without the key, where replay reads them", async () => {
    const server = await start();
    const { standIn } = server;
    standIn.match();
    const path = `/fixtures?league=39&season=${standIn.season}`;
    const response = [...(await askProvider(server, path)), { fixture: standIn.providerKey }];
    standIn.fail(() => Response.json({ get: "fixtures", errors: [], response }), { path });
    standIn.fail("rubbish", { path: "/standings?league=140" });

    const saved = join(server.folder, "saved");
    expect(await printed(checkProvider(settingsOf(server.environment), saved))).toContain(saved);
    const files = readdirSync(saved);
    expect(files).toEqual([
      `fixtures-league-39-season-${standIn.season}.json`,
      `standings-league-140-season-${standIn.season}.txt`,
    ]);
    expect(readFileSync(join(saved, files[0]!), "utf8")).not.toContain(standIn.providerKey);
    expect((await readRecordings(saved))("fixtures")[0]?.response).toHaveLength(2);
  });
});

describe("checking the mail server", () => {
  const refuse =
    (responseCode: number, message: string) =>
    (...args: unknown[]) =>
      (args.at(-1) as (error: Error) => void)(Object.assign(new Error(message), { responseCode }));

  it.for<[SMTPServerOptions, string, RegExp]>([
    [{ onConnect: refuse(554, "Blocked host") }, "", /^FAULT.*554 Blocked host/],
    [{ allowInsecureAuth: true }, "ana:secret@", /^FAULT.*only over TLS/],
    [
      { allowInsecureAuth: true, onAuth: refuse(535, "Bad login") },
      "ana:secret@?",
      /535 Bad login.*user and password/,
    ],
    [{ onMailFrom: refuse(553, "Sender not allowed") }, "", /553 Sender not allowed.*MAIL_FROM/],
    [{ onRcptTo: refuse(554, "Relay denied") }, "", /^FAULT.*554 Relay denied/],
    [{ onRcptTo: refuse(550, "5.1.1 No such user") }, "", /^warning.*another address/],
  ])("tells refusal %# apart", async ([options, login, expected]) => {
    const { url } = await startInbox(options);
    const inClear = login.endsWith("?") ? "?requireTLS=false" : "";
    const SMTP_URL = url.replace("//", `//${login.replace("?", "")}`) + inClear;
    const said = await printed(checkMail(settingsOf({ SMTP_URL }), "olga@example.com"));
    expect(said).toMatch(expected);
    expect(said).not.toContain("secret");
  });

  it("says that nothing listens, and sends nothing unless asked", async () => {
    const inbox = await startInbox();
    const check = () => printed(checkMail(settingsOf({ SMTP_URL: inbox.url }), undefined));
    expect([await check(), inbox.mails]).toEqual([expect.stringMatching(/^ok/), []]);
    await inbox.close();
    expect(await check()).toMatch(/^FAULT.*ECONNREFUSED.*host and port/);
  });
});

it("tells a public address that is missing, silent or someone else's", async () => {
  const [{ standIn }, gone] = await Promise.all([start(), startInbox()]);
  await gone.close();
  const check = (PUBLIC_URL?: string) => printed(checkAddress(settingsOf({ PUBLIC_URL })));
  expect(await check()).toMatch(/^FAULT.*PUBLIC_URL is not set/);
  expect(await check(gone.url.replace("smtp", "http"))).toMatch(/private.*\n.*nothing answers/);
  expect(await check(standIn.providerUrl)).toMatch(/^FAULT.*something else answers/m);
});

it("names each feed that fails, and a broken list", async () => {
  const { standIn, environment } = await start();
  const check = () => printed(checkFeeds(settingsOf(environment)));
  standIn.publisher({ name: "Gone", language: "fr" }).fail(404);
  standIn.publisher({ name: "Quiet", language: "es" });
  expect(await check()).toMatch(
    /Gone \(fr\): HTTP 404.*\n.*Quiet \(es\): no article.*\nFAULT +News/,
  );
  writeFileSync(environment.NEWS_SOURCES ?? "", "[{");
  expect(await check()).toMatch(/^FAULT +News: NEWS_SOURCES/);
});

describeOnEachDatabase("checking the database", (start, engine) => {
  it("leaves a new one unmade, and refuses demo data", async () => {
    const { url, folder, remove } = await createScratchDatabase(engine);
    onTestFinished(remove);
    const check = (DATABASE_URL?: string) => printed(checkDatabase(settingsOf({ DATABASE_URL })));
    for (let run = 0; run < 2; run++)
      expect(await check(url)).toMatch(/^ok.*made at the first start/);
    expect(readdirSync(folder)).toEqual([]);

    const { db, environment } = await start();
    expect(await check(environment.DATABASE_URL)).toMatch(/^ok.*up to date/);
    await db.updateTable("state").set({ value: '"demo"' }).where("key", "=", "mode").execute();
    expect(await check(environment.DATABASE_URL)).toMatch(/^FAULT.*holds demo data/);
  });
});
