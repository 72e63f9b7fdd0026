import type { Figure, Figures } from "@football/domain/api/lineups";
import type { Totals } from "@football/domain/api/players";
import type { Appearance } from "./count-appearances";

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** Over the matches that give one, since older ones have a percentage or nothing. */
function passAccuracyOf(matches: Figures[]): Figures {
  const known = matches.flatMap(({ passes, passesAccurate, passAccuracy }) => {
    const accurate = passesAccurate ?? (passAccuracy && passes && (passes * passAccuracy) / 100);
    return passes && accurate !== undefined ? { passes, accurate } : [];
  });
  if (known.length === 0) return {};
  const share = sum(known.map(({ accurate }) => accurate)) / sum(known.map(({ passes }) => passes));
  return { passAccuracy: Math.round(100 * share) };
}

function sumOf(matches: Figures[]): Figures {
  const sums: Figures = {};
  for (const figures of matches) {
    for (const name of Object.keys(figures) as Figure[]) {
      if (name === "passesAccurate" || name === "passAccuracy") continue;
      sums[name] = (sums[name] ?? 0) + figures[name]!;
    }
  }
  return { ...sums, ...passAccuracyOf(matches) };
}

export function totalsOf(matches: Appearance[]): Totals {
  const total = (count: "minutes" | "goals" | "assists" | "yellowCards" | "redCards"): number =>
    sum(matches.map((match) => match[count] ?? 0));
  const ratings = matches.flatMap(({ rating }) => rating ?? []);
  const figures = matches.flatMap((match) =>
    match.figures === null ? [] : (JSON.parse(match.figures) as Figures),
  );
  return {
    appearances: matches.filter(({ role }) => role !== "unused").length,
    starts: matches.filter(({ role }) => role === "started").length,
    minutes: total("minutes"),
    goals: total("goals"),
    assists: total("assists"),
    yellowCards: total("yellowCards"),
    redCards: total("redCards"),
    rating: ratings.length > 0 ? Number((sum(ratings) / ratings.length).toFixed(2)) : null,
    withFigures: figures.length,
    figures: sumOf(figures),
  };
}
