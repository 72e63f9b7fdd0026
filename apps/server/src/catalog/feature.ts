import type { Context, Feature } from "../context";

export function catalogFeature(_context: Context): Feature {
  return {};
}
