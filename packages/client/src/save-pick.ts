import type { RouteOutput } from "@football/domain/api";
import type { Prediction } from "@football/domain/api/predictions";
import { type Pairing, pickFor } from "@football/domain/pairing";
import { isSamePick } from "@football/domain/points";
import type { QueryClient } from "@tanstack/react-query";
import { ApiError, errorCode, errorStatus, isOutage } from "./api-error";
import { call } from "./call";

export interface PickToSave {
  matchId: string;
  homeGoals: number;
  awayGoals: number;
  /** As the fan saw them. */
  teams: Pairing;
  /** The revision on screen, or 0 for a first pick. */
  baseRevision: number;
}

/** Neither the save nor the reading back got an answer, so the pick may or may not be stored. */
export const UNCONFIRMED = "unconfirmed";

/** Another device saved first. */
export class PickConflict extends ApiError {
  constructor(readonly theirs: Prediction) {
    super("stale_revision", "The pick was changed elsewhere", 409);
  }
}

const picksKey = { queryKey: ["GET /predictions"] };

async function readBack(pick: PickToSave, failure: unknown): Promise<Prediction> {
  const stored = await call("GET /predictions/:matchId", {
    params: { matchId: pick.matchId },
  }).catch((error: unknown) => {
    if (errorStatus(error) === 404 || !isOutage(failure)) throw failure;
    throw new ApiError(UNCONFIRMED, "The pick could not be read back", 0);
  });
  const theirs = pickFor(pick.teams, stored);
  if (isSamePick(pick, theirs)) return stored;
  throw theirs && theirs.revision > pick.baseRevision ? new PickConflict(theirs) : failure;
}

/** A lost reply does not mean a lost save, so this reads back before it gives up. */
export async function savePick(queryClient: QueryClient, pick: PickToSave): Promise<Prediction> {
  const { matchId, ...body } = pick;
  try {
    const saved = await call("PUT /predictions/:matchId", { params: { matchId }, body }).catch(
      (error: unknown) => {
        if (isOutage(error) || errorCode(error) === "stale_revision") return readBack(pick, error);
        throw error;
      },
    );
    // A reply that left the server before the save must not overwrite it.
    await queryClient.cancelQueries(picksKey);
    queryClient.setQueriesData<RouteOutput<"GET /predictions">>(
      picksKey,
      (list) =>
        list && { items: [...list.items.filter((item) => item.matchId !== matchId), saved] },
    );
    return saved;
  } catch (error) {
    void queryClient.invalidateQueries(picksKey);
    throw error;
  }
}
