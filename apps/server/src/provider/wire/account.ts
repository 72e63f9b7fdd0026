import { z } from "zod";
import { optional, text } from "./fields";

export interface AccountReport {
  plan: string;
  active: boolean;
  endsAt: number | null;
  dayLimit: number;
  dayRemaining: number;
}

/** The reply also names the account's holder, who stays out of our reports and logs. */
export const wireAccount = z
  .object({
    subscription: z.object({
      plan: text,
      active: z.boolean(),
      end: optional(z.string().transform(Date.parse).pipe(z.number())),
    }),
    requests: z.object({ current: z.int().min(0), limit_day: z.int().min(0) }),
  })
  .transform(({ subscription: { plan, active, end }, requests }): AccountReport => ({
    plan,
    active,
    endsAt: end,
    dayLimit: requests.limit_day,
    dayRemaining: Math.max(0, requests.limit_day - requests.current),
  }));
