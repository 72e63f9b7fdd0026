import type { Article } from "@football/domain/api/news";
import { JsonText } from "../../http/reply";

/**
 * Part of a JSON text, already in UTF-8 with one byte to each character. Pieces join like any
 * strings, and sending them is a plain copy.
 */
export type Piece = string;

export function pieceOf(value: unknown): Piece {
  return Buffer.from(JSON.stringify(value)).toString("latin1");
}

/** Some of a card's fields, without the braces around them. */
export function fieldsPiece(fields: Partial<Article>): Piece {
  const bytes = Buffer.from(JSON.stringify(fields));
  return bytes.toString("latin1", 1, bytes.length - 1);
}

export function replyOf(piece: Piece): JsonText {
  return new JsonText(Buffer.from(piece, "latin1"));
}
