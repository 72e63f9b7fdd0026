import type { Database } from "../../platform/database/schema";
import type { AbsenceReport, LineupReport, PlayerFiguresReport } from "../../provider/reports";
import { mergeSheet } from "./sheet";

interface ReportedLineups {
  matchId: string;
  lineups: LineupReport[];
  playerFigures: PlayerFiguresReport[];
}

export const parseSheet = (json: string): LineupReport => JSON.parse(json) as LineupReport;
export const parseFigures = (json: string): PlayerFiguresReport[] =>
  JSON.parse(json) as PlayerFiguresReport[];
export const parseAbsences = (json: string | null | undefined): AbsenceReport[] =>
  JSON.parse(json ?? "[]") as AbsenceReport[];

/** Merges a reply into the stored lineups, and gives the best known sheet of each team. */
export async function storeLineups(
  db: Database,
  { matchId, lineups, playerFigures }: ReportedLineups,
): Promise<{ changed: boolean; sheets: LineupReport[] }> {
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
  return { changed: changes.length > 0, sheets: [...sheets.values()] };
}

/** Replaces the lists of the matches asked about, and gives those that changed. None is emptied. */
export async function storeAbsences(
  db: Database,
  { matchIds, absences }: { matchIds: string[]; absences: AbsenceReport[] },
): Promise<string[]> {
  const rows = matchIds.flatMap((matchId) => {
    const listed = absences.filter((absence) => absence.matchId === matchId);
    return listed.length > 0 ? { matchId, players: JSON.stringify(listed) } : [];
  });
  if (rows.length === 0) return [];
  const written = await db
    .insertInto("absences")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column("matchId")
        .doUpdateSet((eb) => ({ players: eb.ref("excluded.players") }))
        .whereRef("absences.players", "!=", "excluded.players"),
    )
    .returning("matchId")
    .execute();
  return written.map(({ matchId }) => matchId);
}
