import { hasPassed, MINUTE } from "@football/domain/time";
import { LRUCache } from "lru-cache";
import type { CacheRule } from "../cache";
import type { DataContext } from "../context";
import { createTurnstile } from "../turns";
import { ApiError } from "./api-error";
import { withinDeadline } from "./deadline";
import type { Reply } from "./reply";

const MAX_KEPT_BYTES = 24 * 1024 * 1024;
/** About what an entry takes besides its text. */
const ENTRY_BYTES = 1024;

export interface ReplyRule extends CacheRule {
  /** For replies that are outdated by the hundred: other requests are served between their rebuilds. */
  takesTurns?: boolean;
}

interface Entry {
  reply: Reply;
  version: number;
  builtAt: number;
}

export interface ReplyCache {
  fresh: (url: string, rule: CacheRule) => Reply | undefined;
  /** Builds the reply once for all who ask meanwhile. If the database fails, the old one serves. */
  rebuild: (url: string, rule: ReplyRule, build: () => Promise<Reply>) => Promise<Reply>;
}

export function createReplyCache({ changes, now, log }: DataContext): ReplyCache {
  const entries = new LRUCache<string, Entry>({
    maxSize: MAX_KEPT_BYTES,
    sizeCalculation: ({ reply }, url) => reply.size + url.length + ENTRY_BYTES,
  });
  const building = new Map<string, Promise<Reply>>();

  const nextTurn = createTurnstile();

  async function store(url: string, version: number, build: () => Promise<Reply>): Promise<Reply> {
    const builtAt = now();
    try {
      const reply = (await withinDeadline(build())).keep(entries.peek(url)?.reply);
      entries.set(url, { reply, version, builtAt });
      return reply;
    } catch (err) {
      const stale = entries.get(url);
      if (!stale || (err instanceof ApiError && err.status < 500)) throw err;
      log.warn({ err }, "served a stored reply");
      return stale.reply;
    }
  }

  return {
    fresh(url, { topics, maxAge = MINUTE }) {
      const entry = entries.get(url);
      const usable =
        entry?.version === changes.version(topics) && !hasPassed(maxAge, entry.builtAt, now());
      return usable ? entry.reply : undefined;
    },
    rebuild(url, { topics, takesTurns }, build) {
      const version = changes.version(topics);
      const key = `${version} ${url}`;
      const buildInTurn = takesTurns ? () => nextTurn().then(build) : build;
      const reply =
        building.get(key) ?? store(url, version, buildInTurn).finally(() => building.delete(key));
      building.set(key, reply);
      return reply;
    },
  };
}
