import { MINUTE } from "@football/domain/time";
import type { Context, Feature } from "../../platform/context";
import { deleteAccount, type ForgetUser } from "./delete-account";
import { sendSignIn } from "./send-sign-in";
import { closeSession } from "./sessions";
import { readProfile, updateProfile } from "./users";
import { verifySignIn } from "./verify-sign-in";

async function pruneExpired({ db, now }: Context): Promise<void> {
  await db.deleteFrom("signIns").where("expiresAt", "<=", now()).execute();
  await db.deleteFrom("sessions").where("expiresAt", "<=", now()).execute();
}

export function accountsFeature(context: Context, forgetUser: ForgetUser): Feature {
  return {
    routes({ route }) {
      route("POST /auth/email-link", ({ body, client }) => sendSignIn(context, body, client));
      route("POST /auth/verify", ({ body }) => verifySignIn(context, body));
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
