import type { ArticleText } from "./types";
import { keysOf, nameKey, wordsOf } from "./words";

const LONGEST_SUMMARY = 360;
/** A cut sentence with fewer words than this says nothing. */
const SHORTEST_FRAGMENT = 5;
const LONGEST_LEAD = 2000;

const boilerplate = [
  /\s*(?:The post|O post|La entrada|L['’]article|Cet article) .{0,300}?(?:appeared first on|apareceu primeiro em|(?:se publicó|aparece) primero en|est apparu en premier sur).*$/su,
  /\s*(?:Continue reading|Read more|Read the full (?:story|article)|Leer(?: más)?|Seguir leyendo|Sigue leyendo|Le(?:ia|r) mais|Saiba mais|Lire la suite|Lire l['’]article|En savoir plus)[\s.…»›>→]*$/u,
  /\s*\[\+\d+ chars\]$/u,
];
const cutMark = /\s*[[(]?(?:\.{3}|…)[\])]?$/u;
const sentenceEnd = /[.!?]['"’”»)\s]*$/u;
const endsInAbbreviation =
  /(?:^|[\s(])(?:\p{Lu}|Sp|St|Jr|Sr|Sra|Dr|Mr|Mrs|Atl|At|Ac|Desp|Man|vs|No|ex)\.\s*$/u;
const danglingWords = /(?:\s+\p{Ll}{1,3})*[\s,;:(«“"'’–—-]*$/u;
const segmenter = new Intl.Segmenter("en", { granularity: "sentence" });

export function sentencesOf(text: string): string[] {
  // Feeds run paragraphs together: "…straightforward.Gvidas Gineitis…".
  const spaced = text.replace(/(\p{Ll}{2}[.!?])(?=\p{Lu}\p{Ll})/gu, "$1 ");
  const sentences: string[] = [];
  for (const { segment } of segmenter.segment(spaced)) {
    const joins = endsInAbbreviation.test(sentences.at(-1) ?? "");
    sentences.push(joins ? `${sentences.pop()}${segment}` : segment);
  }
  return sentences.map((sentence) => sentence.trim());
}

/** Ends a cut sentence on a whole word. The last one goes, since the cut may have split it. */
function closeFragment(fragment: string): string {
  const words = fragment.replace(cutMark, "").split(" ").slice(0, -1);
  return words.length < SHORTEST_FRAGMENT ? "" : `${words.join(" ").replace(danglingWords, "")}…`;
}

// Below this, a lead with no full stop is a standfirst; at or above it, a feed's length limit cut it.
const SHORTEST_CUT_LEAD = 150;

/**
 * The lead's first two whole sentences, word for word, so that it claims nothing that the
 * publisher did not and keeps every "reportedly".
 */
export function summarise(title: string, text: string): string {
  const flat = text.slice(0, LONGEST_LEAD).replace(/\s+/g, " ").trim();
  const lead = boilerplate.reduce((rest, pattern) => rest.replace(pattern, ""), flat);
  const headline = nameKey(title);
  const sentences = sentencesOf(lead).filter(
    (sentence) => ![headline, ""].includes(nameKey(sentence)),
  );
  const last = sentences.at(-1) ?? "";
  const signedOff = lead !== flat;
  const wasCut =
    cutMark.test(lead) ||
    (!sentenceEnd.test(lead) && !signedOff && lead.length >= SHORTEST_CUT_LEAD);
  const [first, second] = wasCut ? sentences.slice(0, -1) : sentences;

  if (first === undefined) return closeFragment(last.slice(0, LONGEST_SUMMARY));
  if (first.length > LONGEST_SUMMARY) return closeFragment(first.slice(0, LONGEST_SUMMARY));
  const both = second === undefined ? first : `${first} ${second}`;
  return both.length <= LONGEST_SUMMARY ? both : first;
}

/** A model's summary cut to two sentences, or nothing if it brings in a name or figure of its own. */
export function faithfulSummary(summary: string, { title, text }: ArticleText): string | undefined {
  const source = new Set(keysOf(`${title} ${text}`));
  const kept = summarise(title, summary);
  const invents = wordsOf(kept).some(
    ({ key, capital, gap }) => !source.has(key) && ((capital && gap !== "stop") || /^\d/.test(key)),
  );
  return invents || !kept || /https?:|www\./i.test(kept) ? undefined : kept;
}
