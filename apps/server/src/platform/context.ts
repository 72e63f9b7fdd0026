import type { fetch } from "undici";
import type { Changes } from "./database/changes";
import type { Database, Engine } from "./database/schema";
import type { Router } from "./http/router";
import type { Job } from "./jobs/job";
import type { Log } from "./log";
import type { Mailer } from "./mailer";
import type { Metrics } from "./metrics";
import type { Settings } from "./settings";

/** What any code that reads or writes stored data needs, the operator's tools included. */
export interface DataContext {
  settings: Settings;
  db: Database;
  engine: Engine;
  changes: Changes;
  /** Epoch milliseconds. */
  now: () => number;
  log: Log;
}

export interface Context extends DataContext {
  publicUrl: string;
  mailer: Mailer;
  fetch: typeof fetch;
  metrics: Metrics;
}

export interface Feature {
  routes?: (router: Router) => void;
  /** Called each time this server takes over the jobs, so what they remember starts afresh. */
  jobs?: () => Job[];
}
