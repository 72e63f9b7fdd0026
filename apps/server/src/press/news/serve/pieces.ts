import type { Article } from "@football/domain/api/news";
import { JsonText } from "../../../platform/http/reply";

const COMMA = ",".charCodeAt(0);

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

/** Items between an opening and an end. Joining them first would copy each one twice more. */
export function listReply(opening: Piece, items: Piece[], end: Piece): JsonText {
  const commas = Math.max(0, items.length - 1);
  const size = items.reduce((sum, item) => sum + item.length, opening.length + commas + end.length);
  const bytes = Buffer.allocUnsafe(size);
  let offset = bytes.write(opening, "latin1");
  for (const [index, item] of items.entries()) {
    if (index > 0) bytes[offset++] = COMMA;
    offset += bytes.write(item, offset, "latin1");
  }
  bytes.write(end, offset, "latin1");
  return new JsonText(bytes);
}
