import type { Context, Feature } from "../context";

export function providerFeature(_context: Context): Feature {
  return {};
}
