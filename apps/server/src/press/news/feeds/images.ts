import { namesPrivateAddress } from "../../../platform/addresses";
import type { FeedElement, FeedEntry } from "./entries";
import { webUrl } from "./links";
import type { Picture } from "./markup";

/** Wide enough for the lead card on a dense screen; more only costs the reader data. */
const IDEAL_WIDTH = 1200;
/** Anything narrower is a smear even on a small card. */
const MIN_WIDTH = 100;
/** Assumed for a picture in the text, which is less surely the article's own than an attached one. */
const WIDTH_IN_TEXT = 300;

/** The width to assume where a feed gives none. */
const usualWidths = new Map([
  ["media:content", 800],
  ["enclosure", 700],
  ["link", 700],
  ["image", 600],
  ["url", 600],
  ["itunes:image", 600],
  ["media:thumbnail", 400],
]);

const writerWords =
  /(^|[/._:-])(gr)?(avatars?|authors?|autor(es)?|auteurs?|bylines?|creator)([/._-]|$)/i;
/** As WordPress, Blogger and resizing services write it: -150x150.jpg, /s72-c/ and ?w=96. */
const widthInAddress = /[-_/](\d{2,4})x\d{2,4}[./]|[/=][sw](\d{2,4})[-/]|[?&](?:w|width)=(\d+)/;

function imageAddress({ name, attributes, content }: FeedElement): string {
  const { url, href, rel, type, medium } = attributes;
  if (name === "link" && rel !== "enclosure") return "";
  const address = url ?? href ?? (/^\s*https?:\S+\s*$/.test(content) ? content : "");
  const kind = medium ?? type;
  if (kind) return kind.startsWith("image") ? address : "";
  return /\.(mp[34]|m4[av]|m3u8|mov|webm|pdf)\b/i.test(address) ? "" : address;
}

/** Leaves out what stands inside an author's element, or is filed under "author". */
function attachedPictures(elements: FeedElement[]): (Picture & { usualWidth: number })[] {
  let inAuthor = false;
  return elements.flatMap((element) => {
    if (element.depth <= 1) inAuthor = writerWords.test(element.name);
    const usualWidth = usualWidths.get(element.name);
    if (!usualWidth || inAuthor || /<media:category[^<>]*>author</.test(element.content)) return [];
    return { address: imageAddress(element), width: Number(element.attributes.width), usualWidth };
  });
}

/** Phones refuse plain http, and nearly every host answers both. */
function secured(url: URL): string {
  if (url.port === "" && !namesPrivateAddress(url)) url.protocol = "https:";
  return url.href;
}

function statedWidth({ address, width }: Picture): number {
  return width || Number(widthInAddress.exec(address)?.slice(1).find(Boolean));
}

/** The entry's picture nearest the ideal width, of those attached and the first in its text. */
export function chooseImage({ elements, base }: FeedEntry, inText: Picture[]): string | null {
  const isPhoto = (picture: Picture): boolean =>
    webUrl(picture.address, base) !== null &&
    !writerWords.test(picture.address) &&
    !(statedWidth(picture) < MIN_WIDTH);
  const first = inText.find(isPhoto);
  const candidates = [
    ...attachedPictures(elements)
      .filter(isPhoto)
      .map((picture) => ({ ...picture, width: statedWidth(picture) || picture.usualWidth })),
    ...(first
      ? [{ ...first, width: Math.min(statedWidth(first) || Infinity, WIDTH_IN_TEXT) }]
      : []),
  ];
  const misfit = ({ width }: Picture): number => Math.abs(Math.log(width / IDEAL_WIDTH));
  const [best] = candidates.toSorted((a, b) => misfit(a) - misfit(b));
  const url = best && webUrl(best.address, base);
  return url ? secured(url) : null;
}
