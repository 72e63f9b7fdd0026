import type { ParsedInput, RouteOutput } from "@football/domain/api";
import { languageOf, type Locale } from "@football/domain/languages";
import { DAY, MINUTE } from "@football/domain/time";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { ApiError } from "../../platform/http/api-error";
import { type RateLimit, refund, spend } from "../../platform/http/rate-limit";
import { hashSecret, newCode, newToken } from "./secrets";
import { openSession } from "./sessions";
import { writeSignInMail } from "./sign-in-mail";
import { findOrCreateUser, readProfile } from "./users";

const LIFETIME = 15 * MINUTE;
const CODE_TRIES = 5;

const mailsPerAddress: RateLimit = { name: "mails", count: 5, period: LIFETIME };
// Bounds the guesses at one account's codes, at five a mail.
const dailyMailsPerAddress: RateLimit = { name: "daily-mails", count: 20, period: DAY };
// Generous, since many fans can share one carrier's address.
const mailsPerClient: RateLimit = { name: "client-mails", count: 200, period: LIFETIME };
const triesPerClient: RateLimit = { name: "client-tries", count: 1000, period: LIFETIME };

type Proof = ParsedInput<"POST /auth/verify">["body"];

function hashCode(email: string, code: string): string {
  return hashSecret(`${email} ${code}`);
}

/** A mail that never left must not lock its address out, unless someone has guessed at its code. */
async function withdrawSignIn(context: Context, email: string, tokenHash: string): Promise<void> {
  const withdrawn = await context.db
    .deleteFrom("signIns")
    .where("tokenHash", "=", tokenHash)
    .returning("codeTries")
    .executeTakeFirst();
  if (withdrawn?.codeTries !== 0) return;
  await refund(context, mailsPerAddress, email);
  await refund(context, dailyMailsPerAddress, email);
}

/** Does the same for known and unknown addresses, so the reply tells nobody who has an account. */
export async function mailSignIn(
  context: Context,
  { email, language: locale }: { email: string; language: Locale },
  client: string,
): Promise<void> {
  await spend(context, mailsPerClient, client);
  await spend(context, mailsPerAddress, email);
  await spend(context, dailyMailsPerAddress, email);

  const token = newToken();
  const code = newCode();
  await context.db
    .insertInto("signIns")
    .values({
      tokenHash: hashSecret(token),
      email,
      codeHash: hashCode(email, code),
      codeTries: 0,
      language: languageOf(locale),
      expiresAt: context.now() + LIFETIME,
    })
    .execute();

  const link = `${context.publicUrl}/sign-in?token=${token}`;
  const mail = await writeSignInMail({ to: email, locale, link, code, minutes: LIFETIME / MINUTE });
  try {
    await context.sendMail(mail);
  } catch (error) {
    // Only the code: a mail server's message quotes the address.
    const reason = error instanceof Error && "code" in error ? error.code : "unknown";
    context.log.error({ reason }, "could not send a sign-in mail");
    await withdrawSignIn(context, email, hashSecret(token));
    throw new ApiError(503, "mail_unavailable", "The mail could not be sent. Try again shortly.");
  }
}

/** Counts the try before comparing, so that guesses sent in parallel get no extra tries. */
async function tokenHashFor(db: Database, proof: Proof): Promise<string | undefined> {
  if ("token" in proof) return hashSecret(proof.token);
  const pending = await db
    .updateTable("signIns")
    .set((eb) => ({ codeTries: eb("codeTries", "+", 1) }))
    .where("email", "=", proof.email)
    .where("codeTries", "<", CODE_TRIES)
    .returning(["tokenHash", "codeHash"])
    .execute();
  const codeHash = hashCode(proof.email, proof.code);
  return pending.find((signIn) => signIn.codeHash === codeHash)?.tokenHash;
}

export async function verifySignIn(
  context: Context,
  proof: Proof,
  client: string,
): Promise<RouteOutput<"POST /auth/verify">> {
  const { db, now } = context;
  await spend(context, triesPerClient, client);
  const refusal =
    "token" in proof
      ? new ApiError(400, "invalid_link", "This link was used or has expired.")
      : new ApiError(400, "invalid_code", "This code is wrong, used or expired.");
  const tokenHash = await tokenHashFor(db, proof);
  if (!tokenHash) throw refusal;

  return db.transaction().execute(async (transaction) => {
    const identity = await transaction
      .deleteFrom("signIns")
      .where("tokenHash", "=", tokenHash)
      .where("expiresAt", ">", now())
      .returning(["email", "language"])
      .executeTakeFirst();
    if (!identity) throw refusal;
    const { userId, created } = await findOrCreateUser(transaction, identity, now());
    return {
      sessionToken: await openSession(transaction, userId, now()),
      profile: await readProfile(transaction, userId),
      newAccount: created,
    };
  });
}
