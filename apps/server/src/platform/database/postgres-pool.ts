import { Socket } from "node:net";
import { SECOND } from "@football/domain/time";
import type { PostgresPool, PostgresPoolClient } from "kysely";
import pg from "pg";
import { preparedName } from "./prepared";
import { DatabaseUnavailable } from "./unavailable";

// Together shorter than a request's deadline, so a silent database is named as the cause.
const SUSPECT_AFTER = 1.5 * SECOND;
const PROBE_TIMEOUT = 4 * SECOND;

// The planner's defaults are for spinning disks and long reports: it would read all of `matches`
// rather than look up ten of them.
const SESSION_SETTINGS = `
  set statement_timeout = '60s';
  set idle_in_transaction_session_timeout = '60s';
  set random_page_cost = 1.1;
  set jit = off`;

// Lost connections, deadlocks, a lack of resources, shutdowns, disk errors, read-only standbys, and a
// kept plan that another server's migration has outdated.
const PASSING_TROUBLE = /^(08|40|53|57|58|25006|25P03|0A000)/;

function isPostgresReply(error: unknown): error is pg.DatabaseError & { code: string } {
  return error instanceof pg.DatabaseError && error.code !== undefined;
}

/**
 * A pool that tells a slow query from a silent database, by trying a new connection. While that
 * fails, so does every query, at once, and no request waits in line for a connection.
 */
export class WatchfulPool implements PostgresPool {
  readonly #config: pg.ClientConfig;
  readonly #pool: pg.Pool;
  readonly #sockets = new Set<Socket>();
  #outage: DatabaseUnavailable | undefined;
  #isProbing = false;
  #answers = 0;

  constructor(connectionString: string) {
    this.#config = { connectionString, keepAlive: true, stream: () => this.#openSocket() };
    this.#pool = new pg.Pool({
      ...this.#config,
      connectionTimeoutMillis: 5 * SECOND,
      // The database's own limit ends the work. Ours is for when its answer does not arrive.
      query_timeout: 65 * SECOND,
      // oxlint-disable-next-line typescript/no-misused-promises -- pg awaits it, though its types do not say so
      onConnect: (client) => client.query(SESSION_SETTINGS),
    });
    // Without listeners a dropped connection would end the process. Its query fails by itself.
    this.#pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));
  }

  async connect(): Promise<PostgresPoolClient> {
    if (this.#outage) {
      void this.#probe();
      throw this.#outage;
    }
    const client = await this.#watch(this.#pool.connect()).catch((error: unknown) => {
      void this.#probe();
      throw new DatabaseUnavailable(error);
    });
    const query = (sql: string, values: unknown[]): Promise<pg.QueryResult> =>
      this.#query(client, sql, values);
    return { query, release: () => client.release() } as unknown as PostgresPoolClient;
  }

  async end(): Promise<void> {
    await this.#watch(this.#pool.end());
    for (const socket of this.#sockets) socket.destroySoon();
  }

  async #query(client: pg.PoolClient, sql: string, values: unknown[]): Promise<pg.QueryResult> {
    try {
      const result = await this.#watch(
        client.query({ name: preparedName(sql), text: sql, values }),
      );
      this.#answers += 1;
      return result;
    } catch (error) {
      if (isPostgresReply(error) && !PASSING_TROUBLE.test(error.code)) throw error;
      // Reused, it could still be inside a transaction that nobody will commit.
      void client.end();
      throw new DatabaseUnavailable(error);
    }
  }

  #watch<Result>(work: Promise<Result>): Promise<Result> {
    const suspicion = setInterval(() => void this.#probe(), SUSPECT_AFTER);
    return work.finally(() => clearInterval(suspicion));
  }

  async #probe(): Promise<void> {
    if (this.#isProbing) return;
    this.#isProbing = true;
    const answersBefore = this.#answers;
    const client = new pg.Client({ ...this.#config, connectionTimeoutMillis: PROBE_TIMEOUT });
    try {
      await client.on("error", () => {}).connect();
      this.#outage = undefined;
    } catch (error) {
      const isAlive = isPostgresReply(error) || this.#answers > answersBefore;
      this.#outage = isAlive ? undefined : new DatabaseUnavailable(error);
      if (!isAlive) for (const socket of this.#sockets) socket.destroy();
    }
    void client.end();
    this.#isProbing = false;
  }

  #openSocket(): Socket {
    const socket = new Socket().once("close", () => this.#sockets.delete(socket));
    this.#sockets.add(socket);
    return socket;
  }
}
