import { HOUR, MINUTE, SECOND } from "@football/domain/time";
import { expect, test } from "vitest";
import { createCaller } from "../../../test/api-caller";
import { importMatches, pick, pickOf } from "../../../test/game-world";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";

describeOnEachDatabase("saving picks", (start) => {
  test("concurrent submits on two servers leave one pick, with every revision kept", async () => {
    const server = await start();
    const [matchId = ""] = await importMatches(server, 1);
    const fan = await server.signIn();
    const sibling = await server.startSibling();
    const elsewhere = { ...fan, call: createCaller(() => sibling.url, fan.token) };

    const saved = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        pick(index % 2 ? fan : elsewhere, matchId, `${index}-0`),
      ),
    );

    expect(new Set(saved.map(({ revision }) => revision)).size).toBe(20);
    const { items } = await fan.call("GET /predictions");
    expect(items).toEqual([saved.find(({ revision }) => revision === 20)]);
    const stored = await server.db.selectFrom("picks").select("replacedAt").execute();
    expect(stored).toHaveLength(20);
    expect(stored.filter(({ replacedAt }) => replacedAt === null)).toHaveLength(1);

    const rivals = await Promise.allSettled([
      pick(fan, matchId, "1-1", 20),
      pick(elsewhere, matchId, "2-2", 20),
    ]);
    expect(rivals.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  test("none is accepted at or after kickoff, on the day the clocks go back, with the provider down", async () => {
    const server = await start({ time: "2025-10-26T12:00:00Z" });
    const match = server.standIn.match({ kickoff: Date.parse("2025-10-26T15:15:00Z") });
    await server.runJobs();
    server.standIn.fail(500);
    const fan = await server.signIn();

    server.clock.set("2025-10-26T15:14:59Z");
    expect(await pick(fan, match.id, "2-1")).toMatchObject({ state: "open", points: null });
    server.clock.advance(SECOND);
    const late = await Promise.allSettled(
      Array.from({ length: 10 }, () => pick(fan, match.id, "0-0")),
    );

    for (const outcome of late)
      expect(outcome).toMatchObject({ reason: { status: 409, code: "locked" } });
    expect(await pickOf(fan, match.id)).toMatchObject({
      homeGoals: 2,
      awayGoals: 1,
      state: "locked",
    });
  });
});

test("a late retry never undoes a newer edit, and a repeated save is harmless", async () => {
  const server = await startTestServer();
  const [matchId = ""] = await importMatches(server, 1);
  const fan = await server.signIn();

  const first = await pick(fan, matchId, "2-1", 0);
  expect(await pick(fan, matchId, "2-1", 0)).toEqual(first);
  const edit = await pick(fan, matchId, "1-1", 1);
  await expect(pick(fan, matchId, "2-1", 0)).rejects.toMatchObject({
    status: 409,
    code: "stale_revision",
  });

  expect(edit).toMatchObject({ id: first.id, revision: 2 });
  expect(await pickOf(fan, matchId)).toEqual(edit);
});

test("refuses guests, unknown matches and impossible scores, and shows nobody another's pick", async () => {
  const server = await startTestServer();
  const [matchId = ""] = await importMatches(server, 1);
  const [fan, other] = [await server.signIn(), await server.signIn()];
  await pick(fan, matchId, "20-0");

  await expect(pick({ ...fan, call: server.call }, matchId, "1-0")).rejects.toMatchObject({
    status: 401,
  });
  await expect(pick(fan, "404", "1-0")).rejects.toMatchObject({ status: 404 });
  await expect(pick(fan, matchId, "21-0")).rejects.toMatchObject({ status: 400 });
  await expect(pick(fan, matchId, "1.5-0")).rejects.toMatchObject({ status: 400 });
  await expect(pickOf(other, matchId)).rejects.toMatchObject({ status: 404 });
  expect((await other.call("GET /predictions", { query: { matchIds: matchId } })).items).toEqual(
    [],
  );
  await pick(other, matchId, "0-3");
  expect(await pickOf(fan, matchId)).toMatchObject({ homeGoals: 20, revision: 1 });
});

test("a postponement keeps picks editable past the old kickoff; new ones wait for the date", async () => {
  const server = await startTestServer();
  const match = server.standIn.match();
  await server.runJobs();
  const [early, late] = [await server.signIn(), await server.signIn()];
  await pick(early, match.id, "2-1");

  match.postpone();
  await server.runJobs();
  server.clock.advance(5 * HOUR);
  await server.runJobs();
  expect(await pick(early, match.id, "3-1")).toMatchObject({ state: "open", points: null });
  await expect(pick(late, match.id, "1-0")).rejects.toMatchObject({ code: "awaiting_date" });

  match.reschedule(server.clock.now() + HOUR);
  await server.runJobs();
  expect(await pick(late, match.id, "1-0")).toMatchObject({ state: "open" });
});

test("the first sign of play locks for good", async () => {
  const server = await startTestServer();
  const match = server.standIn.match({ kickoff: server.clock.now() + MINUTE });
  await server.runJobs();
  const fan = await server.signIn();
  await pick(fan, match.id, "2-1");

  server.clock.advance(2 * MINUTE);
  match.kickOff();
  await server.runJobs();
  match.reschedule(server.clock.now() + 24 * HOUR);
  await server.runJobs();

  await expect(pick(fan, match.id, "0-0")).rejects.toMatchObject({ status: 409, code: "locked" });
});
