import { SECOND } from "@football/domain/time";
import { type Dialect, PostgresDialect } from "kysely";
import pg from "pg";
import type { JobLock } from "../jobs/job";
import { WatchfulPool } from "./postgres-pool";

// Times and counts are bigints, all far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const JOB_LOCK_KEY = 1;

export function postgresDialect(connectionString: string): Dialect {
  return new PostgresDialect({ pool: new WatchfulPool(connectionString) });
}

/** Without the limits on a statement's time, for migrations, which may rewrite every pick. */
export function patientPostgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5 * SECOND,
    keepAlive: true,
  });
  // Without listeners a dropped connection would end the process. Its query fails by itself.
  pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));
  return new PostgresDialect({ pool });
}

/** An advisory lock on a connection of its own, which PostgreSQL frees when its holder is gone. */
export function postgresJobLock(connectionString: string): JobLock {
  let client: pg.Client | undefined;
  let held = false;

  async function connect(): Promise<pg.Client> {
    client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: 3 * SECOND,
      query_timeout: 3 * SECOND,
    });
    client.on("error", () => {});
    await client.connect();
    // A machine that vanishes closes no socket, so PostgreSQL has to notice the silence.
    await client.query("set idle_session_timeout = '7s'");
    return client;
  }

  async function release(): Promise<void> {
    const closing = client;
    client = undefined;
    held = false;
    // Says goodbye without waiting for an answer, which a silent database never gives.
    void closing?.end();
    closing?.connection.stream.destroy();
  }

  return {
    async hold() {
      try {
        const { rows } = await (client ?? (await connect())).query<{ held: boolean }>(
          held ? "select true as held" : `select pg_try_advisory_lock(${JOB_LOCK_KEY}) as held`,
        );
        held = rows[0]?.held === true;
      } catch {
        await release();
      }
      return held;
    },
    release,
  };
}
