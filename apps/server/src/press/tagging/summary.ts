import type { Language } from "@football/domain/languages";
import type { ArticleText } from "./types";
import { keysOf, wordsOf } from "../../football/catalog/words";

const LONGEST_PAIR = 360;
// A long sentence stays whole, since its end may be the "according to reports".
const LONGEST_SENTENCE = 600;
/** A cut sentence with fewer words than this says nothing. */
const SHORTEST_FRAGMENT = 5;
const LONGEST_LEAD = 2000;

/** What feeds put around a lead, as patterns. */
interface Boilerplate {
  /** How the footer that names the site starts, and how it goes on after the headline. */
  footer: [opening: string, middle: string];
  readMore: string;
  /** How a sentence starts that says nothing. */
  filler: string;
}

const boilerplates: Record<Language, Boilerplate> = {
  en: {
    footer: ["The post", "appeared first on"],
    readMore: "Continue reading|Read more|Read the full (?:story|article)",
    filler: "Photo by",
  },
  es: {
    footer: ["La entrada", "(?:se publicó|aparece) primero en"],
    readMore: "Leer(?: más)?|Seguir leyendo|Sigue leyendo",
    filler: "Foto:",
  },
  pt: {
    footer: ["O post|O conteúdo", "aparece(?:u)? primeiro em"],
    readMore: "Le(?:ia|r) mais|Saiba mais",
    filler: "Foto:|Acompanhe aqui",
  },
  fr: {
    footer: ["L['’]article|Cet article", "est apparu en premier sur"],
    readMore: "Lire la suite|Lire l['’]article|En savoir plus",
    filler: "Photo :",
  },
};

/** In any language, since a site's software often speaks another than its writers. */
function anyOf(part: (boilerplate: Boilerplate) => string): string {
  return `(?:${Object.values(boilerplates).map(part).join("|")})`;
}

const boilerplate = [
  new RegExp(
    `\\s*${anyOf(({ footer }) => footer[0])} .{0,300}?${anyOf(({ footer }) => footer[1])}.*$`,
    "u",
  ),
  // The same footer, itself cut short.
  /(?<=\[…\]) The post .*$/u,
  new RegExp(`\\s*${anyOf(({ readMore }) => readMore)}[\\s.…»›>→]*$`, "u"),
  /\s*\[\+\d+ chars\]$/u,
  /^\(?(?:EFE|AFP|Lusa|Reuters|Europa Press)\)? ?[.:–-]+ /u,
];
const filler = new RegExp(`^${anyOf((each) => each.filler)}`, "u");
const cutMark = /\s*[[(]?(?:\.{2,3}|…)[\])]?$/u;
const sentenceEnd = /[.!?]['"’”»)\s]*$/u;
const endsInAbbreviation =
  /(?:^|[\s(])(?:\p{Lu}|Sp|St|Jr|Sr|Sra|Dr|Mr|Mrs|Atl|At|Ac|Desp|Man|vs|No|ex)\.\s*$/u;
const danglingWords = /(?:[\s,;:(«“"'’–—-]|(?<=\s)\p{Ll}{1,3}(?=[\s,]|$))+$/u;
// Feeds run paragraphs together, so the space after a full stop may be missing.
const sentenceBreak =
  /(?<=[.!?…]['"’”»)]?) (?=[¿¡«“"‘']? ?[\p{Lu}\p{N}])|(?<=\p{Ll}{2}[.!?])(?=\p{Lu}\p{Ll})/u;

export function sentencesOf(text: string): string[] {
  const sentences: string[] = [];
  for (const piece of text.split(sentenceBreak)) {
    const joins = endsInAbbreviation.test(sentences.at(-1)?.slice(-8) ?? "");
    sentences.push(joins ? `${sentences.pop()} ${piece}` : piece);
  }
  return sentences;
}

function lettersOf(text: string): string {
  return text.replace(/[^\p{L}\p{N}]/gu, "").toLowerCase();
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
  const headline = lettersOf(title);
  const sentences = sentencesOf(lead).filter(
    (sentence) => ![headline, ""].includes(lettersOf(sentence)) && !filler.test(sentence),
  );
  const last = sentences.at(-1) ?? "";
  const signedOff = !flat.endsWith(lead);
  const wasCut =
    cutMark.test(last) ||
    (!sentenceEnd.test(last) && !signedOff && lead.length >= SHORTEST_CUT_LEAD);
  const [first, second] = wasCut ? sentences.slice(0, -1) : sentences;

  if (first === undefined) return closeFragment(last.slice(0, LONGEST_SENTENCE));
  if (first.length > LONGEST_SENTENCE) return closeFragment(first.slice(0, LONGEST_SENTENCE));
  const both = second === undefined ? first : `${first} ${second}`;
  return both.length <= LONGEST_PAIR ? both : first;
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
