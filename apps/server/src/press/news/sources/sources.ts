import { isIP } from "node:net";
import { foldText } from "@football/domain/fold-text";
import { type Language, languages } from "@football/domain/languages";
import { z } from "zod";
import { webUrl } from "../feeds/links";
import { tidyText } from "../feeds/markup";

export interface Source {
  /** What cards show. */
  name: string;
  url: string;
  language: Language;
  /** For dates that name no zone. */
  timeZone?: string | undefined;
  /** Equal for all the feeds of one publisher. */
  publisher: string;
}

export type ListedSource = Omit<Source, "publisher">;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

const sourceListSchema = z.array(
  z.object({
    name: z.string().transform(tidyText).pipe(z.string().min(1).max(80)),
    url: z
      .string()
      .transform((text) => webUrl(text)?.href)
      .pipe(z.string("must be an http(s) address without a password")),
    language: z
      .string()
      // "pt-BR" is Portuguese.
      .transform((text) => text.trim().toLowerCase().split(/[-_]/)[0])
      .pipe(z.enum(languages)),
    timeZone: z.string().trim().refine(isTimeZone, "must be a zone like Europe/Lisbon").optional(),
  }),
);

/** The host, if it says who publishes a feed. A bare address or a feed service does not. */
function publisherHost(url: string): string | null {
  const host = new URL(url).hostname.replace(/^www\./, "");
  const shared = /(^|\.)(feedburner\.com|google\.com|rss\.app)$/.test(host);
  return shared || isIP(host) || !host.includes(".") ? null : host;
}

/** Feeds are one publisher's when they share a name or a host. A repeated address counts once. */
export function withPublishers(listed: readonly ListedSource[]): Source[] {
  const sources = new Map<string, Source>();
  const publishers = new Map<string | null, string>();
  for (const source of listed) {
    const name = foldText(source.name);
    const host = publisherHost(source.url);
    const publisher = publishers.get(name) ?? publishers.get(host) ?? name;
    publishers.set(name, publisher);
    if (host) publishers.set(host, publisher);
    if (!sources.has(source.url)) sources.set(source.url, { ...source, publisher });
  }
  return [...sources.values()];
}

/** Reads a sources file. The error names every entry that is wrong. */
export function parseSources(json: string): Source[] {
  const result = sourceListSchema.safeParse(JSON.parse(json.trim()));
  if (result.success) return withPublishers(result.data);
  const problems = result.error.issues.map(({ path: [index, field = "entry"], message }) =>
    index === undefined
      ? "it must be a list of {name, url, language}"
      : `source ${Number(index) + 1}, ${String(field)}: ${message}`,
  );
  throw new Error(problems.join("; "));
}
