import { HOUR, MINUTE, SECOND } from "@football/domain/time";

/** The usual paces: how long a reply in view is used before it is asked for again. */
export const freshness = {
  /** A match in play. */
  live: 15 * SECOND,
  /** Picks, tables and rankings. */
  recent: MINUTE,
  /** Fixtures and matches at rest. */
  calm: 5 * MINUTE,
  /** What hardly changes, and so is not asked for again on a return to its screen. */
  catalog: HOUR,
} as const;
