import { z } from "zod";
import { type RouteTable, timeSchema } from "./common";

const modeSchema = z.enum(["live", "demo", "replay"]);
export type Mode = z.infer<typeof modeSchema>;

const providerQuotaSchema = z.object({
  /** `rationed`: polled less often than set, to last the day. `low`: too rarely to call it live. */
  state: z.enum(["unknown", "ample", "rationed", "low", "spent"]),
  /** Calls a day, and those left until midnight UTC. */
  limit: z.int().nullable(),
  remaining: z.int().nullable(),
});
export type ProviderQuota = z.infer<typeof providerQuotaSchema>;
export type QuotaState = ProviderQuota["state"];

const providerHealthSchema = z.object({
  /** False while the provider fails or its quota runs out, so the scores served are the last stored ones. */
  available: z.boolean(),
  quota: providerQuotaSchema,
  updatedAt: timeSchema.nullable(),
  /** From 0 to 1 during the first import, then null. */
  importProgress: z.number().nullable(),
});
export type ProviderHealth = z.infer<typeof providerHealthSchema>;

const feedHealthSchema = z.object({
  sources: z.int(),
  failing: z.int(),
  updatedAt: timeSchema.nullable(),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

const healthSchema = z.object({
  /** `degraded` while the server cannot read its database, and serves only what it has in memory. */
  status: z.enum(["ok", "degraded"]),
  mode: modeSchema,
  /** The server's clock, which decides when picks lock. */
  time: timeSchema,
  /** True when sign-in mails are printed in the server's terminal and not sent. */
  mailsPrinted: z.boolean(),
  /** Null unless this server's last mail failed. `problem` is the kind, such as `EAUTH`; the log has the reply. */
  mail: z.object({ problem: z.string().nullable(), failingSince: timeSchema.nullable() }),
  provider: providerHealthSchema,
  feeds: feedHealthSchema,
});
export type Health = z.infer<typeof healthSchema>;

export const healthRoutes = {
  "GET /health": {
    summary: "The server's mode and clock, and how fresh its data is",
    access: "public",
    response: healthSchema,
  },
} satisfies RouteTable;
