import { once } from "node:events";
import { ACCOUNT_ERRORS, envelope } from "../wire/provider-reply";

/**
 * How a request goes wrong: one of the provider's error envelopes, a reply with nothing in it,
 * a body that is neither JSON nor a feed, no reply at all, an HTTP status, or any reply you build.
 */
export type Fault =
  | keyof typeof ACCOUNT_ERRORS
  | "empty"
  | "rubbish"
  | "hang"
  | number
  | ((request: Request) => Response | Promise<Response>);

export interface FaultScope {
  /** Only requests whose path and query start with this, such as "/fixtures?live". */
  path?: string;
  /** Only this many requests (all, until it is lifted). */
  times?: number;
}

async function faultyReply(fault: Fault, request: Request): Promise<Response> {
  const url = new URL(request.url);
  if (typeof fault === "function") return fault(request);
  if (fault === 204) return new Response(null, { status: fault });
  if (typeof fault === "number") {
    return Response.json({ message: "Something went wrong." }, { status: fault });
  }
  if (fault === "empty") return Response.json(envelope(url));
  if (fault === "rubbish") return new Response("<html><h1>Bad gateway");
  if (fault === "hang") {
    await once(request.signal, "abort");
    return new Response(null, { status: 499 });
  }
  return Response.json(envelope(url, { errors: { [fault]: ACCOUNT_ERRORS[fault] } }));
}

/** The faults in force for the provider or for one publisher. */
export class Faults {
  private active: { fault: Fault; path: string; times: number }[] = [];

  add(fault: Fault, { path = "/", times = Infinity }: FaultScope = {}): void {
    this.active.push({ fault, path, times });
  }

  clear(): void {
    this.active = [];
  }

  replyTo(request: Request): Promise<Response> | undefined {
    const { pathname, search } = new URL(request.url);
    const entry = this.active.findLast(
      ({ path, times }) => times > 0 && (pathname + search).startsWith(path),
    );
    if (!entry) return undefined;
    entry.times -= 1;
    return faultyReply(entry.fault, request);
  }
}
