import { type PickedGoals, scoreOfPick } from "@football/domain/points";
import { scoreText } from "@football/domain/score-text";

export function pickText(pick: PickedGoals): string {
  return scoreText(scoreOfPick(pick));
}
