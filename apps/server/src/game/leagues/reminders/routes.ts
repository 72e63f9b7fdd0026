import { DAY } from "@football/domain/time";
import type { Context } from "../../../platform/context";
import { ApiError } from "../../../platform/http/api-error";
import { type RateLimit, spend } from "../../../platform/http/rate-limit";
import type { Router } from "../../../platform/http/router";
import { requireOwner } from "../membership";
import { ownLeague } from "../read-leagues";
import { dueIn } from "../seasons/open-round";
import { openSeason, roundIn } from "../seasons/open-season";
import { askForNudge, wasNudged } from "./nudges";
import { setReminders, unsubscribe } from "./subscriptions";

// A change of competitions makes new rounds, each with a reminder of its own.
const nudgesOfLeague: RateLimit = { name: "nudges", count: 3, period: DAY };

export function serveReminders({ route, file }: Router, context: Context): void {
  const { db, now, publicUrl } = context;

  route("PUT /leagues/:id/reminders", async ({ params, body, session: { userId } }) => {
    await setReminders(db, { leagueId: params.id, userId }, body);
    return ownLeague(context, params.id, userId);
  });

  route("POST /leagues/:id/rounds/:roundId/nudge", async (request) => {
    const { params, session } = request;
    requireOwner(await ownLeague(context, params.id, session.userId), session.userId);
    const season = await openSeason(context, request);
    const round = roundIn(season, params.roundId);
    const nudge = { leagueId: params.id, roundId: round.id };
    if (await wasNudged(db, nudge)) {
      throw new ApiError(409, "already_nudged", "This round's extra reminder has been used.");
    }
    if (dueIn(round, season.rounds, now()).length === 0) {
      throw new ApiError(409, "nothing_due", "This round is locked, or is not the next to pick.");
    }
    await spend(context, nudgesOfLeague, params.id);
    await askForNudge(db, nudge);
    return { ok: true as const };
  });

  // Mail scanners open links, so only a POST unsubscribes. A browser is led to a page that asks.
  file("/api/unsubscribe/:token", async ({ token = "" }) => {
    const location = `${publicUrl}/unsubscribe/${encodeURIComponent(token)}`;
    return new Response(null, { status: 303, headers: { location } });
  });
  route("POST /unsubscribe/:token", async ({ params }) => ({
    leagueName: await unsubscribe(db, params.token),
  }));
}
