import { randomUUID } from "node:crypto";
import type { ParsedInput } from "@football/domain/api";
import type { DataContext } from "../../platform/context";
import { ApiError, notFound } from "../../platform/http/api-error";
import { addMember, lockOwnLeague, newCode, requireOwner } from "./membership";
import { defineScope, wholeSeasonOfAll } from "./seasons/define-scope";
import { ownSeasonRows } from "./seasons/open-season";
import { readScope, storedScope } from "./seasons/scope";

type NewLeague = ParsedInput<"POST /leagues">["body"];
type LeagueChange = ParsedInput<"PATCH /leagues/:id">["body"];

export async function changeLeague(
  context: DataContext,
  { leagueId, userId }: { leagueId: string; userId: string },
  { name, ownerId, competitionIds, startsAt }: LeagueChange,
): Promise<void> {
  const [season, before] = await ownSeasonRows(context.db, leagueId, userId);
  const asked = { competitionIds, startsAt, earliest: before?.endsAt ?? null };
  const scope = await defineScope(context, readScope(season), asked);
  await context.db.transaction().execute(async (transaction) => {
    const league = await lockOwnLeague(transaction, leagueId, userId);
    requireOwner(league, userId);
    if (ownerId && !league.memberIds.includes(ownerId)) throw notFound("member");
    await transaction
      .updateTable("leagues")
      .set({ name: name ?? league.name, ownerId: ownerId ?? userId })
      .where("id", "=", leagueId)
      .execute();
    if (competitionIds === undefined && startsAt === undefined) return;
    const { numUpdatedRows } = await transaction
      .updateTable("leagueSeasons")
      .set(storedScope(scope))
      .where("leagueId", "=", leagueId)
      .where("number", "=", season.number)
      .where("endsAt", "is", null)
      .executeTakeFirst();
    if (!numUpdatedRows) throw new ApiError(409, "season_ended", "The season has just ended.");
  });
}

/** A retry after a lost reply finds its league made, and brings it in line with what is asked now. */
export async function createLeague(
  context: DataContext,
  userId: string,
  { id = randomUUID(), name, competitionIds = null, startsAt = null }: NewLeague,
): Promise<string> {
  const definition = { competitionIds, startsAt };
  const scope = await defineScope(context, wholeSeasonOfAll, { ...definition, earliest: null });
  const isNew = await context.db.transaction().execute(async (transaction) => {
    const made = await transaction
      .insertInto("leagues")
      .values({ id, name, ownerId: userId, code: newCode() })
      .onConflict((conflict) => conflict.column("id").doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!made) return false;
    const season = { leagueId: id, number: 1, ...storedScope(scope) };
    await transaction.insertInto("leagueSeasons").values(season).execute();
    await addMember(transaction, id, userId, context.now());
    return true;
  });
  if (!isNew) await changeLeague(context, { leagueId: id, userId }, { name, ...definition });
  return id;
}
