import type { MatchDetail } from "@football/domain/api/matches";
import type { Locale } from "@football/domain/languages";
import { MINUTE } from "@football/domain/time";
import { cachedByKey } from "../../platform/cache";
import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { notFound } from "../../platform/http/api-error";
import { JsonText } from "../../platform/http/json-text";
import { writeCommentary } from "./commentary/commentary";
import { readEvents } from "./events/event-store";
import type { TrackedEvent } from "./events/identity";
import { readFacts } from "./facts";
import { findMatch } from "./queries";
import { serveMatches } from "./served";
import { readReadings, statsOf } from "./stat-readings";
import type { MatchRow } from "./tables";

const MAX_KEPT_BYTES = 16 * 1024 * 1024;

/** The lineups feature builds on matches, so the wiring passes its reader in. */
export type ReadLineups = (
  db: Database,
  match: MatchRow,
  events: TrackedEvent[],
) => Promise<MatchDetail["lineups"]>;

interface Wanted {
  row: MatchRow;
  locale: Locale;
  readLineups: ReadLineups;
}

// A tie rests on its other leg, and the facts on earlier results.
const topics = ["results", "catalog", "forecasts"] as const;

const factsOf = cachedByKey(
  {
    topics,
    keyOf: ({ id, kickoff, homeTeamId, awayTeamId }: MatchRow) =>
      [id, kickoff, homeTeamId, awayTeamId].join(),
    limit: 300,
  },
  readFacts,
);

async function readDetail(context: DataContext, wanted: Wanted): Promise<MatchDetail> {
  const { db } = context;
  const { row, locale, readLineups } = wanted;
  const [match] = await serveMatches(db, [row]);
  if (!match) throw notFound("match");
  const { homeTeam, awayTeam, aggregate, tieWinnerId } = match;
  const described = { ...row, homeTeam, awayTeam, aggregate, tieWinnerId };
  const readings = row.stats === null ? [] : await readReadings(db, row.id);
  const events = await readEvents(db, row.id);
  return {
    ...match,
    venue: row.venue,
    referee: row.referee,
    events: writeCommentary(described, { events, readings }, locale),
    lineups: await readLineups(db, row, events),
    stats: statsOf(row),
    facts: await factsOf(context, row),
  };
}

/** Kept by revision, so that a minute in one match spares the others from being written again. */
const detailOf = cachedByKey<Wanted, JsonText<MatchDetail>>(
  {
    topics,
    maxAge: 5 * MINUTE,
    keyOf: ({ row, locale }) => [row.id, row.revision, locale].join(),
    limit: MAX_KEPT_BYTES,
    sizeOf: ({ bytes }) => bytes.length,
  },
  async (context, wanted) => JsonText.of(await readDetail(context, wanted)),
);

export function createMatchDetailReader(
  context: DataContext,
  readLineups: ReadLineups,
): (id: string, locale: Locale) => Promise<JsonText<MatchDetail>> {
  return async (id, locale) => {
    const row = await findMatch(context.db, id);
    if (!row) throw notFound("match");
    return detailOf(context, { row, locale, readLineups });
  };
}
