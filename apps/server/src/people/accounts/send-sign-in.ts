import { setTimeout } from "node:timers/promises";
import type { RouteOutput } from "@football/domain/api";
import { languageOf, type Locale } from "@football/domain/languages";
import { CODE_TRIES, SIGN_IN_LIFETIME } from "@football/domain/sign-in";
import { DAY, MINUTE, SECOND } from "@football/domain/time";
import type { Context } from "../../platform/context";
import { ApiError } from "../../platform/http/api-error";
import { type RateLimit, refund, spendTogether, type Use } from "../../platform/http/rate-limit";
import type { MailError } from "../../platform/mail-error";
import { hashCode, hashSecret, newCode, newToken } from "./secrets";
import { writeSignInMail } from "./sign-in-mail";

/** How long the fan waits to hear that the mail has left. The sending goes on after it. */
const PATIENCE = 4 * SECOND;

const mailsPerAddress: RateLimit = { name: "mails", count: 5, period: SIGN_IN_LIFETIME };
// Bounds the guesses at one account's codes, at five a mail.
const dailyMailsPerAddress: RateLimit = { name: "daily-mails", count: 20, period: DAY };
// Generous, since many fans can share one carrier's address.
const mailsPerClient: RateLimit = { name: "client-mails", count: 200, period: SIGN_IN_LIFETIME };

type Sent = RouteOutput<"POST /auth/email-link">;

function usesOfAddress(email: string): Use[] {
  return [
    [mailsPerAddress, email],
    [dailyMailsPerAddress, email],
  ];
}

/**
 * A mail that failed costs its address nothing, so its code must be closed to guesses, and must not
 * have had any. Its link cannot be guessed, and stays good in case the mail did get through.
 */
async function writeOff(context: Context, email: string, tokenHash: string): Promise<void> {
  const untried = await context.db
    .updateTable("signIns")
    .set({ codeTries: CODE_TRIES })
    .where("tokenHash", "=", tokenHash)
    .where("codeTries", "=", 0)
    .returning("tokenHash")
    .executeTakeFirst();
  if (untried) for (const use of usesOfAddress(email)) await refund(context, ...use);
}

/** Does the same for known and unknown addresses, so the reply tells nobody who has an account. */
export async function sendSignIn(
  context: Context,
  { email, language: locale }: { email: string; language: Locale },
  client: string,
): Promise<Sent> {
  await spendTogether(context, [...usesOfAddress(email), [mailsPerClient, client]]);

  const token = newToken();
  const tokenHash = hashSecret(token);
  const code = newCode();
  await context.db
    .insertInto("signIns")
    .values({
      tokenHash,
      email,
      codeHash: hashCode(email, code),
      codeTries: 0,
      language: languageOf(locale),
      expiresAt: context.now() + SIGN_IN_LIFETIME,
    })
    .execute();

  async function onFailure(error: MailError): Promise<Sent> {
    await refund(context, mailsPerClient, client);
    if (error.mayArrive) return { ok: true, delayed: true };
    await writeOff(context, email, tokenHash);
    throw error.badRecipient
      ? new ApiError(400, "address_refused", "The mail server knows no such address.")
      : new ApiError(503, "mail_unavailable", "The mail could not be sent. Try again shortly.");
  }

  const link = `${context.publicUrl}/sign-in?token=${token}`;
  const minutes = SIGN_IN_LIFETIME / MINUTE;
  const mail = await writeSignInMail({ to: email, locale, link, code, minutes });
  return Promise.race([
    context.mailer.send(mail, "urgent").then((): Sent => ({ ok: true }), onFailure),
    setTimeout<Sent>(PATIENCE, { ok: true, delayed: true }, { ref: false }),
  ]);
}
