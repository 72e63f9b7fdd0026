import { isPredicate } from "./context";
import { moversIn } from "./people";
import { hasMark, type Party, type Token } from "./tokens";

/** What joins a clause to the one before. A `break` is a colon, a dash, an ellipsis or the edge of a quotation. */
export type Link = "start" | "break" | "and" | "but" | "while" | "background";

export interface Clause {
  tokens: Token[];
  link: Link;
  /** Clauses between two full stops, semicolons or the like share a number. */
  statement: number;
  movers: Party[];
}

const joiners = ["but", "while", "background", "and"] as const;

function linkAt(token: Token, previous: Token | undefined): Link | undefined {
  if (previous?.sentence !== token.sentence || /^[.;|!?]$/.test(previous.word)) return "start";
  if (/^[:…-]$/.test(previous.word) || previous.quoted !== token.quoted) return "break";
  const joiner = joiners.find((mark) => hasMark(token, mark) && !hasMark(previous, mark));
  return joiner ?? (token.word === "," ? "and" : undefined);
}

/** Cuts at every place where a clause might begin. */
function piecesOf(tokens: readonly Token[]): Clause[] {
  const pieces: Clause[] = [];
  let statement = 0;
  tokens.forEach((token, index) => {
    const link = linkAt(token, tokens[index - 1]);
    const last = pieces.at(-1);
    if (link === "start") statement++;
    if (link && last?.tokens.length === 1 && last.tokens[0]?.word === ",") last.link = link;
    else if (link) pieces.push({ tokens: [], link, statement, movers: [] });
    pieces.at(-1)?.tokens.push(token);
  });
  return pieces.map((piece) => ({ ...piece, movers: moversIn(piece.tokens) }));
}

/** "And" also joins names, and a comma sets off a description. A clause has news of its own. */
function standsAlone(piece: Clause, before: Clause): boolean {
  if (piece.link === "start" || piece.link === "break" || piece.link === "but") return true;
  const says = piece.tokens.some(isPredicate);
  const said = before.tokens.some(isPredicate);
  const namesAnother = piece.movers.some((mover) => !before.movers.includes(mover));
  if (piece.link !== "and") return says || namesAnother;
  // "A deal between Porto and Arsenal for X" is one clause.
  const joinsSides = /^(between|entre)$/.test(before.tokens.at(-2)?.word ?? "");
  if (said) return !joinsSides && (says || namesAnother);
  const continuesList = !!before.tokens.at(-1)?.party && piece.tokens[1]?.party === piece.movers[0];
  return says && namesAnother && before.movers.length > 0 && !continuesList;
}

export function clausesOf(tokens: readonly Token[]): Clause[] {
  const clauses: Clause[] = [];
  for (const piece of piecesOf(tokens)) {
    const before = clauses.at(-1);
    if (!before || standsAlone(piece, before)) {
      clauses.push(piece);
    } else {
      before.tokens.push(...piece.tokens);
      before.movers = [...new Set([...before.movers, ...piece.movers])];
    }
  }
  return clauses;
}
