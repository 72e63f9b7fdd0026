import fc from "fast-check";
import { expect, it } from "vitest";
import { isDisplayName } from "./display-name";

const subdivision = (code: string) =>
  `\u{1f3f4}${code.replace(/./g, (letter) => String.fromCodePoint(0xe0000 + letter.charCodeAt(0)))}\u{e007f}`;

const emoji = [
  subdivision("gbeng"),
  subdivision("gbsct"),
  subdivision("gbwls"),
  "🇧🇷",
  "⚽",
  "❤️",
  "❤️‍🔥",
  "🏳️‍🌈",
  "👨‍👩‍👧‍👦",
  "🏃🏽‍♀️",
  "7️⃣",
];

it("counts each emoji as one character, however it is built", () => {
  const names = fc.array(fc.constantFrom("a", "é", ...emoji), { maxLength: 22, size: "max" });
  fc.assert(
    fc.property(names, (parts) => {
      expect(isDisplayName(parts.join(""))).toBe(parts.length >= 3 && parts.length <= 20);
    }),
    { seed: 1 },
  );
});

it.each([
  ["a joiner between letters", "An\u200da"],
  ["a joiner that joins nothing", "Ana ⚽\u200d"],
  ["a variation selector on a letter", "Ana\ufe0f"],
  ["text hidden in a flag", `Ana ${subdivision("hello")}`],
])("refuses %s", (_, name) => expect(isDisplayName(name)).toBe(false));
