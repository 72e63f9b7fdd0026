import { DAY, MINUTE } from "@football/domain/time";
import ICAL from "ical.js";
import { expect, it } from "vitest";
import { startTestServer } from "../../../test/harness";
import { importAll } from "../../../test/match-day";

it("serves a calendar that another parser reads, and that follows changes of date", async () => {
  const server = await startTestServer({ time: "2026-03-01T15:00:00Z" });
  const { standIn, clock } = server;
  const home = standIn.team({ name: "Sevilla" });
  const away = standIn.team({ name: `A; B, C\\ ${"é".repeat(80)}` });
  const match = standIn.match({ home, away, kickoff: clock.now() + DAY });
  const input = { params: { id: String(home.id) }, query: { language: "fr" as const } };
  async function readBack() {
    clock.advance(MINUTE);
    await importAll(server);
    const text = await server.call("GET /teams/:id/calendar.ics", input);
    const [event, ...others] = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents("vevent");
    expect(others).toEqual([]);
    const { uid, sequence, summary, startDate } = new ICAL.Event(event);
    const status = event?.getFirstPropertyValue("status");
    return { uid, sequence, summary, status, start: startDate.toString() };
  }

  const first = await readBack();
  expect(first).toMatchObject({
    summary: `Séville – ${away.name}`,
    start: "2026-03-02T15:00:00Z",
    status: "CONFIRMED",
  });

  match.postpone();
  expect(await readBack()).toMatchObject({
    summary: expect.stringMatching(/^Reporté/),
    status: "CANCELLED",
  });

  match.reschedule(Date.parse("2026-04-01T00:00:00Z")).set({ status: "TBD" });
  expect(await readBack()).toMatchObject({ start: "2026-04-01", status: "TENTATIVE" });

  match.reschedule(Date.parse("2026-04-02T19:00:00Z"));
  const moved = await readBack();
  expect(moved).toMatchObject({
    uid: first.uid,
    start: "2026-04-02T19:00:00Z",
    status: "CONFIRMED",
  });
  expect(moved.sequence).toBeGreaterThan(first.sequence);

  const reply = await fetch(`${server.url}/api/teams/${home.id}/calendar.ics`);
  expect(reply.headers.get("content-type")).toBe("text/calendar; charset=utf-8");
  const unknown = server.call("GET /teams/:id/calendar.ics", { params: { id: "0" }, query: {} });
  await expect(unknown).rejects.toMatchObject({ status: 404 });
});
