import { languages, type Language } from "@football/domain/languages";

/**
 * Clubs by country, one a line: `rank | names | nicknames`. Rank 1 is famous everywhere, 2 is in
 * the news daily and 3 now and then. An alias that starts with a capital must have one in the text.
 * - `Inter?` means this club only when the article gives a reason.
 * - `águias@pt` holds in that language alone.
 * - `culé(s)` stands for both forms.
 */
export type ClubTables = Record<string, string>;

export interface Alias {
  text: string;
  kind: "name" | "nickname";
  doubtful: boolean;
  language: Language | undefined;
}

export function rowsOf(table: string): string[][] {
  return table
    .trim()
    .split("\n")
    .map((row) => row.split("|").map((cell) => cell.trim()));
}

export function itemsOf(list = ""): string[] {
  return list
    .split(",")
    .map((item) => item.trim())
    .filter(Boolean);
}

export function aliasesOf(list: string | undefined, kind: Alias["kind"]): Alias[] {
  return itemsOf(list).flatMap((item) => {
    const [spelling = "", code] = item.replace("?", "").split("@");
    const forms = new Set([spelling.replace(/\(.*\)/, ""), spelling.replace(/[()]/g, "")]);
    const language = languages.find((candidate) => candidate === code);
    return [...forms].map((text) => ({ text, kind, doubtful: item.includes("?"), language }));
  });
}
