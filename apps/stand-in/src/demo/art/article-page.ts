import { escapeXml } from "../../wire/feed-format";
import type { Article } from "../news/newsroom";
import { pictureName } from "./pictures";

const STYLE = `
  :root { color-scheme: light dark }
  body { max-width: 40rem; margin: 0 auto; padding: 1.25rem; font: 1.125rem/1.6 Georgia, serif }
  header { padding-bottom: .75rem; border-bottom: 3px double; font-size: 1.5rem; font-weight: 700; text-align: center }
  h1 { font-size: 1.75rem; line-height: 1.2 }
  img { width: 100%; height: auto }
  time, footer { font: .875rem/1.4 system-ui, sans-serif; opacity: .8 }
  footer { padding-top: 1rem; border-top: 1px solid }`;

/** The publisher's own page, where "Read at source" leads. */
export function articlePage({ publisher, title, summary, publishedAt, picture }: Article): string {
  const { language, notice } = publisher.phrasebook;
  const date = new Date(publishedAt).toLocaleDateString(language, {
    dateStyle: "long",
    timeZone: "UTC",
  });
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeXml(title)}</title>
<style>${STYLE}</style>
<header>${escapeXml(publisher.name)}</header>
<main>
  <h1>${escapeXml(title)}</h1>
  <p><time>${date}</time></p>
  <img src="../pictures/${pictureName(picture)}.svg" alt="" width="640" height="400">
  <p>${escapeXml(summary)}</p>
</main>
<footer>${escapeXml(notice)}</footer>
</html>`;
}
