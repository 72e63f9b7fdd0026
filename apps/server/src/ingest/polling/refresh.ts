import type { Topic } from "../../platform/database/changes";

export type Subjects = [string, ...string[]];

/** One kind of request, made again and again for each of its subjects. */
export interface Refresh {
  kind: string;
  /** How long an answer stays good. */
  period: number;
  /**
   * `essential`: while it fails, health says that the provider is unavailable.
   * `backfill`: it waits while the quota is needed for live scores.
   */
  priority: "essential" | "normal" | "backfill";
  /** One by default. */
  perRequest?: number;
  /** The most wanted first. */
  subjects: () => Promise<string[]>;
  /** Gives the topics that it changed and has not announced. */
  run: (subjects: Subjects) => Promise<Topic[] | void>;
}
