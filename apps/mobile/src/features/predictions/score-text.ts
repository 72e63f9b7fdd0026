import type { Score } from "@football/domain/api/matches";
import { scoreOfPick } from "@football/domain/points";
import type { DraftPick } from "../../store/drafts";

export function scoreText({ home, away }: Score): string {
  return `${home}–${away}`;
}

export function pickText(pick: DraftPick): string {
  return scoreText(scoreOfPick(pick));
}

export function isSamePick(one: DraftPick, other: DraftPick | undefined): boolean {
  return one.homeGoals === other?.homeGoals && one.awayGoals === other.awayGoals;
}
