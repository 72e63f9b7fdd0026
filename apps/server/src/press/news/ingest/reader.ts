import { hash } from "node:crypto";
import { catalogOf } from "../../../football/catalog/catalog";
import type { Context, DataContext } from "../../../platform/context";
import { createTagger } from "../../tagging/tagger";
import { createTaggingStep } from "../../tagging/tagging-step";
import type { ArticleText, TaggingCatalog, Tags } from "../../tagging/types";
import type { Draft } from "./drafts";

export interface Reading {
  tags: Tags;
  embeddedReading: string;
}

/** Tags articles against one state of the catalogue. */
export interface Reader {
  catalogDigest: string;
  read(draft: Draft, signal: AbortSignal): Promise<Reading>;
  /** Cheap, and tells whether `read` is worth asking again. */
  embeddedReading(draft: Draft): string;
}

function digest(value: unknown): string {
  return hash("sha1", JSON.stringify(value), "base64url");
}

export function textOf({ title, lead, language, url }: Draft): ArticleText {
  return { title, text: lead, language, url };
}

/** Only what tagging reads, so that a new photo or shirt number changes nothing. */
export async function loadTaggingCatalog(context: DataContext): Promise<TaggingCatalog> {
  const { teams, players } = await catalogOf(context);
  return {
    teams: [...teams.values()].map(({ id, name, country, national }) => ({
      id,
      name,
      country,
      national,
    })),
    players: [...players.values()].map(({ id, name, fullName, teamId, nationality }) => ({
      id,
      name,
      fullName,
      teamId,
      nationality,
    })),
  };
}

/** Gives `previous` back when no name has changed since. */
export async function loadReader(context: Context, previous?: Reader): Promise<Reader> {
  const { settings, fetch, log } = context;
  const catalog = await loadTaggingCatalog(context);
  const catalogDigest = digest(catalog);
  if (catalogDigest === previous?.catalogDigest) return previous;

  const embedded = createTagger(catalog);
  const model =
    settings.tagger &&
    createTaggingStep(catalog, {
      url: settings.tagger.url,
      name: settings.tagger.model,
      fetch,
      onFailure: (err) =>
        log.warn({ err }, "the language model failed; the embedded tagger served"),
    });

  return {
    catalogDigest,
    async read(draft, signal) {
      const tags = embedded.tag(textOf(draft));
      return {
        tags: (await model?.tag(textOf(draft), signal)) ?? tags,
        embeddedReading: digest(tags),
      };
    },
    embeddedReading: (draft) => digest(embedded.tag(textOf(draft))),
  };
}
