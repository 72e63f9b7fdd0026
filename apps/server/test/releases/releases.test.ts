import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { Kysely, Migrator } from "kysely";
import Libsql from "libsql";
import { describe, expect, it, onTestFinished } from "vitest";
import { copyDatabase } from "../../src/platform/database/copy-database";
import { libsqlDialect } from "../../src/platform/database/libsql";
import { migrations } from "../../src/platform/database/migrations";
import { postgresDialect } from "../../src/platform/database/postgres";
import type { Engine, Tables } from "../../src/platform/database/schema";
import { createCaller } from "../api-caller";
import { finishMatch, pick } from "../game-world";
import { describeOnEachDatabase, startTestServer } from "../harness";
import { createScratchDatabase } from "../scratch-database";
import { schemaOf } from "../sql-dump";

const releases = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

/** The database as the release left it, with none of the later migrations. */
async function unpack(release: string, engine: Engine, moreSql = "") {
  const read = (name: string) => readFileSync(join(import.meta.dirname, release, name), "utf8");
  const { url, folder, remove } = await createScratchDatabase(engine);
  onTestFinished(remove);
  const path = engine === "libsql" ? url : join(folder, "released.db");
  const file = new Libsql(path);
  file.exec(read("database.sql") + moreSql);
  const [lastMigration] = file.prepare("select max(name) from kysely_migration").pluck().all();
  file.close();

  if (engine === "postgres") {
    const source = new Kysely<Tables>({ dialect: libsqlDialect(path) });
    const db = new Kysely<Tables>({ dialect: postgresDialect(url) });
    const provider = { getMigrations: async () => migrations };
    await new Migrator({ db, provider }).migrateTo(lastMigration as string);
    await copyDatabase({ db: source, engine: "libsql" }, { db, engine });
    await Promise.all([source.destroy(), db.destroy()]);
  }
  const { time, token } = JSON.parse(read("session.json")) as { time: string; token: string };
  return { time, token, environment: { DATABASE_URL: url } };
}

describe.each(releases)("the database of release %s", (release) => {
  it("migrates to the schema of a new one, as it does unless a released migration was edited", async () => {
    const migrated = await startTestServer(await unpack(release, "libsql"));
    const { db } = await startTestServer();
    expect(await schemaOf(migrated.db)).toEqual(await schemaOf(db));
  });

  describeOnEachDatabase("opened", (start, engine) => {
    it("holds everything, and the game goes on", async () => {
      const { token, ...options } = await unpack(release, engine);
      const server = await start(options);
      const call = createCaller(() => server.url, token);
      const profile = await call("GET /account");
      expect(profile).toMatchObject({ email: "ana@example.com", displayName: "Ana Simões" });
      expect((await call("GET /follows")).items).toMatchObject([
        { name: "Tiago Valadim" },
        { name: "Arsenal" },
      ]);
      expect((await call("GET /leagues")).items).toMatchObject([
        { memberCount: 2 },
        { memberCount: 2 },
      ]);
      expect((await call("GET /leaderboard", { query: {} })).items).toMatchObject([
        { displayName: "Ana Simões", points: 5 },
        { displayName: "Bruno", points: 3 },
      ]);
      expect(
        (await call("GET /feed", { query: { filter: "transfers" } })).items[0]?.title,
      ).toContain("Valadim");
      expect((await call("GET /rumors", { query: {} })).items).toContainEqual(
        expect.objectContaining({ fromTeamId: "212", toTeamId: "42" }),
      );
      expect((await call("GET /alerts", { query: { after: "0" } })).items).not.toEqual([]);
      expect(
        (await call("GET /competitions/:id/standings", { params: { id: "39" } })).items,
      ).toHaveLength(2);

      const historyOf = async (part: "settled" | "pending") =>
        (await call("GET /game/history", { query: { part } })).items;
      const [[played], [, coming]] = [await historyOf("settled"), await historyOf("pending")];
      const detail = await call("GET /matches/:id", {
        params: { id: played?.match.id ?? "" },
        query: {},
      });
      expect(detail).toMatchObject({ status: "finished", homeScore: 2, awayScore: 1 });
      expect(detail.events.map(({ type }) => type)).toContain("goal");
      expect(detail.lineups[0]?.starters).toHaveLength(11);
      await server.runJobs("appearances");
      const scorer = detail.lineups[0]?.starters.find(({ goals }) => goals > 0);
      const page = await call("GET /players/:id", { params: { id: scorer?.playerId ?? "" } });
      expect(page.seasons).toMatchObject([{ appearances: 1, goals: scorer?.goals }]);
      const badge = /\/pictures\/(.+)/.exec(detail.homeTeam.badgeUrl ?? "")?.[1] ?? "";
      expect(
        await server.db.selectFrom("pictures").select("source").where("id", "=", badge).execute(),
      ).toEqual([{ source: expect.stringMatching(`/teams/${detail.homeTeamId}.png$`) }]);

      const id = coming?.match.id ?? "";
      expect(await pick({ ...profile, token, call }, id, "4-0", 1)).toMatchObject({ revision: 2 });
      await finishMatch(server, id, "4-0");
      server.standIn.fail(503);
      await server.runJobs();
      expect(await call("GET /leaderboard", { query: {} })).toMatchObject({ me: { points: 10 } });
    });
  });
});

describeOnEachDatabase("a league from 0.2.0", (start, engine) => {
  it("keeps its ended season's table", async () => {
    const { token, ...options } = await unpack("0.2.0", engine);
    const server = await start(options);
    const call = createCaller(() => server.url, token);
    const league = (await call("GET /leagues")).items.find(({ name }) => name === "Family");
    expect(league).toMatchObject({ season: 2 });
    const table = await call("GET /leagues/:id/table", {
      params: { id: league?.id ?? "" },
      query: { season: "1" },
    });
    expect(table.items).toMatchObject([{ points: 5 }, { points: 3 }]);
  });
});

describeOnEachDatabase("a league from 0.1.0", (start, engine) => {
  it("keeps its table: of all time, or of its one competition's season", async () => {
    const narrow = `update leagues set "competitionId" = '2' where name = 'Family';`;
    const { token, ...options } = await unpack("0.1.0", engine, narrow);
    const server = await start(options);
    await server.runDueJobs("league-seasons");

    const { items } = await createCaller(() => server.url, token)("GET /leagues");
    expect(items.sort((one, other) => one.name.localeCompare(other.name))).toMatchObject([
      { name: "Family", competitionIds: ["2"], startsAt: null, season: 1, me: { points: 0 } },
      { name: "The Office", competitionIds: null, season: 1, me: { rank: 1, points: 5 } },
    ]);
  });
});
