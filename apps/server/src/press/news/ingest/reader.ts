import { hash } from "node:crypto";
import { catalogOf } from "../../../football/catalog/catalog";
import type { DataContext } from "../../../platform/context";
import { anchorToMatch, type MatchAnchor } from "../../stories/match-anchor";
import type { Schedule } from "../../stories/schedule";
import type { LanguageModel } from "../../tagging/language-model";
import { createRefiner, type Refiner } from "../../tagging/refiner";
import { createTagger } from "../../tagging/tagger";
import type { ArticleText, TaggingCatalog, Tags } from "../../tagging/types";
import type { Draft } from "./drafts";

export interface Reading {
  tags: Tags;
  match: MatchAnchor | undefined;
  /** A digest of the embedded tagger's reading, which tells whether a later one differs. */
  embeddedReading: string;
  byModel: boolean;
}

/** Tags articles against one state of the catalogue. */
export interface Reader {
  catalogDigest: string;
  read(draft: Draft, schedule: Schedule): Reading;
  /** The same by a language model. Rejects on any fault. */
  refine(
    draft: Draft,
    schedule: Schedule,
    model: LanguageModel,
    signal: AbortSignal,
  ): Promise<Reading>;
}

function digest(value: unknown): string {
  return hash("sha1", JSON.stringify(value), "base64url");
}

export function textOf({ title, lead, language, url, categories, beat }: Draft): ArticleText {
  return {
    title,
    text: lead,
    language,
    url,
    categories: categories.split("\n"),
    beat: beat ?? undefined,
  };
}

function matchOf(draft: Draft, tags: Tags, schedule: Schedule): MatchAnchor | undefined {
  return anchorToMatch({ ...textOf(draft), publishedAt: draft.publishedAt }, tags, schedule);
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
export async function loadReader(context: DataContext, previous?: Reader): Promise<Reader> {
  const catalog = await loadTaggingCatalog(context);
  const catalogDigest = digest(catalog);
  if (catalogDigest === previous?.catalogDigest) return previous;

  const tagger = createTagger(catalog);
  let refiner: Refiner | undefined;

  function read(draft: Draft, schedule: Schedule): Reading {
    const tags = tagger.tag(textOf(draft), (ids) => schedule.meetingOf(ids, draft.publishedAt));
    const match = matchOf(draft, tags, schedule);
    return { tags, match, embeddedReading: digest([tags, match]), byModel: false };
  }

  return {
    catalogDigest,
    read,
    async refine(draft, schedule, model, signal) {
      const embedded = read(draft, schedule);
      refiner ??= createRefiner(catalog);
      const tags = await refiner(model, textOf(draft), embedded.tags, signal);
      return { ...embedded, tags, match: matchOf(draft, tags, schedule), byModel: true };
    },
  };
}
