import type { Language } from "@football/domain/languages";
import { foldersOf } from "../tagging/filing";
import { inAnyLanguage } from "../tagging/lexicon/cue-words";
import { committedUsage } from "../tagging/linker/name-usage";
import { looksLikeName, type Reading } from "../tagging/linker/reading";
import { createReader } from "../tagging/tagger";
import type { Category } from "../tagging/types";
import { indexTeams } from "../tagging/linker/team-names";
import { continuesName, nameKey } from "../../football/catalog/words";

export interface StoryArticle {
  id: string;
  title: string;
  summary: string;
  language: Language;
  /** Epoch milliseconds. */
  publishedAt: number;
  /** The same as `publishedAt` if its feed gave no date. */
  firstSeenAt?: number;
  publisher?: string | undefined;
  url?: string | undefined;
  category: Category;
  /** In order of first mention, as the tagger gives them. */
  teamIds: readonly string[];
  playerIds: readonly string[];
  /** The fixture of ours that it is about. */
  matchId?: string | null;
  /** The player whose move it reports, as the rumors know him. */
  mover?: string | null;
}

/**
 * All but words hold across languages. A `team` is a tag. A `club` is any team of the lexicon that
 * the text or its address names, such as a friendly's opponent or a women's side, which get no tag.
 */
export const comparedChannels = ["team", "club", "player", "name", "figure", "word"] as const;
/** `side` holds the two leading teams. `match` is a fixture of ours. */
export const channels = [...comparedChannels, "cue", "side", "mover", "match"] as const;
export type Channel = (typeof channels)[number];

/** Each term with its prominence: 1 in the headline, less in the summary. */
export type Terms = Map<string, number>;

/** What is compared of an article. */
export interface Profile {
  article: StoryArticle;
  terms: Record<Channel, Terms>;
  /** How many people, or other things with a name, the headline names. Coaches do not count. */
  headlineNames: number;
}

const STEM_LENGTH = 6;
const SHORTEST_WORD = 4;
export const IN_HEADLINE = 1;
const IN_SUMMARY = 0.5;
/** A coach speaks on all of his club's matters, so his name would chain them into one story. */
const COACH_SHARE = 0.5;
// Competitions and the like head many stories, so they count as plain words.
const genericNames = inAnyLanguage({
  all: `al fc sc cf cd premier league liga laliga ligue serie bundesliga champions europa conference
    libertadores uefa fifa mls spl eurosport live video`,
  en: `cup world efl saudi football sky bbc sports monday tuesday wednesday thursday friday saturday
    sunday`,
  es: "copa supercopa mundial futbol",
  pt: "sad taca supertaca campeonato brasileirao betclic saudita futebol record cmtv",
  fr: "coupe europe mercato foot rmc",
});

export function isDated({ publishedAt, firstSeenAt }: StoryArticle): boolean {
  return publishedAt !== firstSeenAt;
}

export function byChannel<Value>(valueOf: (channel: Channel) => Value): Record<Channel, Value> {
  const entries = channels.map((channel) => [channel, valueOf(channel)]);
  return Object.fromEntries(entries) as Record<Channel, Value>;
}

// With no catalogue these still find the lexicon's teams, whose words must not count twice.
const noCatalog = { teams: [], players: [] };
const read = createReader(noCatalog, committedUsage);
const teamNames = indexTeams(noCatalog).byKey;

/** A paper's section on a club (`/futbol/fc-barcelona/`) leaves its name out of the headlines. */
function clubsOfAddress(url = ""): string[] {
  return foldersOf(url).flatMap((folder) => {
    const [{ team } = {}] = teamNames.get(nameKey(folder)) ?? [];
    return team && !team.national ? team.name : [];
  });
}

function channelOf(reading: Reading, index: number): Channel | undefined {
  const { key = "", capital = false } = reading.words[index] ?? {};
  const span = reading.spanAt[index];
  if (span?.teams.length || span?.nonPlayer) return undefined;
  if (/^\d{2,3}$/.test(key)) return "figure";
  if (genericNames.has(key)) return key.length > 2 ? "word" : undefined;
  if (looksLikeName(reading, index) && key.length > 2) return "name";
  return key.length >= SHORTEST_WORD || (key.length > 1 && (capital || /^\d/.test(key)))
    ? "word"
    : undefined;
}

export function profileOf(article: StoryArticle): Profile {
  const reading = read({ title: article.title, text: article.summary, language: article.language });
  // A gossip column's lead lists other moves than the one in its headline.
  const isColumn = article.category === "transfer" && reading.titleCues.includes("roundUp");
  const words = isColumn ? reading.words.filter(({ field }) => field === "title") : reading.words;
  const teamIds = isColumn ? article.teamIds.slice(0, 2) : article.teamIds;
  const playerIds = isColumn ? article.playerIds.slice(0, 1) : article.playerIds;
  const terms = byChannel((): Terms => new Map());
  const note = (channel: Channel, term: string, prominence: number): void => {
    if (!terms[channel].has(term)) terms[channel].set(term, prominence);
  };

  let previousChannel: Channel | undefined;
  let headlineNames = 0;
  words.forEach((word, index) => {
    const prominence = word.field === "title" ? IN_HEADLINE : IN_SUMMARY;
    for (const cue of reading.cues[index] ?? []) note("cue", cue, prominence);
    const [club] = reading.spanAt[index]?.teams ?? [];
    if (club) note("club", club.team.name, prominence);
    if (reading.spanAt[index]?.nonPlayer) note("name", word.key, prominence * COACH_SHARE);
    const channel = channelOf(reading, index);
    const goesOn = continuesName(word) && previousChannel === "name";
    if (channel === "name" && word.field === "title" && !goesOn) headlineNames++;
    previousChannel = channel;
    if (!channel) return;
    note(channel, channel === "name" ? word.key : word.key.slice(0, STEM_LENGTH), prominence);
  });
  for (const club of clubsOfAddress(article.url)) note("club", club, IN_HEADLINE);
  teamIds.forEach((id, index) => note("team", id, index < 2 ? 1 : IN_SUMMARY));
  playerIds.forEach((id, index) => note("player", id, index < 1 ? 1 : IN_SUMMARY));
  for (const id of teamIds.slice(0, 2)) note("side", id, 1);
  if (article.mover) note("mover", article.mover, 1);
  if (article.matchId) note("match", article.matchId, 1);
  return { article, terms, headlineNames };
}
