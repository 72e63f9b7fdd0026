import type { Score } from "./api/matches";

export function scoreText({ home, away }: Score): string {
  return `${home}–${away}`;
}
