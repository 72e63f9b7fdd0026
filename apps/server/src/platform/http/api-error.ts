import { DatabaseUnavailable } from "../database/unavailable";

export type ErrorStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 503;

/** A refusal that the caller is told about. The app translates `code`; `message` is for developers. */
export class ApiError extends Error {
  constructor(
    readonly status: ErrorStatus,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function notFound(what: string): ApiError {
  return new ApiError(404, "not_found", `No such ${what}.`);
}

export function invalidRequest(message: string): ApiError {
  return new ApiError(400, "invalid_request", message);
}

export function tooManyRequests(retryAfterSeconds: number): ApiError {
  const message = `Too many requests. Try again in ${retryAfterSeconds} s.`;
  return new ApiError(429, "rate_limited", message, retryAfterSeconds);
}

/** What the caller is told of an error that no handler meant to throw. */
export function explainFailure(error: unknown): ApiError {
  return error instanceof DatabaseUnavailable
    ? new ApiError(
        503,
        "database_unavailable",
        "The database is unavailable. Try again shortly.",
        5,
      )
    : new ApiError(500, "internal", "The server failed. Try again shortly.");
}

export function errorResponse({ status, code, message, retryAfterSeconds }: ApiError): Response {
  const headers = new Headers({ "cache-control": "no-store", "x-content-type-options": "nosniff" });
  if (retryAfterSeconds) headers.set("retry-after", String(retryAfterSeconds));
  return Response.json({ error: { code, message } }, { status, headers });
}
