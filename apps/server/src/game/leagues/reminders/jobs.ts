import { DAY, HOUR, MINUTE, SECOND } from "@football/domain/time";
import type { Context } from "../../../platform/context";
import type { Database } from "../../../platform/database/schema";
import type { Job } from "../../../platform/jobs/job";
import type { SeasonRow } from "../tables";
import { dueNudges, dueReminders } from "./due-mails";
import { closeNudge, unsentNudges } from "./nudges";
import { sendOnce } from "./send-once";

const LEAGUES_PER_RUN = 500;
/** Longer than a round waits for a rearranged match. */
const MAILS_REMEMBERED = 200 * DAY;

function subscribedLeagues(db: Database, after: string): Promise<SeasonRow[]> {
  return db
    .selectFrom("leagueSeasons")
    .selectAll()
    .where("leagueId", ">", after)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom("leagueMembers")
          .select("userId")
          .whereRef("leagueMembers.leagueId", "=", "leagueSeasons.leagueId")
          .where("reminders", "=", 1),
      ),
    )
    .where("endsAt", "is", null)
    .orderBy("leagueId")
    .limit(LEAGUES_PER_RUN)
    .execute();
}

function unsent(): Error {
  return new Error("The mail server did not take every league reminder. They stay due.");
}

async function sendNudges(context: Context, signal: AbortSignal): Promise<void> {
  const { db, now } = context;
  let isComplete = true;
  for (const nudge of await unsentNudges(db)) {
    const row = await db
      .selectFrom("leagueSeasons")
      .selectAll()
      .where("leagueId", "=", nudge.leagueId)
      .where("endsAt", "is", null)
      .executeTakeFirst();
    const isSent = row && (await sendOnce(context, dueNudges(context, row, nudge.roundId), signal));
    if (isSent) await closeNudge(db, nudge, now());
    else if (row) isComplete = false;
  }
  if (!isComplete) throw unsent();
}

async function forgetOldMails({ db, now }: Context): Promise<void> {
  for (const table of ["leagueMails", "nudges"] as const) {
    await db
      .deleteFrom(table)
      .where("sentAt", "<", now() - MAILS_REMEMBERED)
      .execute();
  }
}

export function reminderJobs(context: Context): Job[] {
  // Each run takes the next leagues. What is due follows from stored state, so none is missed.
  let after = "";
  async function sendReminders(signal: AbortSignal): Promise<void> {
    const rows = await subscribedLeagues(context.db, after);
    after = rows[LEAGUES_PER_RUN - 1]?.leagueId ?? "";
    if (!(await sendOnce(context, dueReminders(context, rows), signal))) throw unsent();
  }
  return [
    { name: "league-reminders", interval: 10 * SECOND, retryAfter: MINUTE, run: sendReminders },
    {
      name: "league-nudges",
      interval: 2 * SECOND,
      retryAfter: MINUTE,
      run: (signal) => sendNudges(context, signal),
    },
    { name: "prune-league-mails", interval: HOUR, run: () => forgetOldMails(context) },
  ];
}
