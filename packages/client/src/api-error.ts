/** A failed call. `code` is the server's, or `network` or `timeout` when no reply came. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** The HTTP status, or 0 when no reply came. */
    readonly status: number,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export function errorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

export function errorStatus(error: unknown): number | undefined {
  return error instanceof ApiError ? error.status : undefined;
}

/** The server said no, and would say so again. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && !isOutage(error) && error.status !== 429;
}

/** The server was not reached or broke, so a write may or may not have happened. */
export function isOutage(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}
