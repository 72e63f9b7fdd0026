import { setImmediate } from "node:timers/promises";
import { pickFor } from "@football/domain/pairing";
import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { ApiError, notFound } from "../../platform/http/api-error";
import { lockColumns, lockFactsOf } from "./lock-facts";
import { nextRevision, type PickSave } from "./next-revision";
import type { PickRow } from "./tables";

const MAX_BATCH = 128;

const keyOf = ({ matchId, userId }: PickSave): string => `${matchId} ${userId}`;

/** Writes revisions, new or just replaced, and enrols their matches for scoring. */
export async function storeRevisions(transaction: Database, revisions: PickRow[]): Promise<void> {
  if (revisions.length === 0) return;
  const matchIds = [...new Set(revisions.map(({ matchId }) => matchId))].sort();
  await transaction
    .insertInto("settlements")
    .values(matchIds.map((matchId) => ({ matchId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await transaction
    .insertInto("picks")
    .values(revisions)
    .onConflict((conflict) =>
      conflict
        .columns(["matchId", "userId", "revision"])
        .doUpdateSet((eb) => ({ replacedAt: eb.ref("excluded.replacedAt") })),
    )
    .execute();
}

async function saveBatch(
  transaction: Database,
  { engine, now }: DataContext,
  saves: PickSave[],
): Promise<(PickRow | ApiError)[]> {
  const userIds = [...new Set(saves.map(({ userId }) => userId))];
  const matchIds = [...new Set(saves.map(({ matchId }) => matchId))];
  // A libSQL transaction is alone already. On PostgreSQL the user's row puts their saves in order,
  // and the match's row keeps the start of play from being stored while a save is under way.
  const users = await transaction
    .selectFrom("users")
    .select("id")
    .where("id", "in", userIds)
    .$if(engine === "postgres", (query) => query.orderBy("id").forNoKeyUpdate())
    .execute();
  const matches = await transaction
    .selectFrom("matches")
    .select(["id", "homeTeamId", "awayTeamId", ...lockColumns])
    .where("id", "in", matchIds)
    .$if(engine === "postgres", (query) => query.orderBy("id").forShare())
    .execute();
  const stored = await transaction
    .selectFrom("picks")
    .selectAll()
    .where("matchId", "in", matchIds)
    .where("userId", "in", userIds)
    .where("replacedAt", "is", null)
    .execute();

  const knownUsers = new Set(users.map(({ id }) => id));
  const facts = new Map(matches.map((match) => [match.id, { ...match, ...lockFactsOf(match) }]));
  const latestPicks = new Map(stored.map((pick) => [keyOf(pick), pick]));
  const changed = new Set<PickRow>();
  const outcomes = saves.map((save) => {
    const match = facts.get(save.matchId);
    if (!match) return notFound("match");
    if (!knownUsers.has(save.userId)) return new ApiError(401, "unauthorized", "Sign in first.");
    const latest = latestPicks.get(keyOf(save));
    const next = nextRevision(save, latest, match, now());
    if (next instanceof ApiError) return next;
    if (next === latest) return pickFor(match, next) ?? next;
    if (latest) changed.add(Object.assign(latest, { replacedAt: next.submittedAt }));
    changed.add(next);
    latestPicks.set(keyOf(save), next);
    return next;
  });
  await storeRevisions(transaction, [...changed]);
  return outcomes;
}

interface Waiting {
  save: PickSave;
  resolve: (pick: PickRow) => void;
  reject: (error: unknown) => void;
}

/** Saves that arrive together share one commit, and each is answered only once that is on disk. */
export function createPickSaver(context: DataContext): (save: PickSave) => Promise<PickRow> {
  const queue: Waiting[] = [];
  let isDraining = false;

  async function commit(batch: Waiting[]): Promise<void> {
    const saves = batch.map(({ save }) => save);
    try {
      const outcomes = await context.db
        .transaction()
        .execute((transaction) => saveBatch(transaction, context, saves));
      for (const [index, outcome] of outcomes.entries()) {
        if (outcome instanceof ApiError) batch[index]?.reject(outcome);
        else batch[index]?.resolve(outcome);
      }
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }

  async function drain(): Promise<void> {
    isDraining = true;
    while (queue.length > 0) {
      await setImmediate();
      await commit(queue.splice(0, MAX_BATCH));
    }
    isDraining = false;
  }

  return (save) =>
    new Promise((resolve, reject) => {
      queue.push({ save, resolve, reject });
      if (!isDraining) void drain();
    });
}
