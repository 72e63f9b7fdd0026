import { type ProgressStage, progressRank, type RumorStage } from "@football/domain/rumor-stages";
import { DAY } from "@football/domain/time";
import type { Report } from "./move";

/** This long after a denial, any report is a fresh start rather than an echo of the old story. */
const ECHO_PERIOD = 7 * DAY;

export interface Progress {
  stage: RumorStage;
  /** The furthest stage reported, whether or not it was denied since. */
  reached: ProgressStage | null;
}

/** Where a move stands after its reports, which come oldest first. */
export function progressOf(reports: readonly Report[]): Progress {
  let reached: ProgressStage | null = null;
  let deniedAt: number | null = null;
  const announcers = new Set<string>();

  for (const { stage, publisher, publishedAt } of reports) {
    if (stage === "denied") {
      // One denial does not undo a signing that several publishers have reported.
      if (announcers.size < 2) deniedAt = publishedAt;
      continue;
    }
    if (stage === "official") announcers.add(publisher);
    const goesFurther = progressRank(stage) > progressRank(reached);
    const startsAfresh = deniedAt !== null && publishedAt - deniedAt >= ECHO_PERIOD;
    if (goesFurther || startsAfresh) reached = stage;
    if (
      stage === reached &&
      (goesFurther || startsAfresh || progressRank(stage) >= progressRank("agreed"))
    ) {
      deniedAt = null;
    }
  }
  return { stage: deniedAt === null && reached ? reached : "denied", reached };
}
