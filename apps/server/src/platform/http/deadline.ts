import { SECOND } from "@football/domain/time";
import { ApiError } from "./api-error";

// The app gives up after ten seconds, and then cannot say why.
const DEADLINE = 8 * SECOND;

/** Stops waiting for a reply. The work goes on, so a write may still happen. */
export function withinDeadline<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void =>
      reject(new ApiError(503, "too_slow", "The server took too long. Try again shortly.", 5));
    const timer = setTimeout(giveUp, DEADLINE);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
