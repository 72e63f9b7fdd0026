import { DAY } from "@football/domain/time";
import { type Belief, fade, observe, sumOf, type Term } from "./belief";
import tuned from "./ratings.weights.json" with { type: "json" };
import { type ExpectedGoals, type ScoreChance, scoreChances } from "./score-grid";
import { ShotRate, type Shots } from "./shots";

export type Tuning = typeof tuned;

export interface Fixture {
  competitionId: string;
  season: string;
  kickoff: number;
  homeTeamId: string;
  awayTeamId: string;
}

export interface CompetitionPrior {
  isLeague: boolean;
  /** How strong its average club is beside other competitions' clubs, in log goals. */
  level: number;
}

interface Competition {
  isLeague: boolean;
  level: Belief;
  homeAdvantage: Belief;
  scoring: Belief;
  shotRate: ShotRate;
  season: string;
  teams: Set<Team>;
  lastSeasonTeams: Set<Team>;
  lastSeasonAverage: number;
}

interface Team {
  /** The league it plays in, or failing that the cup it was first seen in. */
  base: Competition;
  /** Lasting strength, beside its league's level. */
  quality: Belief;
  /** Strength that passes within months. */
  form: Belief;
  /** What its results hold that its shots do not show. */
  finishing: Belief;
  /** How many goals its matches hold, at both ends. */
  openness: Belief;
  seenAt: number;
}

const LEVEL_VARIANCE = 0.01;

function expectedGoals(edge: number, openness: number): ExpectedGoals {
  return { home: Math.exp(openness + edge), away: Math.exp(openness - edge) };
}

const totalOf = ({ home, away }: ExpectedGoals): number => home + away;
const marginOf = ({ home, away }: ExpectedGoals): number => home - away;

/**
 * Team ratings, learned one result at a time in order of kickoff. Each side's goals are Poisson,
 * with a log mean of the match's openness, plus or minus the home side's edge.
 */
export class Ratings {
  readonly #teams = new Map<string, Team>();
  readonly #competitions = new Map<string, Competition>();

  constructor(
    private readonly priorOf: (competitionId: string) => CompetitionPrior,
    private readonly tuning: Tuning = tuned,
  ) {}

  forecast(fixture: Fixture): ScoreChance[] {
    const { edge, openness } = this.#terms(fixture);
    const expected = expectedGoals(sumOf(edge), sumOf(openness));
    return scoreChances(expected, this.tuning.drawBoost);
  }

  learn(fixture: Fixture, goals: ExpectedGoals, shots?: Shots): void {
    const { tuning } = this;
    const competition = this.#competition(fixture);
    const { play, edge, openness } = this.#terms(fixture);
    const expected = expectedGoals(sumOf(edge), sumOf(openness));
    const total = totalOf(expected);
    const margin = marginOf(goals);
    // Who won says a little more than the margin does. The tanh is wins less defeats to be expected.
    const outcomeSurprise = Math.sign(margin) - Math.tanh(marginOf(expected) / 2);
    const surprise = margin - marginOf(expected) + tuning.outcomeWeight * outcomeSurprise;
    // Beside the shots that brought them, goals are not all news.
    const goalWeight = shots ? tuning.goalWeightWithShots : 1;
    observe(edge, goalWeight * surprise, goalWeight * total * tuning.information);

    if (shots) {
      const deserved = competition.shotRate.learn(shots, goals);
      // A side that leads sits back, so its shots understate it.
      const shown = tuning.shotStretch * marginOf(deserved) + tuning.leadAllowance * margin;
      const awaited = marginOf(expectedGoals(sumOf(play), sumOf(openness)));
      observe(play, tuning.shotWeight * (shown - awaited), total * tuning.shotInformation);
      observe(openness, totalOf(deserved) - total, total);
    }
    observe(openness, goalWeight * (totalOf(goals) - total), goalWeight * total);
    competition.homeAdvantage.variance += tuning.competitionDrift;
    competition.scoring.variance += tuning.competitionDrift;
  }

  /** `play` is the part of the edge that shots show. */
  #terms(fixture: Fixture): Record<"play" | "edge" | "openness", Term[]> {
    const competition = this.#competition(fixture);
    const home = this.#team(fixture.homeTeamId, competition, fixture.kickoff);
    const away = this.#team(fixture.awayTeamId, competition, fixture.kickoff);
    const play: Term[] = [
      [competition.homeAdvantage, 1],
      [home.quality, 1],
      [home.form, 1],
      [away.quality, -1],
      [away.form, -1],
    ];
    if (home.base !== away.base) play.push([home.base.level, 1], [away.base.level, -1]);
    const edge: Term[] = [...play, [home.finishing, 1], [away.finishing, -1]];
    const openness: Term[] = [
      [competition.scoring, 1],
      [home.openness, 1],
      [away.openness, 1],
    ];
    return { play, edge, openness };
  }

  #competition({ competitionId, season }: Fixture): Competition {
    let competition = this.#competitions.get(competitionId);
    if (!competition) {
      const { isLeague, level } = this.priorOf(competitionId);
      competition = {
        isLeague,
        level: { mean: level, variance: LEVEL_VARIANCE },
        homeAdvantage: {
          mean: this.tuning.homeAdvantage,
          variance: this.tuning.homeAdvantageVariance,
        },
        scoring: { mean: 0.2, variance: 0.02 },
        shotRate: new ShotRate(this.tuning.offTargetWorth),
        season,
        teams: new Set(),
        lastSeasonTeams: new Set(),
        lastSeasonAverage: 0,
      };
      this.#competitions.set(competitionId, competition);
    }
    if (season > competition.season) {
      const { teams } = competition;
      const total = [...teams].reduce((sum, { quality }) => sum + quality.mean, 0);
      competition.lastSeasonAverage = total / teams.size;
      competition.lastSeasonTeams = teams;
      competition.teams = new Set();
      competition.season = season;
    }
    return competition;
  }

  #team(id: string, competition: Competition, time: number): Team {
    const { tuning } = this;
    const resting = {
      form: { mean: 0, variance: tuning.formVariance },
      finishing: { mean: 0, variance: tuning.finishingVariance },
      openness: { mean: 0, variance: tuning.opennessVariance },
    };
    const team = this.#teams.get(id) ?? {
      base: competition,
      quality: { mean: 0, variance: tuning.qualityVariance },
      form: { ...resting.form },
      finishing: { ...resting.finishing },
      openness: { ...resting.openness },
      seenAt: time,
    };
    this.#teams.set(id, team);
    if (competition.isLeague && !competition.teams.has(team)) this.#enterSeason(team, competition);

    const days = Math.max(0, time - team.seenAt) / DAY;
    team.seenAt = Math.max(time, team.seenAt);
    team.quality.variance = Math.min(
      team.quality.variance + days * tuning.qualityDrift,
      tuning.qualityVariance,
    );
    fade(team.form, resting.form, Math.exp(-days / tuning.formDays));
    fade(team.finishing, resting.finishing, Math.exp(-days / tuning.finishingDays));
    fade(team.openness, resting.openness, Math.exp(-days / tuning.opennessDays));
    return team;
  }

  #enterSeason(team: Team, league: Competition): void {
    const { tuning } = this;
    const { lastSeasonTeams, lastSeasonAverage } = league;
    if (lastSeasonTeams.has(team)) {
      // Success brings money, so the clubs above the average pull further away over the break.
      team.quality.mean += Math.max(0, team.quality.mean - lastSeasonAverage) * tuning.topGain;
      team.quality.variance += tuning.seasonVariance;
    } else if (lastSeasonTeams.size > 0) {
      team.quality = {
        mean: lastSeasonAverage - tuning.promotedGap,
        variance: tuning.promotedVariance,
      };
      team.finishing = { mean: 0, variance: tuning.finishingVariance };
    }
    team.base = league;
    league.teams.add(team);
  }
}
