import type { Context, Feature } from "../context";

export function lineupsFeature(_context: Context): Feature {
  return {};
}
