import { pairingOf } from "@football/domain/pairing";
import { sql } from "kysely";
import type { Database } from "../../platform/database/schema";
import type { Fixture } from "../predictions/counted-picks";
import { boardsOfMatch } from "./board-ids";
import type { Rescoring, Verdict } from "./scoring-state";

const hasResult = sql<boolean>`(matches.status = 'finished'
  and matches."regularHomeScore" is not null and matches."regularAwayScore" is not null)`;

const verdictDiffers = sql<boolean>`(settlements.scored = 0
  or settlements."homeScore" <> matches."regularHomeScore"
  or settlements."awayScore" <> matches."regularAwayScore"
  or settlements."homeTeamId" <> matches."homeTeamId"
  or settlements."awayTeamId" <> matches."awayTeamId"
  or settlements."startedAt" is distinct from matches."startedAt"
  or settlements.kickoff <> matches.kickoff
  or settlements.season <> matches.season)`;

interface Facts extends Fixture {
  competitionId: string;
  home: number | null;
  away: number | null;
  kickoff: number | null;
  season: string | null;
}

function verdictOf(facts: Facts, now: number): Verdict | null {
  const { competitionId, home, away, startedAt, kickoff, season } = facts;
  if (home === null || away === null || kickoff === null || season === null) return null;
  const boardIds = boardsOfMatch({ competitionId, season, kickoff }, now);
  return { ...pairingOf(facts), result: { home, away }, startedAt, kickoff, season, boardIds };
}

/**
 * Picked matches whose stored facts differ from what the totals were scored on. Comparing state,
 * not following events, is what lets scoring catch up after any downtime.
 */
export async function findDueMatches(
  db: Database,
  now: number,
  limit: number,
): Promise<Rescoring[]> {
  const rows = await db
    .selectFrom("settlements")
    .innerJoin("matches", "matches.id", "settlements.matchId")
    .selectAll("settlements")
    .select([
      "matches.competitionId",
      "matches.status",
      "matches.regularHomeScore",
      "matches.regularAwayScore",
      "matches.homeTeamId as homeTeamIdNow",
      "matches.awayTeamId as awayTeamIdNow",
      "matches.startedAt as startedAtNow",
      "matches.kickoff as kickoffNow",
      "matches.season as seasonNow",
    ])
    .where(sql<boolean>`case when ${hasResult} then ${verdictDiffers} else scored = 1 end`)
    .limit(limit)
    .execute();

  return rows.map((row) => {
    const settled = { ...row, home: row.homeScore, away: row.awayScore };
    const current = {
      competitionId: row.competitionId,
      home: row.regularHomeScore,
      away: row.regularAwayScore,
      homeTeamId: row.homeTeamIdNow,
      awayTeamId: row.awayTeamIdNow,
      startedAt: row.startedAtNow,
      kickoff: row.kickoffNow,
      season: row.seasonNow,
    };
    return {
      matchId: row.matchId,
      undo: row.scored ? verdictOf(settled, now) : null,
      apply: row.status === "finished" ? verdictOf(current, now) : null,
    };
  });
}
