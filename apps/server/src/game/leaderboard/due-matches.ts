import { isDeepStrictEqual } from "node:util";
import { pairingOf } from "@football/domain/pairing";
import { sql } from "kysely";
import { scoreOf } from "../../football/matches/match-state";
import { readMatches } from "../../football/matches/queries";
import { byKey } from "../../platform/database/rows";
import type { Database } from "../../platform/database/schema";
import type { Fixture } from "../predictions/counted-picks";
import { boardsOfMatch } from "./board-ids";
import { markChecked } from "./recheck";
import type { Rescoring, Verdict } from "./scoring-state";

const CHECKED_AT_ONCE = 500;

interface Facts extends Fixture {
  competitionId: string;
  kickoff: number | null;
  season: string | null;
}

function verdictOf(facts: Facts, result: Verdict["result"] | null, now: number): Verdict | null {
  const { competitionId, startedAt, kickoff, season } = facts;
  if (!result || kickoff === null || season === null) return null;
  const boardIds = boardsOfMatch({ competitionId, season, kickoff }, now);
  return { ...pairingOf(facts), result, startedAt, kickoff, season, boardIds };
}

/**
 * Picked matches whose stored facts differ from what the totals were scored on. Only those marked
 * as changed are compared, and the mark is stored, so scoring catches up after any downtime.
 */
export async function findDueMatches(db: Database, now: number): Promise<Rescoring[]> {
  const settlements = await db
    .selectFrom("settlements")
    .selectAll()
    .where("unchecked", ">", sql.lit(0))
    .limit(CHECKED_AT_ONCE)
    .execute();
  const matchIds = settlements.map(({ matchId }) => matchId);
  const matches = byKey(await readMatches(db, matchIds), "id");

  const due: Rescoring[] = [];
  for (const settled of settlements) {
    const { matchId } = settled;
    const match = matches.get(matchId);
    const scored = settled.scored ? scoreOf(settled.homeScore, settled.awayScore) : null;
    const isOver = match?.status === "finished";
    const result = isOver ? scoreOf(match.regularHomeScore, match.regularAwayScore) : null;
    const undo = match ? verdictOf({ ...match, ...settled }, scored, now) : null;
    const apply = match ? verdictOf(match, result, now) : null;
    if (isDeepStrictEqual(undo, apply)) await markChecked(db, settled);
    else due.push({ matchId, undo, apply });
  }
  return due;
}
