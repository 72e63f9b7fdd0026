import { progressStages } from "@football/domain/rumor-stages";
import type { DataContext } from "../context";
import { ledgerOf } from "./ledger";
import { type Saga, STALE_AFTER } from "./saga";

function nearness({ reached }: Saga): number {
  return reached ? progressStages.indexOf(reached) : 0;
}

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
      (one, other) => nearness(other) - nearness(one) || other.lastReportedAt - one.lastReportedAt,
    )
    .flatMap(({ from, to }) => to.id ?? from?.id ?? []);
  return [...new Set(teamIds)];
}
