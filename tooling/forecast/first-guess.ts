import type { Tuning } from "@football/server/football/forecast/ratings";

/** Tuning starts from round figures, since the shipped weights have seen the held-out seasons. */
export const firstGuess: Tuning = {
  qualityVariance: 0.04,
  qualityDrift: 1e-5,
  seasonVariance: 0.003,
  topGain: 0.15,
  promotedGap: 0.2,
  promotedVariance: 0.01,
  formVariance: 0.007,
  formDays: 100,
  finishingVariance: 0.002,
  finishingDays: 1500,
  opennessVariance: 0.004,
  opennessDays: 2000,
  homeAdvantage: 0.14,
  homeAdvantageVariance: 0.0003,
  competitionDrift: 1e-6,
  outcomeWeight: 0.1,
  information: 1.5,
  goalWeightWithShots: 0.8,
  offTargetWorth: 0.3,
  shotStretch: 1.5,
  leadAllowance: 0.05,
  shotWeight: 2,
  shotInformation: 1.5,
  drawBoost: 0.1,
};
