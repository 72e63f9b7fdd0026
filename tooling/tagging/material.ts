import { readFileSync } from "node:fs";
import type { Language } from "@football/domain/languages";
import type { ArticleText, Category, TaggingCatalog } from "@football/server/tagging/types";
import { parse } from "csv-parse/sync";

export interface Labels {
  teams: string[];
  players: string[];
  category: Category;
  football: boolean;
  women: boolean;
}

/** A line of an articles file. Only labelled files carry labels. */
export interface ArticleRow extends Partial<Labels> {
  id: string;
  lang: Language;
  title: string;
  text?: string | null;
  source?: string;
  date?: string | null;
  firstSeen?: string;
  section?: string | null;
  otherSport?: boolean;
  /** The recorded feed that it comes from, if any. */
  feed?: string;
}

interface CatalogFile {
  teams: { id: string; name: string; country?: string | null; national?: boolean }[];
  players: {
    id: string;
    name: string;
    fullName?: string;
    teamId?: string | null;
    nationality?: string | null;
  }[];
}

/** `TextDecoder` drops a byte-order mark. */
function readText(file: string): string {
  return new TextDecoder().decode(readFileSync(file));
}

export function readCatalog(file: string): TaggingCatalog {
  const { teams, players }: CatalogFile = JSON.parse(readText(file));
  return {
    teams: teams.map((team) => ({
      country: null,
      national: team.id.startsWith("n-"),
      ...team,
    })),
    players: players.map((player) => ({ teamId: null, nationality: null, ...player })),
  };
}

export function readArticles<Row extends ArticleRow = ArticleRow>(file: string): Row[] {
  return readText(file)
    .split("\n")
    .flatMap((line, index): Row[] => {
      try {
        return line.trim() ? [JSON.parse(line)] : [];
      } catch (cause) {
        throw new Error(`Line ${index + 1} of ${file} is not JSON.`, { cause });
      }
    });
}

export function textOf({ title, text, lang }: ArticleRow): ArticleText {
  return { title, text: text ?? "", language: lang };
}

export function readTable<Column extends string>(file: string | URL): Record<Column, string>[] {
  return parse(readFileSync(file), {
    delimiter: "\t",
    columns: true,
    bom: true,
    trim: true,
    relax_column_count: true,
  });
}

/** Labels by article id. An empty cell is not labelled, and "-" is an empty list. */
export function readLabels(file: string | URL): Map<string, Partial<Labels>> {
  const idsOf = (cell = ""): string[] | undefined =>
    cell ? cell.split(" ").filter((id) => id !== "-") : undefined;
  return new Map(
    readTable<"id" | "category" | "sport" | "teams" | "players">(file).map((row) => [
      row.id,
      {
        ...(row.category && { category: row.category === "transfer" ? "transfer" : "news" }),
        ...(row.sport && { football: row.sport !== "other", women: row.sport === "women" }),
        teams: idsOf(row.teams),
        players: idsOf(row.players),
      },
    ]),
  );
}

/** The same players as the provider lists them: "M. Neuer", with or without his name in full. */
export function abbreviated(catalog: TaggingCatalog, keepFullNames: boolean): TaggingCatalog {
  return {
    teams: catalog.teams,
    players: catalog.players.map((player) => ({
      ...player,
      name: player.name.replace(/^(\p{L})\S+ /u, "$1. "),
      fullName: keepFullNames ? player.name : null,
    })),
  };
}
