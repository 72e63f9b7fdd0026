import type { MatchDetail, MatchFacts, MatchStat } from "@football/domain/api/matches";
import type { Locale } from "@football/domain/languages";
import { LRUCache } from "lru-cache";
import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { notFound } from "../../platform/http/api-error";
import { JsonText } from "../../platform/http/reply";
import { writeCommentary } from "./commentary/commentary";
import { readEvents } from "./events/event-store";
import type { TrackedEvent } from "./events/identity";
import { readFacts } from "./facts";
import { findMatch } from "./queries";
import { serveMatches } from "./served";
import type { MatchRow } from "./tables";

const MAX_KEPT_BYTES = 16 * 1024 * 1024;

/** The lineups feature builds on matches, so the wiring passes its reader in. */
export type ReadLineups = (
  db: Database,
  match: MatchRow,
  events: TrackedEvent[],
) => Promise<MatchDetail["lineups"]>;

async function readDetail(
  { db, readLineups }: { db: Database; readLineups: ReadLineups },
  row: MatchRow,
  facts: MatchFacts,
  locale: Locale,
): Promise<MatchDetail> {
  const [match] = await serveMatches(db, [row]);
  if (!match) throw notFound("match");
  const { homeTeam, awayTeam } = match;
  const events = await readEvents(db, row.id);
  return {
    ...match,
    venue: row.venue,
    events: writeCommentary({ ...row, homeTeam, awayTeam }, events, locale),
    lineups: await readLineups(db, row, events),
    stats: JSON.parse(row.stats ?? "[]") as MatchStat[],
    facts,
  };
}

/**
 * Any live minute outdates every cached reply about matches. With sixty in play, this spares the
 * other fifty-nine from being written again, and the one that changed from recounting its facts.
 */
export function createMatchDetailReader(
  { db, changes }: DataContext,
  readLineups: ReadLineups,
): (id: string, locale: Locale) => Promise<JsonText> {
  const currentMemory = changes.derive(["results", "catalog", "forecasts"], async () => ({
    facts: new LRUCache<string, MatchFacts>({ max: 300 }),
    details: new LRUCache<string, { revision: number; json: JsonText }>({
      maxSize: MAX_KEPT_BYTES,
      sizeCalculation: ({ json }) => json.text.length,
    }),
  }));

  return async (id, locale) => {
    const memory = await currentMemory();
    const row = await findMatch(db, id);
    if (!row) throw notFound("match");
    const kept = memory.details.get(`${id} ${locale}`);
    if (kept?.revision === row.revision) return kept.json;

    const factsKey = [id, row.kickoff, row.homeTeamId, row.awayTeamId].join();
    const facts = memory.facts.get(factsKey) ?? (await readFacts(db, row));
    memory.facts.set(factsKey, facts);
    const json = new JsonText(
      Buffer.from(JSON.stringify(await readDetail({ db, readLineups }, row, facts, locale))),
    );
    memory.details.set(`${id} ${locale}`, { revision: row.revision, json });
    return json;
  };
}
