import { MINUTE } from "@football/domain/time";
import type { Context, Feature } from "../../platform/context";
import { deleteAccount, type ForgetUser } from "./delete-account";
import { closeSession } from "./sessions";
import { mailSignIn, verifySignIn } from "./sign-in";
import { readProfile, updateProfile } from "./users";

async function pruneExpired({ db, now }: Context): Promise<void> {
  await db.deleteFrom("signIns").where("expiresAt", "<=", now()).execute();
  await db.deleteFrom("sessions").where("expiresAt", "<=", now()).execute();
}

export function accountsFeature(context: Context, forgetUser: ForgetUser): Feature {
  return {
    routes({ route }) {
      route("POST /auth/email-link", async ({ body, client }) => {
        await mailSignIn(context, body, client);
        return { ok: true };
      });
      route("POST /auth/verify", ({ body, client }) => verifySignIn(context, body, client));
      route("POST /auth/sign-out", async ({ session }) => {
        await closeSession(context, session);
        return { ok: true };
      });
      route("GET /account", ({ session }) => readProfile(context.db, session.userId));
      route("PATCH /account", ({ session, body }) => updateProfile(context, session.userId, body));
      route("DELETE /account", async ({ session }) => {
        await deleteAccount(context, session.userId, forgetUser);
        return { ok: true };
      });
    },
    jobs: () => [
      { name: "prune-sign-ins", interval: 10 * MINUTE, run: () => pruneExpired(context) },
    ],
  };
}
