import { rumorStages } from "@football/domain/rumor-stages";
import type { DataContext } from "../../../platform/context";
import { ledgerOf } from "../ledger";
import { STALE_AFTER } from "../evidence/saga";

/** The clubs whose transfer records could settle a live rumor, the likeliest first. */
export async function teamsAwaitingTransfers(context: DataContext): Promise<string[]> {
  const { sagas } = await ledgerOf(context);
  const since = context.now() - STALE_AFTER;
  const teamIds = [...sagas.values()]
    .filter(
      ({ player, record, stage, lastReportedAt }) =>
        player.id && !record && stage !== "denied" && lastReportedAt > since,
    )
    .sort(
      (one, other) =>
        rumorStages.indexOf(other.stage) - rumorStages.indexOf(one.stage) ||
        other.lastReportedAt - one.lastReportedAt,
    )
    .flatMap(({ from, to }) => to.id ?? from?.id ?? []);
  return [...new Set(teamIds)];
}
