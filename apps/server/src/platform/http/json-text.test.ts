import fc from "fast-check";
import { expect, it } from "vitest";
import { JsonText } from "./json-text";

it("joins a list into the bytes that serialising it whole would give", () => {
  const item = fc.record({ title: fc.string({ unit: "binary" }) });
  const rest = fc.record({ next: fc.option(fc.string(), { nil: undefined }) });
  fc.assert(
    fc.property(fc.array(item), rest, (items, fields) => {
      const list = JsonText.list(
        items.map((each) => JsonText.of(each)),
        fields,
      );
      expect(list.bytes.toString()).toBe(JSON.stringify({ items, ...fields }));
    }),
    { seed: 1 },
  );
});
