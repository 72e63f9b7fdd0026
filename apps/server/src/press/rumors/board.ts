import type { ParsedInput } from "@football/domain/api";
import { HOUR } from "@football/domain/time";
import type { Catalog } from "../../football/catalog/catalog";
import { BoardIndex, type Card, cardOf, keyOf } from "./board-index";
import { isPlausible, presentRumor } from "./present";
import { isStale, RUMOR_WINDOW, type Saga } from "./saga";

const PAGE_SIZE = 20;
const COMMA = Buffer.from(",");

type BoardQuery = ParsedInput<"GET /rumors">["query"];

/** The rumors of the current window, as fans filter and sort them. */
export class Board {
  readonly #catalog: Catalog;
  #index: BoardIndex;
  #indexedAt: number;

  constructor(catalog: Catalog, sagas: Iterable<Saga>, now: number, previous?: Board) {
    const fresh = new Set(sagas);
    // Unchanged rumors keep their cards, and come nearly sorted.
    const reusable = previous && previous.#catalog === catalog ? previous.#index.cards : [];
    const kept = reusable.filter(({ saga }) => fresh.delete(saga));
    const added = [...fresh]
      .filter((saga) => isCurrent(saga, now) && isPlausible(catalog, saga))
      .map((saga) => cardOf(catalog, saga));
    this.#catalog = catalog;
    this.#index = indexCurrent([...kept, ...added], now);
    this.#indexedAt = now;
  }

  /** One page as JSON, joined from each rumor's own. */
  page(query: BoardQuery, now: number): Buffer<ArrayBuffer> {
    const { teams, players, competition, stage, sort, cursor } = query;
    const conditions = [
      [...teams.map((id) => keyOf("team", id)), ...players.map((id) => keyOf("player", id))],
      competition ? [keyOf("competition", competition)] : [],
      stage ? [keyOf("stage", stage)] : [],
    ].filter((keys) => keys.length > 0);
    const end = Number(cursor ?? 0) + PAGE_SIZE;
    const { found, total } = this.#indexAt(now).select(conditions, sort, end - PAGE_SIZE, end);
    const parts: Buffer[] = [Buffer.from('{"items":[')];
    for (const card of found) {
      if (parts.length > 1) parts.push(COMMA);
      parts.push(this.#render(card, now));
    }
    parts.push(Buffer.from(`],"total":${total}${end < total ? `,"next":"${end}"` : ""}}`));
    return Buffer.concat(parts);
  }

  /** Hottest first. */
  involving(kind: "team" | "player", id: string, now: number): Saga[] {
    const { found } = this.#indexAt(now).select([[keyOf(kind, id)]], "hottest", 0, Infinity);
    return found.map(({ saga }) => saga);
  }

  #indexAt(now: number): BoardIndex {
    if (now - this.#indexedAt > HOUR) {
      this.#index = indexCurrent(this.#index.cards, now);
      this.#indexedAt = now;
    }
    return this.#index;
  }

  #render(card: Card, now: number): Buffer {
    const stale = isStale(card.saga, now);
    if (card.rendered?.stale !== stale) {
      card.rendered = {
        stale,
        json: Buffer.from(JSON.stringify(presentRumor(this.#catalog, card.saga, now))),
      };
    }
    return card.rendered.json;
  }
}

function isCurrent({ lastReportedAt }: Saga, now: number): boolean {
  return now - lastReportedAt <= RUMOR_WINDOW;
}

function indexCurrent(cards: readonly Card[], now: number): BoardIndex {
  return new BoardIndex(cards.filter(({ saga }) => isCurrent(saga, now)));
}
