import { HOUR } from "@football/domain/time";
import { expect, onTestFinished, test } from "vitest";
import { type Fan, pick } from "../../../../test/game-world";
import { describeOnEachDatabase, startTestServer } from "../../../../test/harness";
import { foundLeague, gridOf, playOut, schedule } from "../../../../test/league-world";
import { startSmtpInbox } from "../../../../test/smtp-inbox";
import { reminderJobs } from "./jobs";

function subscribe(fan: Fan, params: { id: string }, timeZone?: string) {
  return fan.call("PUT /leagues/:id/reminders", { params, body: { reminders: true, timeZone } });
}

describeOnEachDatabase("reminder mails", (start, engine) => {
  test("go once a round to those who asked, a day before their first unpicked match", async () => {
    const server = await start();
    const { ana, ben, params } = await foundLeague(server, { competitionIds: ["39"] });
    await subscribe(ana, params);
    await subscribe(ben, params);
    const [first] = await schedule(server, [{ hours: 25 }, { hours: 30 }, { hours: 35 }]);
    await pick(ben, first.id, "1-0");
    const sibling = engine === "postgres" ? await server.startSibling() : server;
    const mailedAfter = async (hours: number) => {
      server.clock.advance(hours * HOUR);
      const { signal } = new AbortController();
      const jobs = [server, sibling].flatMap(({ context }) => reminderJobs(context));
      await Promise.all(jobs.map((job) => job.run(signal)));
      return server.mails.splice(0).map(({ to, subject }) => `${to} ${subject}`);
    };

    expect(await mailedAfter(0)).toEqual([]);
    expect(await mailedAfter(2)).toEqual([`${ana.email} The Office: 3 matches to pick`]);
    await server.restart();
    expect(await mailedAfter(5)).toEqual([`${ben.email} The Office: 2 matches to pick`]);
    expect(await mailedAfter(5)).toEqual([]);

    const ofRound = { params: { ...params, roundId: (await gridOf(ana, params)).round.id } };
    const nudge = () => ana.call("POST /leagues/:id/rounds/:roundId/nudge", ofRound);
    await nudge();
    await expect(nudge()).rejects.toMatchObject({ code: "already_nudged" });
    expect(await mailedAfter(0)).toHaveLength(2);
    expect(await mailedAfter(1)).toEqual([]);
  });
});

test("a reminder is in the member's language and time, with the last round's recap", async () => {
  const server = await startTestServer();
  const name = "<b>Bureau</b>";
  const { ana, ben, params } = await foundLeague(server, { name, competitionIds: ["39"] });
  const [played, next] = await schedule(server, [{ hours: 1 }, { hours: 24, matchday: 2 }]);
  await pick(ana, played.id, "3-1");
  await pick(ben, played.id, "1-0");
  await pick(ana, next.id, "7-6");
  await playOut(server, played, "3-1");
  await ben.call("PATCH /account", { body: { language: "fr" } });
  await subscribe(ben, params, "America/Montreal");
  await server.runJobs("league-reminders");

  const { subject, text, html } = server.mails[0] ?? {};
  expect(subject).toBe(`${name}\u00a0: 1 match à pronostiquer`);
  expect(text).toContain("dim. 15 mars, 08:00");
  expect(text).toContain("La journée du 14 mars\nAna l’a gagnée avec 5 points.");
  expect(text).toContain("n° 2 sur 2, avec 2 points");
  expect(text).not.toContain("7–6");
  expect(html).toContain("&lt;b&gt;Bureau");
  expect(html).not.toContain(name);
});

test("a deferred mail is tried again, and only a POST to its link unsubscribes", async () => {
  const busy = Object.assign(new Error("Try again later"), { responseCode: 451 });
  const refusals = [busy];
  const inbox = await startSmtpInbox({ onRcptTo: (_to, _session, done) => done(refusals.pop()) });
  onTestFinished(inbox.close);
  const server = await startTestServer({ environment: { SMTP_URL: inbox.url } });
  const { ana, params } = await foundLeague(server);
  await schedule(server, [{ hours: 5 }]);
  await subscribe(ana, params);
  await expect(server.runJobs("league-reminders")).rejects.toThrow("stay due");
  await server.runJobs("league-reminders");

  expect(inbox.mails).toHaveLength(1);
  const headers = inbox.mails[0]?.headerLines.map(({ line }) => line).join("\n") ?? "";
  const link = /^List-Unsubscribe:\s+<(.+)>/m.exec(headers)?.[1] ?? "";
  const takesMails = async () => (await ana.call("GET /leagues/:id", { params })).reminders;
  expect(headers).toContain("List-Unsubscribe-Post: List-Unsubscribe=One-Click");
  const opened = await fetch(link, { redirect: "manual" });
  expect(opened.headers.get("location")).toBe(link.replace("/api/", "/"));
  expect(await takesMails()).toBe(true);
  const body = new URLSearchParams({ "List-Unsubscribe": "One-Click" });
  expect((await fetch(link, { method: "POST", body })).status).toBe(200);
  expect(await takesMails()).toBe(false);
});
