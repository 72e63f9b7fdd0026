// Random histories of a few matches and fans, played through the provider and the API.
import type { BoardQuery } from "@football/domain/api/leaderboard";
import { weekStart } from "@football/domain/game-week";
import { pointsFor } from "@football/domain/points";
import { DAY, HOUR, SECOND } from "@football/domain/time";
import type { ScriptedMatch, ScriptedTeam } from "@football/stand-in/scripted";
import fc from "fast-check";
import { fetchDetails } from "../src/ingest/polling/match-details";
import { startPolling } from "../src/ingest/polling/polling";
import { Refusal } from "./api-caller";
import { type Fan, pick } from "./game-world";
import { readSeasonList } from "./match-day";
import type { TestServer } from "./test-server";

const FANS = 4;
const MATCHES = 3;

const score = fc.record({ home: fc.nat(2), away: fc.nat(2) });
const match = fc.nat(MATCHES - 1);
const fan = fc.nat(FANS - 1);
const kind = <const Kinds extends string[]>(...names: Kinds) =>
  fc.constantFrom<Kinds[number]>(...names);
const edit = fc.record({ kind: kind("pick"), fan, match, score });
const earlyMove = fc.oneof(
  { weight: 10, arbitrary: edit },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: kind(
        "swap",
        "replace a team",
        "new id",
        "withdraw",
        "new date",
        "postpone",
        "cancel",
        "schedule",
      ),
      match,
    }),
  },
  fc.record({ kind: kind("clock"), minutes: fc.integer({ min: -90, max: 90 }) }),
);
const move = fc.oneof(
  { weight: 8, arbitrary: earlyMove },
  { weight: 6, arbitrary: fc.record({ kind: kind("result"), match, score }) },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: kind("kick off", "swap", "replace a team", "new id", "new date", "cancel"),
      match,
    }),
  },
  fc.record({ kind: kind("early start"), match, seconds: fc.nat(30) }),
  fc.record({ kind: kind("delete account"), fan }),
  { weight: 2, arbitrary: fc.record({ kind: kind("settle") }) },
  { weight: 4, arbitrary: fc.record({ kind: kind("crash"), afterQueries: fc.nat(50) }) },
);

export const histories = fc
  .tuple(
    fc.array(earlyMove, { minLength: 12, maxLength: 18 }),
    fc.array(move, { minLength: 12, maxLength: 24, size: "max" }),
  )
  .map((parts) => parts.flat());

export type Move = typeof move extends fc.Arbitrary<infer Value> ? Value : never;

/** What really happened, kept apart from the server's own records. */
interface TrueMatch {
  id: string;
  scripted: ScriptedMatch;
  /** Takes turns with the team that it replaces. */
  reserve: ScriptedTeam;
  startedAt: number;
  listAgain?: () => void;
  saves: { fanId: string; at: number; goals: Map<number, number> }[];
}

export interface World {
  server: TestServer;
  fans: Fan[];
  matches: TrueMatch[];
}

export async function createWorld(server: TestServer): Promise<World> {
  const { standIn, clock } = server;
  const matches = Array.from({ length: MATCHES }, () => {
    const scripted = standIn.match({ kickoff: clock.now() + HOUR });
    const reserve = standIn.team({ name: `Reserve ${scripted.id}` });
    return { id: String(scripted.id), scripted, reserve, startedAt: Infinity, saves: [] };
  });
  await readSeasonList(server);
  const fans = await Promise.all(Array.from({ length: FANS }, () => server.signIn()));
  return { server, fans, matches };
}

export async function savePick(
  { server, fans, matches }: World,
  made: Extract<Move, { kind: "pick" }>,
) {
  const [player, picked] = [fans[made.fan], matches[made.match]];
  if (!player || !picked) return;
  try {
    await pick(player, picked.id, `${made.score.home}-${made.score.away}`);
  } catch (error) {
    if (error instanceof Refusal && error.status === 409) return;
    throw error;
  }
  const { home, away } = picked.scripted.state;
  const goals = new Map([
    [home.id, made.score.home],
    [away.id, made.score.away],
  ]);
  // An edit is never older than the one that it replaces, whatever the clock says.
  const earlier = picked.saves.filter(({ fanId }) => fanId === player.id).map(({ at }) => at);
  picked.saves.push({ fanId: player.id, at: Math.max(server.clock.now(), ...earlier), goals });
}

type MatchMove = Exclude<Extract<Move, { match: number }>, { kind: "pick" }>;

function script({ standIn, clock }: TestServer, moved: TrueMatch, made: MatchMove) {
  const { scripted } = moved;
  const { state } = scripted;
  if (made.kind === "result") scripted.kickOff().finish(made.score);
  if (made.kind === "kick off") scripted.kickOff();
  if (made.kind === "postpone") scripted.postpone();
  if (made.kind === "cancel") scripted.cancel();
  if (made.kind === "schedule") scripted.reschedule(state.kickoff);
  if (made.kind === "new date") scripted.set({ kickoff: state.kickoff + 7 * DAY });
  if (made.kind === "swap") scripted.swapSides();
  if (made.kind === "new id") standIn.reissue(scripted);
  if (made.kind === "withdraw") moved.listAgain = standIn.withdraw(scripted);
  if (made.kind === "replace a team") [state.away, moved.reserve] = [moved.reserve, state.away];
  if (made.kind === "early start" && ["1H", "FT"].includes(state.status)) {
    scripted.set({ kickoff: clock.now() - made.seconds * SECOND });
    moved.startedAt = Math.min(moved.startedAt, state.kickoff);
  }
}

export async function moveMatch({ server, matches }: World, made: MatchMove) {
  const moved = matches[made.match];
  if (!moved) return;
  moved.listAgain?.();
  moved.listAgain = undefined;
  script(server, moved, made);
  const lists = made.kind === "withdraw" ? 3 : 1;
  for (let count = 0; count < lists; count++) await readSeasonList(server);
  const polling = startPolling(server.context);
  await fetchDetails(polling, polling.provider(new AbortController().signal), [moved.id]);
}

/** Each fan's place on a board, from what really happened. */
export function recount({ server, fans, matches }: World, board: BoardQuery) {
  const counted = matches.filter(
    ({ scripted: { state } }) =>
      state.status === "FT" &&
      (board.period !== "week" || weekStart(state.kickoff) === weekStart(server.clock.now())),
  );
  const tallies = fans.map(({ id }) => {
    const earned = counted.flatMap(({ scripted: { state }, saves, startedAt }) => {
      const save = saves.findLast(({ fanId, at }) => fanId === id && at < startedAt);
      const [home, away] = [save?.goals.get(state.home.id), save?.goals.get(state.away.id)];
      if (home === undefined || away === undefined || !state.goals) return [];
      return pointsFor({ home, away }, state.goals);
    });
    const points = earned.reduce((sum, value) => sum + value, 0);
    const exactScores = earned.filter((value) => value === 5).length;
    return { points, exactScores, ranked: earned.length > 0 };
  });
  return tallies.map(({ points, exactScores, ranked }) => {
    const better = tallies.filter(
      (other) =>
        other.points > points || (other.points === points && other.exactScores > exactScores),
    );
    return { points, exactScores, rank: ranked ? better.length + 1 : null };
  });
}
