import type { Context, Feature } from "../context";

export function newsFeature(_context: Context): Feature {
  return {};
}
