import { SECOND } from "@football/domain/time";

/** Counted after decompression. */
export const MAX_FEED_BYTES = 5 * 1024 * 1024;
export const MAX_FEED_DEPTH = 100;
/** Later entries are ignored; publishers list the newest first. */
export const MAX_FEED_ENTRIES = 1000;
export const MAX_REDIRECTS = 5;
/** Being fetched, parsed or stored. The others wait their turn. */
export const FEEDS_AT_ONCE = 16;
/** For the whole exchange, with its redirects and body. */
export const FETCH_TIMEOUT = 20 * SECOND;

export const MAX_URL_LENGTH = 2000;
export const MAX_TITLE_LENGTH = 300;
/** Enough to tag and summarise an article, and never its full text. */
export const MAX_LEAD_LENGTH = 600;
export const MAX_CATEGORIES = 20;
export const MAX_CATEGORY_LENGTH = 60;
/** Of one field's markup, which is read only for a lead and a picture. */
export const MAX_MARKUP_LENGTH = 20_000;
