import { DAY, HOUR } from "@football/domain/time";
import { expect, it } from "vitest";
import { describeOnEachDatabase } from "../../../test/harness";
import { newsroom } from "../../../test/newsroom";
import type { TestServer } from "../../../test/test-server";

function addMatch({ standIn }: TestServer, kickoff: number) {
  const [home, away] = [standIn.team({ name: "Arsenal" }), standIn.team({ name: "Chelsea" })];
  return standIn.match({ home, away, kickoff });
}

const stored = ({ db }: TestServer) =>
  db.selectFrom("articles").selectAll().orderBy("publishedAt").execute();

describeOnEachDatabase("what is known of an article beyond its words", (start) => {
  it("ties a match's articles to it and to one story, in any language", async () => {
    const server = await start();
    const { poll, publisher } = newsroom(server);
    const match = addMatch(server, server.clock.now() + DAY);
    await server.runJobs();
    publisher("Post").publish({
      title: "Arsenal v Chelsea preview: why set pieces will decide it",
    });
    await poll(23 * HOUR);
    publisher("Gazette", "fr").publish({ title: "Arsenal : la compo du soir" });
    await poll(3 * HOUR);
    publisher("Diario", "es").publish({
      title: "El Chelsea cae ante el Arsenal con un gol tardío",
    });
    await poll();

    const articles = await stored(server);
    expect(articles).toMatchObject(
      ["preview", "team_news", "report"].map((matchRole) => ({
        matchId: String(match.id),
        matchRole,
        storyId: articles[0]?.storyId,
      })),
    );
  });

  it("finds the match of an article that came before its fixture, and follows it", async () => {
    const server = await start();
    const { poll, publisher } = newsroom(server);
    const match = addMatch(server, server.clock.now() + 20 * DAY);
    await server.runJobs();
    publisher("Post").publish({
      title: "Arsenal v Chelsea preview: why set pieces will decide it",
    });
    await poll();
    expect(await stored(server)).toMatchObject([{ matchId: null }]);

    match.state.kickoff = server.clock.now() + DAY;
    await server.runJobs();
    await poll();
    expect(await stored(server)).toMatchObject([{ matchId: String(match.id) }]);
  });

  it("takes the sport from the feed's categories", async () => {
    const server = await start();
    const { poll, publisher, titles } = newsroom(server);
    const item = (rival: string, category: string) =>
      `<item><title>Benfica vence ${rival} fora de casa</title><link>https://j.example/${rival}</link>
      <category>Desporto</category><category>${category}</category></item>`;
    publisher("Jornal", "pt").serve(
      `<rss>${item("Sporting", "Hóquei em Patins")}${item("Tondela", "Futebol")}</rss>`,
    );
    await poll();
    expect(await titles({ language: "pt" })).toEqual(["Benfica vence Tondela fora de casa"]);
  });

  it("learns what each feed usually carries, from its first poll", async () => {
    const server = await start();
    const { poll, publisher } = newsroom(server);
    for (let n = 0; n < 20; n++) {
      publisher("Pitch").publish({ title: `Striker scores goal ${n} in the Premier League` });
      publisher("Herald").publish({ title: `Government raises tax ${n} before the election` });
    }
    await poll();
    const beats = (await stored(server)).map(({ sourceName, beat }) => `${sourceName}: ${beat}`);
    expect(new Set(beats)).toEqual(new Set(["Pitch: football", "Herald: general"]));
  });
});
