import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { faithfulSummary, sentencesOf, summarise } from "./summary";

const title = "Arsenal want a striker";

describe("summarise", () => {
  it.each([
    ["keeps two sentences", "A bid is in. Talks go on. He waits.", "A bid is in. Talks go on."],
    ["keeps doubt", "They have reportedly made a bid.", "They have reportedly made a bid."],
    ["drops the headline", `${title}. A bid is in.`, "A bid is in."],
    ["drops a footer", "A bid is in. The post Bid appeared first on Blog.", "A bid is in."],
    ["drops a link's label", "Hay una oferta. Leer", "Hay una oferta."],
    ["drops a cut sentence", "A bid is in. The club have sai...", "A bid is in."],
    [
      "reads past an abbreviation",
      "Sp. Braga said no. He stays. So.",
      "Sp. Braga said no. He stays.",
    ],
    [
      "closes a cut lead",
      "The club have made another offer for the stri...",
      "The club have made another offer…",
    ],
    ["is empty without a lead", "", ""],
  ])("%s", (_, text, summary) => {
    expect(summarise(title, text)).toBe(summary);
  });

  it("gives at most two sentences, of the lead's own whole words", () => {
    const word = fc.constantFrom("Arsenal", "reportedly", "offered", "him.", "São", "más", "why?");
    fc.assert(
      fc.property(fc.array(word, { maxLength: 300, size: "max" }), (words) => {
        const summary = summarise(title, words.join(" "));
        expect(sentencesOf(summary).length).toBeLessThanOrEqual(2);
        for (const kept of summary.match(/[^\s…]+/g) ?? []) expect(words).toContain(kept);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe("faithfulSummary", () => {
  const article = { title, text: "They offered 40 million for Neuer.", language: "en" } as const;

  it("accepts other words for the same facts", () => {
    const summary = "The club bid 40 million for Neuer.";
    expect(faithfulSummary(summary, article)).toBe(summary);
  });

  it.each([
    "The club bid 90 million.",
    "The club bid for Haaland.",
    "See www.example.org now.",
    "",
  ])("refuses what the article does not say: %j", (summary) => {
    expect(faithfulSummary(summary, article)).toBeUndefined();
  });
});
