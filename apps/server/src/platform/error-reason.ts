/** The innermost cause, since `fetch` and its like say only that they failed. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error.cause) return reasonOf(error.cause);
  return error.message || ("code" in error ? String(error.code) : error.name);
}
