import { hash } from "node:crypto";
import type { IncomingMessage } from "node:http";
import { gzipSync } from "node:zlib";

const SMALLEST_COMPRESSED_BYTES = 1024;

export type Json = string | Buffer<ArrayBuffer>;

/** `no-cache` still lets a client keep the reply, and ask with its ETag whether it changed. */
export type CachePolicy = "public, no-cache" | "private, no-cache" | "no-store";

/** A small buffer is a slice of a larger one, all of which it would keep in memory. */
function detached(bytes: Buffer<ArrayBuffer>): Buffer<ArrayBuffer> {
  return bytes.length < bytes.buffer.byteLength ? Buffer.from(new Uint8Array(bytes).buffer) : bytes;
}

/** A reply as bytes, ready to be sent any number of times. */
export class Reply {
  readonly #etag: string;
  readonly #policy: CachePolicy;
  readonly #contentType: string;
  #bytes: Buffer<ArrayBuffer>;
  #gzipped: Buffer<ArrayBuffer> | undefined;
  #isKept = false;

  constructor(json: Json, policy: CachePolicy, contentType = "application/json") {
    this.#contentType = contentType;
    this.#bytes = typeof json === "string" ? Buffer.from(json) : json;
    this.#etag = `W/"${hash("sha1", this.#bytes, "base64url")}"`;
    this.#policy = policy;
  }

  get size(): number {
    return this.#bytes.length;
  }

  /** Readies it for a long life. An earlier reply that says the same is compressed already. */
  keep(earlier: Reply | undefined): Reply {
    if (earlier && earlier.#etag === this.#etag) return earlier;
    this.#bytes = detached(this.#bytes);
    this.#isKept = true;
    return this;
  }

  respondTo(request: IncomingMessage): Response {
    const headers: Record<string, string> = {
      "content-type": this.#contentType,
      "cache-control": this.#policy,
      "x-content-type-options": "nosniff",
      etag: this.#etag,
      vary: "accept-encoding",
    };
    if (this.#policy !== "no-store" && request.headers["if-none-match"]?.includes(this.#etag)) {
      return new Response(null, { status: 304, headers });
    }
    const acceptsGzip = request.headers["accept-encoding"]?.includes("gzip");
    if (!acceptsGzip || this.#bytes.length < SMALLEST_COMPRESSED_BYTES) {
      return new Response(this.#bytes, { headers });
    }
    this.#gzipped ??= this.#isKept
      ? detached(gzipSync(this.#bytes, { level: 5 }))
      : gzipSync(this.#bytes, { level: 1 });
    headers["content-encoding"] = "gzip";
    return new Response(this.#gzipped, { headers });
  }
}
