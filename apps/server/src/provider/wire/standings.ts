import type { Tally, Zone } from "@football/domain/api/catalog";
import { z } from "zod";
import type { StandingReport } from "../reports";
import { classify, count, keyword, optional, readable, team, text } from "./fields";

const tally = z
  .object({
    played: optional(count),
    win: optional(count),
    draw: optional(count),
    lose: optional(count),
    goals: optional(z.object({ for: optional(count), against: optional(count) })),
  })
  .transform(({ played, win, draw, lose, goals }): Tally => {
    // A table of averages has no results, and zeros in place of its goals.
    const isBlank = (win ?? draw ?? lose) === null && !goals?.for && !goals?.against;
    return {
      played,
      won: win,
      drawn: draw,
      lost: lose,
      goalsFor: isBlank ? null : (goals?.for ?? null),
      goalsAgainst: isBlank ? null : (goals?.against ?? null),
    };
  });

const standing = z.object({
  rank: count,
  team,
  group: optional(text),
  // Deductions can take a team below zero.
  points: optional(z.int().min(-999).max(9999)),
  form: optional(z.string().regex(/^[WDL]{1,10}$/)),
  description: optional(keyword),
  all: tally,
  home: optional(tally),
  away: optional(tally),
});

const zones: [RegExp, Zone][] = [
  // A top division's club meets the promotion play-offs from above.
  [/relegation.*(play.?off|round|group)|\(relegation|\(promotion - play/, "relegation_play_offs"],
  [/relegation/, "relegation"],
  [/\(.*league.*play.?off/, "play_offs"],
  [/conference league.*qualif/, "conference_league_qualifying"],
  [/conference league/, "conference_league"],
  [/champions league.*qualif/, "champions_league_qualifying"],
  [/champions league/, "champions_league"],
  [/europa league.*qualif/, "europa_league_qualifying"],
  [/europa league/, "europa_league"],
  [/libertadores.*qualif/, "libertadores_qualifying"],
  [/libertadores/, "libertadores"],
  [/sudamericana/, "sudamericana"],
  [/championship (round|group)/, "championship_round"],
  [/1\/16|qualification play.?off|promotion play.?off/, "play_offs"],
  [/play.?off|final|next round/, "knockouts"],
  [/^promotion/, "promotion"],
];

/** A description is free text. Where it names its own cup, the place leads to a later round. */
function zoneOf(description: string | null, competition: string): Zone | null {
  const ownName = competition.replace(/^(uefa|conmebol) /, "");
  return classify(description?.replace(ownName, "") ?? null, zones);
}

/** The rows of all of a competition's tables, in the provider's order. */
export const wireStandings = z
  .object({
    league: z.object({ name: keyword.catch(""), standings: readable(readable(standing)) }),
  })
  .transform(({ league }) =>
    league.standings.flat().map(({ rank, all, description, ...row }): StandingReport => ({
      ...row,
      ...all,
      position: rank,
      zone: zoneOf(description, league.name),
    })),
  );
