import { MAX_FOLLOWS } from "@football/domain/limits";
import type { Context, Feature } from "../../platform/context";
import { ApiError } from "../../platform/http/api-error";
import { addFollows, createFollowsReader, removeFollow } from "./follows";

export function followsFeature(context: Context): Feature {
  const { db } = context;
  const listFollows = createFollowsReader(db);
  return {
    routes({ route }) {
      route("GET /follows", async ({ session }) => ({
        items: await listFollows(session.userId),
      }));
      route("POST /follows/merge", async ({ session, body }) => {
        await addFollows(context, session.userId, body.follows);
        return { items: await listFollows(session.userId) };
      });
      route("PUT /follows/:targetType/:targetId", async ({ session, params }) => {
        if (await addFollows(context, session.userId, [params])) return { ok: true };
        const message = `An account may follow ${MAX_FOLLOWS} teams and players.`;
        throw new ApiError(409, "too_many_follows", message);
      });
      route("DELETE /follows/:targetType/:targetId", async ({ session, params }) => {
        await removeFollow(db, session.userId, params);
        return { ok: true };
      });
    },
  };
}
