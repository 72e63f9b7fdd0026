import type { WireFullFixture } from "../wire/provider-format";
import { gridOf } from "../world/formations";
import {
  type Absence,
  type Match,
  type MatchDetails,
  type MatchEvent,
  otherSide,
  type Participant,
  type PlayerFigures,
  type Score,
  type Side,
  SIDES,
  type TeamStatistics,
} from "../world/model";
import type { ScriptedTeam } from "./scripted-team";

type EventScript = Partial<Omit<MatchEvent, "side" | "type">>;

export interface LineupScript {
  /** Null also leaves out the grid (4-3-3). */
  formation?: string | null;
  /** From the goalkeeper, each row from the team's left (the squad's first eleven). */
  starters?: Participant[];
  grid?: (string | null)[];
  /** (The rest of the squad.) */
  substitutes?: Participant[];
}

const NO_GOALS: Score = { home: 0, away: 0 };

/** A match that a test plays out. `state` and `details` may also be edited directly. */
export class ScriptedMatch {
  readonly details: MatchDetails = { events: [], lineups: {}, statistics: {}, figures: {} };
  readonly absences: Absence[] = [];
  /** Edits the full reply just before it is sent, for oddities that the script cannot say. */
  tamper?: (reply: WireFullFixture) => void;

  constructor(readonly state: Match & Record<Side, ScriptedTeam>) {}

  get id(): number {
    return this.state.id;
  }

  set(changes: Partial<Omit<Match, Side>>): this {
    Object.assign(this.state, changes);
    return this;
  }

  kickOff(): this {
    return this.playTo(1);
  }

  /** Runs the clock to a minute of the first half, the second half or extra time. */
  playTo(minute: number, addedMinute: number | null = null): this {
    const status = minute > 90 ? "ET" : minute > 45 ? "2H" : "1H";
    const goals = this.state.goals ?? NO_GOALS;
    const halftime = this.state.halftime ?? (minute > 45 ? goals : null);
    const fulltime = this.state.fulltime ?? (minute > 90 ? goals : null);
    return this.set({ status, minute, addedMinute, goals, halftime, fulltime });
  }

  halfTime(): this {
    return this.playTo(45).set({ status: "HT", halftime: this.state.goals });
  }

  /** Ends it, after extra time if play reached it. A score given here brings no goal events. */
  finish(goals: Score = this.state.goals ?? NO_GOALS, shootOut?: Score): this {
    const wentLong = this.state.status === "ET";
    return this.set({
      status: shootOut ? "PEN" : wentLong ? "AET" : "FT",
      minute: wentLong ? 120 : 90,
      addedMinute: null,
      goals,
      fulltime: wentLong ? this.state.fulltime : goals,
      penalty: shootOut,
    });
  }

  postpone(): this {
    return this.set({ status: "PST", minute: null });
  }

  cancel(): this {
    return this.set({ status: "CANC", minute: null });
  }

  reschedule(kickoff: number): this {
    return this.set({ status: "NS", minute: null, kickoff });
  }

  /** Lists the away team as the home one. Each keeps its goals, events and lineup. */
  swapSides(): this {
    const { state, details } = this;
    const turned = <Value>({ home, away }: Partial<Record<Side, Value>>): object => ({
      home: away,
      away: home,
    });
    Object.assign(state, turned(state));
    for (const score of ["goals", "halftime", "fulltime", "penalty"] as const) {
      Object.assign(state, { [score]: state[score] && turned(state[score]) });
    }
    for (const sided of [details.lineups, details.statistics, details.figures]) {
      Object.assign(sided, turned<unknown>(sided));
    }
    for (const item of [...details.events, ...this.absences]) item.side = otherSide(item.side);
    return this;
  }

  /** A goal for `side`, by its number 10 unless told. The score rises with it. */
  goal(side: Side, script: EventScript = {}): MatchEvent {
    const scorers = this.state[script.detail === "Own Goal" ? otherSide(side) : side].players;
    const player = scorers[9] ?? scorers[0];
    const event = this.event(side, "Goal", { detail: "Normal Goal", player, ...script });
    this.changeScore(side, 1);
    return event;
  }

  /** Takes a goal out of the events and the score, as a video review does. */
  disallow(goal: MatchEvent): this {
    this.details.events = this.details.events.filter((event) => event !== goal);
    return this.changeScore(goal.side, -1);
  }

  card(side: Side, color: "Yellow" | "Red", script: EventScript = {}): MatchEvent {
    const { players } = this.state[side];
    const player = players[3] ?? players[0];
    return this.event(side, "Card", { detail: `${color} Card`, player, ...script });
  }

  substitute(
    side: Side,
    change: { off: Participant; on: Participant; minute?: number },
  ): MatchEvent {
    const { off: player, on: assist, ...time } = change;
    return this.event(side, "subst", { detail: "Substitution 1", player, assist, ...time });
  }

  /** Lists any event, leaving the score alone. A later minute moves the clock forward. */
  event(side: Side, type: MatchEvent["type"], script: EventScript): MatchEvent {
    const { status, minute: clock } = this.state;
    const minute = script.minute ?? clock ?? 1;
    if (minute > (clock ?? 0) && ["NS", "1H", "HT", "2H", "ET"].includes(status)) {
      this.playTo(minute, script.addedMinute);
    }
    const event = { side, type, minute, detail: null, ...script };
    this.details.events.push(event);
    return event;
  }

  announceLineups(): this {
    for (const side of SIDES) this.announceLineup(side);
    return this;
  }

  announceLineup(side: Side, script: LineupScript = {}): this {
    const { players } = this.state[side];
    const { formation = "4-3-3", starters = players.slice(0, 11) } = script;
    const grid = script.grid ?? (formation ? gridOf(formation) : []);
    this.details.lineups[side] = {
      formation,
      starters: starters.map((player, index) => ({ player, grid: grid[index] ?? null })),
      substitutes: script.substitutes ?? players.filter((player) => !starters.includes(player)),
    };
    return this;
  }

  /** Takes the provider's names: `{ "Ball Possession": ["55%", "45%"] }`. */
  statistics(pairs: Record<string, [TeamStatistics[string], TeamStatistics[string]]>): this {
    for (const [type, [home, away]] of Object.entries(pairs)) {
      (this.details.statistics.home ??= {})[type] = home;
      (this.details.statistics.away ??= {})[type] = away;
    }
    return this;
  }

  playerFigures(side: Side, player: Participant, figures: Partial<PlayerFigures>): this {
    const others = this.details.figures[side]?.filter((row) => row.player !== player) ?? [];
    this.details.figures[side] = [...others, { player, minutes: 90, ...figures }];
    return this;
  }

  absent(side: Side, player: Participant, why: Partial<Absence> = {}): this {
    this.absences.push({ side, player, type: "Missing Fixture", reason: "Knee Injury", ...why });
    return this;
  }

  private changeScore(side: Side, by: number): this {
    const goals = this.state.goals ?? NO_GOALS;
    return this.set({ goals: { ...goals, [side]: goals[side] + by } });
  }
}
