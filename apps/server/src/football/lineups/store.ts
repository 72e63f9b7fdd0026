import type { Database } from "../../platform/database/schema";
import type { LineupReport, PlayerFiguresReport } from "../../provider/reports";
import type { StoredLineup } from "./performances";
import { mergeSheet } from "./sheet";

interface ReportedLineups {
  matchId: string;
  lineups: LineupReport[];
  playerFigures: PlayerFiguresReport[];
}

export const parseSheet = (json: string): LineupReport => JSON.parse(json) as LineupReport;
export const parseLineup = (row: { sheet: string; figures: string }): StoredLineup => ({
  sheet: parseSheet(row.sheet),
  figures: JSON.parse(row.figures) as PlayerFiguresReport[],
});

/** Merges a reply into the stored lineups, and gives the best known sheet of each team. */
export async function storeLineups(
  db: Database,
  { matchId, lineups, playerFigures }: ReportedLineups,
): Promise<{ changed: boolean; sheetsChanged: boolean; sheets: LineupReport[] }> {
  const rows = await db.selectFrom("lineups").selectAll().where("matchId", "=", matchId).execute();
  const sheets = new Map(rows.map((row) => [row.teamId, parseSheet(row.sheet)]));
  for (const report of lineups) {
    sheets.set(report.teamId, mergeSheet(sheets.get(report.teamId), report));
  }

  const changes = [...sheets].flatMap(([teamId, merged]) => {
    const stored = rows.find((row) => row.teamId === teamId);
    const reported = playerFigures.filter((player) => player.teamId === teamId);
    const sheet = JSON.stringify(merged);
    const figures = reported.length > 0 || !stored ? JSON.stringify(reported) : stored.figures;
    const same = sheet === stored?.sheet && figures === stored.figures;
    return same ? [] : { matchId, teamId, sheet, figures };
  });
  if (changes.length > 0) {
    await db
      .insertInto("lineups")
      .values(changes)
      .onConflict((conflict) =>
        conflict.columns(["matchId", "teamId"]).doUpdateSet((eb) => ({
          sheet: eb.ref("excluded.sheet"),
          figures: eb.ref("excluded.figures"),
        })),
      )
      .execute();
  }
  const sheetsChanged = changes.some(({ sheet }) => !rows.some((row) => row.sheet === sheet));
  return { changed: changes.length > 0, sheetsChanged, sheets: [...sheets.values()] };
}
