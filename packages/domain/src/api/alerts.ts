import { z } from "zod";
import { teamSummarySchema } from "./catalog";
import { doneSchema, idSchema, languageSchema, type RouteTable, timeSchema } from "./common";
import { scoreSchema } from "./matches";
import { transferAlertSchema } from "./rumors";

const alertSchema = z.object({
  /** Unique within its match. */
  eventId: z.string(),
  matchId: idSchema,
  type: z.enum(["goal", "correction", "red_card", "kickoff", "full_time", "lineups"]),
  /** What kind of goal, what a correction takes back if not a goal, or how the match ended. */
  detail: z.enum(["own_goal", "red_card", "extra_time", "shoot_out"]).nullable(),
  homeTeam: teamSummarySchema,
  awayTeam: teamSummarySchema,
  homeScore: z.int(),
  awayScore: z.int(),
  shootOut: scoreSchema.nullable(),
  /** In a second leg, as of this alert. */
  aggregate: scoreSchema.optional(),
  /** At the end of a second leg, who went through. */
  tieWinnerId: idSchema.optional(),
  minute: z.int().nullable(),
  addedMinute: z.int().nullable(),
  /** The team that gained the goal or lost a player. */
  teamId: idSchema.nullable(),
  playerName: z.string().nullable(),
  /** For a correction, the alert that it takes back. */
  correctedEventId: z.string().nullable(),
  detectedAt: timeSchema,
});
export type Alert = z.infer<typeof alertSchema>;

const notificationPrefsSchema = z.object({
  goal: z.boolean(),
  redCard: z.boolean(),
  kickoff: z.boolean(),
  fullTime: z.boolean(),
  lineups: z.boolean().default(true),
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

export const alertRoutes = {
  "GET /alerts": {
    summary: "Alerts of the last five minutes after a cursor; without one, only the cursor",
    access: "public",
    query: z.object({
      after: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
    }),
    response: z.object({
      items: z.array(alertSchema),
      cursor: z.string(),
      /** Every transfer alert of the last five minutes, if there is one. The cursor does not count them. */
      transfers: z.array(transferAlertSchema).optional(),
    }),
  },
  "PUT /devices/:deviceId": {
    summary: "Store a device's registration and alert preferences",
    access: "optional",
    params: z.object({ deviceId: idSchema }),
    body: z.object({
      pushToken: z.string().regex(/^[ -~]{0,500}$/, "must be up to 500 plain characters"),
      language: languageSchema,
      prefs: notificationPrefsSchema,
    }),
    response: doneSchema,
  },
} satisfies RouteTable;
