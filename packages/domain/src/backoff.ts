/** The wait after so many failures in a row: the first, doubled for each further one, up to a limit. */
export function backoff(failures: number, first: number, longest: number): number {
  return Math.min(first * 2 ** Math.max(0, failures - 1), longest);
}
