import { HOUR, MINUTE, SECOND } from "@football/domain/time";

/** How long a reply is used before it is asked for again. */
export const freshness = {
  /** A match in play. */
  live: 15 * SECOND,
  /** Feeds, picks and rankings. */
  recent: MINUTE,
  /** Fixtures, tables and matches at rest. */
  calm: 5 * MINUTE,
  /** Competitions, teams and players. */
  catalog: HOUR,
} as const;
