import { createServer } from "node:http";
import { SECOND } from "@football/domain/time";
import { getRequestListener } from "@hono/node-server";
import { fetch } from "undici";
import { createSessionFinder } from "../people/accounts/sessions";
import type { Context } from "../platform/context";
import { allTopics } from "../platform/database/changes";
import { createJobLock } from "../platform/database/open-database";
import { createFeatures } from "./features";
import { serveMetrics } from "./health/metrics-server";
import { type AppOptions, createApp } from "../platform/http/create-app";
import { listen, stopListening } from "../platform/http/listen";
import type { Job } from "../platform/jobs/job";
import { repeat, runJobsWhileLocked } from "../platform/jobs/run-jobs";
import { createMailer, type SendMail } from "../platform/mailer";
import { createMetrics } from "../platform/metrics";
import { type DataOptions, openData } from "../platform/open-data";
import type { Settings } from "../platform/settings";

// Bounds how stale one server's caches can be after another server's write.
const CHANGE_SYNC_INTERVAL = 250;

export interface ServerOptions extends AppOptions, DataOptions {
  sendMail?: SendMail;
  fetch?: typeof fetch;
  /** False leaves it to the caller to run them, through `createJobs`. */
  runsJobs?: boolean;
}

export interface RunningServer {
  url: string;
  metricsUrl: string | undefined;
  context: Context;
  createJobs: () => Job[];
  /** Finishes the requests and jobs under way, then closes the database. */
  close: () => Promise<void>;
}

export async function startServer(
  settings: Settings,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const data = await openData(settings, options);
  const http = createServer({ requestTimeout: 30 * SECOND, keepAliveTimeout: 65 * SECOND });
  const url = await listen(http, settings, "HOST or PORT").catch(async (error: unknown) => {
    await data.db.destroy();
    throw error;
  });

  const publicUrl = settings.publicUrl ?? url;
  const mailer = createMailer({ ...data, publicUrl }, options.sendMail);
  const context: Context = {
    ...data,
    publicUrl,
    mailer,
    fetch: options.fetch ?? fetch,
    metrics: createMetrics(),
  };
  const features = createFeatures(context);
  const findSession = createSessionFinder(context);
  const listener = getRequestListener(
    createApp(context, features, { ...options, findSession }).fetch,
  );
  http.on("request", (request, response) => void listener(request, response));

  const metricsServer =
    settings.metrics &&
    (await serveMetrics(context, settings.metrics).catch(async (error: unknown) => {
      await stopListening(http);
      await data.db.destroy();
      throw error;
    }));

  const stopping = new AbortController();
  const createJobs = (): Job[] => features.flatMap((feature) => feature.jobs?.() ?? []);
  const syncChanges = {
    name: "changes",
    interval: CHANGE_SYNC_INTERVAL,
    retryAfter: SECOND,
    run: data.changes.sync,
  };
  const background = [repeat(syncChanges, context, stopping.signal)];
  if (options.runsJobs !== false) {
    const lock = createJobLock(settings.databaseUrl);
    const takeOver = async (): Promise<Job[]> => {
      // The server that ran them before may have died between a commit and its announcement.
      await data.changes.announce(...allTopics);
      return createJobs();
    };
    background.push(runJobsWhileLocked(takeOver, lock, context, stopping.signal));
  }

  async function close(): Promise<void> {
    stopping.abort();
    await Promise.all([stopListening(http), metricsServer?.close(), ...background]);
    mailer.close();
    await data.db.destroy();
  }

  return { url, metricsUrl: metricsServer?.url, context, createJobs, close };
}
