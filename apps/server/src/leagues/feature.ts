import type { Context, Feature } from "../context";

export function leaguesFeature(_context: Context): Feature {
  return {};
}
