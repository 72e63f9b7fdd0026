import type { ArticleText, Tags } from "../../tagging/types";
import { type Clause, clausesOf } from "./clauses";
import { isPredicate, linkWords } from "./context";
import { markMoods } from "./moods";
import { tellPeopleApart } from "./people";
import { hasCue, hasMark, type Party, type Token, tokenize } from "./tokens";

/** The article as clauses, with its people told apart and each cue's mood settled. */
export function parse(article: ArticleText, tags: Tags): Clause[] {
  const tokens = tokenize(article, tags);
  tellPeopleApart(tokens);
  const clauses = clausesOf(tokens);
  markMoods(clauses);
  return clauses;
}

export function tokensOf(clauses: readonly Clause[]): Token[] {
  // Several times faster than `flatMap`, and every rule calls it.
  return ([] as Token[]).concat(...clauses.map(({ tokens }) => tokens));
}

export function isInTitle({ tokens }: Clause): boolean {
  return tokens[0]?.sentence === 0;
}

function isClub({ party }: Token): boolean {
  return party?.kind === "team";
}

/** "…and Y from Benfica" has no verb and no buyer of its own. */
function isBareObject({ tokens, movers: [mover] }: Clause): boolean {
  const at = tokens.findIndex(({ party }) => party === mover);
  return tokens.every((token, index) => {
    if (isClub(token))
      return index < at || /^(from|of|d\S*|\(|aos?|à)$/.test(tokens[index - 1]?.word ?? "");
    return (
      !!(token.party ?? token.fee) ||
      hasCue(token, "position", "from", "loan", "free", "former") ||
      linkWords.has(token.word) ||
      /^[.!]$/.test(token.word)
    );
  });
}

/** Restores what a clause leaves to the one before: its subject, or its subject and verb. */
function completed(clause: Clause, before: Clause | undefined): Clause {
  if (!before || (clause.link !== "and" && clause.link !== "but")) return clause;
  const verb = before.tokens.findIndex(isPredicate);
  const subject = before.tokens.slice(0, Math.max(verb, 0));
  if (!subject.some(isClub) || subject.some(({ party }) => party && before.movers.includes(party)))
    return clause;
  const own = clause.tokens.filter((token) => token.word !== "," && !hasMark(token, "and", "but"));
  const ownVerb = own.findIndex(isPredicate);
  if (ownVerb >= 0) {
    const hasSubject = own.slice(0, ownVerb).some(({ party }) => party);
    return hasSubject ? clause : { ...clause, tokens: [...subject.filter(isClub), ...own] };
  }
  if (clause.link === "but" || !isBareObject(clause)) return clause;
  // One sum after two players is for both.
  const hasOwnFee = before.tokens.some(({ fee }) => fee);
  const object = own.filter(({ fee }) => hasOwnFee || !fee);
  return { ...clause, tokens: [...before.tokens.slice(0, verb + 1), ...object] };
}

/** A heading such as "Mercato - PSG :" is for every clause of its statement. */
function isHeading(clauses: readonly Clause[], index: number): boolean {
  const { statement, movers, tokens } = clauses[index] ?? { tokens: [] };
  return (
    movers?.length === 0 &&
    clauses[index + 1]?.link === "break" &&
    !tokens.some((token) => isPredicate(token) && token.cue !== "official") &&
    !clauses.slice(0, index).some((each) => each.statement === statement && each.movers.length > 0)
  );
}

/** A clause that names nobody goes on about the last one named, or else leads up to the next. */
function ownersOf(clauses: readonly Clause[], clause: Clause, index: number): Party[] | undefined {
  const isNaming = (each: Clause): boolean =>
    each.movers.length > 0 && isInTitle(each) === isInTitle(clause);
  const earlier = clauses.slice(0, index + 1).findLast(isNaming);
  const later = clauses.slice(index).find(isNaming);
  if (earlier?.statement === clause.statement) return earlier.movers;
  return (later?.statement === clause.statement ? later : earlier)?.movers;
}

/**
 * The clauses that are about this player, so that his move borrows nothing from another's. Those
 * that are nobody's go to the article's lead player.
 */
export function passageOf(
  clauses: readonly Clause[],
  player: Party | null,
  leads: boolean,
): Clause[] {
  if (!player) return [...clauses];
  const names = ({ tokens }: Clause): boolean => tokens.some(({ party }) => party === player);
  const statements = new Set(clauses.filter(names).map(({ statement }) => statement));
  let previous: Clause | undefined;
  let keptPrevious = false;
  return clauses.flatMap((clause, index) => {
    const isHis = isHeading(clauses, index)
      ? leads || statements.has(clause.statement)
      : names(clause) || (ownersOf(clauses, clause, index)?.includes(player) ?? leads);
    previous = keptPrevious && isHis ? clause : completed(clause, previous);
    keptPrevious = isHis;
    return isHis ? previous : [];
  });
}
