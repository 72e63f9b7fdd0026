import { type MatchEvent, otherSide, type Side, SIDES } from "../../world/model";
import type { Dice } from "../dice";
import { range, sortedBy } from "../lookup";
import type { Footballer, Role } from "../people/people";
import type { Fixture } from "../schedule/fixture";
import type { Universe } from "../universe";
import { clockAt, momentOf, type Outcome, playOut } from "./outcome";
import { pickTeam, type TeamSheet } from "./team-sheet";

export interface Incident extends MatchEvent {
  at: number;
  player: Footballer;
  assist?: Footballer;
}

/** Everything that happens in a match, to be revealed as its clock runs. */
export interface MatchStory {
  outcome: Outcome;
  sheets: Record<Side, TeamSheet>;
  incidents: Incident[];
}

type Weights = Record<Role, number>;
const SCORING: Weights = { GK: 0, LB: 1, CB: 1.5, RB: 1, CM: 3, AM: 7, LW: 9, RW: 9, ST: 18 };
const CREATING: Weights = { GK: 0.1, LB: 4, CB: 1, RB: 4, CM: 5, AM: 10, LW: 8, RW: 8, ST: 4 };
const FOULING: Weights = { GK: 0, LB: 5, CB: 7, RB: 5, CM: 8, AM: 3, LW: 2, RW: 2, ST: 3 };
const TIRING: Weights = { GK: 0, LB: 2, CB: 1, RB: 2, CM: 4, AM: 6, LW: 7, RW: 7, ST: 6 };
const OFFENCES = ["Foul", "Foul", "Foul", "Tripping", "Holding", "Argument", "Time wasting"];

type Happening = Pick<Incident, "type" | "detail" | "player" | "assist" | "comments">;

/** Tracks who is on the pitch, so that nobody scores after leaving it. */
class Pitch {
  private readonly playing: Record<Side, Set<Footballer>>;
  private readonly booked = new Set<Footballer>();
  private readonly used = new Set<Footballer>();

  constructor(
    private readonly sheets: Record<Side, TeamSheet>,
    private readonly dice: Dice,
  ) {
    this.playing = { home: new Set(sheets.home.starters), away: new Set(sheets.away.starters) };
  }

  goal(side: Side): Happening {
    if (this.dice.chance(0.03)) {
      return { type: "Goal", detail: "Own Goal", player: this.choose(otherSide(side), FOULING) };
    }
    const player = this.choose(side, SCORING);
    if (this.dice.chance(0.09)) return { type: "Goal", detail: "Penalty", player };
    const provider = this.choose(side, CREATING, (other) => other !== player);
    const assist = this.dice.chance(0.78) ? provider : undefined;
    return { type: "Goal", detail: "Normal Goal", player, assist };
  }

  booking(side: Side): Happening {
    const player = this.choose(side, FOULING, (other) => !this.booked.has(other));
    this.booked.add(player);
    return { type: "Card", detail: "Yellow Card", player, comments: this.dice.pick(OFFENCES) };
  }

  dismissal(side: Side): Happening {
    const player = this.choose(side, FOULING, (other) => !this.booked.has(other));
    this.playing[side].delete(player);
    return { type: "Card", detail: "Red Card", player, comments: "Serious foul" };
  }

  disallowedGoal(side: Side): Happening {
    return { type: "Var", detail: "Goal Disallowed - offside", player: this.choose(side, SCORING) };
  }

  missedPenalty(side: Side): Happening {
    return { type: "Goal", detail: "Missed Penalty", player: this.choose(side, SCORING) };
  }

  substitution(side: Side): Happening {
    const { substitutes } = this.sheets[side];
    const player = this.choose(side, TIRING, (other) => !this.used.has(other));
    const bench = substitutes.filter((other) => other.role !== "GK" && !this.used.has(other));
    const assist =
      bench.find(({ role }) => role === player.role) ??
      bench.find(({ position }) => position === player.position) ??
      this.dice.pick(bench);
    this.playing[side].delete(player);
    this.playing[side].add(assist);
    this.used.add(assist);
    const count = substitutes.filter((other) => this.used.has(other)).length;
    return { type: "subst", detail: `Substitution ${count}`, player, assist };
  }

  private choose(
    side: Side,
    weights: Weights,
    allowed?: (player: Footballer) => boolean,
  ): Footballer {
    const candidates = [...this.playing[side]].filter((player) => allowed?.(player) ?? true);
    return this.dice.weighted(candidates, ({ role }) => weights[role]);
  }
}

export function tellMatch(universe: Universe, fixture: Fixture): MatchStory {
  const dice = universe.genesis.dice("incidents", fixture.id);
  const outcome = playOut(universe.genesis, fixture);
  const sheets = {
    home: pickTeam(universe, fixture, fixture.home),
    away: pickTeam(universe, fixture, fixture.away),
  };

  const plan = SIDES.flatMap((side) => {
    const times = (kind: keyof Pitch, count: number, earliest: number): Planned[] =>
      range(count).map(() => ({ kind, side, at: momentOf(outcome, dice.between(earliest, 0.97)) }));
    return [
      ...times("booking", Math.min(dice.poisson(2.2), 5), 0.05),
      ...times("dismissal", Number(dice.chance(0.06)), 0.35),
      ...times("disallowedGoal", Number(dice.chance(0.12)), 0.05),
      ...times("missedPenalty", Number(dice.chance(0.03)), 0.1),
      // Changes are made in three stoppages, the first two of which may bring on a pair.
      ...times("substitution", 3, 0.6).flatMap((change, index) =>
        index < 2 && dice.chance(0.6) ? [change, change] : [change],
      ),
    ];
  });
  plan.push(...outcome.goals.map((goal): Planned => ({ kind: "goal", ...goal })));

  const pitch = new Pitch(sheets, dice);
  const incidents = sortedBy(plan, ({ at }) => at).map(({ kind, side, at }) => ({
    side,
    at,
    ...clockAt(outcome, at),
    ...pitch[kind](side),
  }));
  return { outcome, sheets, incidents };
}

interface Planned {
  kind: keyof Pitch;
  side: Side;
  at: number;
}

export const isGoal = ({ type, detail }: Incident): boolean =>
  type === "Goal" && detail !== "Missed Penalty";
