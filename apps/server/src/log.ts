import { type DestinationStream, type Logger, pino } from "pino";

export type Log = Logger;

// Database and mail errors carry rows and addresses in their other fields.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, cause } = error;
  const code = "code" in error ? error.code : undefined;
  return { name, code, message, stack, cause: cause ? describeError(cause) : undefined };
}

/** Writes JSON lines. Pass an error as `err`, and never a query string, token or address. */
export function createLog(level: string, destination: DestinationStream = process.stdout): Log {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}
