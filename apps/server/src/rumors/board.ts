import type { ParsedInput } from "@football/domain/api";
import type { RumorSort } from "@football/domain/rumor-stages";
import { HOUR } from "@football/domain/time";
import { addTo } from "../tagging/multimap";
import type { Catalog } from "../catalog/catalog";
import { feeValue } from "./fees";
import { heatOf } from "./heat";
import { presentRumor, sellerOf } from "./present";
import { isStale, RUMOR_WINDOW, type Saga } from "./saga";

const PAGE_SIZE = 20;

type BoardQuery = ParsedInput<"GET /rumors">["query"];

interface Card {
  saga: Saga;
  heat: number;
  fee: number;
  /** Its player, clubs, competitions and stage, as keys of `Ordering.places`. */
  keys: string[];
  rendered?: { json: Buffer; stale: boolean };
}

interface Ordering {
  cards: Card[];
  /** For each key, the positions of its cards. */
  places: Map<string, number[]>;
}

const leads: Record<RumorSort, (card: Card) => number> = {
  hottest: ({ heat }) => heat,
  latest: ({ saga }) => saga.lastReportedAt,
  fee: ({ fee }) => fee,
};

const COMMA = Buffer.from(",");

const keyOf = (kind: "team" | "player" | "competition" | "stage", id: string): string =>
  `${kind} ${id}`;

function cardOf(catalog: Catalog, saga: Saga): Card {
  const teamIds = [sellerOf(catalog, saga)?.id, saga.to.id].flatMap((id) => id ?? []);
  return {
    saga,
    heat: heatOf(saga),
    fee: saga.fees ? feeValue(saga.fees.high) : -1,
    keys: [
      ...teamIds.map((id) => keyOf("team", id)),
      ...teamIds
        .flatMap((id) => catalog.teams.get(id)?.competitionIds ?? [])
        .map((id) => keyOf("competition", id)),
      ...(saga.player.id ? [keyOf("player", saga.player.id)] : []),
      keyOf("stage", saga.stage),
    ],
  };
}

function order(cards: readonly Card[], sort: RumorSort): Ordering {
  const lead = leads[sort];
  const sorted = cards.toSorted(
    (one, other) =>
      lead(other) - lead(one) || other.heat - one.heat || (one.saga.id < other.saga.id ? -1 : 1),
  );
  const places = new Map<string, number[]>();
  sorted.forEach(({ keys }, position) => {
    for (const key of keys) addTo(places, key, position);
  });
  return { cards: sorted, places };
}

/** The cards from `start` to `end` among those with a key from each list, and how many there are. */
function select(
  { cards, places }: Ordering,
  conditions: string[][],
  start: number,
  end: number,
): { found: Card[]; total: number } {
  if (conditions.length === 0) return { found: cards.slice(start, end), total: cards.length };
  // Counting in a byte array touches no card but those on the page.
  const met = new Uint8Array(cards.length);
  conditions.forEach((keys, count) => {
    for (const key of keys) {
      for (const position of places.get(key) ?? [])
        if (met[position] === count) met[position] = count + 1;
    }
  });
  const found: Card[] = [];
  let total = 0;
  for (let position = 0; position < met.length; position++) {
    if (met[position] !== conditions.length) continue;
    const card = total >= start && total < end && cards[position];
    if (card) found.push(card);
    total++;
  }
  return { found, total };
}

/** The current window's rumors in each order, indexed by everything that a fan can filter on. */
export class Board {
  readonly #catalog: Catalog;
  readonly #cards = new Map<Saga, Card>();
  readonly #orderings: Partial<Record<RumorSort, Ordering & { hour: number }>> = {};

  constructor(catalog: Catalog, sagas: Iterable<Saga>, previous?: Board) {
    this.#catalog = catalog;
    const reusable = previous && previous.#catalog === catalog ? previous.#cards : undefined;
    for (const saga of sagas) this.#cards.set(saga, reusable?.get(saga) ?? cardOf(catalog, saga));
  }

  /** One page as JSON, joined from each rumor's own. */
  page(
    { teams, players, competition, stage, sort, cursor }: BoardQuery,
    now: number,
  ): Buffer<ArrayBuffer> {
    const conditions = [
      [...teams.map((id) => keyOf("team", id)), ...players.map((id) => keyOf("player", id))],
      competition ? [keyOf("competition", competition)] : [],
      stage ? [keyOf("stage", stage)] : [],
    ].filter((keys) => keys.length > 0);
    const end = Number(cursor ?? 0) + PAGE_SIZE;
    const { found, total } = select(this.#ordering(sort, now), conditions, end - PAGE_SIZE, end);
    const next = end < total ? `,"next":"${end}"` : "";
    return Buffer.concat([
      Buffer.from('{"items":['),
      ...found.flatMap((card) => [COMMA, this.#render(card, now)]).slice(1),
      Buffer.from(`],"total":${total}${next}}`),
    ]);
  }

  /** Hottest first. */
  involving(kind: "team" | "player", id: string, now: number): Saga[] {
    const { found } = select(this.#ordering("hottest", now), [[keyOf(kind, id)]], 0, Infinity);
    return found.map(({ saga }) => saga);
  }

  #ordering(sort: RumorSort, now: number): Ordering {
    const hour = Math.floor(now / HOUR);
    const known = this.#orderings[sort];
    if (known?.hour === hour) return known;
    const current = [...this.#cards.values()].filter(
      ({ saga }) => now - saga.lastReportedAt <= RUMOR_WINDOW,
    );
    return (this.#orderings[sort] = { ...order(current, sort), hour });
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
