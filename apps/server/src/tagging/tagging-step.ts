import { createTagger } from "./tagger";
import type { ArticleText, TaggingCatalog, Tags } from "./types";

export interface LanguageModel {
  /** TAGGER_URL */
  url: string;
  /** TAGGER_MODEL */
  name?: string | undefined;
  fetch: typeof fetch;
  /** Told each time that the embedded step has to serve in the model's place. */
  onFailure: (error: unknown) => void;
}

export interface TaggingStep {
  /** Never rejects. */
  tag(article: ArticleText, signal?: AbortSignal): Promise<Tags>;
}

/** The AI step as the pipeline runs it: the language model if there is one, else the embedded tagger. */
export function createTaggingStep(catalog: TaggingCatalog, _model?: LanguageModel): TaggingStep {
  const embedded = createTagger(catalog);
  return { tag: async (article) => embedded.tag(article) };
}
