import { SECOND } from "@football/domain/time";
import type { DataContext } from "../../../platform/context";
import { inBatches } from "../../../platform/database/batches";
import { byKey } from "../../../platform/database/rows";
import type { Database, Tables } from "../../../platform/database/schema";
import type { Job } from "../../../platform/jobs/job";
import { readTrackedEvents } from "../../matches/events/event-store";
import { readMatches } from "../../matches/queries";
import { type Performance, performancesOf } from "../performances";
import { parseLineup } from "../store";

export type Appearance = Tables["appearances"];

/** Each transaction holds up requests for a few milliseconds. */
const MATCHES_PER_TRANSACTION = 5;
/** So that today's results do not wait behind a whole archive. */
const MATCHES_PER_RUN = 2000;

function appearanceOf(
  { id, name, position, started, state, marks, report }: Performance,
  { matchId, teamId }: Tables["lineups"],
): Appearance | [] {
  if (id === null) return [];
  const { minutes, goals, assists, yellowCards } = marks;
  const played = state !== "bench" || minutes !== null;
  return {
    playerId: id,
    matchId,
    teamId,
    name,
    position,
    role: started ? "started" : played ? "came_on" : "unused",
    minutes,
    goals,
    assists,
    yellowCards,
    redCards: Number(marks.redCard),
    rating: report?.rating ?? null,
    figures: played && report ? JSON.stringify(report.figures) : null,
  };
}

async function recount(trx: Database, matchIds: string[]): Promise<void> {
  // Read first, so that a change from here on leaves its match to be counted again.
  const matches = await readMatches(trx, matchIds);
  if (matches.length === 0) return;
  const lineups = await trx
    .selectFrom("lineups")
    .selectAll()
    .where("matchId", "in", matchIds)
    .execute();
  const events = await readTrackedEvents(trx, matchIds);
  const appearances = matches.flatMap((match) => {
    const happened = events.get(match.id)?.filter(({ hidden }) => !hidden) ?? [];
    const rows = lineups
      .filter(({ matchId }) => matchId === match.id)
      .filter(({ teamId }) => teamId === match.homeTeamId || teamId === match.awayTeamId)
      .flatMap((lineup) =>
        performancesOf(parseLineup(lineup), happened, match).flatMap((player) =>
          appearanceOf(player, lineup),
        ),
      );
    return [...byKey(rows, "playerId").values()];
  });
  await trx.deleteFrom("appearances").where("matchId", "in", matchIds).execute();
  if (appearances.length > 0) await trx.insertInto("appearances").values(appearances).execute();
  await trx
    .insertInto("countedMatches")
    .values(matches.map(({ id, revision }) => ({ matchId: id, revision })))
    .onConflict((conflict) =>
      conflict.column("matchId").doUpdateSet((eb) => ({ revision: eb.ref("excluded.revision") })),
    )
    .execute();
}

/** Counts the newest of the results that changed since they were counted. Says if more are left. */
export async function countAppearances(
  { db, changes }: DataContext,
  signal?: AbortSignal,
): Promise<boolean> {
  const due = await db
    .selectFrom("matches")
    .leftJoin("countedMatches as counted", "counted.matchId", "matches.id")
    .select(["id", "kickoff"])
    .where("status", "=", "finished")
    .where((eb) =>
      eb.or([
        eb("counted.revision", "!=", eb.ref("matches.revision")),
        eb("counted.revision", "is", null).and(
          eb.exists(eb.selectFrom("lineups").select("teamId").whereRef("matchId", "=", "id")),
        ),
      ]),
    )
    .execute();
  if (due.length === 0) return false;
  const newest = due.sort((a, b) => b.kickoff - a.kickoff).slice(0, MATCHES_PER_RUN);
  try {
    await inBatches(newest, MATCHES_PER_TRANSACTION, async (batch) => {
      const matchIds = batch.map(({ id }) => id);
      if (!signal?.aborted) await db.transaction().execute((trx) => recount(trx, matchIds));
    });
  } finally {
    await changes.announce("appearances");
  }
  return due.length > newest.length || signal?.aborted === true;
}

export function appearancesJob(context: DataContext): Job {
  let countedVersion: number | undefined;
  return {
    name: "appearances",
    interval: 3 * SECOND,
    async run(signal) {
      const version = context.changes.version(["results"]);
      if (version === countedVersion) return;
      if (!(await countAppearances(context, signal))) countedVersion = version;
    },
  };
}
