import type { RumorStage } from "@football/domain/rumor-stages";
import { DAY } from "@football/domain/time";
import type { Saga } from "./saga";

const HALF_LIFE = 3 * DAY;
/** What only one publisher has told of counts for this much. */
const LONE_VOICE = 0.5;

const stageWeights: Record<RumorStage, number> = {
  interest: 1,
  talks: 1.5,
  bid: 1.75,
  agreed: 2,
  official: 1.5,
  denied: 0.5,
};

/** One publisher's word for a deal weighs no more than what others bear out. */
function weightOf({ stage, corroborated, milestone, overtaken }: Saga): number {
  if (overtaken) return stageWeights.denied * LONE_VOICE;
  const isLoneDeal = !corroborated && (stage === "agreed" || stage === "official");
  const weight = stageWeights[isLoneDeal ? (milestone?.stage ?? "interest") : stage];
  return milestone ? weight : weight * LONE_VOICE;
}

/** The heat just after the last report. Each publisher counts once, by its latest report. */
export function peakHeatOf(saga: Saga): number {
  const { reports, lastReportedAt } = saga;
  const latest = new Map(reports.map(({ publisher, publishedAt }) => [publisher, publishedAt]));
  const voices = [...latest.values()].reduce(
    (sum, time) => sum + 2 ** ((time - lastReportedAt) / HALF_LIFE),
    0,
  );
  return voices * weightOf(saga);
}

/** All rumors cool alike, so the logarithm of their heat at one fixed time orders them at any time. */
export function heatOf(saga: Saga): number {
  return Math.log2(peakHeatOf(saga)) + saga.lastReportedAt / HALF_LIFE;
}
