import { MAX_URL_LENGTH } from "./limits";

const trackingPrefixes = ["utm_", "mtm_", "pk_", "at_", "ns_", "mc_", "_hs", "wt."];
const trackingNames = new Set(
  `cmp cmpid dclid fbclid gbraid gclid icid igshid intcmp ito mkt_tok msclkid ncid ocid ref_src smid
  ssm twclid wbraid xtor yclid _ga _gl`.split(/\s+/),
);
/** These can also select the page, so they go only when their value names a feed. */
const referrerNames = new Set(["from", "origin", "ref", "referrer", "source", "src"]);

/** Null for anything but a plain http(s) address. */
export function webUrl(text: string, base?: string): URL | null {
  const url = text.trim() === "" ? null : URL.parse(text.trim(), base);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) return null;
  return url.href.length > MAX_URL_LENGTH ? null : url;
}

function isTracking(parameter: string): boolean {
  // A feed that escapes its links twice leaves "amp;" before each name.
  const [name = "", value = ""] = parameter.toLowerCase().replace(/^amp;/, "").split("=");
  return (
    trackingNames.has(name) ||
    trackingPrefixes.some((prefix) => name.startsWith(prefix)) ||
    (referrerNames.has(name) && /^(rss|feed|atom)/.test(value))
  );
}

/** The address that identifies an article. What is kept stays byte for byte as it was written. */
export function articleUrl(text: string, base?: string): string | null {
  const url = webUrl(text, base);
  if (!url) return null;
  url.search = url.search
    .slice(1)
    .split("&")
    .filter((parameter) => parameter !== "" && !isTracking(parameter))
    .join("&");
  // Publishers put tracking in the fragment too. Only "#!" and "#/" name a different page.
  if (!/^#[!/]/.test(url.hash)) url.hash = "";
  return url.href;
}

export function withoutScheme(address: string): string {
  return address.replace(/^https?:/, "");
}

/** An address under https and under http. Any other text stands alone. */
export function underBothSchemes(address: string): string[] {
  const rest = withoutScheme(address);
  return rest === address ? [address] : [`https:${rest}`, `http:${rest}`];
}

/** A day or month such as 20260822, a season such as 202526, or a round sum from a headline. */
const notAnId = /^\D*((19|20)\d{4}(\d\d)?|[0-3]\d[01]\d20\d\d)$|000$/;

/** The publisher's number for an article, which stays in its address when the words there change. */
export function idInAddress(address: string): string | null {
  const { pathname, search } = new URL(address);
  const ids = (pathname + search)
    .split(/[^a-z\d]+/i)
    .filter(
      (part) => /^[a-z]{0,3}\d{6,}$|^(?=.*\d)[a-f\d]{12,}$/i.test(part) && !notAnId.test(part),
    );
  // Some addresses number the section or the hour as well, so only all the numbers together tell.
  return ids.length > 0 ? ids.join(" ") : null;
}
