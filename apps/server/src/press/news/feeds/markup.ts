import { Parser } from "htmlparser2";
import { MAX_MARKUP_LENGTH } from "./limits";

export interface Picture {
  /** As written. */
  address: string;
  /** NaN if it is not given. */
  width: number;
}

export interface Markup {
  text: string;
  /** Without tracking pixels, emoji and avatars. */
  images: Picture[];
}

const inlineTags = new Set(
  "a abbr b cite code em font i mark q s small span strong sub sup time u".split(" "),
);
const unreadTags = new Set(["script", "style", "figcaption", "iframe", "noscript", "svg"]);
const blockTags = /^(p|li|div|h[1-6]|blockquote)$/;
/** Others that never close, or whose end a shortened text loses. */
const looseTags = /^([bh]r|wbr|img|[ou]l|t(able|body|[rdh])|figure|center|section|script|style)$/;

/** Single spaces, composed accents, and none of the controls that a database or screen rejects. */
export function tidyText(text: string): string {
  return text
    .replace(/[^\S\u00a0\u202f]+/g, " ")
    .replace(/[\p{Cc}\p{Cs}\u00ad\u200b\u202a-\u202e\u2066-\u2069]/gu, "")
    .replace(/\s{2,}/g, " ")
    .trim()
    .normalize("NFC");
}

/** Cuts between words, and marks the cut. */
export function shorten(text: string, length: number): string {
  if (text.length <= length) return text;
  const lastSpace = text.lastIndexOf(" ", length - 1);
  return `${tidyText(text.slice(0, lastSpace > 0 ? lastSpace : length - 1))}…`;
}

function isPicture({ src = "", width, height, class: kind = "" }: Record<string, string>): boolean {
  const tiny = Number(width) < 50 || Number(height) < 50;
  return !tiny && !/emoji|smiley|avatar/.test(kind) && !/\/~[rf]f?\/|[/.]pixel\b/.test(src);
}

/** Words in angle brackets are text, unless they close later, have attributes or are a bare tag. */
function escapeQuotations(html: string): string {
  const closed = new Set(html.toLowerCase().match(/(?<=<\/)[a-z][\w:-]*/g));
  return html.replace(/<([a-z][^<>]*)>/gi, (whole, inside: string) => {
    const [name = "", ...words] = inside
      .toLowerCase()
      .split(/[\s/]+/)
      .filter(Boolean);
    const isBare = inlineTags.has(name) || blockTags.test(name) || looseTags.test(name);
    const isTag = closed.has(name) || inside.includes("=") || (isBare && words.length === 0);
    return isTag ? whole : `&lt;${inside}>`;
  });
}

/** A publisher's HTML as plain text. With `endSentences`, a paragraph or bullet ends a sentence. */
export function readMarkup(html: string, { endSentences = false } = {}): Markup {
  const images: Picture[] = [];
  const paragraphs: string[] = [];
  let paragraph = "";
  let unreadDepth = 0;

  function crossTag(name: string): void {
    if (blockTags.test(name)) {
      paragraphs.push(paragraph);
      paragraph = "";
    } else if (!inlineTags.has(name)) paragraph += " ";
  }

  new Parser({
    onopentag(name, attributes) {
      if (unreadTags.has(name)) unreadDepth++;
      if (name === "img" && isPicture(attributes)) {
        const address = attributes["data-src"] ?? attributes.src ?? "";
        images.push({ address, width: Number(attributes.width) });
      }
      crossTag(name);
    },
    ontext(text) {
      if (unreadDepth === 0) paragraph += text;
    },
    onclosetag(name) {
      if (unreadTags.has(name)) unreadDepth--;
      crossTag(name);
    },
  }).end(escapeQuotations(html.slice(0, MAX_MARKUP_LENGTH)));

  const text = [...paragraphs, paragraph]
    .map(tidyText)
    .filter(Boolean)
    .map((part, index, parts) =>
      endSentences && index < parts.length - 1 && /[\p{L}\d)]$/u.test(part) ? `${part}.` : part,
    )
    .join(" ");
  return { text, images };
}
