import { SECOND } from "@football/domain/time";
import { isOutage } from "./api-error";
import { freshness } from "./freshness";
import type { Likeness } from "./likeness";
import { serverTimeOf } from "./server-clock";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** False keeps the reply off the device. */
      stored?: boolean;
      /** Which replies may stand in for this one in an outage. By default, its translations. */
      likeness?: Likeness;
      /** Set by `InBackground`. */
      background?: boolean;
    };
  }
}

/**
 * Milliseconds from one reply to the next request, or a function of the reply and of the server's
 * time when it came. Infinity is for a list that must hold still while it is read.
 */
export type Pace<Reply> = number | ((reply: Reply, repliedAt: number) => number);

interface Watched<Reply> {
  state: { data: Reply | undefined; dataUpdatedAt: number; errorUpdatedAt: number; error: unknown };
  getObserversCount: () => number;
}

export interface Policy<Reply> {
  pace: Pace<Reply>;
  /** A return to the screen asks again, unless the reply is younger than this. */
  staleTime?: number | ((query: Watched<Reply>) => number);
}

export interface PolicyOptions<Reply> {
  subscribed: boolean;
  staleTime: NonNullable<Policy<Reply>["staleTime"]>;
  refetchInterval: (query: Watched<Reply>) => number;
  refetchOnMount: (query: Watched<Reply>) => boolean;
}

/** React Query's options that the policy decides. */
export type PolicyOption = keyof PolicyOptions<unknown>;

function pause<Reply>(pace: Pace<Reply>, { state }: Watched<Reply>): number {
  const { data, dataUpdatedAt, error } = state;
  if (data === undefined) return isOutage(error) ? freshness.live : freshness.calm;
  const delay = typeof pace === "number" ? pace : pace(data, serverTimeOf(dataUpdatedAt));
  return isOutage(error) ? Math.min(delay, freshness.live) : delay;
}

/**
 * What is left of the pause. React Query starts its timer again whenever this changes, as it does
 * with each correction of the server's clock, so the whole pause might never run out.
 */
function nextPoll<Reply>(pace: Pace<Reply>, query: Watched<Reply>): number {
  const { dataUpdatedAt, errorUpdatedAt } = query.state;
  const waited = Math.max(0, Date.now() - Math.max(dataUpdatedAt, errorUpdatedAt));
  return Math.max(SECOND, pause(pace, query) - waited);
}

export function policyOptions<Reply>(
  { pace, staleTime }: Policy<Reply>,
  inView: boolean,
): PolicyOptions<Reply> {
  return {
    subscribed: inView,
    staleTime: staleTime ?? (pace === freshness.catalog ? pace : 0),
    refetchInterval: (query) => nextPoll(pace, query),
    // The rows of a list share a query, and must not each ask again as they scroll into view.
    refetchOnMount: (query) =>
      query.getObserversCount() <= 1 || Date.now() - query.state.dataUpdatedAt > freshness.live,
  };
}
