import type { TransferAlert } from "@football/domain/api/rumors";
import { HOUR, MINUTE, SECOND } from "@football/domain/time";
import type { Context, Feature } from "../../platform/context";
import { spend } from "../../platform/http/rate-limit";
import { pruneAlerts, readAlerts } from "./alert-log";
import { pruneDevices, registerDevice } from "./devices";

// Guests can write here. The limit leaves room for many fans behind one carrier's address.
const registrationsByClient = { name: "devices", count: 600, period: MINUTE };

export function alertsFeature(
  context: Context,
  readTransferAlerts: (context: Context) => Promise<TransferAlert[]>,
): Feature {
  return {
    routes(router) {
      router.cached("GET /alerts", { topics: ["alerts"], maxAge: SECOND }, async ({ query }) => {
        if (query.after === undefined) return readAlerts(context, undefined);
        const transfers = await readTransferAlerts(context);
        const log = await readAlerts(context, Number(query.after));
        return transfers.length > 0 ? { ...log, transfers } : log;
      });
      router.route("PUT /devices/:deviceId", async ({ params, body, session, client }) => {
        await spend(context, registrationsByClient, client);
        await registerDevice(context, { ...body, ...params, userId: session?.userId ?? null });
        return { ok: true as const };
      });
    },
    jobs: () => [
      { name: "prune-alerts", interval: HOUR, run: () => pruneAlerts(context) },
      { name: "prune-devices", interval: HOUR, run: () => pruneDevices(context) },
    ],
  };
}
