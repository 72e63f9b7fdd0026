import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";
import { afterAll, expect, it, onTestFinished } from "vitest";
import {
  claimForMode,
  openDatabase,
  openExistingDatabase,
} from "../../src/platform/database/open-database";
import { importMatches } from "../game-world";
import { describeOnEachDatabase, startTestServer } from "../harness";
import { createScratchDatabase } from "../scratch-database";
import { buildCommandLine } from "../server-process";

const program = await buildCommandLine();
const { url, folder, remove } = await createScratchDatabase("libsql");
afterAll(() => program.remove().then(remove));

const notes = join(folder, "notes.txt");
writeFileSync(notes, "Not a database.");

it.concurrent.for<[string, string[], object]>([
  ["Did you mean serve?", ["srve"], {}],
  ["Cannot write there", ["backup", join(folder, "missing", "backup.db")], {}],
  ["is not a database", ["restore", notes], {}],
  ["notes.txt could not be opened", ["serve"], { DATABASE_URL: notes }],
  ["ECONNREFUSED", ["sources"], { DATABASE_URL: "postgres://ana:secret@127.0.0.1:1/scores" }],
  ["percent-encoded", [], { SMTP_URL: "smtp://ana:secret/1@127.0.0.1" }],
])(
  "says %s, without a stack trace or a password",
  async ([message, args, settings], { expect }) => {
    const { status, errors } = await program.run(args, {
      DATABASE_URL: url,
      PORT: "0",
      ...settings,
    });
    expect(errors).toContain(message);
    expect(errors).not.toMatch(/^\s+at |secret/m);
    expect(status).toBe(1);
  },
);

it("backs a database up in use, and serves its restored copy, leaving the backup as it was", async () => {
  const server = await startTestServer();
  const [id = ""] = await importMatches(server, 1);
  const backup = join(folder, "backup.db");
  expect(await program.run(["backup", backup], server.environment)).toMatchObject({ status: 0 });
  const bytes = readFileSync(backup);

  const environment = { ...server.environment, DATABASE_URL: join(folder, "restored.db") };
  server.standIn.fail(503);
  expect(await program.run(["restore", backup], environment)).toMatchObject({ status: 0 });
  expect(readFileSync(backup).equals(bytes)).toBe(true);
  expect(readdirSync(folder).filter((name) => name.startsWith("backup"))).toEqual(["backup.db"]);

  const restored = await program.serve(environment);
  expect(await restored.call("GET /matches/:id", { params: { id }, query: {} })).toMatchObject({
    id,
  });
  expect(await restored.stop("SIGINT")).toBe(0);
});

it("makes no database from a shell without the server's settings, and finds the live one", async () => {
  const shell = { HOME: join(folder, "home") };
  const backup = join(folder, "nightly.db");
  for (const args of [["sources"], ["hide", "1"], ["backup", backup]]) {
    const { status, errors } = await program.run(args, shell);
    expect([status, errors]).toEqual([1, expect.stringContaining("There is no database at")]);
  }
  expect([existsSync(shell.HOME), existsSync(backup)]).toEqual([false, false]);

  const { environment } = await startTestServer();
  await (await program.serve({ ...environment, ...shell, DATABASE_URL: "" })).stop("SIGINT");
  const theLiveOne = /the live database at .*live\.db/;
  expect((await program.run(["sources"], shell)).errors).toMatch(theLiveOne);
  expect((await program.run(["backup", backup], shell)).output).toMatch(theLiveOne);
  const elsewhere = { HOME: join(folder, "new-home") };
  expect((await program.run(["restore", backup], elsewhere)).output).toMatch(theLiveOne);
});

describeOnEachDatabase("a database of another release", (start, engine) => {
  it("is refused in plain words if that release is newer", async () => {
    const { db, environment } = await start();
    await sql`insert into kysely_migration values ('999-future', '2099-01-01')`.execute(db);
    const { status, errors } = await program.run(["serve"], environment);
    expect([status, errors]).toEqual([
      1,
      expect.stringContaining("a newer release has upgraded it"),
    ]);
  });

  it("is backed up as it is, and upgraded by no tool, if that release is older", async () => {
    const older = await createScratchDatabase(engine);
    onTestFinished(older.remove);
    const db = await openDatabase(older.url, "008-forecasts");
    await claimForMode(db, "live").finally(() => db.destroy());

    const [shell, backup] = [{ DATABASE_URL: older.url }, join(older.folder, "backup.db")];
    expect((await program.run(["sources"], shell)).errors).toContain("Start the server to upgrade");
    expect(await program.run(["backup", backup], shell)).toMatchObject({ status: 0 });
    for (const url of [older.url, backup]) {
      const { db, version } = await openExistingDatabase(url);
      await db.destroy();
      expect(version).toBe("008-forecasts");
    }
  });
});
