// No test runner here: the browser tests and the benchmarks start this server too.
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { startScriptedStandIn } from "@football/stand-in/scripted";
import { fetch } from "undici";
import { openSession } from "../src/people/accounts/sessions";
import { findOrCreateUser, updateProfile } from "../src/people/accounts/users";
import type { Engine } from "../src/platform/database/schema";
import { createLog } from "../src/platform/log";
import type { Mail } from "../src/platform/mailer";
import { makeEverythingDue } from "../src/ingest/schedule";
import { startServer } from "../src/cli/server";
import { type Environment, readSettings } from "../src/platform/settings";
import { createCaller } from "./api-caller";
import { createScratchDatabase } from "./scratch-database";

export interface TestServerOptions {
  engine?: Engine;
  /** Where the clock stands until the test moves it. Without it, the clock follows the real one. */
  time?: string;
  /** Settings, as environment variables. Mails go to `mails` unless SMTP_URL is among them. */
  environment?: Environment;
  /** Runs the jobs by themselves, as in production. Otherwise the test calls `runJobs`. */
  runsJobs?: boolean;
  webDirectory?: string;
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

function createClock(time?: string) {
  const base = time ? () => Date.parse(time) : Date.now;
  let offset = 0;
  return {
    now: () => base() + offset,
    advance: (milliseconds: number) => void (offset += milliseconds),
    set: (to: string | number) => void (offset = new Date(to).getTime() - base()),
  };
}

/** Recordings name pictures on the provider's hosts. */
const fetchFromLoopback: typeof fetch = async (url, init) => {
  if (new URL(url as string).hostname === "127.0.0.1") return fetch(url, init);
  throw new Error("Tests contact no other host.");
};

async function startStandIn(now: () => number, sourcesFile: string) {
  const standIn = await startScriptedStandIn({ now });
  const listSources = () => writeFileSync(sourcesFile, JSON.stringify(standIn.sources));
  const { publisher } = standIn;
  standIn.publisher = (script) => {
    const found = publisher(script);
    listSources();
    return found;
  };
  listSources();
  return standIn;
}

/** The real server in live mode on an empty database, with a scripted provider and publishers. */
export async function createTestServer(options: TestServerOptions = {}) {
  const { engine = "libsql", runsJobs = false, webDirectory } = options;
  const clock = createClock(options.time);
  const database = await createScratchDatabase(engine);
  const sourcesFile = join(database.folder, "sources.json");
  const standIn = await startStandIn(clock.now, sourcesFile);
  const mails: Mail[] = [];
  const logLines: string[] = [];
  const environment: Environment = {
    PORT: "0",
    DATABASE_URL: database.url,
    PROVIDER_KEY: standIn.providerKey,
    PROVIDER_URL: standIn.providerUrl,
    NEWS_SOURCES: sourcesFile,
    SMTP_URL: "smtp://127.0.0.1:1",
    ...options.environment,
  };

  function write(line: string) {
    logLines.push(line);
    if (process.env.TEST_LOGS) process.stderr.write(line);
  }

  const start = (overrides?: Environment) =>
    startServer(readSettings({ ...environment, ...overrides }), {
      now: clock.now,
      log: createLog("debug", { write }),
      sendMail: options.environment?.SMTP_URL ? undefined : async (mail) => void mails.push(mail),
      fetch: fetchFromLoopback,
      runsJobs,
      webDirectory,
    });

  let running = await start();
  let jobs = running.createJobs();
  const siblings: (typeof running)[] = [];
  let userCount = 0;

  /** Runs the named jobs, or all of them, once each and in order. */
  async function runDueJobs(...names: string[]) {
    const unknown = names.find((name) => !jobs.some((job) => job.name === name));
    if (unknown) throw new Error(`No job is named ${unknown}.`);
    for (const job of jobs) {
      if (names.length === 0 || names.includes(job.name))
        await job.run(new AbortController().signal);
    }
  }

  return {
    clock,
    standIn,
    mails,
    logLines,
    /** The warnings and errors in the log. */
    problems: () => logLines.filter((line) => JSON.parse(line).level >= 40),
    environment,
    folder: database.folder,
    get url() {
      return running.url;
    },
    get metricsUrl() {
      return running.metricsUrl;
    },
    get context() {
      return running.context;
    },
    get db() {
      return running.context.db;
    },
    /** Calls the API as a guest. */
    call: createCaller(() => running.url),

    createJobs: () => running.createJobs(),
    runDueJobs,

    /** The same, with the provider asked for everything, so that no clock has to be moved. */
    async runJobs(...names: string[]) {
      await makeEverythingDue(running.context.db);
      await runDueJobs(...names);
    },

    /** An account with a session, made without the mail. Its `call` sends the token. */
    async signIn({ email = `fan${++userCount}@example.com`, displayName = "" } = {}) {
      const { context } = running;
      const { userId } = await findOrCreateUser(context.db, { email, language: "en" }, clock.now());
      const profile = await updateProfile(context, userId, { displayName });
      const token = await openSession(context.db, userId, clock.now());
      return { ...profile, token, call: createCaller(() => running.url, token) };
    },

    /** Forgets everything that was in memory, and comes back at a new address unless PORT is set. */
    async restart() {
      await running.close();
      running = await start();
      jobs = running.createJobs();
    },

    /** Another server on the same database. */
    async startSibling(overrides?: Environment) {
      const sibling = await start({ PORT: "0", ...overrides });
      siblings.push(sibling);
      return { url: sibling.url, context: sibling.context, call: createCaller(() => sibling.url) };
    },

    async close() {
      await Promise.all([running, ...siblings].map((server) => server.close()));
      await standIn.close();
      await database.remove();
    },
  };
}
