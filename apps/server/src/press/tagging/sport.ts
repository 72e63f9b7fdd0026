import { present, steps, SURE, type Features } from "../../platform/linear-model";
import type { Cue } from "./lexicon/cues";
import type { Link } from "./linker/link";
import type { Reading } from "./linker/reading";
import type { Team } from "./linker/team-names";
import { scorelinesIn } from "./scorelines";

/** Marks the signs that tell the sport and nothing else. */
export const SPORT_PREFIX = "%";
export const EVENT_PREFIX = "the ";
/** In articles. Beyond the second figure a name is as good as a catalogue player's. */
const [KNOWN, FAMOUS] = [4, 9];

export const sportTellingCues: ReadonlySet<Cue> = new Set([
  "football",
  "turf",
  "boardroom",
  "footballPerson",
  "game",
  "smallClub",
  "otherSport",
  "podium",
  "otherAthlete",
  "otherClub",
  "offPitch",
] as const);

/** Clubs whose other sides are in the news under the football side's name. */
const manySports = new Set([
  "Barcelona",
  "Benfica",
  "FC Porto",
  "Marítimo",
  "Oliveirense",
  "Real Madrid",
  "SC Braga",
  "Sporting CP",
]);

const provingCues: readonly Cue[] = ["football", "turf", "smallClub", "footballPerson"];
/** The words of a match or a squad in any team sport. */
const teamSportCues: readonly Cue[] = [
  "game",
  "role",
  "match",
  "goal",
  "staff",
  "market",
  "training",
];

/** "Futebol de praia", "college football". */
function namesVariant(cues: Reading["cues"], index: number): boolean {
  return cues
    .slice(Math.max(0, index - 1), index + 2)
    .some((found) => found.includes("otherSport"));
}

/** Each cue's different words, leaving out those that are part of a footballer's or a club's name. */
function cueSigns({ words, cues }: Reading, links: readonly Link[]): Features {
  const wordsByCue = new Map<Cue, Set<string>>();
  const signs = new Set<string>();
  words.forEach(({ key, field }, index) => {
    for (const cue of cues[index] ?? []) {
      if (!sportTellingCues.has(cue) || (cue === "football" && namesVariant(cues, index))) continue;
      const link = links.find(({ from, to }) => from <= index && index < to);
      if (link && link.kind !== "name" && link.to - link.from > 1) continue;
      wordsByCue.set(cue, (wordsByCue.get(cue) ?? new Set<string>()).add(key));
      if (field === "title") signs.add(`title ${cue}`);
    }
  });
  return [...signs, ...[...wordsByCue].flatMap(([cue, { size }]) => steps(cue, size, [0, 1, 2]))];
}

/** A youth or women's side gives no link, but its club still tells the sport. */
function clubsOfOtherSides({ spans, cueCounts }: Reading): Team[] {
  if (!cueCounts.has("youth") && !cueCounts.has("women")) return [];
  return spans.flatMap(
    ({ teams }) => teams.find(({ doubtful, team }) => !doubtful && !team.national)?.team ?? [],
  );
}

/** How often the press names beside football clubs someone whom the catalogue lacks. */
function fameOutsideCatalog({ words, usage }: Reading, links: readonly Link[]): number {
  let fame = 0;
  for (const { kind, from, to } of links) {
    if (kind !== "name") continue;
    const [first = "", last = ""] = [words[from]?.key, words[to - 1]?.key];
    const { count, clubs } = to - from > 1 ? usage.person(first, last) : usage.alone(first);
    if (clubs.length > 0) fame = Math.max(fame, count);
  }
  return fame;
}

function castSigns(reading: Reading, links: readonly Link[], cueSigns: Features): Features {
  const { words, spans, cueCounts } = reading;
  const teams = links.filter(({ kind }) => kind === "team");
  const clubs = [...teams.flatMap(({ club }) => club ?? []), ...clubsOfOtherSides(reading)];
  const footballClubs = new Set(clubs.filter(({ name }) => !manySports.has(name)));
  const people = links.filter(({ kind }) => kind === "player" || kind === "coach");
  const inFull = people.filter(({ from, to }) => to - from > 1);
  const hasStranger = links.some(
    ({ kind, from, to }) => kind === "name" && to - from > 1 && words[from]?.field === "title",
  );
  const has = (cue: Cue): boolean => cueSigns.includes(`${cue}>0`);
  const clubAffairs = has("boardroom") && clubs.length > 0;
  const hasFootballWord = provingCues.some(has) || clubAffairs;
  const fame = fameOutsideCatalog(reading, links);
  const ofTeamSport = teamSportCues.some((cue) => cueCounts.has(cue));
  const unproven =
    !hasFootballWord && people.length === 0 && fame <= FAMOUS && footballClubs.size === 0;
  const silent = unproven && teams.length + clubs.length === 0 && !ofTeamSport;
  return [
    ...steps("footballClubs", footballClubs.size, [0, 1]),
    ...steps("fame", fame, [KNOWN, FAMOUS]),
    ...steps("people", people.length, [0, 1]),
    ...present({
      personInFull: inFull.length > 0,
      surePlayer: people.some(({ probability }) => probability > SURE),
      playerAtHisClub: people.some(({ club }) => club && clubs.includes(club)),
      perhapsPlayer: spans.some(({ players }) =>
        players.some(
          ({ player: { team }, form }) => form !== "given" && team && clubs.includes(team),
        ),
      ),
      clubAffairs,
      silent,
      "silent lead": silent && words.at(-1)?.field === "text",
      unproven,
      "unproven nobody": unproven && teams.length === 0,
      "unproven nations": unproven && teams.length > 0 && clubs.length === 0,
      "unproven club": unproven && clubs.length > 0,
      "unproven club stranger": unproven && clubs.length > 0 && hasStranger,
      "unproven podium": unproven && has("podium"),
      "only offPitch": !ofTeamSport && people.length === 0 && has("offPitch"),
    }),
  ];
}

/** An everyday word with a capital is an event's name: "a Volta", "os Mundiais", "the Open". */
function eventNames({ words, usage, language }: Reading): Features {
  return words
    .filter(
      ({ capital, gap, key }) => capital && gap !== "stop" && usage.isCommonWord(key, language),
    )
    .map(({ key }) => `${EVENT_PREFIX}${key}`);
}

/** What speaks for or against football, apart from the single words. */
export function sportSigns(reading: Reading, links: readonly Link[]): Features {
  const cues = cueSigns(reading, links);
  const scores = scorelinesIn(`${reading.title}\n${reading.text}`).map((kind) => `score ${kind}`);
  const signs = [...cues, ...castSigns(reading, links, cues), ...scores, ...eventNames(reading)];
  return signs.map((sign) => SPORT_PREFIX + sign);
}
