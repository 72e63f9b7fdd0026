import type { Context, Feature } from "../../platform/context";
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
        await addFollows(context, session.userId, [params]);
        return { ok: true };
      });
      route("DELETE /follows/:targetType/:targetId", async ({ session, params }) => {
        await removeFollow(db, session.userId, params);
        return { ok: true };
      });
    },
  };
}
