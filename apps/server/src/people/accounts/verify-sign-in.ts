import type { ParsedInput, RouteOutput } from "@football/domain/api";
import { CODE_TRIES } from "@football/domain/sign-in";
import type { DataContext } from "../../platform/context";
import { ApiError } from "../../platform/http/api-error";
import { hashCode, hashSecret } from "./secrets";
import { openSession } from "./sessions";
import { findOrCreateUser, readProfile } from "./users";

type Proof = ParsedInput<"POST /auth/verify">["body"];

function refusalOf(proof: Proof): ApiError {
  return "token" in proof
    ? new ApiError(400, "invalid_link", "This link was used or has expired.")
    : new ApiError(400, "invalid_code", "This code is wrong, used or expired.");
}

/** Counts the try before comparing, so that guesses sent in parallel get no extra tries. */
async function tryCode({ db, now }: DataContext, email: string, code: string): Promise<string> {
  const pending = await db
    .updateTable("signIns")
    .set((eb) => ({ codeTries: eb("codeTries", "+", 1) }))
    .where("email", "=", email)
    .where("codeTries", "<", CODE_TRIES)
    .returning(["tokenHash", "codeHash"])
    .execute();
  const right = pending.find(({ codeHash }) => codeHash === hashCode(email, code));
  if (right) return right.tokenHash;

  const { fewestTries } = await db
    .selectFrom("signIns")
    .select(({ fn }) => fn.min<number | null>("codeTries").as("fewestTries"))
    .where("email", "=", email)
    .where("expiresAt", ">", now())
    .executeTakeFirstOrThrow();
  throw fewestTries === CODE_TRIES
    ? new ApiError(400, "tries_spent", "This code has no tries left. Ask for a new mail.")
    : refusalOf({ email, code });
}

/** No client is limited here: a link cannot be guessed, and each code counts its own tries. */
export async function verifySignIn(
  context: DataContext,
  proof: Proof,
): Promise<RouteOutput<"POST /auth/verify">> {
  const { db, now } = context;
  const tokenHash =
    "token" in proof ? hashSecret(proof.token) : await tryCode(context, proof.email, proof.code);

  return db.transaction().execute(async (transaction) => {
    const identity = await transaction
      .deleteFrom("signIns")
      .where("tokenHash", "=", tokenHash)
      .where("expiresAt", ">", now())
      .returning(["email", "language"])
      .executeTakeFirst();
    if (!identity) throw refusalOf(proof);
    const { userId, created } = await findOrCreateUser(transaction, identity, now());
    return {
      sessionToken: await openSession(transaction, userId, now()),
      profile: await readProfile(transaction, userId),
      newAccount: created,
    };
  });
}
