import type { Deal, TransferAlert } from "@football/domain/api/rumors";
import { DAY, HOUR, MINUTE } from "@football/domain/time";
import { ALERT_LIFE } from "../../football/alerts/alert-log";
import { type Catalog, catalogOf } from "../../football/catalog/catalog";
import type { DataContext } from "../../platform/context";
import { inBatches } from "../../platform/database/batches";
import { presentDeals, selectDeals } from "./deals/done-deals";
import type { Saga } from "./evidence/saga";
import { ledgerOf } from "./ledger";
import { isListed, partiesOf } from "./present";

/** How long a report is news, and a record, which the provider lists days after its date. */
const NEWS_FOR = { report: 6 * HOUR, record: 14 * DAY };
/** Feeds round their times down, and a record has only its day. */
const DATED_EARLY_BY = { report: MINUTE, record: DAY };

type NewsSince = Record<keyof typeof NEWS_FOR, number>;

/** A first import finds much that has happened, and none of it is news. */
async function newsSince({ db, now }: DataContext): Promise<NewsSince> {
  const { since } =
    (await db.selectFrom("transferWatch").select("since").executeTakeFirst()) ??
    (await db
      .insertInto("transferWatch")
      .values({ id: 1, since: now() })
      .returning("since")
      .executeTakeFirstOrThrow());
  const from = (kind: keyof NewsSince): number =>
    Math.max(since - DATED_EARLY_BY[kind], now() - NEWS_FOR[kind]);
  return { report: from("report"), record: from("record") };
}

function confirmedKey({ player, to }: Pick<Deal, "player" | "to">): string {
  return `transfer/${player.id ?? player.name}/${to.id ?? to.name}`;
}

function rumorAlert(catalog: Catalog, saga: Saga, since: NewsSince, now: number): TransferAlert[] {
  const { id, milestone, record, confirmed, lastReportedAt } = saga;
  if (!milestone) return [];
  // A contract signed in advance has a date that says nothing of when it became known.
  const at = milestone.at > now ? lastReportedAt : milestone.at;
  if (at < since[record ? "record" : "report"] || !isListed(catalog, saga)) return [];
  const parties = partiesOf(catalog, saga);
  const closed = record !== null && !confirmed;
  const key = confirmed ? confirmedKey(parties) : `rumor/${id}/${milestone.stage}`;
  return [{ key, rumorId: id, ...parties, stage: milestone.stage, confirmed, closed }];
}

function dealAlert({ rumorId, player, from, to }: Deal): TransferAlert {
  const key = confirmedKey({ player, to });
  return { key, rumorId, player, from, to, stage: "official", confirmed: true, closed: false };
}

/** Logs each move that has just been corroborated, confirmed or denied. */
export async function detectTransferAlerts(context: DataContext): Promise<void> {
  const { db, changes } = context;
  const now = context.now();
  const since = await newsSince(context);
  const [catalog, { sagas }] = await Promise.all([catalogOf(context), ledgerOf(context)]);
  const records = selectDeals(db).where("date", ">=", since.record).where("date", "<=", now);
  const alerts = [
    ...[...sagas.values()].flatMap((saga) => rumorAlert(catalog, saga, since, now)),
    ...(await presentDeals(context, await records.execute())).map(dealAlert),
  ];
  let added = 0;
  await inBatches(alerts, 500, async (batch) => {
    const rows = await db
      .insertInto("transferAlerts")
      .values(
        batch.map((alert) => ({ key: alert.key, alert: JSON.stringify(alert), detectedAt: now })),
      )
      .onConflict((conflict) => conflict.doNothing())
      .returning("key")
      .execute();
    added += rows.length;
  });
  if (added > 0) await changes.announce("alerts");
}

/** Those that are still news. A device tells them apart by their keys. */
export async function readTransferAlerts({ db, now }: DataContext): Promise<TransferAlert[]> {
  const rows = await db
    .selectFrom("transferAlerts")
    .select("alert")
    .where("detectedAt", ">=", now() - ALERT_LIFE)
    .where("detectedAt", "<=", now() + ALERT_LIFE)
    .orderBy("detectedAt")
    .orderBy("key")
    .execute();
  return rows.map(({ alert }) => JSON.parse(alert) as TransferAlert);
}
