import { expect, it } from "vitest";
import type { Match } from "./api/matches";
import { bracketOf } from "./bracket";

/** Each match is two letters, home first. Rounds are given in order of play. */
function bracketFor(rounds: Record<string, string>) {
  const season = Object.entries(rounds).flatMap(([round, matches], day) =>
    matches.split(" ").map((id) => {
      const kickoff = `2026-03-${10 + day}T20:00:00Z`;
      return { id, round, kickoff, homeTeamId: id[0], awayTeamId: id[1] } as Match;
    }),
  );
  return bracketOf(season).map(({ ties, feeds }) => [
    ties.map((legs) => legs.map(({ id }) => id).join("+")).join(" "),
    feeds,
  ]);
}

it("joins legs, and sets each tie beside the one that it leads to", () => {
  expect(
    bracketFor({
      "Play-offs": "xy",
      "League Stage - 8": "ab",
      "Quarter-finals": "ab cd ef gh ba dc fe hg",
      "Semi-finals": "ag ec",
      "3rd Place Final": "ac",
      Final: "eg",
    }),
  ).toEqual([
    ["ef+fe cd+dc ab+ba gh+hg", 2],
    ["ec ag", 2],
    ["eg", null],
  ]);
});

it("draws no lines to a round that is only partly known, and shows the latest phase alone", () => {
  expect(
    bracketFor({
      "1st Phase - Final": "xy",
      "2nd Phase - Quarter-finals": "ab cd ef gh",
      "2nd Phase - Semi-finals": "ag",
    }),
  ).toEqual([
    ["ab gh cd ef", null],
    ["ag", null],
  ]);
});
