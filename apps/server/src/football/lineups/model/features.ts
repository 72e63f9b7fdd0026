import { DAY } from "@football/domain/time";
import { disciplineOf, matchesThatCount } from "./bans";
import { type Candidate, recencyMean, type Role } from "./candidates";
import type { Fixture, History } from "./history";

const roles: Role[] = ["started", "came_on", "unused", "left_out", "excused"];

const startsOf = (candidate: Candidate): number[] =>
  candidate.roles.map((role) => Number(role === "started"));
const isAbsent = (role: Role): boolean => role === "left_out" || role === "excused";
const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** How long the newest run of matches is, squeezed into 0 to 1. */
function run(candidate: Candidate, continues: (role: Role) => boolean): number {
  const end = candidate.roles.findIndex((role) => !continues(role));
  return Math.log1p(end === -1 ? candidate.roles.length : end) / 3.7;
}

/** The recency-weighted mean over the matches for which he could be picked. */
function whenAvailable(candidate: Candidate, values: number[], decay: number): number {
  return recencyMean(
    values.filter((_, index) => !isAbsent(candidate.roles[index]!)),
    decay,
  );
}

function formFeatures(candidate: Candidate): number[] {
  const { played } = candidate;
  const starts = startsOf(candidate);
  const absences = candidate.roles.map((role) => Number(isAbsent(role)));
  const startedMinutes = played.filter((_, index) => starts[index]);
  return [
    ...[0, 1, 2].flatMap((back) => [
      ...roles.map((role) => Number(candidate.roles[back] === role)),
      played[back] ?? 0,
    ]),
    starts[0]! * Number(played[0]! < 0.55),
    starts[0]! * Number(played[0] === 1),
    (1 - starts[0]!) * played[0]!,
    ...[0.5, 0.75, 0.92].map((decay) => recencyMean(starts, decay)),
    ...[0.6, 0.85].map((decay) => recencyMean(played, decay)),
    ...[0.6, 0.8, 0.95].map((decay) => whenAvailable(candidate, starts, decay)),
    whenAvailable(candidate, played, 0.75),
    recencyMean(absences, 0.8),
    recencyMean(startedMinutes, 0.7),
    Math.log1p(startedMinutes.length) / 3.7,
    run(candidate, (role) => role === "started"),
    run(candidate, (role) => role !== "started"),
    run(candidate, isAbsent),
    run(candidate, (role) => !isAbsent(role)),
    Number(candidate.position === "goalkeeper"),
    Number(candidate.position === "defender"),
    Number(candidate.position === "forward"),
  ];
}

function absenceFeatures(candidate: Candidate, fixture: Fixture, history: History): number[] {
  const { discipline, fitness, id } = candidate;
  const counted = matchesThatCount(fixture, history);
  const before = disciplineOf(id, counted.slice(1));
  const missedLast = Number(!counted[0]?.appearances.has(id));
  const newsAge = fixture.availability ? (fixture.kickoff - fixture.availability.asOf) / DAY : 0;
  const lastFitness = history[0]?.availability?.chances.get(id) ?? 1;
  const freshNews = (fixture.availability?.asOf ?? 0) > history[0]!.kickoff;
  const cleared = Number(freshNews && fitness === 1);
  return [
    cleared,
    cleared * Number(discipline.sentOff || discipline.atYellowLimit),
    cleared * (1 - lastFitness) * whenAvailable(candidate, candidate.played, 0.8),
    Number(fitness === 0),
    Number(discipline.sentOff),
    Number(discipline.atYellowLimit),
    Number(discipline.atYellowLimit && discipline.yellowsReached > 5),
    missedLast * Number(before.sentOff),
    missedLast * Number(before.atYellowLimit),
    1 - fitness,
    Number(fitness < 1),
    Number(fitness < 1) * Math.min(1, newsAge / 7),
    Number(fitness < 1) * Number(lastFitness < 1) * candidate.played[0]!,
    1 - lastFitness,
  ];
}

function teamFeatures(fixture: Fixture, history: History, candidates: Candidate[]): number[] {
  const [last, beforeLast] = history;
  if (!last) return [];
  const rest = (fixture.kickoff - last.kickoff) / DAY;
  const changes = history
    .slice(1)
    .map(
      (_, back) =>
        candidates.filter(({ roles }) => roles[back] === "started" && roles[back + 1] !== "started")
          .length / 5,
    );
  return [
    Number(fixture.home),
    Number(rest < 4.5),
    Number(rest > 10),
    Number(beforeLast !== undefined && last.kickoff - beforeLast.kickoff < 4.5 * DAY),
    Math.tanh((last.goalsFor - last.goalsAgainst) / 1.5),
    Math.min(1, last.goalsAgainst / 4),
    recencyMean(
      history.map((match) => Math.sign(match.goalsFor - match.goalsAgainst)),
      0.95,
    ),
    changes[0] ?? 0.5,
    changes.length > 0 ? recencyMean(changes, 0.9) : 0.5,
    1 / history.length,
  ];
}

/** A first guess at his chance to start, from which the competition for places is judged. */
function roughChance(candidate: Candidate): number {
  const { discipline, fitness, played } = candidate;
  if (discipline.sentOff || discipline.atYellowLimit) return 0;
  const standing = whenAvailable(candidate, played, 0.8);
  const comeback = candidate.roles[0] === "left_out" ? 0.4 : 1;
  const presence = 1 - run(candidate, (role) => role === "left_out");
  return fitness ** 2 * presence * (0.5 * recencyMean(played, 0.55) + 0.5 * standing * comeback);
}

interface Contender {
  candidate: Candidate;
  starts: number[];
  usualShare: number;
  chance: number;
}

/** Below 0 where one of the two tends to start in place of the other. */
function startCovariance(one: Contender, other: Contender): number {
  const together = one.starts.map((start, back) => start * other.starts[back]!);
  return recencyMean(together, 0.9) - one.usualShare * other.usualShare;
}

function competitionFeatures(player: Contender, squad: Contender[]): number[] {
  const others = squad.filter((other) => other !== player);
  const rivals = others.filter(({ candidate }) => candidate.position === player.candidate.position);
  const places = sum([player, ...rivals].map(({ starts }) => recencyMean(starts, 0.7)));
  const ahead = (group: Contender[]): number =>
    group.filter(({ chance }) => chance > player.chance).length;
  const rivalry = new Map(
    others.map((other) => [other, Math.min(0, startCovariance(player, other))]),
  );
  const pull = (change: (other: Contender) => number, group: Contender[]): number =>
    4 * sum(group.map((other) => rivalry.get(other)! * change(other)));
  const sinceUsual = (other: Contender): number => other.chance - other.usualShare;
  const sinceLast = (other: Contender): number => other.chance - other.starts[0]!;
  return [
    player.chance,
    Math.tanh((places - ahead(rivals) - 0.5) / 1.5),
    Math.tanh((10.5 - ahead(others)) / 4),
    (places - player.chance - sum(rivals.map(({ chance }) => chance))) / 2,
    (11 - sum(squad.map(({ chance }) => chance))) / 4,
    sum(rivals.map(({ starts, chance }) => starts[0]! * Number(chance < 0.25))),
    sum(rivals.map(({ starts, chance }) => (1 - starts[0]!) * chance ** 2)),
    pull(sinceUsual, rivals),
    pull(sinceLast, rivals),
    pull(sinceLast, others),
  ];
}

/** The network's inputs for each candidate, all of about the size of 1. */
export function featuresOf(
  candidates: Candidate[],
  fixture: Fixture,
  history: History,
): number[][] {
  const team = teamFeatures(fixture, history, candidates);
  const squad = candidates.map((candidate) => {
    const starts = startsOf(candidate);
    return {
      candidate,
      starts,
      usualShare: recencyMean(starts, 0.9),
      chance: roughChance(candidate),
    };
  });
  return squad.map((player) => [
    ...formFeatures(player.candidate),
    ...absenceFeatures(player.candidate, fixture, history),
    ...competitionFeatures(player, squad),
    ...team,
  ]);
}
