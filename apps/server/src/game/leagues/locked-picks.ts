import { hash } from "node:crypto";
import { HOUR } from "@football/domain/time";
import { LRUCache } from "lru-cache";
import type { DataContext } from "../../platform/context";
import { prepared } from "../../platform/database/prepared";
import {
  type LeagueScope,
  LOOK_BACK,
  type PickedMatch,
  preparePickedMatches,
} from "./picked-matches";

/** Picks and names, at about 150 bytes each. */
const ENTRIES_KEPT = 50_000;

interface LockedPicks {
  /** Everything that it depends on. */
  stamp: string;
  names: Map<string, string>;
  begun: PickedMatch[];
}

/**
 * A league's names, and its picks for matches that have begun. Those cannot be edited, so they are
 * read again only when a match begins or the members change, and not after every goal.
 */
export function createLockedPicksReader({
  db,
  changes,
  now,
}: DataContext): (league: LeagueScope & { memberIds: string }) => Promise<LockedPicks> {
  const begunMatches = preparePickedMatches(db, "begun");
  const namesOf = prepared(db, ({ leagueId }: LeagueScope) =>
    db
      .selectFrom("leagueMembers")
      .innerJoin("users", "users.id", "leagueMembers.userId")
      .select(["userId", "displayName"])
      .where("leagueId", "=", leagueId),
  );
  const startsOfPlay = changes.derive(["matches"], async () => {
    const starts = await db
      .selectFrom("matches")
      .select(["id", "kickoff", "startedAt"])
      .where("kickoff", ">", now() - LOOK_BACK)
      .where("playSeenAt", "is not", null)
      .orderBy("kickoff")
      .orderBy("id")
      .execute();
    return hash("sha1", JSON.stringify(starts));
  });
  const byLeague = new LRUCache<string, LockedPicks>({
    maxSize: ENTRIES_KEPT,
    sizeCalculation: ({ names, begun }) =>
      begun.reduce((size, { picks }) => size + picks.length, names.size + 1),
  });

  return async (league) => {
    // A change of name is announced as one of the leaderboard.
    const version = changes.version(["leaderboard", "picks"]);
    const hour = Math.floor(now() / HOUR);
    const stamp = `${version} ${hour} ${await startsOfPlay()} ${league.memberIds}`;
    const known = byLeague.get(league.leagueId);
    if (known?.stamp === stamp) return known;

    const members = await namesOf(league);
    const names = new Map(members.map(({ userId, displayName }) => [userId, displayName]));
    const locked = { stamp, names, begun: await begunMatches(league, now()) };
    byLeague.set(league.leagueId, locked);
    return locked;
  };
}
