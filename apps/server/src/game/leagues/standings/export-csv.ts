import { groupBy } from "@football/domain/groups";
import type { Locale } from "@football/domain/languages";
import { pointsFor, scoreOfPick } from "@football/domain/points";
import { scoreText } from "@football/domain/score-text";
import { isoTime } from "@football/domain/time";
import { stringify } from "csv-stringify/sync";
import type { DataContext } from "../../../platform/context";
import { inBatches } from "../../../platform/database/batches";
import { translator } from "../../../platform/translate";
import { lookUpMatches } from "../../predictions/match-cache";
import { matchTitle } from "../match-title";
import { picksInTurn } from "./member-picks";
import type { Standings } from "./standings";
import { rowsOf } from "./table";

const MATCHES_AT_ONCE = 20;

/** Spreadsheets split at semicolons where numbers have a decimal comma. */
const delimiters: Record<Locale, string> = {
  en: ",",
  es: ";",
  "es-419": ",",
  pt: ";",
  "pt-PT": ";",
  fr: ";",
};

const month =
  "(?:jan|ene|fe[bv]|fév|mar|a[pbv]r|ma[yi]|ju[nli]|a[ug]|aoû|se[pt]|o[cu]t|nov|d[eéi][cz])";
const date = new RegExp(
  `^(?:\\d+[ ./-]*${month}\\p{L}*[ ./\\d-]*|${month}\\p{L}*[ ./-]*\\d+)$`,
  "iu",
);
const numberOrTime = /^[^\p{L}]*\d[^\p{L}]*(?:e[+-]?\d+|[ap]m)?$/iu;
const truthValue = /^(?:true|false|vrai|faux|verdade(?:i?ro)|falso)$/i;

/** The mark that csv-stringify gives a formula, for names that would turn into other values. */
function asText(name: string): string {
  return [date, numberOrTime, truthValue].some((value) => value.test(name)) ? `'${name}` : name;
}

interface Column {
  title: string;
  cells: Map<string, string>;
}

/** One for each begun match that a member picked. The en dash keeps "2–1" from becoming a date. */
async function pickColumns(
  context: DataContext,
  { season }: Standings,
  locale: Locale,
): Promise<Column[]> {
  const begun = season.rounds.flatMap(({ matches }) => matches.filter(({ playSeen }) => playSeen));
  const columns: Column[] = [];
  await inBatches(begun, MATCHES_AT_ONCE, async (batch) => {
    const picks = groupBy(
      await picksInTurn(context.db, season.members, batch),
      (pick) => pick.matchId,
    );
    const matches = await lookUpMatches(context, [...picks.keys()]);
    for (const { id, kickoff, result } of batch) {
      const match = matches.get(id);
      if (!match) continue;
      const cells = (picks.get(id) ?? []).map((pick) => {
        const score = scoreOfPick(pick);
        const points = result ? ` (${pointsFor(score, result)})` : "";
        return [pick.userId, `${scoreText(score)}${points}`] as const;
      });
      const title = `${matchTitle(match, locale, result)} (${isoTime(kickoff).slice(0, 10)})`;
      columns.push({ title, cells: new Map(cells) });
    }
  });
  return columns;
}

/** A row for each member: their place, then their picks. */
export async function exportCsv(
  context: DataContext,
  standings: Standings,
  locale: Locale,
): Promise<string> {
  const t = translator(locale, "leagueMail");
  const columns = await pickColumns(context, standings, locale);
  const titles = (["rank", "name", "points", "exactScores", "roundWins"] as const).map((key) =>
    t(`export.${key}`),
  );
  const rows = rowsOf(standings).map((row) => [
    row.rank,
    asText(row.displayName),
    row.points,
    row.exactScores,
    row.roundWins,
    ...columns.map(({ cells }) => cells.get(row.userId)),
  ]);
  return stringify([[...titles, ...columns.map(({ title }) => title)], ...rows], {
    bom: true,
    delimiter: delimiters[locale],
    record_delimiter: "windows",
    // Whichever of the two a spreadsheet splits at, a name stays in one cell.
    quoted_match: /[,;]/,
    escape_formulas: true,
  });
}
