/**
 * Regular expressions over lower-case words joined by single spaces, in which `\S*` ends a stem.
 * Names and sums stand as `<team>`, `<player>`, `<name>` and `<money>`.
 */
export type PhraseTable<Meaning extends string> = Record<Meaning, RegExp[]>;

/** A phrase of `length` words, starting at the word numbered `at`. */
export interface Phrase<Meaning> {
  meaning: Meaning;
  at: number;
  length: number;
}

export type PhraseFinder<Meaning> = (words: readonly string[]) => Phrase<Meaning>[];

function atWord(sources: string[]): RegExp {
  return new RegExp(`(?:${sources.join("|")})(?![^ ])`, "y");
}

/** Finds every phrase of the table, in order, and the longest first where several start together. */
export function createPhraseFinder<Meaning extends string>(
  table: PhraseTable<Meaning>,
): PhraseFinder<Meaning> {
  const entries = (Object.entries(table) as [Meaning, RegExp[]][]).flatMap(([meaning, patterns]) =>
    patterns.map(({ source }) => ({ meaning, source, pattern: atWord([source]) })),
  );
  // Most words start no phrase, which one test of all the patterns together tells.
  const anyPattern = atWord(entries.map(({ source }) => source));

  return (words) => {
    const line = words.join(" ");
    const phrases: Phrase<Meaning>[] = [];
    let start = 0;
    words.forEach((word, at) => {
      anyPattern.lastIndex = start;
      for (const { meaning, pattern } of anyPattern.test(line) ? entries : []) {
        pattern.lastIndex = start;
        if (!pattern.test(line)) continue;
        const { length } = line.slice(start, pattern.lastIndex).split(" ");
        phrases.push({ meaning, at, length });
      }
      start += word.length + 1;
    });
    return phrases.sort((one, other) => one.at - other.at || other.length - one.length);
  };
}

/** Of phrases that overlap, the one that starts first, or else the longer one. */
export function withoutOverlaps<Meaning>(phrases: readonly Phrase<Meaning>[]): Phrase<Meaning>[] {
  let free = 0;
  return phrases.filter(({ at, length }) => {
    if (at < free) return false;
    free = at + length;
    return true;
  });
}
