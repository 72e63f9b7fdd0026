import { DAY } from "@football/domain/time";
import type { Context } from "../../../platform/context";
import { ApiError } from "../../../platform/http/api-error";
import { type RateLimit, spend } from "../../../platform/http/rate-limit";
import type { Router } from "../../../platform/http/router";
import { requireOwner } from "../membership";
import { ownLeague } from "../read-leagues";
import { isOpen } from "../seasons/open-round";
import { openSeason, roundIn } from "../seasons/open-season";
import { askForNudge, wasNudged } from "./nudges";
import { setReminders, unsubscribe } from "./subscriptions";

// A season has many rounds, and its owner must not be able to mail for all of them at once.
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
    const round = roundIn(await openSeason(context, request), params.roundId);
    const nudge = { leagueId: params.id, roundId: round.id };
    if (await wasNudged(db, nudge)) {
      throw new ApiError(409, "already_nudged", "This round's extra reminder has been used.");
    }
    if (!round.matches.some((match) => isOpen(match, now()))) {
      throw new ApiError(409, "round_locked", "No match of this round can be picked.");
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
