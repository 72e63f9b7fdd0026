import type { ParsedInput } from "@football/domain/api";
import type { RumorSort } from "@football/domain/rumor-stages";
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
  /** Its player and clubs, as keys of `Ordering.places`. */
  keys: string[];
  competitionIds: string[];
  rendered?: { json: string; stale: boolean };
}

interface Ordering {
  cards: Card[];
  /** For each player and club, the positions of its cards. */
  places: Map<string, number[]>;
}

const leads: Record<RumorSort, (card: Card) => number> = {
  hottest: ({ heat }) => heat,
  latest: ({ saga }) => saga.lastReportedAt,
  fee: ({ fee }) => fee,
};

const teamKey = (id: string): string => `team ${id}`;
const playerKey = (id: string): string => `player ${id}`;

function cardOf(catalog: Catalog, saga: Saga): Card {
  const teamIds = [sellerOf(catalog, saga)?.id, saga.to.id].flatMap((id) => id ?? []);
  return {
    saga,
    heat: heatOf(saga),
    fee: saga.fees ? feeValue(saga.fees.high) : -1,
    keys: [...teamIds.map(teamKey), ...(saga.player.id ? [playerKey(saga.player.id)] : [])],
    competitionIds: teamIds.flatMap((id) => catalog.teams.get(id)?.competitionIds ?? []),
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

/** The rumors in each order, indexed so that a fan's board costs only as much as their own rumors. */
export class Board {
  readonly #catalog: Catalog;
  readonly #cards = new Map<Saga, Card>();
  readonly #orderings: Partial<Record<RumorSort, Ordering>> = {};

  constructor(catalog: Catalog, sagas: Iterable<Saga>, previous?: Board) {
    this.#catalog = catalog;
    const reusable = previous && previous.#catalog === catalog ? previous.#cards : undefined;
    for (const saga of sagas) this.#cards.set(saga, reusable?.get(saga) ?? cardOf(catalog, saga));
  }

  /** One page as JSON, joined from each rumor's own. */
  page({ teams, players, competition, stage, sort, cursor }: BoardQuery, now: number): string {
    const keys = [...teams.map(teamKey), ...players.map(playerKey)];
    const cards = this.#current(keys, sort, now).filter(
      ({ saga, competitionIds }) =>
        (!stage || saga.stage === stage) && (!competition || competitionIds.includes(competition)),
    );
    const end = Number(cursor ?? 0) + PAGE_SIZE;
    const items = cards.slice(end - PAGE_SIZE, end).map((card) => this.#render(card, now));
    const next = end < cards.length ? `,"next":"${end}"` : "";
    return `{"items":[${items.join(",")}],"total":${cards.length}${next}}`;
  }

  /** Hottest first. */
  involving(kind: "team" | "player", id: string, now: number): Saga[] {
    const key = kind === "team" ? teamKey(id) : playerKey(id);
    return this.#current([key], "hottest", now).map(({ saga }) => saga);
  }

  /** The cards with any of the keys, or all if there are none, but not those of earlier windows. */
  #current(keys: string[], sort: RumorSort, now: number): Card[] {
    const { cards, places } = (this.#orderings[sort] ??= order([...this.#cards.values()], sort));
    const isCurrent = ({ saga }: Card): boolean => now - saga.lastReportedAt <= RUMOR_WINDOW;
    if (keys.length === 0) return cards.filter(isCurrent);
    const positions = Uint32Array.from(
      ([] as number[]).concat(...keys.map((key) => places.get(key) ?? [])),
    ).sort();
    const found: Card[] = [];
    for (const position of positions) {
      const card = cards[position];
      if (card && card !== found.at(-1) && isCurrent(card)) found.push(card);
    }
    return found;
  }

  #render(card: Card, now: number): string {
    const stale = isStale(card.saga, now);
    if (card.rendered?.stale !== stale) {
      card.rendered = { stale, json: JSON.stringify(presentRumor(this.#catalog, card.saga, now)) };
    }
    return card.rendered.json;
  }
}
