import { hash } from "node:crypto";
import type { IncomingMessage } from "node:http";
import { gzipSync } from "node:zlib";

const SMALLEST_COMPRESSED_BYTES = 1024;

export type Json = string | Buffer<ArrayBuffer>;

/** A handler's result that is JSON already, for routes that join pieces serialised beforehand. */
export class JsonText {
  constructor(readonly text: Json) {}
}

/** `no-cache` still lets a client keep the reply, and ask with its ETag whether it changed. */
export type CachePolicy = "public, no-cache" | "private, no-cache" | "no-store";

/** A JSON reply as bytes, ready to be sent any number of times. */
export class Reply {
  readonly bytes: Buffer<ArrayBuffer>;
  readonly #etag: string;
  readonly #policy: CachePolicy;
  #gzipped: Buffer<ArrayBuffer> | undefined;

  constructor(json: Json, policy: CachePolicy) {
    this.bytes = typeof json === "string" ? Buffer.from(json) : json;
    this.#etag = `W/"${hash("sha1", this.bytes, "base64url")}"`;
    this.#policy = policy;
  }

  respondTo(request: IncomingMessage): Response {
    const headers: Record<string, string> = {
      "content-type": "application/json",
      "cache-control": this.#policy,
      "x-content-type-options": "nosniff",
      etag: this.#etag,
      vary: "accept-encoding",
    };
    if (this.#policy !== "no-store" && request.headers["if-none-match"]?.includes(this.#etag)) {
      return new Response(null, { status: 304, headers });
    }
    const acceptsGzip = request.headers["accept-encoding"]?.includes("gzip");
    if (!acceptsGzip || this.bytes.length < SMALLEST_COMPRESSED_BYTES) {
      return new Response(this.bytes, { headers });
    }
    this.#gzipped ??= gzipSync(this.bytes, { level: 3 });
    headers["content-encoding"] = "gzip";
    return new Response(this.#gzipped, { headers });
  }
}
