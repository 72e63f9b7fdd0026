export interface Job {
  name: string;
  /** The pause between the end of one run and the start of the next, in milliseconds. */
  interval: number;
  /** The pause after a failed run, if not the usual one. */
  retryAfter?: number;
  /** Does what is due. Long work checks `signal`, which aborts when this server stops its jobs. */
  run: (signal: AbortSignal) => Promise<void>;
}

/** Lets one server at a time run the jobs. */
export interface JobLock {
  /** Takes the lock if it is free, and says whether this server holds it now. */
  hold: () => Promise<boolean>;
  release: () => Promise<void>;
}
