import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { afterAll, expect, it } from "vitest";
import { importMatches } from "../game-world";
import { startTestServer } from "../harness";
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
