import { present, steps, SURE, type Features } from "../../platform/linear-model";
import type { Cue } from "./lexicon/cues";
import type { Link } from "./linker/link";
import type { Reading } from "./linker/reading";
import type { Team } from "./linker/team-names";

/** In articles. Beyond the second figure a name is as good as a catalogue player's. */
const [KNOWN, FAMOUS] = [4, 9];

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
const signingCues: readonly Cue[] = ["market", "move", "newcomer", "renewal"];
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

/**
 * What the article's teams and people say of its sport. It is `unproven` when nothing in it belongs
 * to football alone, and `silent` when nothing belongs to any team sport.
 */
export function castSigns(reading: Reading, links: readonly Link[], cueSigns: Features): Features {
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
      courtSigning:
        has("courtRole") && !has("turf") && signingCues.some((cue) => cueCounts.has(cue)),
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
