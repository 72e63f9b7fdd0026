type Bytes = Buffer<ArrayBuffer>;

const LIST_OPENING = Buffer.from('{"items":[');
const COMMA = ",".charCodeAt(0);

/** A value that is serialised once and sent many times. No other text can become one. */
export class JsonText<Value> {
  /** Only for the compiler, which checks it against the route's reply. */
  declare readonly value?: Value;

  private constructor(readonly bytes: Bytes) {}

  static of<Value extends object>(value: Value): JsonText<Value> {
    return new JsonText(Buffer.from(JSON.stringify(value)));
  }

  /** `{ items, ...rest }`, without serialising the items again. */
  static list<Item, Rest extends object>(
    items: readonly JsonText<Item>[],
    rest: Rest,
  ): JsonText<Rest & { items: Item[] }> {
    const fields = JSON.stringify(rest).slice(1);
    const end = Buffer.from(fields === "}" ? "]}" : `],${fields}`);
    const frame = LIST_OPENING.length + Math.max(0, items.length - 1) + end.length;
    const bytes = Buffer.allocUnsafe(items.reduce((size, item) => size + item.bytes.length, frame));
    let offset = LIST_OPENING.copy(bytes);
    for (const [index, item] of items.entries()) {
      if (index > 0) bytes[offset++] = COMMA;
      bytes.set(item.bytes, offset);
      offset += item.bytes.length;
    }
    bytes.set(end, offset);
    return new JsonText(bytes);
  }
}
