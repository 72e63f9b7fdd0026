// Which revision of a pick counts, and which way round. Read `picks` only through these.
import type { Pairing } from "@football/domain/pairing";
import type { PickedGoals } from "@football/domain/points";
import {
  type AliasedExpression,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
  sql,
} from "kysely";
import type { Database, Tables } from "../../platform/database/schema";

const NO_DEADLINE = sql.lit(Number.MAX_SAFE_INTEGER);

/** What picks are held against. */
export interface Fixture extends Pairing {
  startedAt: number | null;
}

/** As values, or as the columns of a joined table. */
type FixtureFacts = { [Fact in keyof Fixture]: Fixture[Fact] | Expression<Fixture[Fact]> };

export function fixtureOf(table: "matches" | "settlements"): FixtureFacts {
  return {
    homeTeamId: sql.ref(`${table}.homeTeamId`),
    awayTeamId: sql.ref(`${table}.awayTeamId`),
    startedAt: sql.ref(`${table}.startedAt`),
  };
}

function deadline({ startedAt }: FixtureFacts): Expression<number> {
  return sql`coalesce(${startedAt}, ${NO_DEADLINE})`;
}

function stoodAtStart(fixture: FixtureFacts): Expression<SqlBool> {
  return sql`(picks."replacedAt" is null or picks."replacedAt" >= ${deadline(fixture)})`;
}

/** The last revision saved before play began, provided that it is for these two teams. */
export function countsIn(fixture: FixtureFacts): Expression<SqlBool> {
  const teams = sql`(${fixture.homeTeamId}, ${fixture.awayTeamId})`;
  return sql`(picks."submittedAt" < ${deadline(fixture)} and ${stoodAtStart(fixture)}
    and picks."homeTeamId" in ${teams} and picks."awayTeamId" in ${teams})`;
}

/** The last revision saved before play began or, if all came after, the first. Always one. */
export function isShownIn(fixture: FixtureFacts): Expression<SqlBool> {
  return sql`((picks."submittedAt" < ${deadline(fixture)} or picks.revision = 1)
    and ${stoodAtStart(fixture)})`;
}

/** The goals that a counted pick gives to one of the two teams. */
export function goalsFor(teamId: FixtureFacts["homeTeamId"]): RawBuilder<number> {
  return sql`case when picks."homeTeamId" = ${teamId}
    then picks."homeGoals" else picks."awayGoals" end`;
}

export function goalsIn(
  fixture: FixtureFacts,
): [AliasedExpression<number, "homeGoals">, AliasedExpression<number, "awayGoals">] {
  return [
    goalsFor(fixture.homeTeamId).as("homeGoals"),
    goalsFor(fixture.awayTeamId).as("awayGoals"),
  ];
}

export interface CountedPick extends PickedGoals {
  matchId: string;
  userId: string;
}

/** Every pick that counts, as its match stands now. */
export function countedPicks(
  db: Database,
): SelectQueryBuilder<Tables, "picks" | "matches", CountedPick> {
  const fixture = fixtureOf("matches");
  return db
    .selectFrom("picks")
    .innerJoin("matches", "matches.id", "picks.matchId")
    .select(["picks.matchId", "picks.userId", ...goalsIn(fixture)])
    .where(countsIn(fixture));
}

export type ScoredPick = CountedPick & Record<"home" | "away" | "kickoff", number>;

/** Every pick in the published totals, with the result that it was scored on. */
export function scoredPicks(
  db: Database,
): SelectQueryBuilder<Tables, "picks" | "settlements", ScoredPick> {
  const fixture = fixtureOf("settlements");
  return db
    .selectFrom("picks")
    .innerJoin("settlements", "settlements.matchId", "picks.matchId")
    .select(["picks.matchId", "picks.userId", ...goalsIn(fixture)])
    .select(["settlements.homeScore as home", "settlements.awayScore as away"])
    .select("settlements.kickoff")
    .where("settlements.scored", "=", 1)
    .where(countsIn(fixture))
    .$narrowType<ScoredPick>();
}
