import type { Currency, Fee, Rumor } from "@football/domain/api/rumors";

// Rough on purpose: these only put fees in order, and no converted amount is ever shown.
const eurosPerUnit: Record<Currency, number> = { EUR: 1, GBP: 1.17, USD: 0.88, BRL: 0.16 };

export function feeValue({ amount, currency }: Fee): number {
  return amount * eurosPerUnit[currency];
}

export function feeRange(fees: Fee[]): Rumor["fees"] {
  const sorted = fees.toSorted((one, other) => feeValue(one) - feeValue(other));
  const [low] = sorted;
  const high = sorted.at(-1);
  return low && high ? { low, high } : null;
}
