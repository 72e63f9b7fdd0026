import type { Club } from "../clubs/club";
import { cyclic, found, sortedBy } from "../lookup";
import { injuriesAt } from "../people/injuries";
import { type Footballer, type Role, ROLES } from "../people/people";
import type { Fixture } from "../schedule/fixture";
import type { Universe } from "../universe";

/** Roles from the goalkeeper, each row from the team's left. */
const FORMATIONS: Record<string, Role[]> = {
  "4-3-3": ["GK", "LB", "CB", "CB", "RB", "CM", "CM", "AM", "LW", "ST", "RW"],
  "4-2-3-1": ["GK", "LB", "CB", "CB", "RB", "CM", "CM", "LW", "AM", "RW", "ST"],
  "4-4-2": ["GK", "LB", "CB", "CB", "RB", "LW", "CM", "CM", "RW", "ST", "ST"],
  "3-5-2": ["GK", "CB", "CB", "CB", "LB", "CM", "AM", "CM", "RB", "ST", "ST"],
  "3-4-2-1": ["GK", "CB", "CB", "CB", "LB", "CM", "CM", "RB", "LW", "AM", "ST"],
};
const FASHION = ["4-3-3", "4-2-3-1", "4-3-3", "4-2-3-1", "4-4-2", "3-5-2", "4-2-3-1", "3-4-2-1"];
const BENCH_SIZE = 9;
const ROTATION = 3.2;

export interface TeamSheet {
  formation: string;
  starters: Footballer[];
  substitutes: Footballer[];
}

export function pickTeam(universe: Universe, fixture: Fixture, club: Club): TeamSheet {
  const dice = universe.genesis.dice("team sheet", fixture.id, club.id);
  const formation = dice.chance(0.85) ? cyclic(FASHION, club.id) : dice.pick(FASHION);
  const injured = injuriesAt(universe, club, fixture.kickoff).map(({ player }) => player.id);
  const fit = universe.market
    .squadAt(club, fixture.kickoff)
    .filter(({ id }) => !injured.includes(id));
  const waiting = new Set(
    sortedBy(fit, ({ quality }) => dice.between(-ROTATION, ROTATION) - quality),
  );

  function take(suits: (player: Footballer) => boolean): Footballer | undefined {
    const player = [...waiting].find(suits);
    if (player) waiting.delete(player);
    return player;
  }

  const roles = found(FORMATIONS[formation]);
  const specialists = roles.map((role) => take((player) => player.role === role));
  const starters = roles.map(
    (role, index) =>
      specialists[index] ??
      take(({ position }) => position === ROLES[role]) ??
      found(take((player) => player.role !== "GK")),
  );
  const keeper = found(take(({ role }) => role === "GK"));
  const outfield = [...waiting].filter(({ role }) => role !== "GK").slice(0, BENCH_SIZE - 1);
  return { formation, starters, substitutes: [keeper, ...outfield] };
}
