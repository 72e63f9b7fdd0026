// While matches are on, something changes at every poll. So a list is read once and kept through
// their play, and the few matches in play are read again and laid over it.
import type { Match } from "@football/domain/api/matches";
import { isInPlay } from "@football/domain/match-polling";
import { MINUTE } from "@football/domain/time";
import { cachedByKey, cachedValue } from "../../platform/cache";
import type { DataContext } from "../../platform/context";
import { byKey } from "../../platform/database/rows";
import type { Database } from "../../platform/database/schema";
import { matchesInPlay, seasonMatches } from "./queries";
import { loadMatches, matchTopics, serveMatches } from "./served";
import type { MatchRow } from "./tables";

const MAX_KEPT_MATCHES = 15_000;

const inPlayOf = cachedValue(matchTopics, async ({ db }) =>
  byKey(await serveMatches(db, await matchesInPlay(db)), "id"),
);

export type MatchList<Input> = (context: DataContext, input: Input) => Promise<Match[]>;

export function matchList<Input>(
  read: (db: Database, input: Input, now: number) => Promise<MatchRow[]>,
): MatchList<Input> {
  const keptList = cachedByKey<Input, Match[]>(
    {
      topics: ["fixtures", "catalog", "forecasts"],
      maxAge: 5 * MINUTE,
      keyOf: (input) => JSON.stringify(input),
      limit: MAX_KEPT_MATCHES,
      sizeOf: (matches) => matches.length + 1,
    },
    async ({ db, now }, input) => serveMatches(db, await read(db, input, now())),
  );
  return async (context, input) => {
    const matches = await keptList(context, input);
    if (!matches.some(isInPlay)) return matches;
    const inPlay = await inPlayOf(context);
    // A match can have ended before the end is announced, and the kept copy has an old score.
    const endedIds = matches
      .filter((match) => isInPlay(match) && !inPlay.has(match.id))
      .map(({ id }) => id);
    const ended = byKey(await loadMatches(context.db, endedIds), "id");
    return matches.map((match) => inPlay.get(match.id) ?? ended.get(match.id) ?? match);
  };
}

/** A competition's current season, by kickoff. */
export const seasonList = matchList(seasonMatches);
