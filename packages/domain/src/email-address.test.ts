import fc from "fast-check";
import { expect, it } from "vitest";
import { canonicalEmail } from "./email-address";

it.each([
  [" Ana.Silva+bola@Example.COM ", "ana.silva+bola@example.com"],
  ["o'neill@example.ie", "o'neill@example.ie"],
  ["Jose\u0301@example.es", "josé@example.es"],
  ["ana@München.example", "ana@xn--mnchen-3ya.example"],
  ["ana@xn--mnchen-3ya.example", "ana@xn--mnchen-3ya.example"],
  ["иван@пример.рф", "иван@xn--e1afmkfd.xn--p1ai"],
])("reads %s as %s", (typed, address) => expect(canonicalEmail(typed)).toBe(address));

it.each([
  "ana",
  "ana@example",
  "ana@example..com",
  ".ana@example.com",
  "ana@127.0.0.1",
  "ana@example.com, bea@example.com",
  "Ana <ana@example.com>",
  "ana@example.com\r\nBcc: bea@example.com",
  "an\u200ba@example.com",
])("refuses %j", (typed) => expect(canonicalEmail(typed)).toBeNull());

it("leaves its own spelling as it is", () => {
  const part = fc.string({ unit: fc.constantFrom(..."aZ9é\u0301İßЯ.-+".split("")), minLength: 1 });
  fc.assert(
    fc.property(part, part, (mailbox, domain) => {
      const address = canonicalEmail(`${mailbox}@${domain}.example`);
      if (address) expect(canonicalEmail(address)).toBe(address);
    }),
    { seed: 1, numRuns: 500 },
  );
});
