import type { ParsedInput, RouteOutput } from "@football/domain/api";
import { sql } from "kysely";
import type { DataContext } from "../../platform/context";
import { prepared } from "../../platform/database/prepared";
import type { Database } from "../../platform/database/schema";
import { lookUpMatches } from "./match-cache";
import { selectPicks, type StoredPick, toPrediction } from "./read-picks";

const PAGE_SIZE = 30;

const parts = {
  pending: { isSettled: false, order: "asc", beyond: ">", start: "0:" },
  settled: { isSettled: true, order: "desc", beyond: "<", start: `${Number.MAX_SAFE_INTEGER}:` },
} as const;

type Query = ParsedInput<"GET /game/history">["query"];
type PageStart = { userId: string; kickoff: number; matchId: string };

function preparePage(
  db: Database,
  part: Query["part"],
): (start: PageStart) => Promise<StoredPick[]> {
  const { isSettled, order, beyond } = parts[part];
  return prepared(db, ({ userId, kickoff, matchId }: PageStart) =>
    selectPicks(db, userId)
      .where(sql`(settlements.scored = 1 or matches.status = 'cancelled')`, "=", sql.lit(isSettled))
      .where((eb) =>
        eb(eb.refTuple("matches.kickoff", "picks.matchId"), beyond, eb.tuple(kickoff, matchId)),
      )
      .orderBy("matches.kickoff", order)
      .orderBy("picks.matchId", order)
      .limit(sql.lit(PAGE_SIZE + 1)),
  );
}

export function createHistoryReader(
  context: DataContext,
): (userId: string, query: Query) => Promise<RouteOutput<"GET /game/history">> {
  const { db, now } = context;
  const pages = { pending: preparePage(db, "pending"), settled: preparePage(db, "settled") };

  return async (userId, { part, after = parts[part].start }) => {
    const [kickoff, matchId = ""] = after.split(":");
    const rows = await pages[part]({ userId, kickoff: Number(kickoff), matchId });
    const page = rows.slice(0, PAGE_SIZE);
    const matchIds = page.map((pick) => pick.matchId);
    const matches = await lookUpMatches(context, matchIds);
    const items = page.flatMap((pick) => {
      const match = matches.get(pick.matchId);
      return match ? { prediction: toPrediction(userId, pick, now()), match } : [];
    });
    const last = rows.length > PAGE_SIZE ? page.at(-1) : undefined;
    return { items, next: last && `${last.kickoff}:${last.matchId}` };
  };
}
