import type { Context, Feature } from "../context";

export function rumorsFeature(_context: Context): Feature {
  return {};
}
