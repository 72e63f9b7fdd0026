import type { Context, Feature } from "../context";

export function leaderboardFeature(_context: Context): Feature {
  return {};
}
