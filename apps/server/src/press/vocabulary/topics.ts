import type { Word } from "../../football/catalog/words";
import type { Vocabulary } from "./vocabulary";
import type { Cue, Topic } from "./wording";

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
export function topicsOfCues(
  words: readonly Word[],
  { articles, findAllCues }: Vocabulary,
): { at: number; topic: Topic }[] {
  const written: { text: string; at: number }[] = [];
  words.forEach(({ text, gap }, at) => {
    const last = written.at(-1);
    if (last && gap === "hyphen") last.text += `-${text.toLowerCase()}`;
    else written.push({ text: text.toLowerCase(), at });
    if (last && gap === "apostrophe" && last.text.length <= 2) last.text += "'";
  });
  const kept = written.filter(({ text }) => !articles.includes(text));
  return findAllCues(kept.map(({ text }) => text)).flatMap(({ meaning, at }) => {
    const topic = topicOfCue[meaning];
    return topic ? { at: kept[at]?.at ?? 0, topic } : [];
  });
}
