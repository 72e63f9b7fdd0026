import { addTo } from "@football/domain/groups";
import { clubAffixes, speaks } from "../../../football/catalog/known-teams/known-teams";
import { present, steps, type Features } from "../../../platform/linear-model";
import { inAnyLanguage } from "../lexicon/cue-words";
import { placeSigns } from "./places";
import { besideOf, cuesAround, looksLikeName, namesVenue, type Reading } from "./reading";
import type { Span } from "./spans";
import type { Team, TeamName } from "./team-names";

export interface TeamCandidate {
  team: Team;
  features: Features;
}

/** What the article makes plain before the doubtful names are weighed. */
interface Setting {
  /** The spans in which each team has a name that is its alone. */
  plainlyNamed: Map<Team, Span[]>;
  /** The clubs, past or present, of the players it names. */
  playersClubs: Set<string>;
  nationCount: number;
  /** Whether the article as a whole is about nations or about clubs. */
  nationalCues: Features;
  topics: Features;
}

const sideWords = inAnyLanguage({
  all: "b ii c u sub",
  en: "women ladies academy youth under",
  es: "femenino femeni juvenil",
  pt: "feminino",
  fr: "feminin feminines espoirs",
});

function settingOf({ spans, cueCounts, titleCues, usage }: Reading): Setting {
  const plainlyNamed = new Map<Team, Span[]>();
  const playersClubs = new Set<string>();
  for (const span of spans) {
    const [name, rival] = span.teams.filter(({ doubtful }) => !doubtful);
    if (name && name.form !== "shortened" && !rival) {
      addTo(plainlyNamed, name.team, span);
    }
    if (span.teams.length > 0) continue;
    for (const club of usage.alone(span.key).clubs) playersClubs.add(club);
    for (const { player, form } of span.players.length <= 2 ? span.players : []) {
      if (form === "given" || form === "middle") continue;
      for (const club of [player.team?.name ?? "", ...player.use.clubs]) playersClubs.add(club);
    }
  }

  return {
    plainlyNamed,
    playersClubs,
    nationCount: [...plainlyNamed.keys()].filter(({ national }) => national).length,
    nationalCues: present({
      "nation noClubs": [...plainlyNamed.keys()].every(({ national }) => national),
      "nation tournament": cueCounts.has("nationalSide"),
    }),
    topics: titleCues.map((cue) => `title:${cue}`),
  };
}

/** Whether a neighbouring word makes the span part of a longer name: "Nuno Santos", "Milan Baroš". */
function isInsideName(reading: Reading, span: Span): boolean {
  const { words, spanAt, usage } = reading;
  return ([-1, 1] as const).some((side) => {
    const index = side < 0 ? span.from - 1 : span.to;
    const word = words[index];
    if (!word?.capital || words[Math.max(span.from, index)]?.gap !== "space") return false;
    const person = side < 0 ? usage.person(word.key, span.key) : usage.person(span.key, word.key);
    const isClubWord = !!spanAt[index]?.teams.length || clubAffixes.has(word.key);
    return !isClubWord && (person.count > 0 || looksLikeName(reading, index));
  });
}

/** Signs that the words are part of something else: a person, a ground, a youth side. */
function surroundings(reading: Reading, span: Span): Features {
  const { words, cues, spans, usage, language } = reading;
  const [previous, next] = [besideOf(reading, span, -1), besideOf(reading, span, 1)];
  const nearby = cues.slice(Math.max(0, span.from - 4), span.to + 2);
  const oneWord = span.to === span.from + 1;
  const commonWord = oneWord && usage.isCommonWord(span.key, language);
  const insideName = isInsideName(reading, span);
  const personal = oneWord && (span.players.length > 0 || usage.asSurname(span.key) > 2);
  return present({
    insideName,
    insidePerson: insideName && personal,
    personElsewhere:
      personal &&
      spans.some(
        (other) => other !== span && other.key === span.key && isInsideName(reading, other),
      ),
    affix: clubAffixes.has(previous) || clubAffixes.has(next),
    venue: namesVenue(reading, span),
    otherSide: sideWords.has(next),
    youthNearby: nearby.some((found) => found.includes("youth")),
    commonWord,
    commonOpening: commonWord && words[span.from]?.gap === "stop" && !next.endsWith("TEAM"),
    besideTeam: previous.endsWith("TEAM") || next.endsWith("TEAM"),
    besideNumber: previous.endsWith("NUMBER") || next.endsWith("NUMBER"),
  });
}

function wording(reading: Reading, span: Span, kind: string): Features {
  const previous = besideOf(reading, span, -1);
  const earlier =
    previous === "STOP" ? "" : besideOf(reading, { ...span, from: span.from - 1 }, -1);
  return [
    `${reading.language}<${previous}`,
    `<${earlier} ${previous}`,
    `>${besideOf(reading, span, 1)}`,
    ...cuesAround(reading, span, 1),
    ...cuesAround(reading, span, 4),
  ].map((feature) => `${kind} ${feature}`);
}

function supportOf(name: TeamName, span: Span, reading: Reading, setting: Setting): Features {
  const { team } = name;
  const elsewhere = [...setting.plainlyNamed].filter(([, spans]) =>
    spans.some(({ key }) => key !== span.key),
  );
  return present({
    namedElsewhere: elsewhere.some(([other]) => other === team),
    playerNamed: setting.playersClubs.has(team.name),
    compatriotNamed: elsewhere.some(([other]) => other !== team && other.country === team.country),
    homePress: speaks(team.country, reading.language),
  });
}

const supportValues: Record<string, number> = {
  namedElsewhere: 6,
  playerNamed: 2,
  compatriotNamed: 2.5,
  homePress: 2.2,
};

function standingOf({ team, doubtful, form }: TeamName, support: Features): number {
  const value = support.reduce((sum, feature) => sum + (supportValues[feature] ?? 0), 0);
  return value - team.rank - (doubtful ? 2 : 0) - (form === "shortened" ? 1 : 0);
}

/** For each span, the team that it most likely means if it means one, with the evidence. */
export function teamCandidates(reading: Reading): Map<Span, TeamCandidate> {
  const setting = settingOf(reading);
  const candidates = new Map<Span, TeamCandidate>();
  for (const span of reading.spans) {
    const [best] = span.teams
      .map((name) => ({ name, support: supportOf(name, span, reading, setting) }))
      .sort(
        (one, other) => standingOf(other.name, other.support) - standingOf(one.name, one.support),
      );
    if (!best) continue;
    const { team, form, doubtful } = best.name;
    const kind = team.national ? "nation" : "club";
    const sort = doubtful
      ? `doubtful ${form}`
      : `${kind} ${team.rank > 3 && form === "name" ? "unlisted" : form}`;
    const features = [
      sort,
      `alias:${reading.language} ${span.key}`,
      ...[...best.support, ...surroundings(reading, span)].flatMap((sign) => [
        sign,
        `${sort} ${sign}`,
      ]),
      ...(form === "nickname" ? [] : wording(reading, span, kind)),
      ...setting.topics.map((topic) => `${kind} ${topic}`),
      ...(team.national
        ? [...steps("nations", setting.nationCount, [1, 2]), ...setting.nationalCues]
        : [
            ...placeSigns(reading, span),
            ...steps("rank", team.rank, [1, 2]),
            ...present({
              hasSquad: team.hasSquad,
              severalWords: span.to > span.from + 1,
              alsoPlayer: span.players.length > 0,
            }),
          ]),
    ];
    candidates.set(span, { team, features });
  }
  return candidates;
}
