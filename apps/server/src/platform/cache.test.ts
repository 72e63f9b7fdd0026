import { describe, expect, it, vi } from "vitest";
import { startTestServer } from "../../test/harness";
import { cachedByKey, cachedValue } from "./cache";

describe("cachedValue", () => {
  it("loads again after one of its topics changes, and only on that server's database", async () => {
    const [{ context }, other] = await Promise.all([startTestServer(), startTestServer()]);
    const loads = cachedValue<number>(["catalog"], async (_context, previous = 0) => previous + 1);
    expect([await loads(context), await loads(context)]).toEqual([1, 1]);
    await context.changes.announce("matches");
    expect(await loads(context)).toBe(1);
    await context.changes.announce("catalog");
    expect([await loads(context), await loads(other.context)]).toEqual([2, 1]);
  });
});

describe("cachedByKey", () => {
  const rule = { topics: ["catalog"], keyOf: (id: string) => id, limit: 2, maxAge: 1000 } as const;

  it("shares a load until its topic changes, it grows old or others push it out", async () => {
    const { context, clock } = await startTestServer();
    let loads = 0;
    const read = cachedByKey(rule, async () => ++loads);
    expect(await Promise.all([read(context, "a"), read(context, "a")])).toEqual([1, 1]);
    await context.changes.announce("catalog");
    expect(await read(context, "a")).toBe(2);
    clock.advance(1001);
    expect(await read(context, "a")).toBe(3);
    await read(context, "b");
    await read(context, "c");
    expect(await read(context, "a")).toBe(6);
  });

  it("keeps no failure", async () => {
    const { context } = await startTestServer();
    const load = vi.fn().mockRejectedValueOnce(new Error("down")).mockResolvedValue(null);
    const read = cachedByKey(rule, load);
    await expect(read(context, "a")).rejects.toThrow("down");
    expect([await read(context, "a"), await read(context, "a")]).toEqual([null, null]);
    expect(load).toHaveBeenCalledTimes(2);
  });
});
