import { alertKey } from "./alert-choice";
import type { Alert } from "./api/alerts";
import { SECOND } from "./time";

/** In seconds. All are well within the five minutes for which the server gives an alert. */
export const spoilerDelays = [0, 30, 60, 120] as const;
export type SpoilerDelay = (typeof spoilerDelays)[number];

export interface Release {
  due: Alert[];
  /** Until the first of the others is due; null if none is held. */
  wait: number | null;
}

/**
 * Holds the chosen alerts back for a fan who watches a stream. What is taken back during its wait
 * is never announced, and needs no correction.
 */
export function releaseAlerts(chosen: Alert[], delay: SpoilerDelay, now: number): Release {
  if (delay === 0) return { due: chosen, wait: null };
  const keys = new Set(chosen.map(alertKey));
  const undone = new Set(
    chosen.flatMap((alert) => {
      const corrected = alertKey({ ...alert, eventId: alert.correctedEventId ?? "" });
      return keys.has(corrected) ? [corrected, alertKey(alert)] : [];
    }),
  );
  const waitFor = ({ type, detectedAt }: Alert): number =>
    type === "lineups" ? 0 : Date.parse(detectedAt) + delay * SECOND - now;
  const standing = chosen.filter((alert) => !undone.has(alertKey(alert)));
  const waits = standing.map(waitFor).filter((wait) => wait > 0);
  return {
    due: standing.filter((alert) => waitFor(alert) <= 0),
    wait: waits.length > 0 ? Math.min(...waits) : null,
  };
}
