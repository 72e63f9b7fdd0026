import type { Context } from "../../../platform/context";
import { MailError } from "../../../platform/mail-error";
import { BULK_CONNECTIONS } from "../../../platform/mailer";
import type { DueMail } from "./due-mails";

/** Of two servers, or two runs, only one gets the claim. So does nobody who has just unsubscribed. */
async function claim({ db, now }: Context, key: Omit<DueMail, "mail">): Promise<boolean> {
  const { leagueId, userId, roundId, kind } = key;
  const subscribed = db
    .selectFrom("leagueMembers")
    .select(["leagueId", "userId"])
    .select((eb) => [
      eb.val(roundId).as("r"),
      eb.val(kind).as("k"),
      eb.cast(eb.val(now()), "bigint").as("at"),
    ])
    .where((eb) => eb.and({ leagueId, userId, reminders: 1 }));
  const claimed = await db
    .insertInto("leagueMails")
    .columns(["leagueId", "userId", "roundId", "kind", "sentAt"])
    .expression(subscribed)
    .onConflict((conflict) => conflict.doNothing())
    .returning("userId")
    .executeTakeFirst();
  return claimed !== undefined;
}

/** `failed`: it may have gone, or would be refused again. `unsent`: it surely did not go, and is due again. */
type Outcome = "done" | "failed" | "unsent";

async function deliver(context: Context, { mail, ...key }: DueMail): Promise<Outcome> {
  if (!(await claim(context, key))) return "done";
  try {
    await context.mailer.send(mail, "bulk");
    return "done";
  } catch (error) {
    if (!(error instanceof MailError)) throw error;
    if (error.badRecipient) return "done";
    // A wrong password is refused for good too, but only until the operator mends it.
    const isAboutMail = error.code === "EENVELOPE" || error.code === "EMESSAGE";
    if (error.mayArrive || (error.permanent && isAboutMail)) return "failed";
    await context.db
      .deleteFrom("leagueMails")
      .where((eb) => eb.and(key))
      .execute();
    return "unsent";
  }
}

/** So many failures in a row mean that the mail server is down, and the rest can wait for it. */
const FAILURES_IN_A_ROW = 2 * BULK_CONNECTIONS;

/**
 * Sends each mail at most once: a crash between a claim and its sending loses that mail. Says
 * whether all are done with.
 */
export async function sendOnce(
  context: Context,
  mails: AsyncGenerator<DueMail>,
  signal: AbortSignal,
): Promise<boolean> {
  let isComplete = true;
  let failures = 0;
  async function work(): Promise<void> {
    for await (const due of mails) {
      if (signal.aborted || failures >= FAILURES_IN_A_ROW) {
        isComplete = false;
        return;
      }
      const outcome = await deliver(context, due);
      failures = outcome === "done" ? 0 : failures + 1;
      if (outcome === "unsent") isComplete = false;
    }
  }
  const workers = Array.from({ length: BULK_CONNECTIONS }, work);
  await Promise.allSettled(workers);
  await Promise.all(workers);
  return isComplete;
}
