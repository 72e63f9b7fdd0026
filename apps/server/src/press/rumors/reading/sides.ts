import { chanceOf, likeliest, type Scorer, weigh } from "./choices";
import type { Scene } from "./context";
import { type Direction, directionOptions } from "./direction";
import { listedSuitors } from "./suitors";
import type { Party } from "./tokens";

/** How likely a club must be before we print it. Chosen by cross-validation. */
const floors = { to: 0.3, from: 0.9, anyClub: 0.5, unknownClub: 0.75 };
/** A club more likely than this to be on the other side of the deal is left out. */
const MAX_REVERSAL_RISK = 0.09;

export interface Sides extends Direction {
  /** How likely the buyer is. */
  certainty: number;
  otherSuitors: Party[];
  /** Some club buys or sells, even if its side is too uncertain to print. */
  involved: boolean;
}

/** Who sells and who buys, where that is clear. */
export function readSides(scene: Scene, scoreOf: Scorer): Sides {
  const beliefs = weigh(directionOptions(scene), scoreOf);
  const chanceAs = (side: keyof Direction, club: Party | null): number =>
    chanceOf(beliefs, (answer) => answer[side] === club);
  const likeliestAs = (role: keyof Direction, opposite: keyof Direction): Party | null => {
    const club = likeliest(
      beliefs.map(({ answer, probability }) => ({ answer: answer[role], probability })),
      floors[role],
    );
    if (!club || chanceAs(opposite, club) > MAX_REVERSAL_RISK) return null;
    // A name that no list knows is as often a coach's as a club's.
    return club.kind === "name" && chanceAs(role, club) < floors.unknownClub ? null : club;
  };
  const to = likeliestAs("to", "from");
  return {
    from: likeliestAs("from", "to"),
    to,
    certainty: to ? chanceAs("to", to) : 0,
    otherSuitors: listedSuitors({ ...scene, to }).filter(
      (club) => chanceAs("from", club) <= MAX_REVERSAL_RISK,
    ),
    involved: chanceOf(beliefs, ({ from, to: buyer }) => !!(from ?? buyer)) >= floors.anyClub,
  };
}
