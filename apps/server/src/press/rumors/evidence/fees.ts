import type { Currency, Fee, Rumor } from "@football/domain/api/rumors";
import { mostReported } from "./most-reported";

// Rough on purpose: these only put fees in order, and no converted amount is ever shown.
const eurosPerUnit: Record<Currency, number> = { EUR: 1, GBP: 1.17, USD: 0.88, BRL: 0.16 };

export function feeValue({ amount, currency }: Fee): number {
  return amount * eurosPerUnit[currency];
}

/** A sum outside these bounds is a misprint, or a club's whole budget. */
export function couldBeFee(fee: Fee): boolean {
  return feeValue(fee) >= 1e4 && feeValue(fee) <= 4e8;
}

/** Among three or more sums, one this many times above or below the middle one is about something else. */
const OUTLIER_FACTOR = 1.5;

/** The range in the currency that most reports use, since one sum is often quoted in two. */
export function feeRange(fees: Fee[]): Rumor["fees"] {
  const all = fees.toSorted((one, other) => feeValue(one) - feeValue(other));
  const middle = all.length >= 3 ? all[Math.floor(all.length / 2)] : undefined;
  const isPlausible = (fee: Fee): boolean =>
    !middle || Math.abs(Math.log(feeValue(fee) / feeValue(middle))) <= Math.log(OUTLIER_FACTOR);
  const usual = mostReported(fees.filter(isPlausible).reverse(), ({ currency }) => currency);
  const sorted = all.filter((fee) => isPlausible(fee) && fee.currency === usual?.currency);
  const [low] = sorted;
  const high = sorted.at(-1);
  return low && high ? { low, high } : null;
}
