import { expect, it } from "vitest";
import { competitionsFor } from "./competitions";

it.for([
  ["en", "BR", [], "71 11 39 2"],
  ["pt", "GB", [], "71 39 2 140"],
  ["es", "US", [], "140 2 39 135"],
  ["en", "GB", ["11", "71"], "71 11 39 2"],
] as const)(
  "orders competitions for %s in %s, following a team of %j",
  ([locale, region, ids, first]) => {
    const order = competitionsFor(locale, { followed: [{ competitionIds: [...ids] }], region });
    expect(order.slice(0, 4).map(({ id }) => id)).toEqual(first.split(" "));
  },
);
