import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { expect, it, onTestFinished } from "vitest";
import { createFeedReader } from "./feed-reader";
import { FEEDS_AT_ONCE } from "./limits";

it("asks for no more feeds until those that it holds are used, and outlives failures", async () => {
  let asked = 0;
  const publisher = createServer(({ url }, reply) => {
    asked++;
    reply.end(
      url === "/0" ? "<html/>" : "<rss><item><title>Won</title><link>/a</link></item></rss>",
    );
  });
  await once(publisher.listen(0, "127.0.0.1"), "listening");
  const reader = createFeedReader(Date.now);
  onTestFinished(() => reader.close().then(() => void publisher.close()));
  const { port } = publisher.address() as AddressInfo;

  let held = 0;
  let letGo = () => {};
  const stored = new Promise<void>((resolve) => (letGo = resolve));
  const outcomes = Promise.allSettled(
    Array.from({ length: 3 * FEEDS_AT_ONCE }, (_, n) => {
      const url = `http://127.0.0.1:${port}/${n}`;
      const request = { url, language: "en", etag: null, lastModified: null } as const;
      return reader.read(request, new AbortController().signal, async (feed) => {
        held++;
        await stored;
        return feed?.items.length;
      });
    }),
  );
  await expect.poll(() => held, { timeout: 10_000 }).toBe(FEEDS_AT_ONCE);
  expect(asked).toBe(FEEDS_AT_ONCE + 1);
  letGo();
  const [broken, ...others] = await outcomes;
  expect(broken?.status).toBe("rejected");
  expect(others).toEqual(others.map(() => ({ status: "fulfilled", value: 1 })));
});
