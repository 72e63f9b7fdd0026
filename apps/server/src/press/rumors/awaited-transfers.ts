import { progressRank } from "@football/domain/rumor-stages";
import type { DataContext } from "../../platform/context";
import { ledgerOf } from "./ledger";
import { STALE_AFTER } from "./saga";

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
        progressRank(other.reached) - progressRank(one.reached) ||
        other.lastReportedAt - one.lastReportedAt,
    )
    .flatMap(({ from, to }) => to.id ?? from?.id ?? []);
  return [...new Set(teamIds)];
}
