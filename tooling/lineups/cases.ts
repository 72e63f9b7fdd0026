import type { Position } from "@football/domain/api/catalog";
import { HOUR } from "@football/domain/time";
import {
  type Appearance,
  type Fixture,
  type History,
  HISTORY_LENGTH,
  type PastMatch,
} from "@football/server/football/lineups/model/history";
import { z } from "zod";
import { readJsonLines } from "../json-lines";

/** A file holds one competition. */
const LEAGUE = "league";

const positions: Partial<Record<string, Position>> = {
  GK: "goalkeeper",
  DEF: "defender",
  MID: "midfielder",
  FWD: "forward",
};

const id = z.union([z.string(), z.number()]).transform(String);
const time = z.string().transform(Date.parse).pipe(z.number("must be a date"));
const players = z.array(z.object({ id, position: z.string().nullish() })).nullish();

// Everything about how the match went is optional, so that a match still to come can be a row.
const rowSchema = z.object({
  date: time,
  team: z.string(),
  home: z.boolean(),
  goalsFor: z.number().nullish(),
  goalsAgainst: z.number().nullish(),
  starters: players,
  subs: players,
  minutes: z.record(z.string(), z.number()).nullish(),
  sentOff: z.array(id).nullish(),
  booked: z.array(id).nullish(),
  availability: z
    .object({
      asOf: time,
      squad: z.array(id),
      flags: z.array(z.object({ id, status: z.string(), chance: z.number().nullish() })),
    })
    .nullish(),
});
type Row = z.infer<typeof rowSchema>;

/** One row as the model may see it, beside the answer. */
export interface LineupCase {
  team: string;
  fixture: Fixture;
  history: History;
  starters: string[];
}

function fixtureOf({ date, home, availability }: Row): Fixture {
  return {
    // Rows carry only the day, and most matches are played in the afternoon.
    kickoff: date + 15 * HOUR,
    competitionId: LEAGUE,
    home,
    availability: availability
      ? {
          asOf: availability.asOf,
          squad: new Set(availability.squad),
          chances: new Map(
            availability.flags.map((flag) => [
              flag.id,
              (flag.chance ?? (flag.status === "doubtful" ? 50 : 0)) / 100,
            ]),
          ),
        }
      : null,
  };
}

function pastMatchOf(row: Row, fixture: Fixture): PastMatch {
  const appearances = new Map<string, Appearance>();
  for (const player of [...(row.starters ?? []), ...(row.subs ?? [])]) {
    const started = row.starters?.includes(player) ?? false;
    appearances.set(player.id, {
      position: positions[player.position ?? ""] ?? null,
      started,
      minutes: row.minutes?.[player.id] ?? (started ? 90 : 0),
      booked: row.booked?.includes(player.id) ?? false,
      sentOff: row.sentOff?.includes(player.id) ?? false,
    });
  }
  return {
    ...fixture,
    competitionId: LEAGUE,
    goalsFor: row.goalsFor ?? 0,
    goalsAgainst: row.goalsAgainst ?? 0,
    appearances,
  };
}

/** A file's rows in order, each with only its team's earlier rows as history. */
export function readCases(path: string): LineupCase[] {
  const histories = new Map<string, History>();
  return readJsonLines(path, rowSchema).map((row) => {
    const fixture = fixtureOf(row);
    const history = histories.get(row.team) ?? [];
    const starters = (row.starters ?? []).map((player) => player.id);
    if (starters.length > 0) {
      histories.set(row.team, [pastMatchOf(row, fixture), ...history].slice(0, HISTORY_LENGTH));
    }
    return { team: row.team, fixture, history, starters };
  });
}
