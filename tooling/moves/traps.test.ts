import { withSharedData } from "@football/server/test/availability";
import { expect, it } from "vitest";
import { labelsFolder } from "../tagging/corpus";
import { judge, readTraps, type Trap } from "./traps";

function misread(traps: Trap[], by: (verdict: ReturnType<typeof judge>) => boolean) {
  return traps.filter((trap) => by(judge(trap))).map(({ headline }) => headline);
}

const working = readTraps(new URL("moves-traps-working.tsv", labelsFolder));

it("states no deal that a headline does not", () => {
  expect(misread(working, ({ falseDeal }) => falseDeal)).toEqual([]);
});

it("still reads nearly all the moves that headlines do state", () => {
  const stating = working.filter(({ right }) => right.includes(":"));
  expect(misread(stating, ({ right }) => !right).length).toBeLessThan(stating.length / 10);
});

withSharedData("the given traps", (path) => {
  it("are all read rightly", () => {
    expect(misread(readTraps(path("news", "traps.tsv")), ({ right }) => !right)).toEqual([]);
  });
});
