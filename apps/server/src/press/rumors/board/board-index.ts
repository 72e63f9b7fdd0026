import type { Rumor } from "@football/domain/api/rumors";
import { addTo } from "@football/domain/groups";
import type { RumorSort } from "@football/domain/rumor-stages";
import type { Catalog } from "../../../football/catalog/catalog";
import { feeValue } from "../evidence/fees";
import { heatOf } from "../evidence/heat";
import { presentRumor } from "../present";
import type { Saga } from "../evidence/saga";

export interface Card {
  saga: Saga;
  leads: Record<RumorSort, number>;
  /** Its id, player, clubs and competitions, and its stage unless it has gone quiet. */
  keys: string[];
  rumor: Rumor;
}

export function keyOf(
  kind: "team" | "player" | "rumor" | "competition" | "stage",
  id: string,
): string {
  return `${kind} ${id}`;
}

export function cardOf(catalog: Catalog, saga: Saga, now: number): Card {
  const rumor = presentRumor(catalog, saga, now);
  const teamIds = [rumor.fromTeamId, rumor.toTeamId].flatMap((id) => id ?? []);
  const competitionIds = teamIds.flatMap((id) => catalog.teams.get(id)?.competitionIds ?? []);
  return {
    saga,
    rumor,
    leads: {
      hottest: heatOf(saga),
      latest: saga.lastReportedAt,
      fee: saga.fees ? feeValue(saga.fees.high) : -1,
    },
    keys: [
      keyOf("rumor", saga.id),
      ...teamIds.map((id) => keyOf("team", id)),
      ...competitionIds.map((id) => keyOf("competition", id)),
      ...(saga.player.id ? [keyOf("player", saga.player.id)] : []),
      ...(rumor.stale ? [] : [keyOf("stage", saga.stage)]),
    ],
  };
}

/** Cards in every order, found by their keys. It works on numbers, touching only the cards it returns. */
export class BoardIndex {
  readonly #cards: readonly Card[];
  readonly #numbersByKey = new Map<string, number[]>();
  readonly #orders: Partial<Record<RumorSort, Uint32Array>> = {};

  constructor(cards: readonly Card[]) {
    // Cards are numbered hottest first, which breaks the other orders' ties.
    this.#cards = cards.toSorted(
      (one, other) =>
        other.leads.hottest - one.leads.hottest || (one.saga.id < other.saga.id ? -1 : 1),
    );
    this.#cards.forEach(({ keys }, number) => {
      for (const key of keys) addTo(this.#numbersByKey, key, number);
    });
  }

  /** Hottest first. */
  get cards(): readonly Card[] {
    return this.#cards;
  }

  /** The cards from `start` to `end` among those with a key from each list, and how many there are. */
  select(
    conditions: string[][],
    sort: RumorSort,
    start: number,
    end: number,
  ): { found: Card[]; total: number } {
    const met = new Uint8Array(this.#cards.length);
    let total = met.length;
    conditions.forEach((keys, count) => {
      total = 0;
      for (const key of keys) {
        for (const number of this.#numbersByKey.get(key) ?? []) {
          if (met[number] !== count) continue;
          met[number] = count + 1;
          total++;
        }
      }
    });
    const found: Card[] = [];
    const last = Math.min(end, total);
    let seen = 0;
    for (const number of this.#order(sort)) {
      if (seen >= last) break;
      const card = met[number] === conditions.length && seen++ >= start && this.#cards[number];
      if (card) found.push(card);
    }
    return { found, total };
  }

  #order(sort: RumorSort): Uint32Array {
    const known = this.#orders[sort];
    if (known) return known;
    const leads = new Float64Array(this.#cards.map((card) => card.leads[sort]));
    const numbers = [...leads.keys()].sort((one, other) => (leads[other] ?? 0) - (leads[one] ?? 0));
    this.#orders[sort] = new Uint32Array(numbers);
    return this.#orders[sort];
  }
}
