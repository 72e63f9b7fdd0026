import {
  type ProgressStage,
  progressRank,
  progressStages,
  type RumorStage,
} from "@football/domain/rumor-stages";
import { HOUR } from "@football/domain/time";
import { countPublishers, type Report } from "../move";

const ENOUGH_PUBLISHERS = 2;
/** A report this much later could have known of a claim, and not merely crossed with it. */
const TIME_TO_CATCH_UP = 6 * HOUR;

/** Where a move stands on good evidence, and since when. */
export interface Milestone<Stage = RumorStage> {
  stage: Stage;
  at: number;
}

export interface Progress {
  stage: RumorStage;
  corroborated: boolean;
  /** The publisher on whose word alone the stage stands. */
  claimedBy: string | null;
  /** The furthest corroborated stage, or the denial of a move that had been reported. */
  milestone: Milestone | null;
  /** The stages that some report gave, in order. */
  reported: ProgressStage[];
}

type Claim = Report & { stage: ProgressStage };

function isClaim(report: Report): report is Claim {
  return report.stage !== "denied";
}

/** The furthest stage that two publishers assert or have gone beyond, dated by the second of them. */
function corroborationOf(claims: readonly Claim[]): Milestone<ProgressStage> | null {
  for (const stage of progressStages.toReversed()) {
    const backing = claims.filter((claim) => progressRank(claim.stage) >= progressRank(stage));
    const second = backing.find(({ publisher }) => publisher !== backing[0]?.publisher);
    if (second) return { stage, at: second.publishedAt };
  }
  return null;
}

/** A lone claim of a deal falls when its own publisher, or two others, later report less. */
function isOutweighed(claim: Claim, claims: readonly Claim[]): boolean {
  if (progressRank(claim.stage) < progressRank("agreed")) return false;
  const lesser = claims.filter(
    ({ stage, publishedAt, inPassing }) =>
      !inPassing &&
      publishedAt - claim.publishedAt >= TIME_TO_CATCH_UP &&
      progressRank(stage) < progressRank(claim.stage),
  );
  return (
    countPublishers(lesser) >= ENOUGH_PUBLISHERS ||
    lesser.some(({ publisher }) => publisher === claim.publisher)
  );
}

/** The denials that stand, and the claims made since the last collapse. */
function sinceLastCollapse(reports: readonly Report[]): { denials: Report[]; claims: Claim[] } {
  let denials: Report[] = [];
  let claims: Claim[] = [];
  let isSigned = false;
  let isOff = false;
  for (const report of reports) {
    if (isClaim(report)) {
      claims.push(report);
      if (isOff && countPublishers(claims) >= ENOUGH_PUBLISHERS) [isOff, denials] = [false, []];
      if (report.stage === "official") isSigned ||= corroborationOf(claims)?.stage === "official";
      continue;
    }
    denials.push(report);
    // One denial does not undo a signing that several publishers have reported.
    if (isSigned && countPublishers(denials) < ENOUGH_PUBLISHERS) continue;
    [isOff, isSigned, claims] = [true, false, []];
  }
  return { denials: isOff ? denials : [], claims };
}

/** Where a move stands after its reports, which come oldest first. */
export function progressOf(reports: readonly Report[]): Progress {
  const reported = progressStages.filter((stage) => reports.some((each) => each.stage === stage));
  const { denials, claims } = sinceLastCollapse(reports);
  const [denial] = denials;
  if (denial) {
    const corroborated = countPublishers(denials) >= ENOUGH_PUBLISHERS;
    return {
      stage: "denied",
      corroborated,
      claimedBy: corroborated ? null : denial.sourceName,
      milestone: reported.length > 0 ? { stage: "denied", at: denial.publishedAt } : null,
      reported,
    };
  }
  const milestone = corroborationOf(claims);
  const floor = progressRank(milestone?.stage ?? null);
  const [furthest] = claims
    .filter((claim) => progressRank(claim.stage) > floor && !isOutweighed(claim, claims))
    .sort((one, other) => progressRank(other.stage) - progressRank(one.stage));
  return {
    stage: furthest?.stage ?? milestone?.stage ?? "interest",
    corroborated: !furthest,
    claimedBy: furthest?.sourceName ?? null,
    milestone,
    reported,
  };
}
