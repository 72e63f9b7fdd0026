import { z } from "zod";
import { MAX_FOLLOWS } from "../limits";
import { doneSchema, idSchema, listOf, type RouteTable, timeSchema } from "./common";

const followTargetSchema = z.object({ targetType: z.enum(["team", "player"]), targetId: idSchema });
export type FollowTarget = z.infer<typeof followTargetSchema>;

const followSchema = followTargetSchema.extend({
  id: z.uuid(),
  userId: z.uuid(),
  createdAt: timeSchema,
  /** Null while the catalogue lacks the team or player. */
  name: z.string().nullable(),
  imageUrl: z.string().nullable(),
  national: z.boolean(),
});
export type Follow = z.infer<typeof followSchema>;

export const followRoutes = {
  "GET /follows": {
    summary: "The user's follows, oldest first",
    access: "user",
    response: listOf(followSchema),
  },
  "POST /follows/merge": {
    summary: "Add a guest's follows to the account, without duplicates and as far as they fit",
    access: "user",
    body: z.object({ follows: z.array(followTargetSchema).max(MAX_FOLLOWS) }),
    response: listOf(followSchema),
  },
  "PUT /follows/:targetType/:targetId": {
    summary: "Follow a team or player",
    access: "user",
    params: followTargetSchema,
    response: doneSchema,
  },
  "DELETE /follows/:targetType/:targetId": {
    summary: "Stop following a team or player",
    access: "user",
    params: followTargetSchema,
    response: doneSchema,
  },
} satisfies RouteTable;
