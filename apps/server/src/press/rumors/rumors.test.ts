import type { RouteInput } from "@football/domain/api";
import { DAY, HOUR } from "@football/domain/time";
import fc from "fast-check";
import { expect, it } from "vitest";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import { importAll } from "../../../test/match-day";
import { newsroom } from "../../../test/newsroom";
import type { TestServer } from "../../../test/test-server";
import { transferMarket } from "../../../test/transfer-market";
import { hideArticle, unhideArticle } from "../news/editor";
import { articleMoves } from "./article-moves";
import { ledgerOf } from "./ledger";
import type { ClearMove } from "./move";
import { type MoveEntry, READER_VERSION, saveMoves } from "./reports";

async function board(
  { call }: Pick<TestServer, "call">,
  query: RouteInput<"GET /rumors">["query"] = {},
) {
  return (await call("GET /rumors", { query })).items;
}

async function stages(
  server: Pick<TestServer, "call">,
  query?: RouteInput<"GET /rumors">["query"],
) {
  return (await board(server, query)).map(({ to, stage }) => `${to.name} ${stage}`);
}

async function hottestPage(server: TestServer, language: "en" | "fr" = "en") {
  const [rumor] = await board(server);
  return server.call("GET /rumors/:id", { params: { id: rumor?.id ?? "" }, query: { language } });
}

function entry(articleId: string, publishedAt: number, move: Partial<ClearMove>): MoveEntry {
  const to = { id: null, name: "Hammarby" };
  return {
    articleId,
    publishedAt,
    publisher: "courier",
    sourceName: "Courier",
    language: "en",
    title: articleId,
    url: `https://news.example/${articleId}`,
    lead: "",
    moves: [
      {
        player: { id: null, name: articleId },
        vouched: true,
        from: null,
        to,
        stage: "talks",
        kind: null,
        fee: null,
        ...move,
      },
    ],
  };
}

async function save({ db, context }: TestServer, entries: MoveEntry[]) {
  await saveMoves(db, entries);
  await context.changes.announce("rumors");
}

describeOnEachDatabase("rumors", (start) => {
  it("follow a move across languages until the provider confirms it", async () => {
    const server = await start();
    const { report, porto, arsenal, valadim } = await transferMarket(server);
    await report("es", "La Juventus se interesa por Tiago Valadim");
    await report("pt", "Arsenal oferece 50 milhões de euros por Tiago Valadim, do FC Porto");
    await report("en", "Arsenal agree £52m fee with Porto for Tiago Valadim");
    await report("fr", "Arsenal s'intéresse à Tiago Valadim");

    expect(await stages(server)).toEqual(["Arsenal agreed", "Juventus interest"]);
    const page = await hottestPage(server, "fr");
    expect(page).toMatchObject({
      playerId: String(valadim.id),
      fromTeamId: "212",
      toTeamId: "42",
      confirmed: false,
      sourceCount: 3,
      corroborated: false,
      claimedBy: "Evening Courier",
      reported: ["interest", "bid", "agreed"],
      fees: { low: { amount: 52e6, currency: "GBP" }, high: { amount: 52e6, currency: "GBP" } },
      rivals: [{ toTeamId: "496", fromTeamId: "212" }],
    });
    expect(page.reports.map(({ title }) => title)).toEqual([
      "Arsenal s'intéresse à Tiago Valadim",
      "Arsenal agree £52m fee with Porto for Tiago Valadim",
      "Arsenal oferece 50 milhões de euros por Tiago Valadim, do FC Porto",
    ]);

    server.standIn.transfer({ player: valadim, from: porto, to: arsenal });
    await importAll(server);
    expect(await board(server)).toMatchObject([
      { toTeamId: "42", stage: "official", confirmed: true },
      { toTeamId: "496", stage: "denied", confirmed: false, closed: true },
    ]);
  });

  it("give each move of a round-up its own clubs, stage and fee", async () => {
    const server = await start();
    const { report } = await transferMarket(server);
    await report("en", "Arsenal agree £40m fee for Tiago Valadim and close in on Nuno Quaresmo");
    expect(await board(server, { sort: "fee" })).toMatchObject([
      { player: { name: "Tiago Valadim" }, stage: "agreed", fees: { low: { amount: 40e6 } } },
      { player: { name: "Nuno Quaresmo" }, toTeamId: "42", stage: "talks", fees: null },
    ]);
  });

  it("are read again after an upgrade, so that false cards go and missed ones come", async () => {
    const server = await start();
    const { valadim, quaresmo } = await transferMarket(server);
    const now = server.clock.now();
    const misread = (title: string, id: number | null) => ({
      ...entry(title, now, {
        player: id ? { id: String(id), name: "Valadim" } : { id: null, name: "Stamford Bridge" },
        to: { id: "42", name: "Arsenal" },
        stage: "official",
      }),
      title,
    });
    await save(server, [
      misread("Arsenal agree deal to play home games at Stamford Bridge", null),
      misread("Arsenal fail to sign Tiago Valadim as Juventus bid for Nuno Quaresmo", valadim.id),
    ]);
    await server.db.updateTable("rumorReports").set({ readerVersion: 1 }).execute();
    expect(await stages(server)).toEqual(["Arsenal official", "Arsenal official"]);

    await server.runJobs("reread-reports");
    expect((await board(server, { stage: "official" })).length).toBe(0);
    expect(await board(server, { teams: "496" })).toMatchObject([
      { playerId: String(quaresmo.id), stage: "bid" },
    ]);
    expect(await server.db.selectFrom("rumorReports").select("readerVersion").execute()).toEqual([
      { readerVersion: READER_VERSION },
    ]);
  });

  it("are worked out again when an article is hidden, on every server", async () => {
    const server = await start();
    const sibling = await server.startSibling();
    const { report } = await transferMarket(server);
    const first = await report("en", "Arsenal in talks to sign Tiago Valadim from Porto");
    const second = await report("es", "Oficial: Tiago Valadim ficha por el Arsenal");
    await expect.poll(() => stages(sibling)).toEqual(["Arsenal official"]);

    await hideArticle(server.context, second);
    await expect.poll(() => stages(sibling)).toEqual(["Arsenal talks"]);
    await hideArticle(server.context, first);
    expect(await stages(server)).toEqual([]);
    await unhideArticle(server.context, second);
    expect(await stages(server)).toEqual(["Arsenal official"]);
  });

  it("show each suitor that one article lists as a rival, and prune them together", async () => {
    const server = await start();
    const { report } = await transferMarket(server);
    await report("en", "Arsenal and Juventus keen to sign Porto winger Tiago Valadim");

    expect((await stages(server)).sort()).toEqual(["Arsenal interest", "Juventus interest"]);
    const { reports, rivals } = await hottestPage(server);
    expect([reports.length, rivals.length]).toEqual([1, 1]);
    const stripOf = await articleMoves(server.context);
    expect(stripOf(reports[0]?.articleId ?? "")?.to.name).toBe("Arsenal");

    server.clock.advance(220 * DAY);
    await server.runJobs("prune-rumors");
    expect((await ledgerOf(server.context)).sagas.size).toBe(0);
  });

  it("keep a publisher's track record after its old rumors are pruned", async () => {
    const server = await start();
    const now = server.clock.now();
    const settle = (from: number, to: number) =>
      Array.from({ length: to - from }, (_, index) => {
        const player = { id: null, name: `Player${from + index}` };
        const age = from === 0 ? 300 * DAY : 200 * DAY;
        return [
          entry(`${player.name}-a`, now - age, { player }),
          ...["diario", "folha"].map((publisher) => ({
            ...entry(`${player.name}-${publisher}`, now - age + HOUR, {
              player,
              stage: index < 4 ? "official" : "denied",
            }),
            publisher,
          })),
        ];
      }).flat();
    await save(server, [...settle(0, 6), ...settle(6, 11), entry("Fresh", now, {})]);
    const trackRecord = async () => (await hottestPage(server)).reports[0]?.trackRecord;
    expect(await trackRecord()).toEqual({ cameTrue: 8, settled: 11 });

    await server.runJobs("prune-rumors");
    server.clock.advance(20 * DAY);
    await server.runJobs("prune-rumors");
    await server.restart();
    expect(await server.db.selectFrom("rumorSubjects").select("subject").execute()).toHaveLength(1);
    expect(await trackRecord()).toEqual({ cameTrue: 8, settled: 11 });
  });
});

it("filters and sorts the board, and lists a team's and a player's rumors", async () => {
  const server = await startTestServer();
  const { report, quaresmo } = await transferMarket(server);
  await report("en", "Arsenal bid €20m for Tiago Valadim");
  await report("es", "El Arsenal ofrece 20 millones por Tiago Valadim");
  await report("en", "Juventus bid €35m for Nuno Quaresmo");
  await report("en", "Hammarby in talks to sign winger Olle Brandqvist from Elfsborg");

  expect(await stages(server)).toEqual(["Arsenal bid", "Juventus bid", "Hammarby talks"]);
  expect(await stages(server, { sort: "latest" })).toEqual([
    "Hammarby talks",
    "Juventus bid",
    "Arsenal bid",
  ]);
  expect(await stages(server, { sort: "fee" })).toEqual([
    "Juventus bid",
    "Arsenal bid",
    "Hammarby talks",
  ]);
  expect(await stages(server, { teams: "42,212" })).toEqual(["Arsenal bid", "Juventus bid"]);
  expect(await stages(server, { players: String(quaresmo.id) })).toEqual(["Juventus bid"]);
  expect(await stages(server, { competition: "39" })).toEqual(["Arsenal bid"]);
  expect(await board(server, { stage: "talks" })).toMatchObject([
    {
      playerId: null,
      toTeamId: null,
      player: { name: "Olle Brandqvist" },
      from: { name: "Elfsborg" },
    },
  ]);

  const porto = await server.call("GET /teams/:id/rumors", { params: { id: "212" } });
  expect([porto.ins.length, porto.outs.length]).toEqual([0, 2]);
  const own = await server.call("GET /players/:id/rumors", { params: { id: String(quaresmo.id) } });
  expect(own.items).toMatchObject([{ toTeamId: "496" }]);
  const [latest] = await newsroom(server).feed({ filter: "transfers", teams: "496" });
  expect(latest?.move).toMatchObject({ rumorId: own.items[0]?.id, fee: { amount: 35e6 } });

  server.clock.advance(22 * DAY);
  expect((await board(server)).map(({ stale }) => stale)).toEqual([true, true, true]);
  expect(await stages(server, { stage: "bid" })).toEqual([]);
});

it("lists no move to the club that the player is already at", async () => {
  const server = await startTestServer();
  const { valadim } = await transferMarket(server);
  const player = { id: String(valadim.id), name: "Valadim" };
  await save(server, [
    entry("a", server.clock.now(), { player, to: { id: "212", name: "Porto" } }),
  ]);
  expect(await stages(server)).toEqual([]);
});

it("lists nobody of whom no report shows that he is a player", async () => {
  const server = await startTestServer();
  const { report } = await transferMarket(server);
  await report("en", "Arsenal in talks to sign Olle Brandqvist");
  await report("en", "Arsenal agree transfer deal with Roc Nation");
  expect(await stages(server)).toEqual([]);
  await report("es", "El Arsenal negocia el fichaje del extremo Olle Brandqvist");
  expect(await board(server)).toMatchObject([
    { player: { name: "Olle Brandqvist" }, sourceCount: 2 },
  ]);
});

it("gives a first name or a surname alone to the player whom others link with that club", async () => {
  const server = await startTestServer();
  const { valadim } = await transferMarket(server);
  const about = (name: string, id: string | null) =>
    entry(name, server.clock.now(), { player: { id, name }, to: { id: "42", name: "Arsenal" } });
  await save(server, [about("Tiago", null)]);
  await save(server, [about("Valadim", String(valadim.id))]);
  expect(await board(server)).toMatchObject([{ playerId: String(valadim.id), reportCount: 2 }]);
});

it("pages the board, and refuses what it does not know", async () => {
  const server = await startTestServer();
  await save(
    server,
    Array.from({ length: 25 }, (_, index) => entry(`P${index}`, server.clock.now(), {})),
  );
  const first = await server.call("GET /rumors", { query: {} });
  const second = await server.call("GET /rumors", { query: { cursor: first.next } });
  expect([first.total, second.next]).toEqual([25, undefined]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(25);

  await expect(board(server, { cursor: "-1" })).rejects.toMatchObject({ status: 400 });
  await expect(
    server.call("GET /rumors/:id", { params: { id: "none" }, query: {} }),
  ).rejects.toMatchObject({ status: 404 });
});

it("gives the same rumors for the same articles in any order of arrival", async () => {
  const server = await startTestServer();
  const now = server.clock.now();
  const named = (...names: string[]) =>
    fc.constantFrom(...names).map((name) => ({ id: null, name }));
  const clubs = named("Hammarby", "Malmö FC", "Malmo", "Elfsborg");
  const article = fc.record({
    // Few distinct times, so that ties are common.
    age: fc.constantFrom(0, HOUR, 8 * DAY, 30 * DAY, 130 * DAY),
    publisher: fc.constantFrom("courier", "diario", "folha"),
    move: fc.record({
      player: named("Tiago", "Valadim", "Tiago Valadim", "Rui Valadim", "Nuno Quaresmo"),
      from: fc.option(clubs),
      to: clubs,
      stage: fc.constantFrom("interest", "talks", "bid", "agreed", "official", "denied"),
      kind: fc.constantFrom("loan", "permanent", null),
      fee: fc.option(
        fc.record({ amount: fc.constantFrom(1e6, 2e6), currency: fc.constantFrom("EUR", "GBP") }),
      ),
    }),
  });
  const orders = fc
    .array(article, { minLength: 2, maxLength: 12, size: "max" })
    .map((articles) =>
      articles.map(({ age, publisher, move }, id) => ({
        ...entry(`a${id}`, now - age, move),
        publisher,
      })),
    )
    .chain((entries) =>
      fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
    );

  async function rumorsAfter(arrivals: MoveEntry[][]) {
    await server.db.deleteFrom("rumorReports").execute();
    await server.db.deleteFrom("rumorClaims").execute();
    await server.db.deleteFrom("rumorSubjects").execute();
    for (const entries of arrivals) {
      await save(server, entries);
      await ledgerOf(server.context);
    }
    return new Map((await ledgerOf(server.context)).sagas);
  }

  await fc.assert(
    fc.asyncProperty(orders, async ([entries, shuffled]) => {
      const together = await rumorsAfter([entries]);
      const oneByOneWithRepeats = [...shuffled, ...shuffled.slice(0, 2)].map((each) => [each]);
      expect(together.size).toBeGreaterThan(0);
      expect(await rumorsAfter(oneByOneWithRepeats)).toEqual(together);
    }),
    { seed: 6, numRuns: 40 },
  );
});
