import type { Clause } from "./clauses";
import { isPlayerAsSubject, linkWords } from "./context";
import { hasCue, hasMark, type Party, type Token } from "./tokens";

/** A word of unknown effect. It may be the verb that halts, doubts or demands the deal. */
export function isUnexplained(token: Token, index: number, tokens: readonly Token[]): boolean {
  if (token.party ?? token.fee) return false;
  if (hasMark(token, "plain", "reached", "and", "while")) return false;
  if (token.cue) return hasCue(token, "not", "maybe", "source", "asks");
  const isAdjective =
    hasCue(tokens[index + 1], "position") ||
    (hasCue(tokens[index - 1], "position") && !isPlayerAsSubject(tokens, index - 1));
  return !isAdjective && !linkWords.has(token.word) && /^(ex-)?\p{L}+'?$/u.test(token.word);
}

/**
 * There are more ways to doubt a deal than any list holds, so a headline asserts one only in words
 * that we know. Nothing unknown may lead up to the cue. Nothing unknown may follow either where the
 * cue is a bare noun or a forecast, nor follow a stranger's name, where his job would stand.
 */
export function isPlainStatement(clause: Clause, index: number, stranger: Party | null): boolean {
  const { tokens, link } = clause;
  const token = tokens[index];
  const isReached = hasMark(token, "reached") || hasMark(tokens[index - 1], "reached");
  const isBareNoun = hasMark(token, "dealNoun") && !isReached;
  if (isBareNoun && link === "background") return false;
  // A lead's sentences are too rich for this test, and say in full verbs what has happened.
  if (token?.sentence !== 0 && !isBareNoun) return true;
  // "Sign him!" has no subject.
  if (token?.word === "sign" && !tokens.slice(0, index).some(({ party }) => party)) return false;

  const isWeak = isBareNoun || hasCue(token, "imminent", "medical");
  const comma = tokens.slice(0, index).findLastIndex(({ word }) => word === ",");
  const nameAt = tokens.findIndex(({ party }) => party && party === stranger);
  const matters = (at: number): boolean =>
    isWeak || (at > comma && at < index) || (nameAt >= 0 && at > nameAt);
  return !tokens.some((each, at) => matters(at) && isUnexplained(each, at, tokens));
}
