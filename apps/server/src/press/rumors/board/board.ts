import type { ParsedInput, RouteOutput } from "@football/domain/api";
import type { Rumor } from "@football/domain/api/rumors";
import { DAY, hasPassed, MINUTE } from "@football/domain/time";
import { type Catalog, catalogOf } from "../../../football/catalog/catalog";
import { cachedValue } from "../../../platform/cache";
import { isStale, RUMOR_WINDOW, type Saga } from "../evidence/saga";
import { ledgerOf } from "../ledger";
import { isListed } from "../present";
import { BoardIndex, type Card, cardOf, keyOf } from "./board-index";

export const PAGE_SIZE = 20;
/** How long a rumor may have gone quiet, or a player had a birthday, before the board shows it. */
const REINDEX_AFTER = MINUTE;

type BoardQuery = ParsedInput<"GET /rumors">["query"];

/** The rumors of the current window, as fans filter and sort them. */
export class Board {
  readonly #catalog: Catalog;
  #index: BoardIndex;
  #indexedAt: number;

  constructor(catalog: Catalog, sagas: Iterable<Saga>, now: number, previous?: Board) {
    const fresh = new Set(sagas);
    // Unchanged rumors keep their cards, and come nearly sorted.
    const reusable = previous && previous.#catalog === catalog ? previous.#indexAt(now).cards : [];
    const kept = reusable.filter(({ saga }) => fresh.delete(saga));
    const added = [...fresh]
      .filter((saga) => isCurrent(saga, now) && isListed(catalog, saga))
      .map((saga) => cardOf(catalog, saga, now));
    this.#catalog = catalog;
    this.#index = new BoardIndex([...kept, ...added]);
    this.#indexedAt = previous && kept.length > 0 ? previous.#indexedAt : now;
  }

  page(query: BoardQuery, now: number): RouteOutput<"GET /rumors"> {
    const { teams, players, rumors, competition, stage, sort, cursor } = query;
    const conditions = [
      [
        ...teams.map((id) => keyOf("team", id)),
        ...players.map((id) => keyOf("player", id)),
        ...rumors.map((id) => keyOf("rumor", id)),
      ],
      competition ? [keyOf("competition", competition)] : [],
      stage ? [keyOf("stage", stage)] : [],
    ].filter((keys) => keys.length > 0);
    const end = Number(cursor ?? 0) + PAGE_SIZE;
    const { found, total } = this.#indexAt(now).select(conditions, sort, end - PAGE_SIZE, end);
    const items = found.map(({ rumor }) => rumor);
    return { items, total, next: end < total ? String(end) : undefined };
  }

  /** Hottest first. */
  involving(kind: "team" | "player", id: string, now: number): Rumor[] {
    const { found } = this.#indexAt(now).select([[keyOf(kind, id)]], "hottest", 0, Infinity);
    return found.map(({ rumor }) => rumor);
  }

  #indexAt(now: number): BoardIndex {
    if (!hasPassed(REINDEX_AFTER, this.#indexedAt, now)) return this.#index;
    const isNewDay = Math.floor(now / DAY) !== Math.floor(this.#indexedAt / DAY);
    const isOutdated = ({ saga, rumor }: Card): boolean =>
      isNewDay || rumor.stale !== isStale(saga, now);
    const cards = this.#index.cards
      .filter(({ saga }) => isCurrent(saga, now))
      .map((card) => (isOutdated(card) ? cardOf(this.#catalog, card.saga, now) : card));
    this.#index = new BoardIndex(cards);
    this.#indexedAt = now;
    return this.#index;
  }
}

function isCurrent({ lastReportedAt }: Saga, now: number): boolean {
  return now - lastReportedAt <= RUMOR_WINDOW;
}

export const boardOf = cachedValue<Board>(["rumors", "catalog"], async (context, previous) => {
  const [catalog, ledger] = await Promise.all([catalogOf(context), ledgerOf(context)]);
  return new Board(catalog, ledger.sagas.values(), context.now(), previous);
});
