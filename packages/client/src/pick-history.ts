import type { RouteOutput } from "@football/domain/api";
import type { HistoryEntry } from "@football/domain/api/predictions";
import { pollDelay } from "@football/domain/match-polling";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { call } from "./call";
import { freshness } from "./freshness";
import { CATCH_UP_INTERVAL, lagsBehind } from "./pick-lag";
import { useServerPages } from "./server-query";

export interface History {
  pending: HistoryEntry[];
  settled: HistoryEntry[];
  hasMorePending: boolean;
}

type HistoryPart = "pending" | "settled";
type HistoryPage = Record<HistoryPart, RouteOutput<"GET /game/history">>;
/** Where each part goes on: "" at its start, and nothing after its end. */
type HistoryCursor = Partial<Record<HistoryPart, string>>;

/** Pending first, so that a pick which is scored in between comes twice, and never not at all. */
async function readHistoryPage(cursor: HistoryCursor, signal: AbortSignal): Promise<HistoryPage> {
  const read = async (part: HistoryPart): Promise<HistoryPage[HistoryPart]> =>
    cursor[part] === undefined
      ? { items: [] }
      : call("GET /game/history", { query: { part, after: cursor[part] || undefined } }, signal);
  return { pending: await read("pending"), settled: await read("settled") };
}

function joinPages({ pages }: { pages: HistoryPage[] }): History {
  const settled = pages.flatMap((page) => page.settled.items);
  const settledIds = new Set(settled.map(({ match }) => match.id));
  return {
    pending: pages
      .flatMap((page) => page.pending.items)
      .filter(({ match }) => !settledIds.has(match.id)),
    settled,
    hasMorePending: pages.at(-1)?.pending.next !== undefined,
  };
}

export function useHistory(): UseInfiniteQueryResult<History> {
  return useServerPages<HistoryPage, HistoryCursor, History>({
    queryKey: ["GET /game/history", "both parts"],
    queryFn: ({ pageParam, signal }) => readHistoryPage(pageParam, signal),
    initialPageParam: { pending: "", settled: "" },
    getNextPageParam: ({ pending, settled }) =>
      (pending.next ?? settled.next) ? { pending: pending.next, settled: settled.next } : undefined,
    select: joinPages,
    pace(reply, repliedAt) {
      const { pending, settled } = joinPages(reply);
      const entries = [...pending, ...settled];
      if (entries.some(({ prediction, match }) => lagsBehind(prediction, match)))
        return CATCH_UP_INTERVAL;
      return Math.min(
        freshness.recent,
        pollDelay(
          pending.map(({ match }) => match),
          repliedAt,
        ),
      );
    },
  });
}
