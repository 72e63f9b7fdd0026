// A league's season as a list of random moves, played on the server and in a model side by side.
import { DAY, HOUR, MINUTE } from "@football/domain/time";
import fc from "fast-check";
import { changeMatch, type Fan, pick } from "./game-world";
import type { TestServer } from "./test-server";

const FANS = 4;
const MATCHDAYS = [
  { season: 2026, round: "Regular Season - 1", day: 1 },
  { season: 2026, round: "Regular Season - 2", day: 8 },
  { season: 2027, round: "Regular Season - 1", day: 90 },
];
const COMPETITIONS = ["39", "2"];

export interface ModelMatch {
  id: string;
  competitionId: string;
  season: number;
  matchday: string;
  kickoff: number;
  status: "scheduled" | "live" | "finished" | "postponed" | "cancelled";
  score: [number, number];
  /** By user id. */
  picks: Map<string, [number, number]>;
}

export interface ModelSeason {
  competitionIds: string[] | null;
  /** The first of the competitions' seasons that counts, if there is no start. */
  first: number;
  startsAt: number | null;
  endsAt: number;
  members: Fan[];
}

export interface World {
  server: TestServer;
  params: { id: string };
  /** The first owns the league, and stays. */
  fans: [Fan, ...Fan[]];
  matches: ModelMatch[];
  providerSeason: number;
  past: ModelSeason[];
  current: ModelSeason;
}

const choice = fc.nat(99);
const kinds = {
  play: 5,
  goal: 4,
  finish: 4,
  pick: 2,
  correct: 2,
  postpone: 2,
  reschedule: 2,
  cancel: 1,
  join: 2,
  leave: 1,
  deleteAccount: 1,
  scope: 2,
  endSeason: 1,
  rollOver: 1,
  restart: 1,
};
export const moves = fc.record({
  kind: fc.oneof(
    ...Object.entries(kinds).map(([kind, weight]) => ({
      weight,
      arbitrary: fc.constant(kind as keyof typeof kinds),
    })),
  ),
  a: choice,
  b: choice,
});
export type Move = typeof moves extends fc.Arbitrary<infer Value> ? Value : never;

const nth = <Item>(items: Item[], n: number) => items[n % items.length];

export function matchesIn({ matches }: World, season: ModelSeason) {
  const { competitionIds, first, startsAt, endsAt } = season;
  return matches.filter(
    (match) =>
      (competitionIds?.includes(match.competitionId) ?? true) &&
      (startsAt === null ? match.season >= first : match.kickoff >= startsAt) &&
      match.kickoff < endsAt,
  );
}

export async function save(fan: Fan, match: ModelMatch, home: number, away: number) {
  await pick(fan, match.id, `${home}-${away}`);
  match.picks.set(fan.id, [home, away]);
}

export function openMatches({ matches, server }: World) {
  return matches.filter(
    ({ status, kickoff }) => status === "scheduled" && kickoff > server.clock.now(),
  );
}

export async function createWorld(server: TestServer, picks: number[]): Promise<World> {
  const matches = MATCHDAYS.flatMap(({ season, round, day }) =>
    [0, 1, 2, 3].map((slot): ModelMatch => {
      const competitionId = nth(COMPETITIONS, slot) ?? "";
      const kickoff = server.clock.now() + day * DAY + slot * 7 * HOUR;
      const { id } = server.standIn.match({ competition: Number(competitionId), round, kickoff });
      const matchday = `${competitionId} ${season} ${round}`;
      const unplayed = { status: "scheduled" as const, picks: new Map() };
      return {
        id: String(id),
        competitionId,
        season,
        matchday,
        kickoff,
        score: [0, 0],
        ...unplayed,
      };
    }),
  );
  await server.runJobs();
  for (const { id, season } of matches) await changeMatch(server, id, { season: String(season) });

  const owner = await server.signIn();
  const others = await Promise.all(Array.from({ length: FANS }, () => server.signIn()));
  const body = { name: "Recount", competitionIds: COMPETITIONS, reminders: true };
  const { id, code } = await owner.call("POST /leagues", { body });
  const joined = others.slice(1);
  for (const fan of joined)
    await fan.call("POST /leagues/join", { body: { code, reminders: true } });
  const saves = [owner, ...others].flatMap((fan) => matches.map((match) => ({ fan, match })));
  await Promise.all(
    saves.map(async ({ fan, match }, index) => {
      const goals = picks[index] ?? 0;
      if (goals < 9) await save(fan, match, goals % 3, Math.floor(goals / 3));
    }),
  );
  const members = [owner, ...joined];
  const scope = { competitionIds: COMPETITIONS, first: 2026, startsAt: null, endsAt: Infinity };
  const fans: World["fans"] = [owner, ...others];
  return {
    server,
    params: { id },
    fans,
    matches,
    providerSeason: 2026,
    past: [],
    current: { ...scope, members },
  };
}

export async function update({ server }: World, match: ModelMatch, change: Partial<ModelMatch>) {
  const { id, status, kickoff, score } = Object.assign(match, change);
  const [homeScore, awayScore] = score;
  await changeMatch(server, id, {
    status,
    kickoff,
    ...((status === "live" || status === "finished") && {
      homeScore,
      awayScore,
      playSeenAt: kickoff,
    }),
    ...(status === "finished" && { regularHomeScore: homeScore, regularAwayScore: awayScore }),
  });
}

async function kickOffNext(world: World) {
  const { matches, providerSeason, server } = world;
  const [next] = matches
    .filter(({ status, season }) => status === "scheduled" && season <= providerSeason)
    .sort((one, other) => one.kickoff - other.kickoff);
  if (!next) return false;
  server.clock.set(Math.max(server.clock.now(), next.kickoff - HOUR));
  await server.runDueJobs("league-reminders");
  server.clock.set(Math.max(server.clock.now(), next.kickoff) + MINUTE);
  await update(world, next, { status: "live" });
  return true;
}

/** Takes the end of a season from the server, having said whether there should be one. */
async function noteSeasonEnd(world: World, end: () => Promise<unknown>) {
  const { current, past, fans, params, providerSeason } = world;
  const wasPlayed = matchesIn(world, current).some(
    ({ status, picks }) => status === "finished" && current.members.some(({ id }) => picks.has(id)),
  );
  await end();
  if (!wasPlayed) return;
  const startsAt = Date.parse((await fans[0].call("GET /leagues/:id", { params })).startsAt ?? "");
  past.push({ ...current, endsAt: startsAt });
  world.current = { ...current, first: providerSeason, startsAt };
}

async function rollOver(world: World) {
  const { server, matches } = world;
  if (world.providerSeason > 2026) return;
  while (await kickOffNext(world));
  for (const match of matches.filter(({ status }) => status === "live")) {
    await update(world, match, { status: "finished" });
  }
  world.providerSeason = 2027;
  await server.db.updateTable("seasons").set({ season: "2027" }).execute();
  await noteSeasonEnd(world, () => server.runDueJobs("league-seasons"));
  world.current.first = 2027;
}

async function changeMembers(world: World, { kind, a }: Move) {
  const { fans, params, current } = world;
  const [owner, ...others] = fans;
  const fan = nth(others, a);
  if (!fan) return;
  const without = (members: Fan[]) => members.filter((member) => member !== fan);
  if (kind === "join") {
    const { code } = await owner.call("GET /leagues/:id", { params });
    await fan.call("POST /leagues/join", { body: { code } });
    current.members = [...without(current.members), fan];
  } else if (kind === "deleteAccount") {
    await fan.call("DELETE /account");
    world.fans = [owner, ...without(others)];
    for (const season of [current, ...world.past]) season.members = without(season.members);
  } else if (current.members.includes(fan)) {
    await fan.call("DELETE /leagues/:id/members/:userId", {
      params: { ...params, userId: fan.id },
    });
    current.members = without(current.members);
  }
}

async function changeScope({ fans, params, current, past, server }: World, { a, b }: Move) {
  const competitionIds = nth([["39"], ["2"], COMPETITIONS, null], a) ?? null;
  const startsAt = nth(["season", "now", undefined], b);
  await fans[0].call("PATCH /leagues/:id", { params, body: { competitionIds, startsAt } });
  current.competitionIds = competitionIds;
  if (startsAt === "now") current.startsAt = server.clock.now();
  if (startsAt === "season") current.startsAt = past.at(-1)?.endsAt ?? null;
}

async function changeOneMatch(world: World, { kind, a, b }: Move) {
  const among = (status: string) =>
    nth(
      world.matches.filter((match) => match.status === status),
      a,
    );
  const changes: Partial<Record<Move["kind"], [ModelMatch | undefined, Partial<ModelMatch>]>> = {
    finish: [among("live"), { status: "finished" }],
    correct: [among("finished"), { score: [b % 3, a % 3] }],
    postpone: [among("scheduled"), { status: "postponed" }],
    cancel: [among(b % 2 ? "finished" : "scheduled"), { status: "cancelled" }],
    reschedule: [
      among("postponed"),
      { status: "scheduled", kickoff: world.server.clock.now() + (1 + (b % 15)) * DAY },
    ],
  };
  const [match, change] = changes[kind] ?? [];
  if (match && change) await update(world, match, change);
  await world.server.runDueJobs("note-postponements");
}

/** Any move but a goal, which the test scores itself. */
export async function makeMove(world: World, move: Move) {
  const { server, fans, params, past } = world;
  const { kind, a, b } = move;
  if (kind === "play") await kickOffNext(world);
  else if (kind === "restart") await server.restart();
  else if (kind === "rollOver") await rollOver(world);
  else if (kind === "scope") await changeScope(world, move);
  else if (["join", "leave", "deleteAccount"].includes(kind)) await changeMembers(world, move);
  else if (kind === "endSeason") {
    const body = { ends: past.length + 1 };
    const end = () => fans[0].call("POST /leagues/:id/seasons", { params, body }).catch(() => {});
    await noteSeasonEnd(world, end);
  } else if (kind === "pick") {
    const [fan, match] = [nth(fans, a), nth(openMatches(world), b)];
    if (fan && match) await save(fan, match, a % 3, b % 3);
  } else await changeOneMatch(world, move);
}
