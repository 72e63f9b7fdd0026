import type { Context, Feature } from "../context";

export function forecastFeature(_context: Context): Feature {
  return {};
}
