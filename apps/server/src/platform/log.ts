import { MINUTE } from "@football/domain/time";
import { LRUCache } from "lru-cache";
import { type DestinationStream, type Logger, type LoggerOptions, levels, pino } from "pino";
import { DatabaseUnavailable } from "./database/unavailable";

export type Log = Logger;

// Database and mail errors carry rows and addresses in their other fields.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, cause } = error;
  const code = "code" in error ? error.code : undefined;
  return { name, code, message, stack, cause: cause ? describeError(cause) : undefined };
}

/** An outage of the database is one problem, however many requests and jobs meet it. */
function nameProblem([details, message]: unknown[]): string {
  const { err } = details as { err?: unknown };
  if (err instanceof DatabaseUnavailable) return err.name;
  return JSON.stringify([details, message, String(err)]);
}

function eachProblemOnceAMinute(): LoggerOptions["hooks"] {
  const recent = new LRUCache<string, true>({ max: 1000, ttl: MINUTE });
  return {
    logMethod(args, write, level) {
      if (level >= levels.values.warn!) {
        const problem = nameProblem(args);
        if (recent.has(problem)) return;
        recent.set(problem, true);
      }
      write.apply(this, args);
    },
  };
}

/** Writes JSON lines. Pass an error as `err`, and never a query string, token or address. */
export function createLog(level: string, destination: DestinationStream = process.stdout): Log {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError },
      hooks: eachProblemOnceAMinute(),
    },
    destination,
  );
}
