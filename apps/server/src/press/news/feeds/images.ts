import type { FeedElement, FeedEntry } from "./entries";
import { webUrl } from "./links";

/** Wide enough for the lead card on a dense screen; more only costs the reader data. */
const IDEAL_WIDTH = 1200;

/** The width to assume where a feed gives none. */
const usualWidths = new Map([
  ["media:content", 800],
  ["enclosure", 700],
  ["link", 700],
  ["image", 600],
  ["url", 600],
  ["itunes:image", 600],
  ["media:thumbnail", 200],
]);

function imageAddress({ name, attributes, content }: FeedElement): string {
  const { url, href, rel, type, medium } = attributes;
  if (name === "link" && rel !== "enclosure") return "";
  const address = url ?? href ?? (/^\s*https?:\S+\s*$/.test(content) ? content : "");
  const kind = medium ?? type;
  if (kind) return kind.startsWith("image") ? address : "";
  return /\.(mp[34]|m4[av]|m3u8|mov|webm|pdf)\b/i.test(address) ? "" : address;
}

/** The entry's attached picture nearest the ideal width, or else the first in its text. */
export function chooseImage({ elements, base }: FeedEntry, inText: string[]): string | null {
  const attached = elements
    .filter(({ name }) => usualWidths.has(name))
    .map((element) => {
      const width = Number(element.attributes.width) || usualWidths.get(element.name) || 0;
      return { address: imageAddress(element), misfit: Math.abs(Math.log(width / IDEAL_WIDTH)) };
    })
    .toSorted((a, b) => a.misfit - b.misfit);

  for (const address of [...attached.map((image) => image.address), ...inText]) {
    const url = webUrl(address, base);
    if (url) return url.href;
  }
  return null;
}
