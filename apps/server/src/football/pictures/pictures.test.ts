import { MINUTE } from "@football/domain/time";
import { describe, expect, it } from "vitest";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import { detailOf, importAll } from "../../../test/match-day";
import type { TestServer } from "../../../test/test-server";

const downloads = ({ standIn }: TestServer) =>
  standIn.requests.filter(({ path }) => path.startsWith("/football/"));

async function badgeAddress(server: TestServer) {
  const match = server.standIn.match().kickOff();
  await importAll(server);
  return async () => (await detailOf(server, match)).homeTeam.badgeUrl ?? "";
}

describeOnEachDatabase("badges and photos", (start) => {
  it("come from this server, which fetches each once and without the key", async () => {
    const server = await start();
    const address = await badgeAddress(server);
    expect(await address()).toMatch(`${server.url}/pictures/`);
    expect(downloads(server)).toEqual([]);

    const badge = await address();
    const [first, second] = await Promise.all([fetch(badge), fetch(badge)]);
    const bytes = Buffer.from(await first.arrayBuffer());
    expect([first.headers.get("content-type"), second.status]).toEqual(["image/png", 200]);
    expect(bytes.toString("latin1", 1, 4)).toBe("PNG");

    await server.restart();
    expect(Buffer.from(await (await fetch(await address())).arrayBuffer())).toEqual(bytes);
    expect(downloads(server)).toHaveLength(1);
    expect(downloads(server)[0]?.headers).not.toHaveProperty("x-apisports-key");
  });
});

describe("a picture", () => {
  it("is refused if it fails, moves, is too large or could hold a script, and is tried again later", async () => {
    const server = await startTestServer();
    const address = await (await badgeAddress(server))();
    const reply = (body: string | Buffer<ArrayBuffer>, type: string) => () =>
      new Response(body, { headers: { "content-type": type } });
    const faults = [
      429,
      () => Response.redirect(`${server.standIn.providerUrl}/elsewhere`),
      reply(Buffer.alloc(2 ** 20 + 1), "image/png"),
      reply("<svg/>", "image/svg+xml"),
    ];
    for (const fault of faults) {
      server.standIn.fail(fault, { path: "/football/", times: 1 });
      expect([(await fetch(address)).status, (await fetch(address)).status]).toEqual([404, 404]);
      server.clock.advance(15 * MINUTE);
    }
    expect(downloads(server)).toHaveLength(faults.length);
    expect(server.standIn.requests.map(({ path }) => path)).not.toContain("/elsewhere");
    expect((await fetch(address)).status).toBe(200);
  });

  it("is never fetched from an address that the provider did not give", async () => {
    const server = await startTestServer();
    expect((await fetch(`${server.url}/pictures/${"a".repeat(16)}`)).status).toBe(404);
    expect(downloads(server)).toEqual([]);
  });

  it("is never fetched from a private host other than the provider's", async () => {
    const server = await startTestServer();
    await badgeAddress(server);
    const underAnotherName = server.standIn.providerUrl.replace("127.0.0.1", "localhost");
    const picture = { id: "b".repeat(16), source: `${underAnotherName}/football/teams/1.png` };
    await server.db.insertInto("pictures").values(picture).execute();
    expect((await fetch(`${server.url}/pictures/${picture.id}`)).status).toBe(404);
    expect(server.problems().join()).toContain("private address");
    expect(downloads(server)).toEqual([]);
  });
});
