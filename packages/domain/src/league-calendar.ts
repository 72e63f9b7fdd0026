// How a private league's matches fall into rounds.
import type { MatchStatus } from "./api/matches";
import { WEEK, weekStart } from "./game-week";
import { groupBy } from "./groups";
import { DAY, isoTime } from "./time";

/** Matchdays whose middles are this close are played side by side, as a league's play-off groups are. */
const SIDE_BY_SIDE = 2.5 * DAY;

export interface Fixture {
  id: string;
  season: string;
  round: string;
  homeTeamId: string;
  awayTeamId: string;
  kickoff: number;
  status: MatchStatus;
  playSeen: boolean;
  wasPostponed: boolean;
}

/** `rearranged`: played apart from its matchday. It stays in its round, which does not wait for it. */
export type Placed<Match> = Match & { rearranged: boolean };

export interface Matchday<Match> {
  id: string;
  /** The provider's English text, such as "Regular Season - 12". */
  name: string;
  /** 1 or 2 for ties over two legs, which the provider gives one name. */
  leg: number | null;
  /** The start of the game week that holds most of its matches. */
  week: number;
  /** In kickoff order. */
  matches: Placed<Match>[];
}

export interface CalendarRound<Match> {
  id: string;
  /** Null for a week. */
  name: string | null;
  leg: number | null;
  /** In kickoff order. */
  matches: Placed<Match>[];
  /** The first and last kickoff of those played together. */
  startsAt: number;
  endsAt: number;
}

const byKickoff = (one: Fixture, other: Fixture): number =>
  one.kickoff - other.kickoff || (one.id < other.id ? -1 : 1);

/** The earliest of the longest. */
function longest<Item>(lists: Iterable<Item[]>): Item[] {
  return [...lists].reduce((best, list) => (list.length > best.length ? list : best), []);
}

/** Groups that play side by side share their matchdays. */
function matchdayName(round: string): string {
  return round.replace(/^(Group|League) [A-Z] - /, "$1 Stage - ");
}

/** The most matches, postponed ones aside, that follow each other with no week between any two. */
function mainRun<Match extends Fixture>(matches: Match[]): Match[] {
  const asPlanned = matches.filter(({ wasPostponed }) => !wasPostponed);
  const runs: Match[][] = [];
  let previous = -Infinity;
  for (const match of asPlanned.length > 0 ? asPlanned : matches) {
    if (match.kickoff - previous > WEEK) runs.push([]);
    runs.at(-1)?.push(match);
    previous = match.kickoff;
  }
  return longest(runs);
}

const middleOf = (run: Fixture[]): number => run[run.length >> 1]?.kickoff ?? 0;

interface Part<Match> extends Pick<Matchday<Match>, "name" | "leg"> {
  matches: Match[];
  run: Match[];
}

/** `middles` are those of all the season's matchdays. One is over by the middle of the next. */
function toMatchday<Match extends Fixture>(part: Part<Match>, middles: number[]): Matchday<Match> {
  const { name, leg, matches } = part;
  const overtakenAt = Math.min(
    ...middles.filter((time) => time > middleOf(part.run) + SIDE_BY_SIDE),
  );
  const run = part.run.filter(({ kickoff }) => kickoff < overtakenAt);
  const [first = 0, last = 0] = [run[0]?.kickoff, run.at(-1)?.kickoff];
  const [inBusiestWeek] = longest(groupBy(run, ({ kickoff }) => weekStart(kickoff)).values());
  const id = `${matches[0]?.season}-${name.toLowerCase().replace(/\W+/g, "-").slice(-48)}`;
  return {
    id: leg === 2 ? `${id}-leg-2` : id,
    name,
    leg,
    week: weekStart(inBusiestWeek?.kickoff ?? first),
    matches: matches.map((match) => ({
      ...match,
      rearranged: match.kickoff > last || match.kickoff < first - WEEK,
    })),
  };
}

function legsOf<Match extends Fixture>(matches: Match[]): Match[][] {
  const met = new Set<string>();
  const legs = groupBy(matches, ({ homeTeamId, awayTeamId }) => {
    met.add(`${homeTeamId} ${awayTeamId}`);
    return met.has(`${awayTeamId} ${homeTeamId}`);
  });
  return [...legs.values()];
}

/** Takes the whole of one competition's season. */
export function matchdaysOf<Match extends Fixture>(matches: readonly Match[]): Matchday<Match>[] {
  const byName = groupBy([...matches].sort(byKickoff), ({ round }) => matchdayName(round));
  const parts = [...byName].flatMap(([name, named]) =>
    legsOf(named).map((ofLeg, index, legs) => ({
      name,
      leg: legs.length > 1 ? index + 1 : null,
      matches: ofLeg,
      run: mainRun(ofLeg),
    })),
  );
  const middles = parts.map(({ run }) => middleOf(run));
  return parts.map((part) => toMatchday(part, middles));
}

/** The matches that make a round. If only rearranged ones are left of it, they do. */
export function playedTogether<Match>(matches: Placed<Match>[]): Placed<Match>[] {
  const together = matches.filter(({ rearranged }) => !rearranged);
  return together.length > 0 ? together : matches;
}

interface RoundRule {
  /** Weeks in a league of several competitions, matchdays in a league of one. */
  weekly: boolean;
  /** Only matches that kick off from `from`, and before `until`. */
  from: number;
  until: number;
}

/** In playing order. */
export function roundsFrom<Match extends Fixture>(
  matchdays: readonly Matchday<Match>[],
  { weekly, from, until }: RoundRule,
): CalendarRound<Match>[] {
  const groups = groupBy(matchdays, ({ id, week }) =>
    weekly ? `week-${isoTime(week).slice(0, 10)}` : id,
  );
  const rounds = [...groups].flatMap(([id, group]) => {
    const matches = group
      .flatMap((matchday) => matchday.matches)
      .filter(({ kickoff }) => kickoff >= from && kickoff < until)
      .sort(byKickoff);
    const together = playedTogether(matches);
    const [first, last] = [together[0], together.at(-1)];
    if (!first || !last) return [];
    const { name = null, leg = null } = (weekly ? undefined : group[0]) ?? {};
    return { id, name, leg, matches, startsAt: first.kickoff, endsAt: last.kickoff };
  });
  return rounds.sort((one, other) => one.startsAt - other.startsAt || one.endsAt - other.endsAt);
}

export const roundStates = ["upcoming", "under_way", "finished"] as const;
export type RoundState = (typeof roundStates)[number];

/** A round is finished when none of its matches awaits a result, postponed ones aside. */
export function roundState(matches: Placed<Fixture & { result: object | null }>[]): RoundState {
  const due = playedTogether(matches).filter(
    ({ status }) => status !== "postponed" && status !== "cancelled",
  );
  if (!due.some(({ playSeen }) => playSeen)) return "upcoming";
  return due.every(({ result }) => result !== null) ? "finished" : "under_way";
}
