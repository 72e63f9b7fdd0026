import { supportedCompetitions } from "@football/domain/competitions";
import { DAY } from "@football/domain/time";
import type { DataContext } from "../../../platform/context";
import { roundsOf } from "./calendar";
import { currentSeasonsOf, type Scope } from "./scope";

/** What an owner asks for. A field that is left out stays as it was. */
export interface Definition {
  competitionIds?: string[] | null;
  /** A `LeagueStart` or an ISO time. */
  startsAt?: string | null;
}

export const wholeSeasonOfAll: Scope = {
  competitionIds: null,
  competitionSeasons: {},
  startsAt: null,
  endsAt: null,
};

function inListOrder(ids: string[] | null): string[] | null {
  const listed = supportedCompetitions.map(({ id }) => id).filter((id) => ids?.includes(id));
  return listed.length > 0 ? listed : null;
}

async function timeOf(context: DataContext, start: string, scope: Scope): Promise<number | null> {
  const now = context.now();
  if (start === "season") return null;
  if (start === "now") return now;
  if (start !== "round") return Date.parse(start);
  const rounds = await roundsOf(context, { ...scope, startsAt: null });
  const playing = rounds.find(({ state, endsAt }) => state !== "finished" && endsAt > now - DAY);
  return playing?.startsAt ?? now;
}

/** `earliest` is the end of the season before, so that no match counts in two. */
export async function defineScope(
  context: DataContext,
  before: Scope,
  { earliest, ...asked }: Definition & { earliest: number | null },
): Promise<Scope> {
  const competitionIds =
    asked.competitionIds === undefined ? before.competitionIds : inListOrder(asked.competitionIds);
  const current = Object.entries(await currentSeasonsOf(context.db, competitionIds));
  const competitionSeasons = Object.fromEntries(
    current.map(([id, season]) => [id, before.competitionSeasons[id] ?? season]),
  );
  const scope = { ...before, competitionIds, competitionSeasons };
  if (asked.startsAt === undefined) return scope;
  const time = await timeOf(context, asked.startsAt ?? "season", scope);
  return { ...scope, startsAt: earliest === null ? time : Math.max(earliest, time ?? earliest) };
}
