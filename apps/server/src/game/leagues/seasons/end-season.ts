import { setImmediate } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { isInPlay } from "@football/domain/match-polling";
import { DAY } from "@football/domain/time";
import type { DataContext } from "../../../platform/context";
import type { Database } from "../../../platform/database/schema";
import { lockLeague } from "../membership";
import { countSeason } from "../standings/count-rounds";
import type { SeasonRow } from "../tables";
import { storedSeasons } from "./calendar";
import { loadSeason } from "./open-season";
import { currentSeasonsOf, readCompetitionIds, readScope, storedScope } from "./scope";

async function startNextSeason(db: Database, ended: SeasonRow, startsAt: number): Promise<void> {
  const { leagueId, number } = ended;
  const members = db
    .selectFrom("leagueMembers")
    .select((eb) => ["leagueId", "userId", eb.lit(number).as("season")])
    .where("leagueId", "=", leagueId);
  await db
    .insertInto("pastMembers")
    .columns(["leagueId", "userId", "season"])
    .expression(members)
    .execute();
  const competitionIds = readCompetitionIds(ended.competitionIds);
  const competitionSeasons = await currentSeasonsOf(db, competitionIds);
  const scope = storedScope({ competitionIds, competitionSeasons, startsAt, endsAt: null });
  await db
    .insertInto("leagueSeasons")
    .values({ leagueId, number: number + 1, ...scope })
    .execute();
}

/** Keeps the season with its members, and starts the next. A season that has ended is left alone. */
export async function endSeason(db: Database, row: SeasonRow, endsAt: number): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockLeague(transaction, "id", row.leagueId);
    const ended = await transaction
      .updateTable("leagueSeasons")
      .set({ endsAt })
      .where("leagueId", "=", row.leagueId)
      .where("number", "=", row.number)
      .where("endsAt", "is", null)
      .returningAll()
      .executeTakeFirst();
    if (ended) await startNextSeason(transaction, ended, endsAt);
  });
}

/** Whether any member has a scored pick before that time. If not, there is nothing to keep. */
export async function wasPlayed(
  context: DataContext,
  row: SeasonRow,
  until: number,
): Promise<boolean> {
  const season = await loadSeason(context, row);
  const rounds = season.rounds.filter(({ startsAt }) => startsAt < until);
  const counted = await countSeason(context, { ...season, rounds });
  return counted.some(({ tallies }) => tallies.size > 0);
}

/** Just after the last kickoff of these seasons; undefined while one of them has not ended. */
async function endOf(
  { db, now }: DataContext,
  seasons: Record<string, string>,
  current: Record<string, string>,
): Promise<number | undefined> {
  const entries = Object.entries(seasons);
  if (entries.some(([id, season]) => season >= (current[id] ?? season))) return undefined;
  let lastKickoff = 0;
  for (const [competitionId, season] of entries) {
    const matches = await db
      .selectFrom("matches")
      .select(["status", "kickoff"])
      .where("competitionId", "=", competitionId)
      .where("season", "=", season)
      .execute();
    // The provider may name the next season before the last match of this one.
    const isDue = ({ status, kickoff }: (typeof matches)[number]): boolean =>
      isInPlay({ status }) || (status === "scheduled" && kickoff > now() - DAY);
    if (matches.some(isDue)) return undefined;
    const past = matches.filter(({ status, kickoff }) => status === "finished" || kickoff < now());
    lastKickoff = Math.max(lastKickoff, ...past.map(({ kickoff }) => kickoff));
  }
  return lastKickoff + 1;
}

/**
 * A league's season may begin in a competition's break, before the provider names its next season.
 * If that one has begun by `until`, it is the one being played, and the league has to wait for it.
 */
async function seasonsPlayed(
  context: DataContext,
  row: SeasonRow,
  until: number,
): Promise<Record<string, string>> {
  const { competitionSeasons, startsAt } = readScope(row);
  if (startsAt === null) return competitionSeasons;
  const stored = await storedSeasons(context);
  const played = Object.entries(competitionSeasons).map(([id, named]) => {
    const first = stored.find(
      ({ competitionId, season, lastKickoff }) =>
        competitionId === id && season >= named && lastKickoff >= startsAt,
    );
    return [id, first && first.firstKickoff < until ? first.season : named] as const;
  });
  return Object.fromEntries(played);
}

async function moveOn(context: DataContext, row: SeasonRow, endsAt: number): Promise<void> {
  const { db } = context;
  const seasons = (await wasPlayed(context, row, endsAt))
    ? await seasonsPlayed(context, row, endsAt)
    : await currentSeasonsOf(db, readCompetitionIds(row.competitionIds));
  if (isDeepStrictEqual(seasons, readScope(row).competitionSeasons))
    return endSeason(db, row, endsAt);
  await db
    .updateTable("leagueSeasons")
    .set({ competitionSeasons: JSON.stringify(seasons) })
    .where("leagueId", "=", row.leagueId)
    .where("number", "=", row.number)
    .where("competitionSeasons", "=", row.competitionSeasons)
    .execute();
}

/** Ends every league's season whose competitions have all moved on to their next. */
export async function rollSeasonsOver(context: DataContext, signal: AbortSignal): Promise<void> {
  const current = await currentSeasonsOf(context.db, null);
  const playing = context.db.selectFrom("leagueSeasons").where("endsAt", "is", null);
  for (const kind of await playing.select("competitionSeasons").distinct().execute()) {
    const seasons = JSON.parse(kind.competitionSeasons) as Record<string, string>;
    const endsAt = await endOf(context, seasons, current);
    if (endsAt === undefined) continue;
    const due = playing.selectAll().where("competitionSeasons", "=", kind.competitionSeasons);
    for (const row of await due.execute()) {
      if (signal.aborted) return;
      await moveOn(context, row, endsAt);
      await setImmediate();
    }
  }
}
