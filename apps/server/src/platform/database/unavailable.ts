/** The database is out of reach, locked or out of space. The same work may succeed later. */
export class DatabaseUnavailable extends Error {
  override name = "DatabaseUnavailable";

  constructor(cause: unknown) {
    // A refusal at each of a host's addresses has a code but no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    super(message || code, { cause });
  }
}
