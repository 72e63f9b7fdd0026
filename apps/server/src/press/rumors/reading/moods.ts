import { groupBy } from "@football/domain/groups";
import type { Clause } from "./clauses";
import { doneCues, nearlyDoneCues, openCues, setbackCues } from "./context";
import type { Mark } from "./marks/mark";
import { hasCue, hasMark, type Mood, type Token } from "./tokens";

function anyMarked(tokens: readonly Token[], ...marks: Mark[]): boolean {
  return tokens.some((token) => hasMark(token, ...marks));
}

/** "X joins Porto: what next?" asks only its last part, and "X to Porto: done deal?" all of it. */
function askedTokens(statement: readonly Token[]): readonly Token[] {
  if (anyMarked(statement, "asks")) return statement;
  if (!statement.some(({ word }) => word === "?" || word === "¿")) return [];
  const start = statement.findLastIndex(
    (token, index) =>
      /^[:,-]$/.test(statement[index - 1]?.word ?? "") &&
      hasMark(token.word === "¿" ? statement[index + 1] : token, "questionWord"),
  );
  return statement.slice(Math.max(start, 0));
}

/** "X joins Porto. Really?" doubts what came before it. */
function isTagQuestion(statement: readonly Token[]): boolean {
  return (
    statement.length <= 4 &&
    statement.at(-1)?.word === "?" &&
    statement.every(({ sentence, party }) => sentence === 0 && !party) &&
    !anyMarked(statement, "questionWord")
  );
}

function statementMood(statement: readonly Token[]): Mood | undefined {
  const unquoted = statement.filter(({ quoted }) => !quoted);
  if (anyMarked(unquoted, "recollection")) return "recalled";
  if (anyMarked(unquoted, "condition")) return "supposed";
  return anyMarked(unquoted, "opinion") ? "opined" : undefined;
}

/** What the rest of its clause makes of a cue. */
function moodInClause({ tokens }: Clause, index: number, statement: readonly Token[]): Mood {
  const token = tokens[index];
  const before = tokens.slice(0, index);
  const others = tokens.toSpliced(index, 1);
  if (anyMarked(tokens, "past")) return "recalled";
  const isSettling = hasCue(token, ...doneCues, ...nearlyDoneCues, "leaves");
  // French puts "pas" after the verb, and headlines drop the "ne".
  const isNegated =
    anyMarked(isSettling ? before : before.slice(-4), "negation") ||
    /^(pas|jamais)$/.test(tokens[index + 1]?.word ?? "");
  if (hasCue(token, ...setbackCues)) {
    if (anyMarked(before, "negation")) return "negated";
    return anyMarked(before, "hope") ? "hoped" : "fact";
  }
  if (anyMarked(others, "failure") || anyMarked(statement, "untrue")) return "failed";
  if (isNegated) return "negated";
  if (anyMarked(before, "hope")) return "hoped";
  if (!isSettling) return "fact";
  if (anyMarked(before, "onlooker")) return "opined";
  const isUnsettled =
    anyMarked(tokens, "unsettled") ||
    hasMark(token, "hope") ||
    before.some((each) => hasCue(each, ...openCues, ...setbackCues)) ||
    (token?.cue !== "imminent" && anyMarked(before.slice(-2), "infinitive"));
  return isUnsettled ? "hoped" : "fact";
}

/** Gives each cue its mood. One that anything around it puts in doubt is no fact. */
export function markMoods(clauses: readonly Clause[]): void {
  const statements = [...groupBy(clauses, ({ statement }) => statement).values()].map((parts) => ({
    parts,
    statement: parts.flatMap(({ tokens }) => tokens),
  }));
  for (const [order, { parts, statement }] of statements.entries()) {
    const asked = isTagQuestion(statements[order + 1]?.statement ?? [])
      ? statement
      : askedTokens(statement);
    const overall = statementMood(statement);
    for (const clause of parts) {
      clause.tokens.forEach((token, index) => {
        if (!token.cue) return;
        const mood = asked.includes(token) ? "asked" : moodInClause(clause, index, statement);
        const isDoubtedAlready = mood === "asked" || mood === "failed" || mood === "negated";
        token.mood = isDoubtedAlready ? mood : (overall ?? mood);
        if (token.mood === "fact" && token.quoted) token.mood = "quoted";
      });
    }
  }
}
