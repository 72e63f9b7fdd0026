import type { RouteOutput } from "@football/domain/api";
import { aggregateAt, isKnockoutRound } from "@football/domain/ties";
import { DAY, isoTime, MINUTE } from "@football/domain/time";
import { readTeamSummaries } from "../catalog/teams";
import { scoreOf } from "../matches/match-state";
import { loadMatches } from "../matches/served";
import { byKey } from "../../platform/database/rows";
import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import type { RaisedAlert } from "./tables";

/** Later than this, an alert is no longer news. */
export const ALERT_LIFE = 5 * MINUTE;
const KEPT_FOR = 7 * DAY;

async function latestCursor(db: Database): Promise<number> {
  const latest = await db
    .selectFrom("alerts")
    .select("cursor")
    .orderBy("cursor", "desc")
    .limit(1)
    .executeTakeFirst();
  return latest?.cursor ?? 0;
}

/**
 * A sequence could hand out numbers in one order and commit them in another, and a reader would
 * skip one. Here a second writer collides on the key, and its whole transaction is tried again.
 */
export async function appendAlerts(
  trx: Database,
  alerts: (RaisedAlert & { matchId: string })[],
  detectedAt: number,
): Promise<void> {
  if (alerts.length === 0) return;
  const first = (await latestCursor(trx)) + 1;
  await trx
    .insertInto("alerts")
    .values(
      alerts.map(({ shootOut, ...alert }, index) => ({
        ...alert,
        shootOutHomeScore: shootOut?.home ?? null,
        shootOutAwayScore: shootOut?.away ?? null,
        detectedAt,
        cursor: first + index,
      })),
    )
    .execute();
}

export async function readAlerts(
  { db, now }: DataContext,
  after: number | undefined,
): Promise<RouteOutput<"GET /alerts">> {
  const cursor = await latestCursor(db);
  if (after === undefined || after >= cursor) return { items: [], cursor: String(cursor) };
  const rows = await db
    .selectFrom("alerts")
    .innerJoin("matches", "matches.id", "alerts.matchId")
    .selectAll("alerts")
    .select(["homeTeamId", "awayTeamId", "round"])
    .where("cursor", ">", after)
    .where("cursor", "<=", cursor)
    .where("detectedAt", ">=", now() - ALERT_LIFE)
    .where("detectedAt", "<=", now() + ALERT_LIFE)
    .orderBy("cursor")
    .execute();
  const teams = await readTeamSummaries(
    db,
    rows.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]),
  );
  const inKnockouts = rows.filter(({ round }) => isKnockoutRound(round));
  const knockouts = byKey(
    await loadMatches(
      db,
      inKnockouts.map(({ matchId }) => matchId),
    ),
    "id",
  );
  const items = rows.flatMap(
    ({ cursor: _cursor, round: _round, homeTeamId, awayTeamId, ...row }) => {
      const [homeTeam, awayTeam] = [teams.get(homeTeamId), teams.get(awayTeamId)];
      if (!homeTeam || !awayTeam) return [];
      const { shootOutHomeScore, shootOutAwayScore, detectedAt, ...alert } = row;
      const shootOut = scoreOf(shootOutHomeScore, shootOutAwayScore);
      const knockout = knockouts.get(alert.matchId);
      const tie = knockout && {
        aggregate: aggregateAt(knockout, { home: alert.homeScore, away: alert.awayScore }),
        tieWinnerId: alert.type === "full_time" ? knockout.tieWinnerId : undefined,
      };
      return { ...alert, ...tie, homeTeam, awayTeam, shootOut, detectedAt: isoTime(detectedAt) };
    },
  );
  return { items, cursor: String(cursor) };
}

/** The newest alert always stays, so that cursors never start again. */
export async function pruneAlerts({ db, now }: DataContext): Promise<void> {
  await db
    .deleteFrom("alerts")
    .where("detectedAt", "<", now() - KEPT_FOR)
    .where("cursor", "<", await latestCursor(db))
    .execute();
}
