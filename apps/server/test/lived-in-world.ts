import { DAY, HOUR } from "@football/domain/time";
import { createCaller } from "./api-caller";
import { type Fan, pick } from "./game-world";
import { readSignInMail } from "./smtp-inbox";
import type { TestServer } from "./test-server";
import { transferMarket } from "./transfer-market";

const prefs = { goal: true, redCard: true, kickoff: false, fullTime: true };

/** Signs in by the mailed code or link. `secrets` must never reach a log. */
async function signInByMail(server: TestServer, email: string, proof: "code" | "link") {
  await server.call("POST /auth/email-link", { body: { email } });
  const { token, code } = readSignInMail(server.mails.at(-1)?.text);
  const body = proof === "code" ? { email, code } : { token };
  const { sessionToken, profile } = await server.call("POST /auth/verify", { body });
  const call = createCaller(() => server.url, sessionToken);
  return { ...profile, token: sessionToken, call, secrets: [email, token, code, sessionToken] };
}

async function formLeague(owner: Fan, member: Fan, name: string) {
  const league = await owner.call("POST /leagues", { body: { name } });
  await member.call("GET /invites/:code", { params: { code: league.code } });
  await member.call("POST /leagues/join", { body: { code: league.code } });
  return league;
}

/** A played, a live and a coming match, news and a rumor, and two fans who have used everything. */
export async function liveIn(server: TestServer) {
  const { standIn, clock } = server;
  const { arsenal, porto, juventus, valadim, report } = await transferMarket(server);
  const rivals = standIn.team({ name: "Harbour Town" });
  const arsenalIn = (wait: number, round: string) =>
    standIn.match({ home: arsenal, away: rivals, kickoff: clock.now() + wait, round });
  const [played, coming] = [
    arsenalIn(HOUR, "Regular Season - 1"),
    arsenalIn(2 * DAY, "Regular Season - 2"),
  ];
  const live = standIn.match({
    home: porto,
    away: juventus,
    competition: 2,
    kickoff: clock.now() + 3 * HOUR,
  });
  standIn.standings({
    rows: [
      { team: arsenal, win: 1 },
      { team: rivals, lose: 1 },
    ],
  });
  coming.absent("home", arsenal.shirt(4));
  await server.runJobs();

  const ana = await signInByMail(server, "ana@example.com", "code");
  const bruno = await signInByMail(server, "bruno@example.com", "link");
  await ana.call("PATCH /account", { body: { displayName: "Ana Simões", language: "pt" } });
  await bruno.call("PATCH /account", { body: { displayName: "Bruno" } });
  const follows = [
    { targetType: "team" as const, targetId: String(arsenal.id) },
    { targetType: "player" as const, targetId: String(valadim.id) },
  ];
  await ana.call("POST /follows/merge", { body: { follows } });
  await ana.call("PUT /devices/:deviceId", {
    params: { deviceId: "phone-of-ana" },
    body: { pushToken: "push-token-of-ana", language: "pt", prefs },
  });
  const leagues = [
    await formLeague(ana, bruno, "The Office"),
    await formLeague(bruno, ana, "Family"),
  ] as const;
  await pick(ana, played.id, "0-0");
  for (const { id } of [played, live, coming]) {
    await pick(ana, id, "2-1");
    await pick(bruno, id, "1-0");
  }

  clock.advance(3 * HOUR);
  played.announceLineups().goal("home", { minute: 12 });
  played.card("away", "Red", { minute: 40 });
  played.statistics({ "Ball Possession": ["55%", "45%"] }).finish({ home: 2, away: 1 });
  live.announceLineups().kickOff();
  await server.runJobs();
  await report("en", "Arsenal make £30m bid for Porto striker Tiago Valadim");
  await report("pt", "Juventus negocia com o FC Porto a contratação de Tiago Valadim");
  live.goal("away", { minute: 3 });
  await server.runJobs();

  return { ana, bruno, leagues, arsenal, porto, valadim, matches: { played, live, coming } };
}

export type LivedInWorld = Awaited<ReturnType<typeof liveIn>>;
