import type { Language } from "@football/domain/languages";
import { english } from "./english";
import { french } from "./french";
import { createPhraseFinder, type PhraseFinder, withoutOverlaps } from "./phrases";
import { portuguese } from "./portuguese";
import { spanish } from "./spanish";
import { createTopicFinder, type TopicFinder } from "./topics";
import type { Cue, Wording } from "./wording";

export interface Vocabulary extends Wording {
  /** The cues among words from which the articles have been dropped. */
  findCues: PhraseFinder<Cue>;
  findTopics: TopicFinder;
}

function compile(wording: Wording): Vocabulary {
  const findAllCues = createPhraseFinder(wording.cues);
  return {
    ...wording,
    findCues: (words) => withoutOverlaps(findAllCues(words)),
    findTopics: createTopicFinder(wording),
  };
}

/** How each language's press words a transfer. The tagger and the reader of moves both go by it. */
export const vocabularies: Record<Language, Vocabulary> = {
  en: compile(english),
  es: compile(spanish),
  pt: compile(portuguese),
  fr: compile(french),
};
