import { MINUTE } from "@football/domain/time";
import { expect, it, vi } from "vitest";
import { startTestServer } from "../../../test/harness";
import { importAll, poll } from "../../../test/match-day";
import { matchList } from "./lists";
import { seasonMatches } from "./queries";

it("reads a list once for a whole match, and never gives an old score", async () => {
  const server = await startTestServer();
  const match = server.standIn.match({ kickoff: server.clock.now() - MINUTE }).kickOff();
  await importAll(server);
  const read = vi.fn(seasonMatches);
  const list = matchList(read);
  const served = async () => (await list(server.context, "39"))[0];
  expect(await served()).toMatchObject({ homeScore: 0 });

  match.goal("home", { minute: 30 });
  match.card("away", "Red", { minute: 31 });
  await poll(server);
  expect(await served()).toMatchObject({ homeScore: 1, redCards: { home: 0, away: 1 } });
  expect(read).toHaveBeenCalledTimes(1);

  // As between a poll's commit and its announcement.
  await server.context.changes.announce("matches");
  await server.db.updateTable("matches").set({ status: "finished" }).execute();
  expect(await served()).toMatchObject({ status: "finished", homeScore: 1 });
});
