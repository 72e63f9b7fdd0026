import type { Shirt } from "@football/domain/api/lineups";
import { kitOf } from "../../../football/lineups/kit";
import type { Database } from "../../../platform/database/schema";
import type { LineupReport } from "../../../provider/reports";

/** The provider leaves the colours off many team sheets. */
const SHEETS_READ = 5;

/** The shirt in which a team last played at home. */
export async function readHomeShirt(db: Database, teamId: string): Promise<Shirt | null> {
  const sheets = await db
    .selectFrom("matches")
    .innerJoin("lineups", "lineups.matchId", "matches.id")
    .select("lineups.sheet")
    .where("matches.homeTeamId", "=", teamId)
    .where("lineups.teamId", "=", teamId)
    .orderBy("matches.kickoff", "desc")
    .limit(SHEETS_READ)
    .execute();
  const shirts = sheets.map(({ sheet }) => kitOf(JSON.parse(sheet) as LineupReport).outfield);
  return shirts.find(Boolean) ?? null;
}
