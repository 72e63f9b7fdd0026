import type { IncomingMessage } from "node:http";
import { hasPassed, SECOND } from "@football/domain/time";
import ipaddr from "ipaddr.js";
import { LRUCache } from "lru-cache";
import proxyAddress from "proxy-addr";
import type { Settings } from "../settings";
import { tooManyRequests } from "./api-error";

/** Requests from the server's own machine, which no limit on clients counts. */
export const LOCAL_CLIENT = "local";

const WINDOW_SECONDS = 10;

function clientAt(address: string): string {
  if (!ipaddr.isValid(address)) return "unknown";
  const parsed = ipaddr.process(address);
  if (parsed.range() === "loopback") return LOCAL_CLIENT;
  // One IPv6 subscriber holds a whole /64.
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(":") : parsed.toString();
}

/**
 * Names the client behind a request, and refuses one that floods this process.
 * A forwarded-for header counts only when it comes from this machine or a trusted proxy.
 */
export function createClientGate(
  { trustedProxies, requestsPerSecond }: Settings,
  now: () => number,
): (request: IncomingMessage) => string {
  const trusted = proxyAddress.compile(["loopback", ...trustedProxies]);
  const clients = new LRUCache<string, string>({ max: 50_000, memoMethod: clientAt });
  const counts = new Map<string, number>();
  let windowStart = 0;

  return (request) => {
    const forwarded = request.headers["x-forwarded-for"] !== undefined;
    const address = forwarded ? proxyAddress(request, trusted) : request.socket.remoteAddress;
    const client = clients.get(address ?? "") ?? clients.memo(address ?? "");
    if (client === LOCAL_CLIENT) return client;
    if (hasPassed(WINDOW_SECONDS * SECOND, windowStart, now())) {
      counts.clear();
      windowStart = now();
    }
    const count = (counts.get(client) ?? 0) + 1;
    counts.set(client, count);
    if (count > requestsPerSecond * WINDOW_SECONDS) {
      throw tooManyRequests(Math.ceil(WINDOW_SECONDS - (now() - windowStart) / SECOND));
    }
    return client;
  };
}
