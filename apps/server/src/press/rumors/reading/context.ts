import { hasCue, type Party, type Token } from "./tokens";
import type { Cue } from "../../vocabulary/wording";

/** An article's tokens, and the parties that earlier steps have settled on. */
export interface Scene {
  tokens: readonly Token[];
  language: string;
  player?: Party | null;
  to?: Party | null;
}

const bystanders = new Set<Cue>(["position", "staff", "source", "maybe", "not", "former"]);
export const doneCues: Cue[] = ["signs", "joins", "sells", "announces", "official", "newcomer"];
export const nearlyDoneCues: Cue[] = ["agreed", "imminent", "medical"];
export const openCues: Cue[] = ["wants", "wanted", "talks", "close"];
export const setbackCues: Cue[] = ["denies", "rejects", "stalls", "stays", "renews"];
const predicates = new Set<Cue>([
  ...doneCues,
  ...nearlyDoneCues,
  ...openCues,
  ...setbackCues,
  ...(["leaves", "bid", "toSign", "toJoin", "toLeave"] as const),
]);
export const linkWords = new Set(
  [
    "to for with at of by and in 's",
    "a al de del por con y en para",
    "ao aos à do da dos pelo pela com no na e",
    "au du d' pour avec par sur et chez",
    ": , ( )",
  ].flatMap((words) => words.split(" ")),
);

export function isVerb(token: Token): boolean {
  return token.cue !== undefined && !bystanders.has(token.cue);
}

/** Whether the token says something of a move, and so can carry a clause. */
export function isPredicate(token: Token): boolean {
  return token.cue !== undefined && predicates.has(token.cue);
}

/** "…, the player prefers Madrid": a verb comes next, and no adjective. */
export function isPlayerAsSubject(tokens: readonly Token[], index: number): boolean {
  return (
    /^(player|jugador|jogador|joueur)$/.test(tokens[index]?.word ?? "") &&
    /^[,:;-]$/.test(tokens[index - 1]?.word ?? "")
  );
}

/** What a token is to the model: its role, its cue, or failing both the word itself. */
export function classOf({ player, to }: Scene, token: Token | undefined): string {
  if (!token) return "|";
  if (token.party && token.party === player) return "PLAYER";
  if (token.party && token.party === to) return "BUYER";
  return token.cue?.toUpperCase() ?? token.word;
}

/** The tokens on either side of one, nearest first, as far as its sentence goes. */
export function sidesOf({ tokens }: Scene, index: number): { before: Token[]; after: Token[] } {
  const inSentence = ({ sentence }: Token): boolean => sentence === tokens[index]?.sentence;
  return {
    before: tokens.slice(0, index).filter(inSentence).reverse(),
    after: tokens.slice(index + 1).filter(inSentence),
  };
}

/** The grammar of a stretch of tokens: its verbs, names and linking words. */
export function skeletonOf(scene: Scene, tokens: readonly Token[]): string[] {
  return tokens
    .filter((token) => isVerb(token) || token.party || linkWords.has(token.word))
    .map((token) => classOf(scene, token));
}

/** Whether the opening sentences speak of something that has happened. */
export function toneOf(tokens: readonly Token[]): "done" | "open" {
  const isDone = (token: Token): boolean =>
    hasCue(token, ...doneCues) && token.mood === "fact" && token.sentence < 2;
  return tokens.some(isDone) ? "done" : "open";
}

export function placeOf({ sentence }: Token): string {
  return ["title", "lead"][sentence] ?? "later";
}

/** What the words around one token say about it. */
export function contextFeatures(scene: Scene, index: number): string[] {
  const { before, after } = sidesOf(scene, index);
  const [left, farLeft] = [before[0], before[1]].map((token) => classOf(scene, token));
  const [right, farRight] = [after[0], after[1]].map((token) => classOf(scene, token));
  const verbBefore = classOf(scene, before.slice(0, 7).find(isVerb));
  const verbAfter = classOf(scene, after.slice(0, 5).find(isVerb));
  const outlineBefore = skeletonOf(scene, before);
  const outlineAfter = skeletonOf(scene, after);
  return [
    `left ${left}`,
    `left word ${before[0]?.word}`,
    `left ${farLeft} ${left}`,
    `right ${right}`,
    `right word ${after[0]?.word}`,
    `right ${right} ${farRight}`,
    `around ${left} ${right}`,
    `verb before ${verbBefore}`,
    `verb before ${verbBefore} ${left}`,
    `verb after ${verbAfter}`,
    `verbs ${verbBefore} ${verbAfter}`,
    `outline before ${outlineBefore.slice(0, 2).join(" ")}`,
    `outline before ${outlineBefore.slice(0, 3).join(" ")}`,
    `outline after ${outlineAfter.slice(0, 1).join(" ")}`,
    `outline after ${outlineAfter.slice(0, 2).join(" ")}`,
  ];
}
