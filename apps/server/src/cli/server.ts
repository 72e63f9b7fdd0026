import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";
import { SECOND } from "@football/domain/time";
import { getRequestListener } from "@hono/node-server";
import { fetch } from "undici";
import { createSessionFinder } from "../people/accounts/sessions";
import type { Context } from "../platform/context";
import { allTopics } from "../platform/database/changes";
import { createJobLock } from "../platform/database/open-database";
import { createFeatures } from "./features";
import { type AppOptions, createApp } from "../platform/http/create-app";
import type { Job } from "../platform/jobs/job";
import { repeat, runJobsWhileLocked } from "../platform/jobs/run-jobs";
import { createMailer, type SendMail } from "../platform/mailer";
import { type DataOptions, openData } from "../platform/open-data";
import { OperatorError } from "../platform/operator-error";
import type { Settings } from "../platform/settings";

// Bounds how stale one server's caches can be after another server's write.
const CHANGE_SYNC_INTERVAL = 250;
const SHUTDOWN_GRACE = 5 * SECOND;

export interface ServerOptions extends AppOptions, DataOptions {
  sendMail?: SendMail;
  /** False leaves it to the caller to run them, through `createJobs`. */
  runsJobs?: boolean;
}

export interface RunningServer {
  url: string;
  context: Context;
  createJobs: () => Job[];
  /** Finishes the requests and jobs under way, then closes the database. */
  close: () => Promise<void>;
}

async function listen(http: Server, { host, port }: Settings): Promise<string> {
  try {
    await once(http.listen(port, host), "listening");
  } catch (cause) {
    const message = `Cannot listen on ${host}:${port}. Set HOST or PORT to another. ${String(cause)}`;
    throw new OperatorError(message, { cause });
  }
  const everywhere = host === "0.0.0.0" || host === "::";
  const name = everywhere ? "localhost" : isIPv6(host) ? `[${host}]` : host;
  return `http://${name}:${(http.address() as AddressInfo).port}`;
}

async function stopListening(http: Server): Promise<void> {
  const deadline = Date.now() + SHUTDOWN_GRACE;
  const sweep = setInterval(() => {
    if (Date.now() < deadline) http.closeIdleConnections();
    else http.closeAllConnections();
  }, 50);
  await once(http.close(), "close");
  clearInterval(sweep);
}

export async function startServer(
  settings: Settings,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const data = await openData(settings, options);
  const http = createServer({ requestTimeout: 30 * SECOND, keepAliveTimeout: 65 * SECOND });
  const url = await listen(http, settings).catch(async (error: unknown) => {
    await data.db.destroy();
    throw error;
  });

  const publicUrl = settings.publicUrl ?? url;
  const from =
    settings.mail.from ?? `Football News Scores <no-reply@${new URL(publicUrl).hostname}>`;
  const sendMail = options.sendMail ?? createMailer(settings.mail.smtpUrl, from);
  const context: Context = { ...data, publicUrl, sendMail, fetch };
  const features = createFeatures(context);
  const findSession = createSessionFinder(context);
  const listener = getRequestListener(
    createApp(context, features, { ...options, findSession }).fetch,
  );
  http.on("request", (request, response) => void listener(request, response));

  const stopping = new AbortController();
  const createJobs = (): Job[] => features.flatMap((feature) => feature.jobs?.() ?? []);
  const syncChanges = {
    name: "changes",
    interval: CHANGE_SYNC_INTERVAL,
    retryAfter: SECOND,
    run: data.changes.sync,
  };
  const background = [repeat(syncChanges, data.log, stopping.signal)];
  if (options.runsJobs !== false) {
    const lock = createJobLock(settings.databaseUrl);
    const takeOver = async (): Promise<Job[]> => {
      // The server that ran them before may have died between a commit and its announcement.
      await data.changes.announce(...allTopics);
      return createJobs();
    };
    background.push(runJobsWhileLocked(takeOver, lock, data.log, stopping.signal));
  }

  async function close(): Promise<void> {
    stopping.abort();
    await Promise.all([stopListening(http), ...background]);
    await data.db.destroy();
  }

  return { url, context, createJobs, close };
}
