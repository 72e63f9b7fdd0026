import { Dice, type Genesis } from "./dice";
import { inventPeople, type People } from "./people/people";
import { openTransferMarket, type TransferMarket } from "./people/transfer-market";
import { Schedule } from "./schedule/schedule";

/** The demo's whole past and future. It has no clock: callers say which time they ask about. */
export interface Universe {
  genesis: Genesis;
  people: People;
  market: TransferMarket;
  schedule: Schedule;
}

export function createUniverse(seed: number, createdAt: number): Universe {
  const genesis: Genesis = { createdAt, dice: (...key) => new Dice(seed, ...key) };
  const people = inventPeople(genesis);
  const market = openTransferMarket(genesis, people);
  return { genesis, people, market, schedule: new Schedule(genesis) };
}
