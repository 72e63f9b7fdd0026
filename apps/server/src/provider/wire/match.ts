import type { Score } from "@football/domain/api/matches";
import { z } from "zod";
import type { MatchReport, MatchState } from "../reports";
import { readDetails, wireLineup, wireTeamFigures } from "./details";
import { readEvents, wireEvent } from "./events";
import { count, id, instant, keyword, optional, readable, season, team, text } from "./fields";
import { wireTeamStats } from "./statistics";

const states = new Map<string | null, MatchState>([
  ["tbd", { status: "scheduled", detail: "time_to_be_confirmed" }],
  ["ns", { status: "scheduled", detail: null }],
  ["1h", { status: "live", detail: null }],
  ["2h", { status: "live", detail: null }],
  ["live", { status: "live", detail: null }],
  ["et", { status: "live", detail: "extra_time" }],
  ["p", { status: "live", detail: "shoot_out" }],
  ["int", { status: "live", detail: "suspended" }],
  ["susp", { status: "live", detail: "suspended" }],
  ["ht", { status: "halftime", detail: null }],
  ["bt", { status: "halftime", detail: "extra_time" }],
  ["ft", { status: "finished", detail: null }],
  ["aet", { status: "finished", detail: "extra_time" }],
  ["pen", { status: "finished", detail: "shoot_out" }],
  ["pst", { status: "postponed", detail: null }],
  ["canc", { status: "cancelled", detail: null }],
  ["abd", { status: "cancelled", detail: "abandoned" }],
  ["awd", { status: "cancelled", detail: "awarded" }],
  ["wo", { status: "cancelled", detail: "awarded" }],
]);

const goalCount = z.int().min(0).max(99).nullish();
const score = z
  .object({ home: goalCount, away: goalCount })
  .transform(({ home, away }): Score | null =>
    home == null || away == null ? null : { home, away },
  );

const fixture = z.object({
  fixture: z.object({
    id,
    timestamp: instant,
    referee: optional(text),
    periods: optional(z.object({ first: optional(instant) })),
    venue: optional(z.object({ name: text })),
    status: optional(
      z.object({ short: optional(keyword), elapsed: optional(count), extra: optional(count) }),
    ),
  }),
  league: z.object({ id, season, round: text.catch("") }),
  teams: z.object({ home: team, away: team }).refine(({ home, away }) => home.id !== away.id),
  goals: score.nullable().default(null),
  score: optional(
    z.object({ halftime: optional(score), fulltime: optional(score), penalty: optional(score) }),
  ),
  events: readable(wireEvent).nullable().default(null),
  lineups: readable(wireLineup).nullable().default(null),
  players: readable(wireTeamFigures).nullable().default(null),
  statistics: readable(wireTeamStats).nullable().default(null),
});
type Fixture = z.output<typeof fixture>;

function regularScore({ goals, score }: Fixture, state: MatchState | null): Score | null {
  // At full time `fulltime` can contradict `goals`, which is the one to trust.
  if (state?.status === "finished" && state.detail === null) return goals;
  const beyondNinety = state?.detail === "extra_time" || state?.detail === "shoot_out";
  return beyondNinety ? (score?.fulltime ?? null) : null;
}

export const wireMatch = fixture.transform((wire): MatchReport => {
  const { fixture, league, teams } = wire;
  const state = states.get(fixture.status?.short ?? null) ?? null;
  return {
    id: fixture.id,
    competitionId: league.id,
    season: league.season,
    round: league.round,
    homeTeam: teams.home,
    awayTeam: teams.away,
    kickoff: fixture.timestamp,
    startedAt: fixture.periods?.first ?? null,
    venue: fixture.venue?.name ?? null,
    // His country often follows his name.
    referee: fixture.referee?.split(",")[0] || null,
    state,
    minute: fixture.status?.elapsed ?? null,
    addedMinute: fixture.status?.extra || null,
    score: wire.goals,
    halfTimeScore: wire.score?.halftime ?? null,
    regularScore: regularScore(wire, state),
    shootOut: wire.score?.penalty ?? null,
    events: wire.events && readEvents(wire.events, [teams.home, teams.away]),
    details: readDetails(wire, [teams.home.id, teams.away.id]),
  };
});

export const wireIdOfMatch = z
  .object({ fixture: z.object({ id }) })
  .transform(({ fixture }) => fixture.id);

export const wireLeagueOfMatch = z
  .object({ league: z.object({ id }) })
  .transform(({ league }) => league.id);
