import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

export interface RecordedReply<Item> {
  get: string;
  parameters: Record<string, string>;
  response: Item[];
}

/** The provider's whole replies under a folder, in the order of their names. */
export function recordingsIn(folder: string) {
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((name) => /\.json(\.gz)?$/.test(name) && !name.includes("not-raw"))
    .sort()
    .map((name) => join(folder, name));
}

export function readRecording<Item = unknown>(path: string) {
  const bytes = readFileSync(path);
  return JSON.parse(
    String(path.endsWith(".gz") ? gunzipSync(bytes) : bytes),
  ) as RecordedReply<Item>;
}
