import type { Context, Feature } from "../context";

export function predictionsFeature(_context: Context): Feature {
  return {};
}
