import { languages, type Language } from "@football/domain/languages";
import { readNameUsage, type NameCounts } from "@football/server/press/tagging/linker/name-usage";
import { particles } from "@football/server/press/tagging/linker/player-names";
import { looksLikeName, type Reading } from "@football/server/press/tagging/linker/reading";
import { addTo } from "@football/domain/groups";
import { createReader } from "@football/server/press/tagging/tagger";
import type { ArticleText } from "@football/server/press/tagging/types";
import { continuesName, wordsOf } from "@football/server/football/catalog/words";
import { tally } from "./tally";

const LEAST_USES = 2;
const MOST_CLUBS = 3;
const LEAST_CLUB_SHARE = 0.25;

function commonWordsOf(articles: readonly ArticleText[], language: Language): string {
  const words = articles
    .filter((article) => article.language === language)
    .flatMap(({ title, text }) => [...wordsOf(title), ...wordsOf(text)]);
  const lower = tally(words.filter(({ text }) => /^\p{Ll}/u.test(text)).map(({ key }) => key));
  const upper = tally(
    words.filter(({ capital, gap }) => capital && gap !== "stop").map(({ key }) => key),
  );
  return [...lower]
    .filter(([key, count]) => count >= LEAST_USES && count * 2 >= (upper.get(key) ?? 0))
    .map(([key]) => key)
    .sort()
    .join(" ");
}

/** Runs of capitalised words other than teams, each as its first and last word. */
function namesIn(reading: Reading): string[] {
  const runs: string[][] = [];
  let run: string[] | undefined;
  reading.words.forEach((word, index) => {
    if (!continuesName(word)) run = undefined;
    const span = reading.spanAt[index];
    const follows = !!run && word.gap === "space";
    const isPerson = span?.teams.length ? follows && span.to === span.from + 1 : true;
    if (
      isPerson &&
      word.key.length > 1 &&
      (looksLikeName(reading, index) || (follows && word.capital))
    ) {
      if (run) run.push(word.key);
      else runs.push((run = [word.key]));
    } else if (!word.capital && particles.has(word.key)) return;
    else run = undefined;
  });
  return runs.map((keys) => (keys.length > 1 ? `${keys[0]} ${keys.at(-1)}` : keys.join("")));
}

function clubsIn({ spans }: Reading): string[] {
  const names = spans.flatMap(({ teams }) => teams.find(({ doubtful }) => !doubtful) ?? []);
  return [...new Set(names.filter(({ team }) => !team.national).map(({ team }) => team.name))];
}

/** Counts how the press writes words and names. It needs no labels and no catalogue. */
export function countNames(articles: readonly ArticleText[]): NameCounts {
  const commonWords: Record<Language, string> = { en: "", es: "", pt: "", fr: "" };
  for (const language of languages) commonWords[language] = commonWordsOf(articles, language);

  const read = createReader({ teams: [], players: [] }, readNameUsage({ commonWords, names: {} }));
  const clubsBeside = new Map<string, string[][]>();
  for (const reading of articles.map(read)) {
    for (const name of new Set(namesIn(reading))) addTo(clubsBeside, name, clubsIn(reading));
  }
  const names = [...clubsBeside]
    .filter(([, uses]) => uses.length >= LEAST_USES)
    .sort(([one], [other]) => (one < other ? -1 : 1))
    .map(([name, uses]) => {
      const clubs = [...tally(uses.flat())]
        .filter(([, count]) => count >= Math.max(LEAST_USES, uses.length * LEAST_CLUB_SHARE))
        .sort(([, one], [, other]) => other - one);
      return [name, [uses.length, ...clubs.slice(0, MOST_CLUBS).map(([club]) => club)]];
    });
  return { commonWords, names: Object.fromEntries(names) };
}
