import { gridOf } from "../../world/formations";
import {
  type Lineup,
  type MatchDetails,
  otherSide,
  type PlayerFigures,
  type Side,
  type TeamStatistics,
} from "../../world/model";
import { cyclic } from "../lookup";
import type { Footballer } from "../people/people";
import { YOUTH_LEAGUE } from "../schedule/cups";
import type { Fixture } from "../schedule/fixture";
import type { Universe } from "../universe";
import { momentIn } from "./match-state";
import { type Incident, isGoal, type MatchStory, tellMatch } from "./match-story";
import { clockAt, expectedGoals, scoreAt } from "./outcome";
import { workOf } from "./player-work";
import type { TeamSheet } from "./team-sheet";

const LINEUPS_OUT_AT = -60;
const CAPTAINS_PLACE = 2;

const bySide = <Value>(value: (side: Side) => Value): Record<Side, Value> => ({
  home: value("home"),
  away: value("away"),
});

function lineupOf({ formation, starters, substitutes }: TeamSheet): Lineup {
  const grid = gridOf(formation);
  const placed = starters.map((player, index) => ({ player, grid: cyclic(grid, index) }));
  return { formation, starters: placed, substitutes };
}

/** A match as far as it has been played. Its figures only grow, and agree with its events. */
class PlaySoFar {
  readonly incidents: Incident[];
  private readonly minute: number;
  private readonly attacks: Record<Side, Record<"saved" | "wide" | "blocked" | "corners", number>>;

  constructor(
    private readonly universe: Universe,
    private readonly fixture: Fixture,
    private readonly story: MatchStory,
    private readonly moment: number,
  ) {
    this.incidents = story.incidents.filter(({ at }) => at <= moment);
    this.minute = clockAt(story.outcome, moment).minute;
    this.attacks = bySide((side) => {
      const dice = universe.genesis.dice("attacks", fixture.id, side);
      const count = (perGoal: number): number =>
        this.soFar(dice.poisson(perGoal * (0.6 + 0.6 * expectedGoals(fixture, side))));
      return { saved: count(2.2), wide: count(3.3), blocked: count(2.2), corners: count(3.5) };
    });
  }

  statistics(side: Side): TeamStatistics {
    const { fixture, minute } = this;
    const { saved, wide, blocked, corners } = this.attacks[side];
    const goals = scoreAt(this.story.outcome, this.moment)[side];
    const sway = this.universe.genesis.dice("possession", fixture.id).between(-7, 9);
    const lead = 0.7 * (fixture.home.strength - fixture.away.strength) + sway;
    const homeShare = Math.round(50 + lead + 3 * Math.sin(minute / 9));
    const possession = side === "home" ? homeShare : 100 - homeShare;
    const dice = this.universe.genesis.dice("statistics", fixture.id, side);
    const passes = this.soFar(460 + (side === "home" ? 9 : -9) * lead);
    const accuracy = dice.integer(76, 90);
    const cards = (detail: string): number =>
      this.incidents.filter((event) => event.side === side && event.detail === detail).length;
    return {
      "Shots on Goal": goals + saved,
      "Shots off Goal": wide,
      "Total Shots": goals + saved + wide + blocked,
      "Blocked Shots": blocked,
      Fouls: this.soFar(dice.integer(6, 13)) + cards("Yellow Card"),
      "Corner Kicks": corners,
      Offsides: this.soFar(dice.poisson(1.8)),
      "Ball Possession": `${possession}%`,
      "Yellow Cards": cards("Yellow Card"),
      "Red Cards": cards("Red Card") || null,
      "Goalkeeper Saves": this.attacks[otherSide(side)].saved,
      "Total passes": passes,
      "Passes accurate": Math.round((passes * accuracy) / 100),
      "Passes %": `${accuracy}%`,
      expected_goals: (0.36 * goals + 0.14 * saved + 0.06 * (wide + blocked)).toFixed(2),
    };
  }

  figures(side: Side): PlayerFigures[] {
    const { starters, substitutes } = this.story.sheets[side];
    const dice = this.universe.genesis.dice("figures", this.fixture.id, side);
    const score = scoreAt(this.story.outcome, this.moment);
    const margin = Math.max(-3, Math.min(3, score[side] - score[otherSide(side)]));

    return [...starters, ...substitutes].map((player, place) => {
      const [form, industry] = [dice.between(-0.5, 0.7), dice.between(0.6, 1.4)];
      const substitute = place >= starters.length;
      const minutes = this.minutesOf(player, substitute);
      if (minutes === null) return { player, minutes, substitute };
      const own = this.incidents.filter((event) => event.player === player);
      const goals = own.filter((event) => isGoal(event) && event.side === side).length;
      const assists = this.incidents.filter(
        (event) => isGoal(event) && event.assist === player,
      ).length;
      const yellowCards = own.filter(({ detail }) => detail === "Yellow Card").length;
      const redCards = own.filter(({ detail }) => detail === "Red Card").length;
      const share = minutes / 90;
      const deeds = 0.9 * goals + 0.5 * assists - 0.2 * yellowCards - 1.5 * redCards;
      return {
        player,
        minutes,
        substitute,
        captain: place === CAPTAINS_PLACE,
        rating: Math.min(10, 6.6 + (form + 0.15 * margin) * Math.sqrt(share) + deeds),
        goals,
        assists,
        yellowCards,
        redCards,
        saves: player.role === "GK" ? this.attacks[otherSide(side)].saved : undefined,
        shots: goals + (player.position === "Attacker" ? Math.floor(2 * industry * share) : 0),
        shotsOnTarget: goals,
        conceded: player.role === "GK" ? score[otherSide(side)] : 0,
        ...workOf(player, { form, effort: industry * share, assists, yellowCards }),
      };
    });
  }

  private minutesOf(player: Footballer, substitute: boolean): number | null {
    const changes = this.incidents.filter(
      ({ type, detail }) => type === "subst" || detail === "Red Card",
    );
    const cameOn = substitute ? changes.find(({ assist }) => assist === player)?.minute : 0;
    if (cameOn == null) return null;
    const left = changes.find((event) => event.player === player)?.minute ?? this.minute;
    return Math.max(left - cameOn, 1);
  }

  private soFar(total: number): number {
    return Math.floor((total * this.minute) / 90);
  }
}

export function detailsAt(universe: Universe, fixture: Fixture, time: number): MatchDetails {
  const nothing: MatchDetails = { events: [], lineups: {}, statistics: {}, figures: {} };
  const moment = momentIn(fixture, time);
  if (fixture.cancelled || moment < LINEUPS_OUT_AT) return nothing;

  const story = tellMatch(universe, fixture);
  const announced = { ...nothing, lineups: bySide((side) => lineupOf(story.sheets[side])) };
  if (moment < 0) return announced;

  const play = new PlaySoFar(universe, fixture, story, moment);
  // The real provider has no figures for the Youth League either.
  if (fixture.competition === YOUTH_LEAGUE.competition)
    return { ...announced, events: play.incidents };
  return {
    ...announced,
    events: play.incidents,
    statistics: bySide((side) => play.statistics(side)),
    figures: bySide((side) => play.figures(side)),
  };
}
