import { z } from "zod";
import type { Season } from "../reports";
import { id, readable, season } from "./fields";

export interface CoverageReport extends Season {
  /** The kinds of data that the provider does not claim for this season. */
  lacking: string[];
}

const claimed = z.boolean().catch(false);

const coverage = z
  .object({
    fixtures: z.object({
      events: claimed,
      lineups: claimed,
      statistics_fixtures: claimed,
      statistics_players: claimed,
    }),
    standings: claimed,
    injuries: claimed,
  })
  .transform(({ fixtures, standings, injuries }) => ({
    events: fixtures.events,
    lineups: fixtures.lineups,
    statistics: fixtures.statistics_fixtures,
    "players' figures": fixtures.statistics_players,
    standings,
    injuries,
  }))
  .transform((claims) => Object.entries(claims).flatMap(([kind, holds]) => (holds ? [] : kind)));

export const wireCoverage = z
  .object({
    league: z.object({ id }),
    seasons: readable(
      z.object({ year: season, current: z.boolean(), coverage: coverage.catch([]) }),
    ),
  })
  .transform(({ league, seasons }): CoverageReport[] => {
    const current = seasons.findLast(({ current }) => current);
    return current
      ? [{ competitionId: league.id, season: current.year, lacking: current.coverage }]
      : [];
  });
