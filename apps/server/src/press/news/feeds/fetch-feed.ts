import { SECOND } from "@football/domain/time";
import { decodeBuffer } from "encoding-sniffer";
import { Agent, fetch, type Response } from "undici";
import { readAtMost, withTimeout } from "../../../platform/bounded";
import {
  lookupPublicAddress,
  namesPrivateAddress,
  privateAddressError,
} from "../../../platform/addresses";
import { reasonOf } from "../../../platform/error-reason";
import { FeedError } from "./feed-error";
import { FETCH_TIMEOUT, MAX_FEED_BYTES, MAX_REDIRECTS } from "./limits";
import { webUrl } from "./links";

export interface Validators {
  etag: string | null;
  lastModified: string | null;
}

export interface FetchedFeed extends Validators {
  xml: string;
  /** After redirects: the base of relative links. */
  url: string;
}

export interface FeedFetcher {
  /** Null when the feed is unchanged. Every failure is a `FeedError`. */
  fetch(url: string, validators: Validators, signal?: AbortSignal): Promise<FetchedFeed | null>;
  close(): Promise<void>;
}

const redirectStatuses = new Set([301, 302, 303, 307, 308]);

export function createFeedFetcher(now: () => number, timeout = FETCH_TIMEOUT): FeedFetcher {
  const publicAgent = new Agent({ connect: { lookup: lookupPublicAddress } });
  const listedAgent = new Agent();

  function agentFor(url: URL, listed: URL): Agent {
    if (!namesPrivateAddress(url)) return publicAgent;
    if (url.host === listed.host) return listedAgent;
    throw privateAddressError(url.host);
  }

  async function follow(listed: URL, known: Validators, signal: AbortSignal): Promise<Response> {
    let url = listed;
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
      const response = await fetch(url, {
        dispatcher: agentFor(url, listed),
        headers: requestHeaders(known),
        redirect: "manual",
        signal,
      });
      if (!redirectStatuses.has(response.status)) return response;
      await response.body?.cancel();
      const target = webUrl(response.headers.get("location") ?? "", url.href);
      if (!target) throw new FeedError("redirected to something other than a web address");
      url = target;
    }
    throw new FeedError(`redirected more than ${MAX_REDIRECTS} times`);
  }

  return {
    async fetch(url, validators, signal) {
      try {
        return await withTimeout(timeout, signal, async (ended) =>
          readReply(await follow(new URL(url), validators, ended), now()),
        );
      } catch (error) {
        throw error instanceof FeedError ? error : new FeedError(reasonOf(error));
      }
    },
    async close() {
      await Promise.all([publicAgent.destroy(), listedAgent.destroy()]);
    },
  };
}

function requestHeaders({ etag, lastModified }: Validators): Record<string, string> {
  return {
    accept: "application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8",
    "user-agent": "FootballNewsScores (feed reader)",
    ...(etag && { "if-none-match": etag }),
    ...(lastModified && { "if-modified-since": lastModified }),
  };
}

async function readReply(response: Response, now: number): Promise<FetchedFeed | null> {
  const { headers, status } = response;
  if (status === 304) return null;
  if (!response.ok) {
    await response.body?.cancel();
    throw new FeedError(`HTTP ${status}`, retryAfter(headers.get("retry-after") ?? "", now));
  }
  return {
    xml: decodeFeed(await readBody(response), headers.get("content-type")),
    url: response.url,
    etag: headers.get("etag"),
    lastModified: headers.get("last-modified"),
  };
}

export function decodeFeed(bytes: Buffer, contentType: string | null): string {
  return decodeBuffer(bytes, {
    transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType ?? "")?.[1],
    defaultEncoding: "utf-8",
  });
}

async function readBody(response: Response): Promise<Buffer> {
  const bytes = await readAtMost(response.body, MAX_FEED_BYTES);
  if (!bytes) throw new FeedError(`larger than ${MAX_FEED_BYTES / 2 ** 20} MB`);
  if (bytes.length === 0) throw new FeedError(`an empty reply (HTTP ${response.status})`);
  return bytes;
}

/** The header holds either seconds or a date. */
function retryAfter(header: string, now: number): number {
  return /^\d+$/.test(header) ? Number(header) * SECOND : Date.parse(header) - now || 0;
}
