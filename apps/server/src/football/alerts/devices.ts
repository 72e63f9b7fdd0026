import type { ParsedInput } from "@football/domain/api";
import { DAY } from "@football/domain/time";
import type { DataContext } from "../../platform/context";

const KEPT_FOR = 90 * DAY;

type Registration = ParsedInput<"PUT /devices/:deviceId">["body"] & {
  deviceId: string;
  userId: string | null;
};

export async function registerDevice(
  { db, now }: DataContext,
  { prefs, ...registration }: Registration,
): Promise<void> {
  const device = {
    ...registration,
    goal: Number(prefs.goal),
    redCard: Number(prefs.redCard),
    kickoff: Number(prefs.kickoff),
    fullTime: Number(prefs.fullTime),
    lineups: Number(prefs.lineups),
    updatedAt: now(),
  };
  await db
    .insertInto("devices")
    .values(device)
    .onConflict((conflict) => conflict.column("deviceId").doUpdateSet(device))
    .execute();
}

export async function pruneDevices({ db, now }: DataContext): Promise<void> {
  await db
    .deleteFrom("devices")
    .where("updatedAt", "<", now() - KEPT_FOR)
    .execute();
}
