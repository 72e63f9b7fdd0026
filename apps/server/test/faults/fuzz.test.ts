import { type Route, routes } from "@football/domain/api";
import { errorSchema, type RouteDefinition } from "@football/domain/api/common";
import { DAY, isoTime } from "@football/domain/time";
import fc from "fast-check";
import { expect, it } from "vitest";
import { bodyOf, send } from "../api-caller";
import { describeOnEachDatabase } from "../harness";
import { liveIn, type LivedInWorld } from "../lived-in-world";
import { inputsFor, type KnownValues } from "../route-inputs";
import { readSignInMail } from "../smtp-inbox";
import type { TestServer } from "../test-server";

const RUNS = Number(process.env.FUZZ_RUNS ?? 40);
const endsSession: Route[] = ["POST /auth/sign-out", "DELETE /account"];

async function knownValues(server: TestServer, world: LivedInWorld): Promise<KnownValues> {
  const { ana, bruno, leagues, arsenal, porto, valadim, matches } = world;
  const ids = (...things: { id: unknown }[]) => things.map(({ id }) => String(id));
  const matchIds = ids(...Object.values(matches));
  await server.call("POST /auth/email-link", { body: { email: "carla@example.com" } });
  const params = { id: leagues[0].id };
  const rounds = await ana.call("GET /leagues/:id/rounds", { params, query: {} });
  const now = server.clock.now();
  return [
    [/ token$/, [readSignInMail(server.mails.at(-1)?.text).token]],
    [/ email$/, ["dora@example.com", " Eva@Example.com ", "o'hara+x@example.com"]],
    [/verify code$/, ["123456"]],
    [/ code$/, leagues.map(({ code }) => code)],
    [/ userId$/, ids(ana, bruno)],
    [/ (displayName|name)$/, ["Bruno", "Zoë ⚽", "100% _x_"]],
    [/^PUT \/predictions.* teams$/, [undefined]],
    [/^PUT \/predictions.* matchId$/, ids(matches.coming, matches.coming, matches.live)],
    [/ (matchId|matchIds)$|\/matches\/.* id$/, matchIds],
    [/ (teams|targetId)$|\/teams\/.* id$/, ids(arsenal, porto)],
    [/ players$|\/players\/.* id$/, ids(valadim)],
    [/ competition(Id)?$|\/competitions\/.* id$/, ["39", "2", "71"]],
    [/\/leagues\/.* id$/, ids(...leagues)],
    [/\/articles\/.* id$/, ids(...(await server.call("GET /feed", { query: {} })).items)],
    [/\/rumors\/.* id$/, ids(...(await server.call("GET /rumors", { query: {} })).items)],
    [/ from$/, [isoTime(now - DAY)]],
    [/ to$/, [isoTime(now + 3 * DAY)]],
    [/ includeLive$/, ["true", "false"]],
    [/ baseRevision$/, [null, 1, 2]],
    [/ roundId$|\/leagues\/.* round$/, ids(...rounds.items)],
    [/\/leagues\/.* (season|ends)$/, [1]],
    [/ timeZone$/, ["UTC", "Europe/Lisbon"]],
    [/ startsAt$/, ["season", isoTime(now - DAY)]],
    [/ ownerId$/, ids(ana)],
    [/ round$/, ["Regular Season - 1"]],
    [/ q$/, ["arsenal", "valad"]],
  ];
}

describeOnEachDatabase("every route", (start) => {
  it("answers any input with a reply that fits its schema, or a clear refusal", async () => {
    const server = await start();
    const world = await liveIn(server);
    const known = await knownValues(server, world);
    const tokens = [world.ana.token, world.ana.token, world.bruno.token, undefined, "expired"];
    const neverServed = new Set(Object.keys(routes) as Route[]);

    for (const route of Object.keys(routes) as Route[]) {
      const { response: schema, params, query, body }: RouteDefinition = routes[route];
      const callers = endsSession.includes(route) ? [(await server.signIn()).token] : tokens;
      const property = fc.asyncProperty(
        inputsFor(route, known),
        fc.constantFrom(...callers),
        async (input, token) => {
          const response = await send(server.url, route, input, token);
          expect(response.status, `${route} ${server.logLines.at(-1)}`).toBeLessThan(500);
          // Node itself refuses an address that is too long, without a body.
          if (response.status === 431) return;
          (response.ok ? schema : errorSchema).parse(await bodyOf(response));
          if (response.ok) neverServed.delete(route);
        },
      );
      await fc.assert(property, {
        seed: 8,
        numRuns: (params ?? query ?? body) ? RUNS : 8,
        includeErrorInReport: true,
      });
    }

    // Refusals alone would say nothing of the handlers. A new route may need `knownValues`.
    expect([...neverServed]).toEqual([]);
    await server.runJobs();
    expect(server.problems()).toEqual([]);
  }, 300_000);
});
