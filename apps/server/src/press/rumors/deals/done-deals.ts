import type { ParsedInput, RouteOutput } from "@football/domain/api";
import type { Deal } from "@football/domain/api/rumors";
import { DAY, isoTime } from "@football/domain/time";
import { type SelectQueryBuilder, sql } from "kysely";
import { type Catalog, catalogOf } from "../../../football/catalog/catalog";
import type { DataContext } from "../../../platform/context";
import type { Database, Tables } from "../../../platform/database/schema";
import { PAGE_SIZE } from "../board/board";
import { type Ledger, ledgerOf } from "../ledger";
import { isSameClub } from "../names";
import { clubParty, playerFacts, playerParty } from "../present";
import { recordOf } from "../subjects";

/** The provider may list one move again under a date a few days later. */
const SAME_MOVE_WITHIN = 30 * DAY;
/** Windows differ between countries, and half a year holds the latest one everywhere. */
const WINDOW = 183 * DAY;

type Row = Tables["transfers"];

/** Each move once, newest first. */
export function selectDeals(db: Database): SelectQueryBuilder<Tables, "transfers", Row> {
  return db
    .selectFrom("transfers")
    .selectAll()
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom("transfers as earlier")
            .select("earlier.date")
            .whereRef("earlier.playerId", "=", "transfers.playerId")
            .whereRef("earlier.toName", "=", "transfers.toName")
            .whereRef("earlier.date", "<", "transfers.date")
            .where(
              "earlier.date",
              ">",
              sql<number>`${sql.ref("transfers.date")} - ${SAME_MOVE_WITHIN}`,
            ),
        ),
      ),
    )
    // A record stored without a name waits for its next refresh, unless the catalogue has him.
    .where((eb) =>
      eb("playerName", "is not", null).or("playerId", "in", eb.selectFrom("players").select("id")),
    )
    .orderBy("date", "desc")
    .orderBy("playerId")
    .orderBy("toName");
}

function presentDeal(catalog: Catalog, ledger: Ledger, row: Row, now: number): Deal {
  const { from, to, kind } = recordOf(row);
  const player = { id: row.playerId, name: row.playerName ?? "" };
  const saga = ledger.subjects
    .get(row.playerId)
    ?.sagas.find(
      ({ confirmed, record }) =>
        confirmed &&
        record &&
        isSameClub(record.to, to) &&
        Math.abs(record.date - row.date) < SAME_MOVE_WITHIN,
    );
  return {
    id: `${row.playerId}/${row.date}/${row.toTeamId ?? row.toName}`,
    player: playerParty(catalog, player),
    ...playerFacts(catalog, player, now),
    from: from && clubParty(catalog, from),
    to: clubParty(catalog, to),
    date: isoTime(row.date).slice(0, 10),
    kind,
    fee:
      row.feeAmount && row.feeCurrency
        ? { amount: row.feeAmount, currency: row.feeCurrency }
        : null,
    rumorId: saga?.id ?? null,
  };
}

export async function presentDeals(context: DataContext, rows: Row[]): Promise<Deal[]> {
  const [catalog, ledger] = await Promise.all([catalogOf(context), ledgerOf(context)]);
  return rows.map((row) => presentDeal(catalog, ledger, row, context.now()));
}

export async function listDeals(
  context: DataContext,
  { teams, players, competition, cursor }: ParsedInput<"GET /transfers">["query"],
): Promise<RouteOutput<"GET /transfers">> {
  const entrants = [...(await catalogOf(context)).teams.values()]
    .filter(({ competitionIds }) => competition && competitionIds.includes(competition))
    .map(({ id }) => id);
  const start = Number(cursor ?? 0);
  let query = selectDeals(context.db)
    .offset(start)
    .limit(PAGE_SIZE + 1);
  const involving = (teamIds: string[], playerIds: string[]): typeof query =>
    query.where((eb) =>
      eb.or([
        ...(teamIds.length > 0
          ? [eb("toTeamId", "in", teamIds), eb("fromTeamId", "in", teamIds)]
          : []),
        ...(playerIds.length > 0 ? [eb("playerId", "in", playerIds)] : []),
      ]),
    );
  if (teams.length + players.length > 0) query = involving(teams, players);
  if (competition) query = involving(entrants, []);
  const rows = await query.execute();
  return {
    items: await presentDeals(context, rows.slice(0, PAGE_SIZE)),
    next: rows.length > PAGE_SIZE ? String(start + PAGE_SIZE) : undefined,
  };
}

/** A club's arrivals and departures of the last half year, and those already dated ahead. */
export async function readWindow(
  context: DataContext,
  teamId: string,
): Promise<{ arrivals: Deal[]; departures: Deal[] }> {
  const rows = await selectDeals(context.db)
    .where("date", ">", context.now() - WINDOW)
    .where((eb) => eb("toTeamId", "=", teamId).or("fromTeamId", "=", teamId))
    .execute();
  const deals = await presentDeals(context, rows);
  return {
    arrivals: deals.filter(({ to }) => to.id === teamId),
    departures: deals.filter(({ to }) => to.id !== teamId),
  };
}
