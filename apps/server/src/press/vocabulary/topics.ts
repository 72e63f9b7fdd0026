import { addTo } from "@football/domain/groups";
import type { Word } from "../../football/catalog/words";
import type { Cue, Topic, Wording } from "./wording";

/** What a cue tells the tagger. Those left out are as common in any other news. */
const topicOfCue: Partial<Record<Cue, Topic>> = {
  signs: "move",
  joins: "move",
  toSign: "move",
  toJoin: "move",
  sells: "exit",
  leaves: "exit",
  toLeave: "exit",
  free: "exit",
  announces: "official",
  official: "official",
  newcomer: "newcomer",
  needs: "newcomer",
  agreed: "deal",
  medical: "deal",
  talks: "deal",
  bid: "deal",
  asks: "deal",
  clause: "deal",
  permanent: "deal",
  imminent: "nearing",
  close: "nearing",
  wants: "pursuit",
  wanted: "pursuit",
  stays: "future",
  future: "future",
  renews: "renewal",
  move: "market",
  loan: "loan",
  staff: "staff",
};

/** The topics of the cue phrases, by the number of the word at which each starts. */
export type TopicFinder = (words: readonly Word[]) => { at: number; topic: Topic }[];

/** The words as the patterns expect them, and the number of the word that starts at each place. */
function lineOf(
  words: readonly Word[],
  articles: Wording["articles"],
): { line: string; wordAt: Map<number, number> } {
  const written: { text: string; at: number }[] = [];
  words.forEach(({ text, gap }, at) => {
    const last = written.at(-1);
    if (last && gap === "hyphen") last.text += `-${text.toLowerCase()}`;
    else written.push({ text: text.toLowerCase(), at });
    if (last && gap === "apostrophe" && last.text.length <= 2) last.text += "'";
  });
  let line = "";
  const wordAt = new Map<number, number>();
  for (const { text, at } of written) {
    if (articles.includes(text)) continue;
    if (line) line += " ";
    wordAt.set(line.length, at);
    line += text;
  }
  return { line, wordAt };
}

/** Every article goes through this, so each topic is one pattern that passes over the text once. */
export function createTopicFinder({ cues, articles }: Wording): TopicFinder {
  const sources = new Map<Topic, string[]>();
  for (const [cue, topic] of Object.entries(topicOfCue) as [Cue, Topic][]) {
    for (const { source } of cues[cue]) addTo(sources, topic, source);
  }
  const patterns = [...sources].map(([topic, alternatives]) => ({
    topic,
    pattern: new RegExp(`(?<![^ ])(?=(?:${alternatives.join("|")})(?![^ ]))[^ ]`, "g"),
  }));
  return (words) => {
    const { line, wordAt } = lineOf(words, articles);
    const found: ReturnType<TopicFinder> = [];
    for (const { topic, pattern } of patterns) {
      // The last test fails, which puts the pattern back at the start.
      while (pattern.test(line)) found.push({ topic, at: wordAt.get(pattern.lastIndex - 1) ?? 0 });
    }
    return found;
  };
}
