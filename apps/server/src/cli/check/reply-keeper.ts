import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fetch, Response } from "undici";
import { readAtMost } from "../../platform/bounded";
import { MAX_REPLY_BYTES } from "../../provider/connection";

/** The account's status names its holder. */
const PRIVATE_PATH = "/status";

function isJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** Keeps the provider's replies as they came, so that the unreadable ones can be saved for replay. */
export class ReplyKeeper {
  readonly #bodies = new Map<string, string>();
  readonly #unreadable = new Set<string>();

  constructor(private readonly provider: { url: string; key: string }) {}

  readonly fetch: typeof fetch = async (url, init) => {
    const response = await fetch(url, init);
    const path = (url as string).slice(this.provider.url.length);
    if (response.status !== 200 || path === PRIVATE_PATH) return response;
    const bytes = await readAtMost(response.body, MAX_REPLY_BYTES);
    if (!bytes) throw new Error("the reply is too large");
    this.#bodies.set(path, bytes.toString());
    return new Response(bytes, { headers: response.headers });
  };

  markUnreadable(path: string): void {
    if (this.#bodies.has(path)) this.#unreadable.add(path);
  }

  /** Gives the requests whose replies it wrote. */
  async saveUnreadable(folder: string): Promise<string[]> {
    for (const path of this.#unreadable) {
      const body = (this.#bodies.get(path) ?? "").replaceAll(this.provider.key, "PROVIDER_KEY");
      const name = path.slice(1, 120).replace(/\W+/g, "-");
      await mkdir(folder, { recursive: true });
      // Replay reads every .json file, and stops at one that is not JSON.
      await writeFile(join(folder, `${name}.${isJson(body) ? "json" : "txt"}`), body);
    }
    return [...this.#unreadable];
  }
}
