import { speaks } from "../../../football/catalog/known-teams/known-teams";
import { present, steps, type Features } from "../../../platform/linear-model";
import { particles, type Player, type PlayerName } from "./player-names";
import {
  besideOf,
  cuesAround,
  looksLikeName,
  namesVenue,
  neighbourOf,
  type Reading,
} from "./reading";
import { nonPlayerSurnames, type Range, type Span } from "./spans";
import type { Team } from "./team-names";

/** The range takes in the neighbouring words that agree with the player's name. */
export interface PlayerCandidate extends Range {
  player: Player;
  features: Features;
}

type Agreement = "none" | "same" | "alike" | "initial" | "differs";

interface Fit extends PlayerName, Range {
  before: Agreement;
  after: Agreement;
}

/** Spellings a slip apart, or a word cut short: "Lomitadze" and "Lominadze", "Nico" and "Nicolás". */
function resembles(one: string, other: string): boolean {
  const shorter = Math.min(one.length, other.length);
  let head = 0;
  while (head < shorter && one[head] === other[head]) head++;
  let tail = 0;
  while (head + tail < shorter && one.at(-1 - tail) === other.at(-1 - tail)) tail++;
  const longer = Math.max(one.length, other.length);
  return (head >= 3 && head === shorter) || (shorter >= 4 && head + tail >= longer * 0.75);
}

function agreementOf(
  reading: Reading,
  index: number | undefined,
  { player }: PlayerName,
  span: Span,
): Agreement {
  const word = reading.words[index ?? -1];
  if (!word || index === undefined) return "none";
  const others = player.allKeys.filter((key) => key !== span.key);
  if (others.includes(word.key)) return "same";
  if (others.some((key) => resembles(key, word.key))) return "alike";
  const neighbour = reading.spanAt[index];
  const [first, last] = index < span.from ? [word.key, span.key] : [span.key, word.key];
  const isKnownPair = reading.usage.person(first, last).count > 0;
  const isName = isKnownPair || (looksLikeName(reading, index) && !neighbour?.teams.length);
  const [given = ""] = player.keys;
  const abbreviated = word.key.length === 1 || (given.length === 1 && isName);
  if (index < span.from && abbreviated && given[0] === word.key[0]) return "initial";
  const later = reading.words[Math.max(span.from, index)];
  const touches = index === span.to || index === span.from - 1;
  // "Neymar-Mbappé" and "Brighton's Baleba" are two names.
  const separate = later?.gap !== "space" && (!!neighbour || later?.gap === "apostrophe");
  const bridged =
    index === span.from - 2 &&
    particles.has(reading.words[index + 1]?.key ?? "") &&
    reading.usage.asGiven(word.key) > 2 &&
    !neighbour?.nonPlayer;
  return isName && (touches || bridged) && !separate ? "differs" : "none";
}

function fitOf(reading: Reading, span: Span, name: PlayerName): Fit {
  const [left, right] = [neighbourOf(reading, span, -1), neighbourOf(reading, span, 1)];
  const before = agreementOf(reading, left, name, span);
  const after = agreementOf(reading, right, name, span);
  return {
    player: name.player,
    form: name.form,
    before,
    after,
    from: agrees(before) ? (left ?? span.from) : span.from,
    to: agrees(after) ? (right ?? span.to) + 1 : span.to,
  };
}

function agrees(agreement: Agreement): boolean {
  return agreement !== "none" && agreement !== "differs";
}

function isWhole({ form, before, after }: Fit): boolean {
  return form === "full" || agrees(before) || agrees(after);
}

function clashes({ before, after }: Fit): boolean {
  return before === "differs" || after === "differs";
}

interface Setting {
  teams: ReadonlySet<Team>;
  teamNames: ReadonlySet<string>;
  namedInFull: Set<Player>;
  /** The words of longer names, and whose they are; nobody's when the name is not a player's. */
  owners: Map<string, Player[]>;
}

function settingOf(reading: Reading, fits: Map<Span, Fit[]>, teams: ReadonlySet<Team>): Setting {
  const namedInFull = new Set<Player>();
  const owners = new Map<string, Player[]>();
  for (const [span, options] of fits) {
    const whole = options.filter(isWhole).map(({ player }) => player);
    for (const player of whole) namedInFull.add(player);
    const stranger = span.nonPlayer || (options.length > 0 && options.every(clashes));
    if (whole.length === 0 && !stranger) continue;
    for (const { key } of reading.words.slice(span.from, span.to)) {
      owners.set(key, [...(owners.get(key) ?? []), ...whole]);
    }
  }
  return { teams, teamNames: new Set([...teams].map(({ name }) => name)), namedInFull, owners };
}

interface Support {
  namedInFull: boolean;
  clubNamed: boolean;
  linkedClubNamed: boolean;
  nationNamed: boolean;
  knownAtClub: boolean;
}

function supportOf({ player }: Fit, span: Span, { usage }: Reading, setting: Setting): Support {
  return {
    namedInFull: setting.namedInFull.has(player),
    clubNamed: !!player.team && setting.teams.has(player.team),
    linkedClubNamed: player.use.clubs.some((club) => setting.teamNames.has(club)),
    nationNamed: [...setting.teams].some(
      (team) => team.national && team.country === player.country,
    ),
    knownAtClub: usage
      .alone(span.key)
      .clubs.some((club) => club === player.team?.name || club === player.use.clubs[0]),
  };
}

const formValues = { full: 0, nickname: 3, only: 1, surname: 1, middle: -1, given: -2 };

/** Orders the bearers of one name. Whether the first is meant at all is the model's to say. */
function standingOf(fit: Fit, support: Support): number {
  const { player, form } = fit;
  const fame = Math.log1p(player.use.count) * (form === "only" ? 0.4 : 0.8);
  return (
    formValues[form] +
    fame +
    (player.team ? (5 - player.team.rank) * 0.4 : 0) +
    (isWhole(fit) ? 12 : 0) +
    (fit.before === "same" || fit.after === "same" ? 3 : 0) +
    (support.namedInFull ? 8 : 0) +
    (support.clubNamed ? 4 : 0) +
    (support.linkedClubNamed ? 2.5 : 0) +
    (support.nationNamed ? 2 : 0) +
    (support.knownAtClub ? 1 : 0)
  );
}

/** How much of the press's use of this word is about this player. */
function shareOf({ player, form }: Fit, { key }: Span, { usage }: Reading): number {
  const others = usage.asGiven(key) + usage.asSurname(key);
  return player.use.count / (1 + others + (form === "only" ? player.use.count : 0));
}

function partialNameSigns(fit: Fit, span: Span, reading: Reading, setting: Setting): Features {
  const { usage, language, words } = reading;
  const { player } = fit;
  const commonWord = usage.isCommonWord(span.key, language);
  const owners = setting.owners.get(span.key);
  const strangers = usage.asSurname(span.key) + usage.asGiven(span.key) - player.use.count;
  return [
    ...present({
      commonWord,
      commonOpening: commonWord && words[span.from]?.gap === "stop",
      anothersName: owners && !owners.includes(player),
      nonPlayerSurname: nonPlayerSurnames.has(span.key),
      alsoTeam: span.teams.length > 0,
      cutOff: span.to === words.length && words[span.from]?.field === "text",
      short: span.key.length <= 4,
      long: span.key.length >= 7,
      unmistakable: span.players.length === 1 && !commonWord && strangers <= 1,
      homePress: speaks(player.team?.country ?? player.country, language),
      leagueNamed: [...setting.teams].some(({ country }) => country === player.team?.country),
      famousClub: player.team?.rank === 1,
    }),
    ...steps("bearers", span.players.length, [1, 3, 10]),
    ...steps("fame", player.use.count, [0, 4, 15]),
    ...steps("share", shareOf(fit, span, reading), [0.15, 0.4, 0.65]),
    ...steps("strangers", strangers, [1, 8]),
    `${language}<${besideOf(reading, span, -1)}`,
  ];
}

/** A whole name, part of one that clashes with its neighbour, a repeat in short, or a bare part. */
function sortOf(fit: Fit, { namedInFull }: Support): "whole" | "clash" | "repeat" | "part" {
  if (isWhole(fit)) return "whole";
  if (clashes(fit)) return "clash";
  return namedInFull ? "repeat" : "part";
}

/** For each span, the player whom it most likely means if it means one, with the evidence. */
export function playerCandidates(
  reading: Reading,
  teams: ReadonlySet<Team>,
): Map<Span, PlayerCandidate> {
  const fits = new Map(
    reading.spans.map((span) => [span, span.players.map((name) => fitOf(reading, span, name))]),
  );
  const setting = settingOf(reading, fits, teams);
  const candidates = new Map<Span, PlayerCandidate>();
  for (const [span, options] of fits) {
    const [best, second] = options
      .map((fit) => {
        const support = supportOf(fit, span, reading, setting);
        return { fit, support, standing: standingOf(fit, support) };
      })
      .sort((one, other) => other.standing - one.standing);
    if (!best) continue;
    const { fit, support, standing } = best;
    const sort = sortOf(fit, support);
    const signs = [
      fit.form,
      ...present({ ...support, nonPlayer: span.nonPlayer, severalWords: span.to > span.from + 1 }),
      ...steps("lead", standing - (second?.standing ?? -Infinity), [0.3, 1.5, 4]),
      ...(sort === "part" ? [] : [`before:${fit.before}`, `after:${fit.after}`]),
    ];
    const features = [
      sort,
      ...signs.map((sign) => `${sort} ${sign}`),
      ...cuesAround(reading, fit, 2).filter((cue) => /:(staff|role|women)$/.test(cue)),
      ...present({ venue: namesVenue(reading, fit) }),
      ...(sort === "part" || sort === "clash" ? partialNameSigns(fit, span, reading, setting) : []),
    ];
    candidates.set(span, { player: fit.player, from: fit.from, to: fit.to, features });
  }
  return candidates;
}
