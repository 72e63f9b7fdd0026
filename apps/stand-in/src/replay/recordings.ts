import { readdir, readFile } from "node:fs/promises";
import { join, sep } from "node:path";
import { gunzipSync } from "node:zlib";
import type {
  WireFixture,
  WireFullFixture,
  WireInjury,
  WireLeague,
  WirePlayer,
  WireSquad,
  WireStandings,
  WireTeam,
  WireTransfers,
} from "../wire/provider-format";
import { isFinished, isInPlay } from "../wire/statuses";
import { COMPETITIONS } from "../world/competitions";

export type RecordedFixture = WireFixture & Partial<WireFullFixture>;

/** The items of each endpoint that a replay serves. */
interface Items {
  leagues: WireLeague;
  fixtures: RecordedFixture;
  "fixtures/headtohead": RecordedFixture;
  "fixtures/events": WireFullFixture["events"][number];
  "fixtures/lineups": WireFullFixture["lineups"][number];
  "fixtures/statistics": WireFullFixture["statistics"][number];
  "fixtures/players": WireFullFixture["players"][number];
  standings: WireStandings;
  teams: WireTeam;
  "players/squads": WireSquad;
  players: WirePlayer;
  injuries: WireInjury;
  transfers: WireTransfers;
}

interface Reply<Item> {
  get: string;
  parameters: Partial<Record<string, string>>;
  response: Item[];
}

export type Recordings = <Name extends keyof Items>(endpoint: Name) => Reply<Items[Name]>[];

async function readReply(path: string): Promise<Partial<Reply<unknown>> | null> {
  try {
    const bytes = await readFile(path);
    return JSON.parse(new TextDecoder().decode(path.endsWith(".gz") ? gunzipSync(bytes) : bytes));
  } catch (cause) {
    throw new Error(`${path} is not a readable recording`, { cause });
  }
}

/** Reads every reply under a folder. A reply says which request it answers, so file names do not matter. */
export async function readRecordings(directory: string): Promise<Recordings> {
  const replies: Partial<Reply<unknown>>[] = [];
  for (const file of (await readdir(directory, { recursive: true })).sort()) {
    if (!/\.json(\.gz)?$/.test(file) || file.split(sep).includes("not-raw")) continue;
    const reply = await readReply(join(directory, file));
    if (reply && Array.isArray(reply.response)) replies.push(reply);
  }
  return <Name extends keyof Items>(endpoint: Name) =>
    replies.filter(({ get }) => get === endpoint) as Reply<Items[Name]>[];
}

const OUR_LEAGUES = new Set(COMPETITIONS.map(({ id }) => id));

const completeness = (match: RecordedFixture): number =>
  2 * Number(isFinished(match.fixture.status.short)) + Number(match.lineups !== undefined);

/** The fullest recording of each match in our competitions, with parts recorded apart joined to it. */
export function recordedFixtures(recordings: Recordings): RecordedFixture[] {
  const matches = new Map<number, RecordedFixture>();
  const listed = [...recordings("fixtures"), ...recordings("fixtures/headtohead")];
  for (const match of listed.flatMap(({ response }) => response)) {
    // A snapshot taken during play would stay live for ever.
    if (!OUR_LEAGUES.has(match.league.id) || isInPlay(match.fixture.status.short)) continue;
    const known = matches.get(match.fixture.id);
    if (!known || completeness(match) > completeness(known)) matches.set(match.fixture.id, match);
  }
  for (const part of ["events", "lineups", "statistics", "players"] as const) {
    for (const { parameters, response } of recordings(`fixtures/${part}`)) {
      const match = matches.get(Number(parameters.fixture));
      if (match && !match[part]?.length) Object.assign(match, { [part]: response });
    }
  }
  return [...matches.values()];
}
