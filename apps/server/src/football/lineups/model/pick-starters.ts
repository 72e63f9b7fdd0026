import { STARTERS } from "@football/domain/lineup-layout";
import type { Prospect } from "./chances";

/** A position may have as many starters as it had in any of this many recent matches. */
const SHAPE_MATCHES = 10;

function mostStartersAt(position: Prospect["position"], prospects: Prospect[]): number {
  if (position === "goalkeeper") return 1;
  const group = prospects.filter((prospect) => prospect.position === position);
  const counts = Array.from(
    { length: SHAPE_MATCHES },
    (_, back) => group.filter(({ roles }) => roles[back] === "started").length,
  );
  return Math.max(position === "forward" ? 3 : 5, ...counts);
}

/** The likeliest starters, goalkeeper first. Fewer than eleven if the history has too few. */
export function pickStarters(prospects: Prospect[]): Prospect[] {
  const eligible = prospects.filter(({ ruledOut }) => !ruledOut);
  const picked = eligible.filter(({ position }) => position === "goalkeeper").slice(0, 1);
  for (const prospect of eligible) {
    const taken = picked.filter(({ position }) => position === prospect.position).length;
    if (taken < mostStartersAt(prospect.position, prospects)) picked.push(prospect);
    if (picked.length === STARTERS) return picked;
  }
  const reserves = eligible.filter((c) => c.position !== "goalkeeper" && !picked.includes(c));
  return [...picked, ...reserves].slice(0, STARTERS);
}
