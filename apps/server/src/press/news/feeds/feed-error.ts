/** Why a source could not be read, in words for the editor's list of sources. */
export class FeedError extends Error {
  /** How long the publisher asked us to stay away, in milliseconds. */
  readonly retryAfter: number;

  constructor(message: string, retryAfter = 0) {
    super(message);
    this.retryAfter = retryAfter;
  }
}
