/** The road of a move, in order. */
export const progressStages = ["interest", "talks", "bid", "agreed", "official"] as const;
export type ProgressStage = (typeof progressStages)[number];

export const rumorStages = [...progressStages, "denied"] as const;
export type RumorStage = (typeof rumorStages)[number];

export const rumorSorts = ["hottest", "latest", "fee"] as const;
export type RumorSort = (typeof rumorSorts)[number];
