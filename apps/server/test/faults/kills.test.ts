import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import type { Prediction } from "@football/domain/api/predictions";
import { pointsFor, scoreOfPick } from "@football/domain/points";
import fc from "fast-check";
import { afterAll, expect, it, onTestFinished } from "vitest";
import { backUp, restore } from "../../src/platform/database/backup";
import { inBatches } from "../../src/platform/database/batches";
import { openDatabase } from "../../src/platform/database/open-database";
import type { Database } from "../../src/platform/database/schema";
import { readScoringState } from "../../src/game/leaderboard/scoring-state";
import { recheckResults } from "../../src/game/leaderboard/recheck";
import { storeRevisions } from "../../src/game/predictions/save-picks";
import { createCaller, Refusal } from "../api-caller";
import { type Fan, importMatches, pick } from "../game-world";
import { describeOnEachDatabase } from "../harness";
import { createScratchDatabase } from "../scratch-database";
import { buildCommandLine } from "../server-process";
import type { TestServer } from "../test-server";

const KILLS = Number(process.env.KILLS ?? 25);
// More than one step of scoring takes, so that a kill can fall between two.
const CROWD = 2600;
const CROWDED_MATCHES = 6;

const program = await buildCommandLine();
afterAll(() => program.remove());

async function addCrowd({ db }: TestServer, matchIds: string[]) {
  const ids = Array.from({ length: CROWD }, () => randomUUID());
  await inBatches(ids, 1000, async (batch) => {
    const names = batch.map((id) => ({ id, email: id, displayName: id, foldedName: id }));
    const users = names.map((user) => ({ ...user, language: "en" as const, createdAt: 0 }));
    await db.insertInto("users").values(users).execute();
    const picks = batch.map((userId, index) => ({
      userId,
      homeGoals: index % 4,
      awayGoals: index % 3,
    }));
    for (const matchId of matchIds) {
      const teams = await db
        .selectFrom("matches")
        .select(["homeTeamId", "awayTeamId"])
        .where("id", "=", matchId)
        .executeTakeFirstOrThrow();
      const first = { ...teams, matchId, revision: 1, submittedAt: 0, replacedAt: null };
      await storeRevisions(
        db,
        picks.map((made) => ({ ...first, ...made })),
      );
    }
  });
}

async function setResult(db: Database, id: string, home: number) {
  await db
    .updateTable("matches")
    .set({
      status: "finished",
      regularHomeScore: home,
      regularAwayScore: 1,
      startedAt: Date.now() + 1,
    })
    .where("id", "=", id)
    .execute();
  await recheckResults(db, [id]);
}

/** Saves one pick after another until the server is gone. */
async function keepSaving(
  fan: Fan,
  url: string,
  matchId: string,
  onSaved: (pick: Prediction) => void,
) {
  const device = { ...fan, call: createCaller(() => url, fan.token) };
  try {
    for (let count = 0; ; count++)
      onSaved(await pick(device, matchId, `${count % 4}-${count % 3}`));
  } catch (error) {
    if (error instanceof Refusal) throw error;
  }
}

async function recount(db: Database) {
  const points = new Map<string, number>();
  const picks = await db
    .selectFrom("picks")
    .innerJoin("matches", "matches.id", "matchId")
    .select(["userId", "homeGoals", "awayGoals", "regularHomeScore"])
    .where("replacedAt", "is", null)
    .execute();
  for (const { userId, regularHomeScore, ...goals } of picks) {
    const earned = pointsFor(scoreOfPick(goals), { home: regularHomeScore!, away: 1 });
    points.set(userId, (points.get(userId) ?? 0) + earned);
  }
  return Object.fromEntries(points);
}

describeOnEachDatabase("a server killed during saves and scoring", (start, engine) => {
  it(`${KILLS} times loses no acknowledged pick, and its totals equal a recount`, async () => {
    const setUp = await start({ time: undefined });
    const matchIds = await importMatches(setUp, KILLS + CROWDED_MATCHES);
    const crowded = matchIds.splice(KILLS);
    await addCrowd(setUp, crowded);
    const fans = await Promise.all(Array.from({ length: 4 }, () => setUp.signIn()));
    // The results are set by hand, and the provider would put them back.
    setUp.standIn.fail(503);

    // A copy that nothing else keeps open, so that each start has to recover it.
    const { url, folder, remove } = await createScratchDatabase(engine);
    onTestFinished(remove);
    await backUp(setUp.context.settings.databaseUrl, join(folder, "backup.db"));
    await restore(join(folder, "backup.db"), () => url);
    const environment = { ...setUp.environment, DATABASE_URL: url };
    let db = await openDatabase(url);
    onTestFinished(() => db.destroy());

    const acknowledged: Prediction[] = [];
    const moment = fc.noBias(fc.record({ saves: fc.nat(30), milliseconds: fc.nat(15) }));
    const moments = fc.sample(moment, { seed: 8, numRuns: KILLS });
    let killsDuringScoring = 0;
    for (const [round, matchId] of matchIds.entries()) {
      const { saves, milliseconds } = moments[round]!;
      for (const corrected of crowded) await setResult(db, corrected, round % 4);
      await db.destroy();
      const server = await program.serve(environment);
      let saving: Promise<unknown> | undefined;
      const enough = acknowledged.length + saves;
      await new Promise<void>((savedEnough, failed) => {
        const onSaved = (saved: Prediction) => acknowledged.push(saved) > enough && savedEnough();
        saving = Promise.all(fans.map((fan) => keepSaving(fan, server.url, matchId, onSaved)));
        saving.catch(failed);
      });
      await setTimeout(milliseconds);
      await server.stop("SIGKILL");
      await saving;
      db = await openDatabase(url);
      if ((await readScoringState(db)).matches.length > 0) killsDuringScoring += 1;
      await setResult(db, matchId, round % 3);
    }

    const server = await program.serve(environment);
    const unchecked = () => db.selectFrom("settlements").selectAll().where("unchecked", ">", 0);
    await expect.poll(() => unchecked().execute(), { timeout: 60_000 }).toEqual([]);
    await expect.poll(async () => (await readScoringState(db)).staleBoardIds).toEqual([]);
    await server.stop("SIGTERM");

    expect(killsDuringScoring).toBeGreaterThan(0);
    const keyOf = (
      saved: Pick<Prediction, "matchId" | "userId" | "revision" | "homeGoals" | "awayGoals">,
    ) => [saved.matchId, saved.userId, saved.revision, saved.homeGoals, saved.awayGoals].join();
    const stored = new Set((await db.selectFrom("picks").selectAll().execute()).map(keyOf));
    expect(acknowledged.filter((saved) => !stored.has(keyOf(saved)))).toEqual([]);
    const totals = await db
      .selectFrom("totals")
      .selectAll()
      .where("boardId", "=", "overall")
      .execute();
    expect(Object.fromEntries(totals.map((total) => [total.userId, total.points]))).toEqual(
      await recount(db),
    );
  }, 600_000);
});
