import type { PlayerPage } from "@football/domain/api/players";
import { MINUTE } from "@football/domain/time";
import { cachedByKey } from "../../platform/cache";
import type { DataContext } from "../../platform/context";
import { notFound } from "../../platform/http/api-error";
import { readPlayer } from "../catalog/players";
import { readTeamAbsences } from "./absences/absences";
import { readCareer } from "./appearances/career";

/** Any team's announcement outdates a page, and leaves its player's career as it was. */
const careerOf = cachedByKey(
  { topics: ["appearances", "catalog", "results"], limit: 1000, keyOf: (id: string) => id },
  ({ db }, playerId) => readCareer(db, playerId),
);

/** Shared by the pages of a whole squad. */
export const teamAbsencesOf = cachedByKey(
  {
    topics: ["appearances", "catalog", "results", "lineups"],
    maxAge: MINUTE,
    limit: 1000,
    keyOf: (id: string) => id,
  },
  ({ db, now }, teamId) => readTeamAbsences(db, teamId, now()),
);

export async function readPlayerPage(context: DataContext, id: string): Promise<PlayerPage> {
  const player = await readPlayer(context.db, id, context.now());
  if (!player) throw notFound("player");
  const absences = player.teamId === null ? [] : await teamAbsencesOf(context, player.teamId);
  return {
    ...player,
    absence: absences.find(({ playerId }) => playerId === id) ?? null,
    ...(await careerOf(context, id)),
  };
}
