import type { MatchDetail, MatchFacts, MatchStat } from "@football/domain/api/matches";
import type { Locale } from "@football/domain/languages";
import { LRUCache } from "lru-cache";
import type { DataContext } from "../context";
import { notFound } from "../http/api-error";
import { readLineups } from "../lineups/served";
import { writeCommentary } from "./commentary/commentary";
import { readEvents } from "./events/event-store";
import { readFacts } from "./facts";
import { findMatch } from "./queries";
import { serveMatches } from "./served";

export function createMatchDetailReader({
  db,
  changes,
}: DataContext): (id: string, locale: Locale) => Promise<MatchDetail> {
  // Facts cost more than the rest together, and a live score does not change them.
  const currentFacts = changes.derive(
    ["results", "catalog"],
    async () => new LRUCache<string, MatchFacts>({ max: 500 }),
  );

  return async (id, locale) => {
    const row = await findMatch(db, id);
    const [match] = row ? await serveMatches(db, [row]) : [];
    if (!row || !match) throw notFound("match");

    const knownFacts = await currentFacts();
    const factsKey = [id, row.kickoff, row.homeTeamId, row.awayTeamId].join();
    const facts = knownFacts.get(factsKey) ?? (await readFacts(db, row));
    knownFacts.set(factsKey, facts);

    const { homeTeam, awayTeam } = match;
    const events = await readEvents(db, id);
    return {
      ...match,
      venue: row.venue,
      events: writeCommentary({ ...row, homeTeam, awayTeam }, events, locale),
      lineups: await readLineups(db, row, events),
      stats: JSON.parse(row.stats ?? "[]") as MatchStat[],
      facts,
    };
  };
}
