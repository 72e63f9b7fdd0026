import type { LeagueMatch } from "@football/domain/api/leagues";
import type { Match } from "@football/domain/api/matches";
import { sql } from "kysely";
import type { DataContext } from "../../platform/context";
import { prepared } from "../../platform/database/prepared";
import { notFound } from "../../platform/http/api-error";
import { JsonText } from "../../platform/http/reply";
import { lookUpMatches } from "../predictions/match-cache";
import { createLockedPicksReader } from "./locked-picks";
import { preparePickedMatches } from "./picked-matches";
import { visibleTo } from "./visible-picks";

const memberIds = sql<string>`(
  select string_agg("userId", ',') from "leagueMembers" where "leagueId" = leagues.id
)`.as("memberIds");

const jsonOfMatches = new WeakMap<Match, string>();

/** The matches are most of the reply and the same for every league, so each is serialised once. */
function toJson({ match, ...own }: LeagueMatch): string {
  if (!jsonOfMatches.has(match)) jsonOfMatches.set(match, JSON.stringify(match));
  return `{"match":${jsonOfMatches.get(match)},${JSON.stringify(own).slice(1)}`;
}

/** Members' picks for the latest matches that any of them picked, and for their next ones. */
export function createLeaguePicksReader(
  context: DataContext,
): (leagueId: string, viewerId: string) => Promise<JsonText> {
  const { db, now } = context;
  const lockedPicksOf = createLockedPicksReader(context);
  const comingMatches = preparePickedMatches(db, "coming");
  const findLeague = prepared(db, ({ leagueId }: { leagueId: string }) =>
    db
      .selectFrom("leagues")
      .select(["id as leagueId", "competitionId", memberIds])
      .where("id", "=", leagueId),
  );

  return async (leagueId, viewerId) => {
    const [league] = await findLeague({ leagueId });
    if (!league?.memberIds.split(",").includes(viewerId)) throw notFound("league");
    const { names, begun } = await lockedPicksOf(league);
    const picked = [...begun, ...(await comingMatches(league, now()))];
    const matchIds = picked.map(({ id }) => id);
    const matches = await lookUpMatches(context, matchIds);
    const items = picked.flatMap(({ id, picks }) => {
      const match = matches.get(id);
      if (!match) return [];
      const named = picks.map(({ userId, homeGoals, awayGoals }) => {
        return { userId, displayName: names.get(userId) ?? "", homeGoals, awayGoals };
      });
      return { match, picks: visibleTo(viewerId, match, named), pickCount: picks.length };
    });
    return new JsonText(`{"items":[${items.map(toJson).join()}]}`);
  };
}
