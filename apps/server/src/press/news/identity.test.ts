import { HOUR } from "@football/domain/time";
import { expect, it } from "vitest";
import { describeOnEachDatabase } from "../../../test/harness";
import { newsroom } from "../../../test/newsroom";
import { up } from "../../platform/database/migrations/015-article-identity";
import { hideArticle } from "./editor";

const title = "Porto win the league match with a late goal";
const edited = "Porto snatch the league match with a goal in stoppage time";
const summary = "A header from a corner settled it.";

const moves = [
  [
    "https",
    "http://post.example/porto-win",
    { url: "https://post.example/porto-win", title: edited, summary: "" },
  ],
  [
    "new words around its number",
    "https://post.example/20260822/1004217/porto-win.html",
    {
      url: "https://post.example/20260823/1004217/porto-snatch-it.html",
      title: edited,
      summary: "",
    },
  ],
  [
    "a new headline and address",
    "https://post.example/porto-win",
    { url: "https://post.example/porto-snatch-it", title: edited },
  ],
  [
    "a new date and address",
    "https://post.example/porto-win",
    { url: "https://post.example/porto-win-2", publishedAt: 4e12 },
  ],
] as const;

describeOnEachDatabase("an article's identity", (start) => {
  it("outlasts each kind of move, and a hidden article stays hidden", async () => {
    const server = await start();
    const { feed, poll, publisher } = newsroom(server);
    const items = moves.map(([kind, address, change], n) => {
      const own = (url: string) => url.replace("post.", `post${n}.`);
      const item = publisher(kind).publish({ title, summary, url: own(address), id: own(address) });
      return {
        item,
        first: { ...item },
        moved: { ...change, url: own(change.url), id: own(change.url) },
      };
    });
    await poll();
    const before = await feed();
    expect(before).toHaveLength(moves.length);

    for (const { item, moved } of items) Object.assign(item, moved);
    await poll();
    const after = await feed();
    expect(after.map(({ id }) => id).sort()).toEqual(before.map(({ id }) => id).sort());
    expect(after.map(({ url }) => url).sort()).toEqual(items.map(({ moved }) => moved.url));

    for (const { url } of after) await hideArticle(server.context, url.replace("https", "http"));
    for (const { item, first } of items) Object.assign(item, first);
    await poll();
    expect(await feed()).toEqual([]);
  });

  it("is not lent to a daily column, by a chance number, or by a line under every headline", async () => {
    const server = await start();
    const { feed, poll, publisher } = newsroom(server);
    const post = publisher("Post");
    const publishedAt = server.clock.now() - HOUR;
    const publish = (path: string, fields: object) =>
      post.publish({
        title,
        summary,
        publishedAt,
        url: `https://post.example/${path}`,
        id: path,
        ...fields,
      });
    publish("20260822/a", { title: "Football transfer gossip", summary: "Monday's papers." });
    publish("porto-win-174000897.html", {});
    await poll();
    post.items.length = 0;
    publish("20260822/c", {
      title: "Football transfer gossip",
      summary: "Tuesday's.",
      publishedAt: server.clock.now(),
    });
    publish("20260822/d", { title: edited });
    publish("20260822/e", { title: "Braga lose the league match to a penalty" });
    publish("keeper-signs-174000897.html", {
      title: "Football club sign a goalkeeper",
      publishedAt: server.clock.now(),
    });
    await poll();
    expect(await feed()).toHaveLength(6);
  });

  it("joins what was stored under both schemes, and secures stored pictures", async () => {
    const server = await start();
    const { db } = server;
    const { poll, publisher } = newsroom(server);
    publisher("Post").publish({ title, url: "https://post.example/a" });
    await poll();
    await db.updateTable("articles").set({ imageUrl: "http://cdn.example/a.jpg" }).execute();
    const kept = await db.selectFrom("articles").selectAll().executeTakeFirstOrThrow();
    const twin = { ...kept, id: "twin", url: "http://post.example/a", hiddenIn: 1 };
    await db.insertInto("articles").values(twin).execute();

    await db.schema.dropIndex("articlesByPublisher").execute();
    await up(db as never);
    expect(await db.selectFrom("articles").selectAll().execute()).toMatchObject([
      { id: kept.id, hiddenIn: 1, imageUrl: "https://cdn.example/a.jpg" },
    ]);
  });
});
