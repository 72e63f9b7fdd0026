import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import type { Engine } from "../src/platform/database/schema";

export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database and a folder for files, both removed by `remove`. */
export async function createScratchDatabase(engine: Engine) {
  const folder = await mkdtemp(join(tmpdir(), "football-"));
  const removeFolder = () => rm(folder, { recursive: true, force: true });
  if (engine === "libsql") return { url: join(folder, "test.db"), folder, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl ?? "");
  url.pathname = name;
  async function remove() {
    await administer(`drop database ${name} with (force)`);
    await removeFolder();
  }
  return { url: url.href, folder, remove };
}
