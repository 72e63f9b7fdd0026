import type { RumorStage } from "@football/domain/rumor-stages";
import { DAY } from "@football/domain/time";
import type { Saga } from "./saga";

const HALF_LIFE = 2 * DAY;

const stageWeights: Record<RumorStage, number> = {
  interest: 1,
  talks: 1.5,
  bid: 1.75,
  agreed: 2,
  official: 1.5,
  denied: 0.5,
};

/**
 * Each publisher counts once, by its latest report, which fades by half every two days. All rumors
 * fade alike, so this is the logarithm of their heat at a fixed time, and the order needs no clock.
 */
export function heatOf({ reports, stage, lastReportedAt }: Saga): number {
  const latest = new Map(reports.map(({ publisher, publishedAt }) => [publisher, publishedAt]));
  const voices = [...latest.values()].reduce(
    (sum, time) => sum + 2 ** ((time - lastReportedAt) / HALF_LIFE),
    0,
  );
  return Math.log2(voices * stageWeights[stage]) + lastReportedAt / HALF_LIFE;
}
