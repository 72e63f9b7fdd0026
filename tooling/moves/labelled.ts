import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { languages } from "@football/domain/languages";
import type { RumorStage } from "@football/domain/rumor-stages";
import type { Category, TaggingCatalog } from "@football/server/press/tagging/types";
import { nameKey } from "@football/server/football/catalog/words";
import { z } from "zod";
import { readJsonLines } from "../json-lines";
import { labelsFolder } from "../tagging/corpus";
import { type ArticleRow, readArticles, readCatalog } from "../tagging/material";

/** A move as labelled and as printed: catalogue ids, and a fee of 0 for a free move. */
export interface PrintedMove {
  player: string | null;
  from: string | null;
  to: string | null;
  stage: RumorStage | null;
  fee: { amount: number; currency: string | null } | null;
}

export const roles = ["player", "from", "to"] as const;
export type Role = (typeof roles)[number];

interface Label {
  id: string;
  category: Category;
  move: PrintedMove | null;
  /** Also of those whom the catalogue lacks, where `move` has null. */
  names?: Partial<Record<Role, string>>;
}

export type LabelledArticle = ArticleRow & Label;

export interface Material {
  catalog: TaggingCatalog;
  articles: LabelledArticle[];
}

/** Our labels hold no text, so they are joined with a folder that holds `articles/` and `labelled/`. */
export function readMaterial(set: "working" | "held-out", folder: string): Material {
  const rows = languages.flatMap((language) =>
    readArticles(join(folder, `articles/${language}.jsonl`)),
  );
  const byId = new Map(rows.map((row) => [row.id, row]));
  const labels = readJsonLines(
    fileURLToPath(new URL(`moves-${set}.jsonl`, labelsFolder)),
    z.custom<Label>(),
  );
  const articles = labels.map((label) => {
    const row = byId.get(label.id);
    if (!row) throw new Error(`${folder} lacks the labelled article ${label.id}.`);
    return { ...row, ...label };
  });
  return { catalog: readCatalog(join(folder, "labelled/catalog.json")), articles };
}

/** The same material with every labelled player and club in the catalogue, as in a covered league. */
export function withFullCatalog({ catalog, articles }: Material): Material {
  const added = { player: new Map<string, string>(), team: new Map<string, string>() };
  const listed = articles.map((article) => {
    const move = article.move && { ...article.move };
    for (const role of roles) {
      const name = article.names?.[role];
      if (!move || !name || move[role]) continue;
      const kind = role === "player" ? "player" : "team";
      move[role] = `${kind}-${nameKey(name)}`;
      added[kind].set(move[role], name);
    }
    return { ...article, move };
  });
  const teams = [...added.team].map(([id, name]) => ({ id, name, country: null, national: false }));
  const players = [...added.player].map(([id, name]) => ({
    id,
    name,
    teamId: null,
    nationality: null,
  }));
  return {
    catalog: { teams: [...catalog.teams, ...teams], players: [...catalog.players, ...players] },
    articles: listed,
  };
}
