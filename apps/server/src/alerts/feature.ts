import type { Context, Feature } from "../context";

export function alertsFeature(_context: Context): Feature {
  return {};
}
