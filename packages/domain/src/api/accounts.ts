import { z } from "zod";
import { isDisplayName, tidyDisplayName } from "../display-name";
import { canonicalEmail } from "../email-address";
import { doneSchema, languageSchema, localeSchema, type RouteTable, timeSchema } from "./common";

const emailSchema = z
  .string()
  .trim()
  .max(254)
  .transform(canonicalEmail)
  .pipe(z.string({ error: "must be an e-mail address" }).max(254));

const profileSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  language: languageSchema,
  createdAt: timeSchema,
  /** Only ever shown to its owner. */
  email: z.string(),
});
export type UserProfile = z.infer<typeof profileSchema>;

export const accountRoutes = {
  "POST /auth/email-link": {
    summary: "Mail a sign-in link and a six-digit code",
    access: "public",
    body: z.object({ email: emailSchema, language: localeSchema.default("en") }),
    response: doneSchema.extend({
      /** The mail server has yet to say that it took the mail. */
      delayed: z.boolean().optional(),
    }),
  },
  "POST /auth/verify": {
    summary: "Trade a mailed link or code for a session",
    access: "public",
    body: z.union([
      z.object({ token: z.string().min(1).max(200) }),
      z.object({
        email: emailSchema,
        code: z
          .string()
          .transform((text) => text.replace(/\s/g, ""))
          .pipe(z.string().regex(/^\d{6}$/, "must be six digits")),
      }),
    ]),
    response: z.object({
      sessionToken: z.string(),
      profile: profileSchema,
      newAccount: z.boolean(),
    }),
  },
  "POST /auth/sign-out": { summary: "Revoke this session", access: "user", response: doneSchema },
  "GET /account": { summary: "The user's profile", access: "user", response: profileSchema },
  "PATCH /account": {
    summary: "Change the display name or the language",
    access: "user",
    body: z.object({
      displayName: z
        .string()
        .max(400)
        .transform(tidyDisplayName)
        .refine(isDisplayName, "must be 3 to 20 visible characters")
        .optional(),
      language: languageSchema.optional(),
    }),
    response: profileSchema,
  },
  "DELETE /account": {
    summary: "Delete the account and everything stored about it",
    access: "user",
    response: doneSchema,
  },
} satisfies RouteTable;
