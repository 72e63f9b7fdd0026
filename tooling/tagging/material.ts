import { readFileSync } from "node:fs";
import { languages, type Language } from "@football/domain/languages";
import type { ArticleText, Category, TaggingCatalog } from "@football/server/press/tagging/types";
import { parse } from "csv-parse/sync";
import { z } from "zod";
import { readJsonLines } from "../json-lines";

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
  url?: string | null;
  source?: string;
  date?: string | null;
  firstSeen?: string;
  section?: string | null;
  otherSport?: boolean;
  /** The recorded feed that it comes from, if any. */
  feed?: string;
  /** No sport at all, so that a town in it is no club. */
  general?: boolean;
  /** Kept from the sport classifier, to measure it. */
  sportHeldOut?: boolean;
}

const named = z.object({ id: z.string(), name: z.string() });
const optionalText = z.string().nullable().default(null);
const catalogSchema = z.object({
  teams: z.array(named.extend({ country: optionalText, national: z.boolean().nullish() })),
  players: z.array(
    named.extend({ fullName: optionalText, teamId: optionalText, nationality: optionalText }),
  ),
});

const articleSchema = z.looseObject({
  id: z.string(),
  lang: z.enum(languages),
  title: z.string(),
  text: z.string().nullish(),
  url: z.string().nullish(),
});

export function readCatalog(file: string): TaggingCatalog {
  // Trimming also drops a byte-order mark.
  const json = readFileSync(file, "utf8").trim();
  try {
    const { teams, players } = catalogSchema.parse(JSON.parse(json));
    return {
      teams: teams.map((team) => ({
        ...team,
        national: team.national ?? team.id.startsWith("n-"),
      })),
      players,
    };
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`${file} is not a catalogue: ${reason}`, { cause });
  }
}

/** What the tagger reads is checked. Labels and the like are taken on trust. */
export function readArticles<Row extends ArticleRow = ArticleRow>(file: string): Row[] {
  return readJsonLines(file, articleSchema) as Row[];
}

export function textOf({ title, text, lang, url }: ArticleRow): ArticleText {
  return { title, text: text ?? "", language: lang, url: url ?? undefined };
}

export function readTable<Column extends string>(file: string | URL): Record<Column, string>[] {
  return parse(readFileSync(file), {
    delimiter: "\t",
    columns: true,
    bom: true,
    trim: true,
    quote: false,
    relax_column_count: true,
  });
}

type LabelCells = Partial<Record<"category" | "sport" | "teams" | "players", string>>;

/** An empty cell is not labelled, and "-" is an empty list. */
export function labelsIn({ category, sport, teams, players }: LabelCells): Partial<Labels> {
  const idsOf = (cell = ""): string[] | undefined =>
    cell ? cell.split(" ").filter((id) => id !== "-") : undefined;
  return {
    ...(category && { category: category === "transfer" ? "transfer" : "news" }),
    ...(sport && { football: sport !== "other" && sport !== "general" }),
    // "football" leaves open whose it is.
    ...(sport && sport !== "football" && { women: sport === "women" }),
    teams: idsOf(teams),
    players: idsOf(players),
  };
}

/** Labels by article id. */
export function readLabels(file: string | URL): Map<string, Partial<Labels>> {
  return new Map(readTable<"id" | "sport">(file).map((row) => [row.id, labelsIn(row)]));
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
