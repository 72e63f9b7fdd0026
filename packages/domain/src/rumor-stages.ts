/** The road of a move, in order. */
export const progressStages = ["interest", "talks", "bid", "agreed", "official"] as const;
export type ProgressStage = (typeof progressStages)[number];

/** How far along the road a stage is, or -1 before the first. */
export function progressRank(stage: ProgressStage | null): number {
  return stage ? progressStages.indexOf(stage) : -1;
}

export const rumorStages = [...progressStages, "denied"] as const;
export type RumorStage = (typeof rumorStages)[number];

export const rumorSorts = ["hottest", "latest", "fee"] as const;
export type RumorSort = (typeof rumorSorts)[number];
