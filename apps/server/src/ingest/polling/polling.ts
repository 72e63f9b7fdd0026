import { backoff } from "@football/domain/backoff";
import { createRehoster } from "../../football/pictures/rehost";
import type { Context } from "../../platform/context";
import { connect } from "../../provider/connection";
import { Pace } from "../../provider/pace";
import { Provider } from "../../provider/provider";
import type { MatchReport } from "../../provider/reports";
import { Writer } from "./writer";

const LONGEST_BACKOFF = 8;

/** What the polling jobs share. What must survive a restart is in the database. */
export interface Polling {
  context: Context;
  pace: Pace;
  provider: (signal: AbortSignal) => Provider;
  writer: Writer;
  /** The matches in the latest live reply, by the provider's ids; none if that poll failed. */
  inPlay: Map<string, MatchReport>;
  /** How many requests in a row have failed. */
  failures: { live: number; details: number; lists: number };
}

export function startPolling(context: Context): Polling {
  const pace = new Pace(context.settings.provider.pollInterval, context.now);
  const get = connect(context, pace);
  // The demo draws its own pictures, and a replay contacts no other host.
  const rehost = context.settings.mode === "live" ? createRehoster(context.db) : undefined;
  return {
    context,
    pace,
    provider: (signal) =>
      new Provider(get, signal, {
        onUnreadable: (reply) => context.log.warn(reply, "skipped unreadable provider data"),
        onReports: rehost,
      }),
    writer: new Writer(context),
    inPlay: new Map(),
    failures: { live: 0, details: 0, lists: 0 },
  };
}

export function backedOff(interval: number, failures: number): number {
  return backoff(failures, interval, interval * LONGEST_BACKOFF);
}
