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

/** Says whether the mail is done with. If it surely did not go, and yet might, it is due again. */
async function deliver(context: Context, { mail, ...key }: DueMail): Promise<boolean> {
  if (!(await claim(context, key))) return true;
  try {
    await context.mailer.send(mail, "bulk");
    return true;
  } catch (error) {
    if (!(error instanceof MailError)) throw error;
    if (error.badRecipient || error.mayArrive) return true;
    await context.db
      .deleteFrom("leagueMails")
      .where((eb) => eb.and(key))
      .execute();
    return false;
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
      const isDone = await deliver(context, due);
      failures = isDone ? 0 : failures + 1;
      isComplete &&= isDone;
    }
  }
  const workers = Array.from({ length: BULK_CONNECTIONS }, work);
  await Promise.allSettled(workers);
  await Promise.all(workers);
  return isComplete;
}
