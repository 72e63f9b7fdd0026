import type { Alert } from "@football/domain/api/alerts";
import { HOUR, MINUTE } from "@football/domain/time";
import { afterAll, expect, it } from "vitest";
import { createCaller } from "../api-caller";
import { pick } from "../game-world";
import { describeOnPostgres } from "../harness";
import { buildCommandLine, type ServerProcess } from "../server-process";
import { readSignInMail } from "../smtp-inbox";
import type { TestServer } from "../test-server";

const program = await buildCommandLine();
afterAll(() => program.remove());

function startThree({ environment }: TestServer) {
  const settings = { ...environment, SMTP_URL: "console", PROVIDER_POLL_SECONDS: "0.2" };
  return Promise.all([program.serve(settings), program.serve(settings), program.serve(settings)]);
}

async function findJobRunner(servers: ServerProcess[]) {
  const runners = () => servers.filter((server) => server.runsJobs());
  await expect.poll(() => runners().length).toBe(1);
  return runners()[0]!;
}

/** A device behind a load balancer: each request goes to the next server, with the one cursor. */
function listenInTurn(servers: ServerProcess[]) {
  const heard: Alert[] = [];
  let after = "0";
  return async () => {
    for (const server of servers) {
      const { items, cursor } = await server.call("GET /alerts", { query: { after } });
      heard.push(...items);
      after = cursor;
    }
    return heard.map(({ type, homeScore, awayScore }) => `${type} ${homeScore}-${awayScore}`);
  };
}

describeOnPostgres("three processes", (start) => {
  it("see a match through while the one that runs the jobs is killed, twice", async () => {
    const setUp = await start({ time: undefined });
    const match = setUp.standIn.match({ kickoff: Date.now() - MINUTE });
    setUp.clock.advance(-HOUR);
    await setUp.runJobs();
    const fan = await setUp.signIn();
    await pick(fan, match.id, "3-0");
    setUp.clock.advance(HOUR);
    await setUp.runJobs();

    const servers: ServerProcess[] = await startThree(setUp);
    const listen = listenInTurn(servers);
    const expected: string[] = [];
    async function expectEverywhere(alert: string, shown: object) {
      expected.push(alert);
      await expect.poll(listen).toEqual(expected);
      const input = { params: { id: String(match.id) }, query: {} };
      for (const { call } of servers) {
        await expect.poll(() => call("GET /matches/:id", input)).toMatchObject(shown);
      }
    }
    async function killJobRunner() {
      const runner = await findJobRunner(servers);
      servers.splice(servers.indexOf(runner), 1);
      await runner.stop("SIGKILL");
    }

    match.kickOff();
    await expectEverywhere("kickoff 0-0", { status: "live" });
    match.goal("home", { minute: 1 });
    await expectEverywhere("goal 1-0", { homeScore: 1 });
    match.goal("home", { minute: 2 });
    await killJobRunner();
    await expectEverywhere("goal 2-0", { homeScore: 2 });
    match.goal("home", { minute: 3 });
    await expectEverywhere("goal 3-0", { homeScore: 3 });
    match.finish();
    await expectEverywhere("full_time 3-0", { status: "finished" });
    await killJobRunner();

    const last = await findJobRunner(servers);
    const asFan = createCaller(() => last.url, fan.token);
    await expect.poll(() => asFan("GET /leaderboard")).toMatchObject({ me: { points: 5 } });
    expect(await last.stop("SIGTERM")).toBe(0);
    await setUp.runJobs();
    const { items } = await setUp.call("GET /alerts", { query: { after: "0" } });
    expect(items).toHaveLength(expected.length);
    expect(await fan.call("GET /leaderboard")).toMatchObject({ me: { points: 5, exactScores: 1 } });
  }, 180_000);

  it("share sign-in limits and sessions", async () => {
    const servers = await startThree(await start({ time: undefined }));
    const email = "ana@example.com";
    const asked = await Promise.allSettled(
      [...servers, ...servers, ...servers].map(({ call }) =>
        call("POST /auth/email-link", { body: { email } }),
      ),
    );
    expect(asked.filter(({ status }) => status === "fulfilled")).toHaveLength(5);

    const printed = () => servers.flatMap(({ lines }) => lines).join("\n");
    await expect.poll(() => printed().match(/^\d{6}$/gm)).toHaveLength(5);
    const body = { token: readSignInMail(printed()).token };
    const { sessionToken } = await Promise.any(
      servers.map(({ call }) => call("POST /auth/verify", { body })),
    );
    const devices = servers.map(({ url }) => createCaller(() => url, sessionToken));
    for (const call of devices) expect(await call("GET /follows")).toEqual({ items: [] });
    await devices[0]?.("POST /auth/sign-out");
    for (const call of devices) {
      await expect.poll(() => call("GET /follows").catch(String)).toContain("401");
    }
    await Promise.all(servers.map((server) => server.stop("SIGTERM")));
  });
});
