import { readFile } from "node:fs/promises";
import { decodeBuffer } from "encoding-sniffer";
import type { DataContext } from "../../../platform/context";
import { OperatorError } from "../../../platform/operator-error";
import { shippedSources } from "./shipped-sources";
import { parseSources, type Source } from "./sources";

/** The sources in the `NEWS_SOURCES` file as it is now, or else the shipped ones. */
export async function readSources(file: string | undefined): Promise<Source[]> {
  if (file === undefined) return shippedSources;
  try {
    return parseSources(decodeBuffer(await readFile(file), { defaultEncoding: "utf-8" }));
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new OperatorError(`NEWS_SOURCES (${file}) needs fixing: ${reason}`);
  }
}

/** Reads the list on each call. While the file is broken it says so once, and the last list serves. */
export function watchSources({ settings, log }: DataContext): () => Promise<Source[] | undefined> {
  let sources: Source[] | undefined;
  let reported = "";
  return async () => {
    try {
      sources = await readSources(settings.news.sourcesFile);
      reported = "";
    } catch (error) {
      if (String(error) !== reported) log.error(String(error));
      reported = String(error);
    }
    return sources;
  };
}
