import type { ParsedInput, RouteOutput } from "@football/domain/api";
import { sql } from "kysely";
import type { DataContext } from "../context";
import { loadMatches } from "../matches/served";
import { selectPicks, toPrediction } from "./read-picks";

const PAGE_SIZE = 30;

const isSettled = sql<boolean>`(settlements.scored = 1 or matches.status = 'cancelled')`;

export async function readHistory(
  { db, now }: DataContext,
  userId: string,
  { part, after }: ParsedInput<"GET /game/history">["query"],
): Promise<RouteOutput<"GET /game/history">> {
  const settled = part === "settled";
  const order = settled ? "desc" : "asc";
  const [kickoff = "", matchId = ""] = after?.split(":") ?? [];
  const rows = await selectPicks(db)
    .where("picks.userId", "=", userId)
    .where((eb) => (settled ? isSettled : eb.not(isSettled)))
    .$if(after !== undefined, (query) =>
      query.where((eb) =>
        eb(
          eb.refTuple("matches.kickoff", "picks.matchId"),
          settled ? "<" : ">",
          eb.tuple(Number(kickoff), matchId),
        ),
      ),
    )
    .orderBy("matches.kickoff", order)
    .orderBy("picks.matchId", order)
    .limit(PAGE_SIZE + 1)
    .execute();

  const page = rows.slice(0, PAGE_SIZE);
  const matches = await loadMatches(
    db,
    page.map((pick) => pick.matchId),
  );
  const items = page.flatMap((pick) => {
    const match = matches.find(({ id }) => id === pick.matchId);
    return match ? [{ prediction: toPrediction(pick, now()), match }] : [];
  });
  const last = rows.length > PAGE_SIZE ? page.at(-1) : undefined;
  return { items, next: last && `${last.kickoff}:${last.matchId}` };
}
