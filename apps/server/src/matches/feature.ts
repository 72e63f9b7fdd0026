import type { Context, Feature } from "../context";

export function matchesFeature(_context: Context): Feature {
  return {};
}
