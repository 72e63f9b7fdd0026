import type { Filing } from "./filing";
import type { Beat, Meeting } from "./types";

/** What is known of an article apart from its words. */
export interface Circumstances {
  filing: Filing | undefined;
  beat: Beat | undefined;
  meeting: Meeting | undefined;
  /** Whether the headline gives a score. */
  hasScore: boolean;
}

// In log-odds. They are set by hand, since the training labels partly come from these same signs.
const byFiling: Record<Filing, number> = {
  football: 2.5,
  women: 1,
  offPitch: -4,
  otherSport: -Infinity,
};
const byBeat: Record<Beat, number> = { football: 1, sport: -0.5, general: -3 };
const MATCH_SCHEDULED = 2;
/** Mild, since we list neither friendlies nor domestic cups. */
const SCORE_OF_NO_MATCH = -1;

/** How much likelier the circumstances make football than the words alone do. */
export function footballOddsFrom({ filing, beat, meeting, hasScore }: Circumstances): number {
  return (
    (filing ? byFiling[filing] : 0) +
    (beat ? byBeat[beat] : 0) +
    (meeting === "scheduled" ? MATCH_SCHEDULED : 0) +
    (meeting === "unscheduled" && hasScore ? SCORE_OF_NO_MATCH : 0)
  );
}
