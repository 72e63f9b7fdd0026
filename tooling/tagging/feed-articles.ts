import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { languages } from "@football/domain/languages";
import { decodeFeed } from "@football/server/press/news/feeds/fetch-feed";
import { parseFeed } from "@football/server/press/news/feeds/parse-feed";
import type { ArticleRow } from "./material";

const ID_LENGTH = 10;

/**
 * The items of recorded feeds named `<language>-<publisher>.xml`. They hold the general news that
 * the article files lack, without which politics and pop music pass for football.
 */
export function readFeedArticles(folder: string): ArticleRow[] {
  return readdirSync(folder).flatMap((feed) => {
    const lang = languages.find((language) => feed.startsWith(`${language}-`));
    if (!lang) return [];
    // A recording has lost the header that named its encoding.
    const contentType = feed.includes("latin1") ? "text/xml; charset=iso-8859-1" : null;
    const xml = decodeFeed(readFileSync(join(folder, feed)), contentType);
    return parseFeed(xml, "https://feed.invalid/", { language: lang, timeZone: "UTC" }).map(
      ({ url, title, lead }) => {
        const hash = createHash("sha256").update(url).digest("hex");
        return { id: `${lang}-${hash.slice(0, ID_LENGTH)}`, lang, title, text: lead, feed };
      },
    );
  });
}
