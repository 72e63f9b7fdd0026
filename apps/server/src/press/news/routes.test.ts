import { HOUR, MINUTE } from "@football/domain/time";
import { expect, it } from "vitest";
import { describeOnEachDatabase } from "../../../test/harness";
import { newsroom } from "../../../test/newsroom";
import type { TestServer } from "../../../test/test-server";
import { hideArticle, unhideArticle } from "./editor";

const TRANSFER = "Arsenal agree £40m transfer deal to sign Tomas Varnek from Chelsea";

async function withClubs(server: TestServer) {
  server.standIn.team({ id: 42, name: "Arsenal" });
  server.standIn.team({ id: 40, name: "Liverpool" });
  server.standIn
    .team({ id: 49, name: "Chelsea" })
    .addPlayer({ id: 7, firstname: "Tomas", lastname: "Varnek" });
  await server.runJobs();
  return newsroom(server);
}

describeOnEachDatabase("the feed", (start) => {
  it("lifts followed teams and players, and remembers nothing of them", async () => {
    const server = await start();
    const { feed, titles, poll, publisher } = await withClubs(server);
    const post = publisher("Post");
    const latest = "Liverpool goalkeeper injured before Premier League match";
    post.publish({ title: TRANSFER, publishedAt: server.clock.now() - 30 * HOUR });
    post.publish({ title: latest });
    await poll();

    expect(await titles()).toEqual([latest, TRANSFER]);
    expect(await titles({ players: "7", teams: "secret-follow" })).toEqual([TRANSFER, latest]);
    expect(await titles({ filter: "following", teams: "40" })).toEqual([latest]);
    expect(await feed({ filter: "transfers" })).toMatchObject([
      {
        teams: [{ name: "Arsenal" }, { name: "Chelsea" }],
        playerIds: ["7"],
        move: { to: { id: "42" } },
      },
    ]);
    const query = {};
    expect(
      (await server.call("GET /teams/:id/news", { params: { id: "40" }, query })).items,
    ).toMatchObject([{ title: latest }]);
    expect(
      (await server.call("GET /players/:id/news", { params: { id: "7" }, query })).items,
    ).toMatchObject([{ title: TRANSFER }]);
    expect(server.logLines.join()).not.toContain("secret-follow");
  });

  it("pages without repeat or gap on another server, while articles arrive", async () => {
    const server = await start();
    const { poll, publisher } = newsroom(server);
    const post = publisher("Post");
    const publish = (n: number, age: number) =>
      post.publish({
        title: `Premier League football: goal ${n}`,
        publishedAt: server.clock.now() - age,
      }).url;
    const expected = Array.from({ length: 30 }, (_, n) => publish(n, n * MINUTE));
    await poll();
    const first = await server.call("GET /feed", { query: {} });
    publish(30, 0);
    publish(31, 27 * MINUTE);
    await poll();

    const sibling = await server.startSibling();
    const second = await sibling.call("GET /feed", { query: { cursor: first.next } });
    expect([...first.items, ...second.items].map(({ url }) => url)).toEqual(expected);
    expect(second.next).toBeUndefined();
    await expect(server.call("GET /feed", { query: { cursor: "2" } })).rejects.toMatchObject({
      status: 400,
    });
  });

  it("counts a story's publishers, and drops a hidden article from everything", async () => {
    const server = await start();
    const { feed, poll, publisher } = await withClubs(server);
    publisher("Post").publish({ title: TRANSFER });
    publisher("Diario", "es").publish({
      title: "El Arsenal acuerda con el Chelsea el fichaje de Tomas Varnek",
    });
    const rumour = publisher("Herald").publish({ title: `${TRANSFER}, say reports` });
    await poll();
    const idOf = async (source: string) =>
      (await feed()).find(({ sourceName }) => sourceName === source)?.id ?? "";
    const [id, heraldId] = [await idOf("Post"), await idOf("Herald")];
    const article = (articleId = id) =>
      server.call("GET /articles/:id", { params: { id: articleId }, query: {} });
    const rumorSources = async () =>
      (await server.call("GET /rumors", { query: {} })).items[0]?.sourceCount;
    const covered = {
      publisherCount: 3,
      articleCount: 3,
      trendScore: 0.5,
      coverage: [{ id: heraldId }],
      coverageElsewhere: [{ sourceName: "Diario" }],
    };
    expect(await article()).toMatchObject(covered);
    expect(await rumorSources()).toBe(3);

    await hideArticle(server.context, `${rumour.url}?utm_source=mail`);
    rumour.title += " today";
    await poll();
    expect(await feed()).toMatchObject([{ id }]);
    expect(await article()).toMatchObject({ publisherCount: 2, trendScore: 0.25, coverage: [] });
    expect(await rumorSources()).toBe(2);
    await expect(article(heraldId)).rejects.toMatchObject({ status: 404 });

    await unhideArticle(server.context, heraldId);
    expect(await article()).toMatchObject(covered);
    expect(await rumorSources()).toBe(3);
    await expect(hideArticle(server.context, "unknown")).rejects.toThrow("No article");
  });
});
