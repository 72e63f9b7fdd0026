import { DAY, HOUR, MINUTE } from "@football/domain/time";
import { expect, it } from "vitest";
import { describeOnEachDatabase } from "../../../test/harness";
import { importAll, poll as pollMatches } from "../../../test/match-day";
import { newsroom } from "../../../test/newsroom";

describeOnEachDatabase("news and matches together", (start) => {
  it("opens with the live, just finished and next matches of the followed teams", async () => {
    const server = await start();
    const { standIn, clock } = server;
    const [porto, braga] = [
      standIn.team({ name: "Porto", colors: ["00428c", "ffffff"] }),
      standIn.team({ name: "Braga" }),
    ];
    const at = (offset: number, home = porto) =>
      standIn.match({ home, kickoff: clock.now() + offset });
    at(-22 * HOUR, braga)
      .kickOff()
      .finish();
    const result = at(-5 * HOUR, braga);
    result.kickOff().finish();
    const live = at(-30 * MINUTE);
    live.announceLineups().kickOff().playTo(30);
    const [next] = [at(3 * DAY), at(7 * DAY), standIn.match({ kickoff: clock.now() + HOUR })];
    await importAll(server);
    const query = { teams: [porto.id, braga.id].join() };
    const read = async () => (await server.call("GET /feed/matches", { query })).items;
    expect((await read()).map(({ id }) => Number(id))).toEqual([live.id, result.id, next.id]);

    live.goal("home");
    await pollMatches(server);
    expect((await read())[0]).toMatchObject({ homeScore: 1 });
    const params = { id: String(porto.id) };
    expect(await server.call("GET /teams/:id/colours", { params })).toEqual({
      shirt: { colour: "#00428c", numberColour: "#ffffff" },
    });
  });

  it("lists a match's articles, and names the match on each", async () => {
    const server = await start();
    const { standIn, clock } = server;
    const [home, away] = [standIn.team({ name: "Arsenal" }), standIn.team({ name: "Chelsea" })];
    const match = standIn.match({ home, away, kickoff: clock.now() + 5 * HOUR });
    await importAll(server);
    const { poll, publisher } = newsroom(server);
    const post = publisher("Post");
    post.publish({ title: "Arsenal v Chelsea: Premier League match preview" });
    post.publish({ title: "Arsenal goalkeeper signs a new contract" });
    await poll();
    const id = String(match.id);
    const { items } = await server.call("GET /matches/:id/news", { params: { id }, query: {} });
    expect(items).toMatchObject([{ matchId: id, matchRole: "preview" }]);
  });
});
