import { SECOND } from "@football/domain/time";
import type { Response } from "undici";
import { readAtMost, withTimeout } from "../platform/bounded";
import type { Context } from "../platform/context";
import { timed } from "../platform/metrics";
import { Spacer } from "../platform/turns";
import type { Pace } from "./pace";
import { openEnvelope, type Page, ProviderError } from "./wire/envelope";

const TIMEOUT = 15 * SECOND;
/** The largest real reply, twenty matches with all details, is about 3 MB. */
export const MAX_REPLY_BYTES = 16 * 1024 * 1024;

export type Get = (path: string, signal: AbortSignal) => Promise<Page>;

function numberIn(response: Response, header: string): number | null {
  const value = response.headers.get(header) ?? "";
  return /^\d+$/.test(value) ? Number(value) : null;
}

async function readJson(response: Response): Promise<unknown> {
  const bytes = await readAtMost(response.body, MAX_REPLY_BYTES);
  if (!bytes) throw new Error("the reply is too large");
  return JSON.parse(new TextDecoder().decode(bytes));
}

/** Requests leave in the order they were asked for, spaced to the minute's limit. */
export function connect(
  { settings, fetch, metrics }: Pick<Context, "settings" | "fetch" | "metrics">,
  pace: Pace,
): Get {
  const requests = new Spacer();

  async function download(path: string, signal: AbortSignal): Promise<unknown> {
    const response = await fetch(settings.provider.url + path, {
      headers: { "x-apisports-key": settings.provider.key },
      // A redirect would carry the key to another host.
      redirect: "error",
      signal,
    });
    pace.learn({
      dayLimit: numberIn(response, "x-ratelimit-requests-limit"),
      dayRemaining: numberIn(response, "x-ratelimit-requests-remaining"),
      minuteLimit: numberIn(response, "x-ratelimit-limit"),
    });
    if (response.status === 200) return readJson(response);
    await response.body?.cancel();
    throw new Error(`status ${response.status}`);
  }

  return async (path, signal) => {
    signal.throwIfAborted();
    await requests.takeTurn(pace.spacing, signal);
    try {
      return await timed(metrics.providerSeconds.startTimer(), async () =>
        openEnvelope(await withTimeout(TIMEOUT, signal, (ended) => download(path, ended))),
      );
    } catch (cause) {
      signal.throwIfAborted();
      if (!(cause instanceof ProviderError)) {
        throw new ProviderError("outage", `The provider did not answer ${path}`, { cause });
      }
      // A refusal may come without the quota's headers.
      if (cause.refusal === "requests") pace.learn({ dayRemaining: 0 });
      throw cause;
    }
  };
}
