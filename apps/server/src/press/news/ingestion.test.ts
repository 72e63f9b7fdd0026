import { writeFile } from "node:fs/promises";
import { DAY, HOUR, isoTime, MINUTE } from "@football/domain/time";
import { describe, expect, it, vi } from "vitest";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import { newsroom } from "../../../test/newsroom";
import { listSources } from "./editor";
import { readFeedHealth } from "./health";

const ARSENAL_WIN = "Arsenal beat Chelsea with a late goal in the Premier League";
const DERBY = "Referee under fire after red card in Premier League derby";

describeOnEachDatabase("taking in articles", (start) => {
  it("keeps one card through edits, a new address and a second feed", async () => {
    const server = await start();
    const { feed, poll, publisher } = newsroom(server);
    const item = publisher("Post").publish({ title: ARSENAL_WIN, id: "story-1" });
    await poll();
    const [original] = await feed();

    Object.assign(item, { title: `${ARSENAL_WIN} derby`, url: "https://post.example/moved" });
    item.publishedAt = server.clock.now();
    await poll();
    publisher("Post Extra").publish({ title: DERBY, url: `${item.url}?utm_source=extra` });
    await poll();

    expect(await feed()).toMatchObject([
      { id: original?.id, publishedAt: original?.publishedAt, title: item.title, url: item.url },
    ]);
  });

  it("ages an article with a future date or none from when it was first seen", async () => {
    const server = await start();
    const { feed, poll, publisher } = newsroom(server);
    publisher("Post").publish({ title: ARSENAL_WIN, publishedAt: server.clock.now() + DAY });
    publisher("Undated").serve(
      `<rss><item><title>${DERBY}</title><link>https://u.example/1</link></item></rss>`,
    );
    await poll();
    const firstSeen = isoTime(server.clock.now());
    await poll(HOUR);
    expect((await feed()).map(({ publishedAt }) => publishedAt)).toEqual([firstSeen, firstSeen]);
  });

  it("does not take an undated article for new when its feed still lists it a month on", async () => {
    const server = await start();
    const { poll, publisher, titles } = newsroom(server);
    const listing = (title: string) =>
      `<rss><item><title>${title}</title><link>https://u.example/1</link></item></rss>`;
    const undated = publisher("Undated");
    undated.serve(listing(DERBY));
    await poll();
    expect(await titles()).toEqual([DERBY]);

    await poll(31 * DAY);
    await server.runJobs("prune-articles");
    undated.serve(listing(`${DERBY} win`));
    await poll();
    expect(await titles()).toEqual([]);
  });

  it("tags recent articles again when the squads arrive after the feeds", async () => {
    const server = await start();
    const { feed, poll, publisher } = newsroom(server);
    publisher("Post").publish({ title: ARSENAL_WIN });
    publisher("Herald").publish({
      title: "Late goal sees Arsenal beat Chelsea in the Premier League",
    });
    await poll();
    expect(await feed({ filter: "following", teams: "42" })).toEqual([]);

    server.standIn.team({ id: 42, name: "Arsenal" });
    server.standIn.team({ id: 49, name: "Chelsea" });
    await server.runJobs();
    const retagged = { teamIds: ["42", "49"], publisherCount: 2, trendScore: 0.25 };
    expect(await feed({ filter: "following", teams: "42" })).toMatchObject([retagged, retagged]);
  });

  it("leaves out other sports, and forgets articles after thirty days", async () => {
    const server = await start();
    const { feed, poll, publisher } = newsroom(server);
    const post = publisher("Post");
    post.publish({ title: "Wimbledon tennis: champion wins quarter-final in straight sets" });
    post.publish({ title: ARSENAL_WIN });
    await poll();
    const articles = await feed();
    expect(articles).toMatchObject([{ title: ARSENAL_WIN }]);
    const params = { id: articles[0]?.id ?? "" };

    await poll(15 * DAY);
    expect(await feed()).toEqual([]);
    await expect(server.call("GET /articles/:id", { params, query: {} })).resolves.toMatchObject(
      params,
    );

    server.clock.advance(16 * DAY);
    await server.runJobs("prune-articles");
    post.publish({ title: DERBY });
    await poll();
    expect(await server.db.selectFrom("articles").select("title").execute()).toEqual([
      { title: DERBY },
    ]);
  });

  it("asks conditionally, backs off from a failing source and recovers", async () => {
    const server = await start();
    const { titles, poll, publisher } = newsroom(server);
    const post = publisher("Post");
    const statuses = () => server.standIn.requests.map(({ status }) => status);
    post.publish({ title: ARSENAL_WIN });
    await poll();
    await poll();
    post.fail(() => new Response("No robots", { status: 403 }));
    for (let turn = 0; turn < 7; turn++) await poll();
    // Tried after 2, 4 and 8 minutes, and next due after 16.
    expect(statuses()).toEqual([200, 304, 403, 403, 403]);
    expect(await titles()).toEqual([ARSENAL_WIN]);
    expect(await readFeedHealth(server.context)).toMatchObject({ sources: 1, failing: 1 });
    expect(await listSources(server.context)).toContain("failing (3 in a row): HTTP 403");

    post.recover();
    post.publish({ title: DERBY });
    await poll();
    expect(await titles()).toEqual([DERBY, ARSENAL_WIN]);
    expect(await listSources(server.context)).toContain("ok: 2 items");
  });
});

describe("polling sources", () => {
  it("stays away for as long as a publisher asks, also after a restart", async () => {
    const server = await startTestServer();
    const { poll, publisher } = newsroom(server);
    publisher("Post").fail(
      () => new Response("", { status: 429, headers: { "retry-after": "3600" } }),
    );
    await poll();
    await server.restart();
    await poll(59 * MINUTE);
    expect(server.standIn.requests).toHaveLength(1);
    await poll(MINUTE);
    expect(server.standIn.requests).toHaveLength(2);
  });

  it("goes on polling the others while one source hangs", async () => {
    const server = await startTestServer({ environment: { NEWS_POLL_SECONDS: "0.1" } });
    const { titles, publisher } = newsroom(server);
    let answer = (_response: Response) => {};
    publisher("Slow").fail(() => new Promise((resolve) => (answer = resolve)));
    const post = publisher("Post");
    const polling = server.runJobs("poll-feeds");
    for (const title of [ARSENAL_WIN, DERBY]) {
      post.publish({ title });
      await vi.waitFor(
        async () => {
          server.clock.advance(MINUTE);
          expect(await titles()).toContain(title);
        },
        { timeout: 10_000 },
      );
    }
    answer(new Response("<rss></rss>"));
    await polling;
  });

  it("keeps the last list while the sources file is broken, and says so once", async () => {
    const server = await startTestServer();
    const { titles, poll, publisher } = newsroom(server);
    const post = publisher("Post");
    const file = server.environment.NEWS_SOURCES ?? "";
    await poll();
    await writeFile(file, '[{"name": "Post"');
    post.publish({ title: ARSENAL_WIN });
    await poll();
    await poll();
    expect(await titles()).toEqual([ARSENAL_WIN]);
    expect(server.logLines.filter((line) => line.includes("NEWS_SOURCES"))).toHaveLength(1);

    await writeFile(file, "[]");
    await poll();
    expect(await readFeedHealth(server.context)).toEqual({
      sources: 0,
      failing: 0,
      updatedAt: null,
    });
  });

  it("shows and tags clubs from feeds in different encodings", async () => {
    const server = await startTestServer();
    const { feed, publisher } = newsroom(server);
    server.standIn.team({ id: 1063, name: "Saint Etienne", competition: 61, country: "France" });
    server.standIn.team({ id: 126, name: "Sao Paulo", competition: 71, country: "Brazil" });
    const xml = (encoding: string, title: string) =>
      `<?xml version="1.0" encoding="${encoding}"?><rss><item><title>${title}</title><link>/${encoding}</link></item></rss>`;
    const french = "Ligue 1 : Saint-Étienne gagne son match grâce à un penalty";
    const brazilian = "São Paulo vence o clássico com gol de pênalti no Brasileirão";
    publisher("Gazette", "fr").serve(xml("UTF-8", french));
    publisher("Gazeta", "pt").serve(Buffer.from(xml("ISO-8859-1", brazilian), "latin1"));
    await server.runJobs();
    expect(await feed({ language: "fr" })).toMatchObject([{ title: french, teamIds: ["1063"] }]);
    expect(await feed({ language: "pt" })).toMatchObject([{ title: brazilian, teamIds: ["126"] }]);
  });
});
