import type { RumorStage } from "@football/domain/rumor-stages";
import { chanceOf, likeliest, type Scorer, weigh } from "./choices";
import { isPredicate, type Scene } from "./context";
import { assertedSettlement, assertsDenial, type Claim } from "./facts";
import { stageOptions } from "./questions";
import { hasCue } from "./tokens";

/** How likely a stage must be before we print it. Chosen by cross-validation. */
const floors = { open: 0.05, looksSettled: 0.5, settled: 0.8, official: 0.5, denied: 0.3 };

/** Advice and memories report nothing. */
export function isMereTalk({ tokens }: Scene): boolean {
  const predicates = tokens.filter(isPredicate);
  return (
    predicates.length > 0 &&
    predicates.every(({ mood }) => mood === "opined" || mood === "recalled")
  );
}

/** The model proposes a stage, but only an asserted fact lets it be agreed, official or denied. */
export function readStage(scene: Scene, claim: Claim, scoreOf: Scorer): RumorStage | null {
  const beliefs = weigh(stageOptions(scene), scoreOf);
  const chanceAs = (...stages: RumorStage[]): number =>
    chanceOf(beliefs, (answer) => answer !== null && stages.includes(answer));
  const settlement = chanceAs("agreed", "official") >= floors.settled && assertedSettlement(claim);
  if (settlement)
    return settlement === "official" && chanceAs("official") >= floors.official
      ? "official"
      : "agreed";
  if (isMereTalk(scene)) return null;
  // It reads like a deal but asserts none: at most it is being worked on.
  if (chanceAs("agreed", "official") >= floors.looksSettled)
    return scene.tokens.some((token) => hasCue(token, "close", "talks")) ? "talks" : null;
  const mayBeDenied = chanceAs("denied") >= floors.denied && assertsDenial(claim);
  const isOffered = scene.tokens.some(
    (token) => hasCue(token, "bid", "rejects") && ["fact", "failed"].includes(token.mood ?? ""),
  );
  const allowed = { interest: true, talks: true, bid: isOffered, denied: mayBeDenied };
  return likeliest(
    beliefs.filter(
      ({ answer }) => answer && answer !== "agreed" && answer !== "official" && allowed[answer],
    ),
    floors.open,
  );
}
