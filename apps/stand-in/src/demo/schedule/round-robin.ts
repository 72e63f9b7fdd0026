import { cyclic, range } from "../lookup";

/** One round by the circle method. After everyone has met, the rounds repeat with grounds swapped. */
export function roundRobin<Team>(
  seats: readonly Team[],
  round: number,
): Record<"home" | "away", Team>[] {
  const circle = seats.slice(0, -1);
  const lap = Math.floor(round / circle.length);
  const turn = round % circle.length;
  return range(seats.length / 2).map((offset) => {
    const one = cyclic(circle, turn + offset);
    const other = offset === 0 ? cyclic(seats, -1) : cyclic(circle, turn - offset);
    const swapped = ((offset === 0 ? turn : offset) + lap) % 2 === 1;
    return swapped ? { home: other, away: one } : { home: one, away: other };
  });
}

/** Seats teams so that neighbours in the list meet in the given round, the first at home. */
export function seatToMeet<Team>(teams: readonly Team[], round: number): Team[] {
  const order = roundRobin(range(teams.length), round).flatMap(({ home, away }) => [home, away]);
  return teams.map((_, seat) => cyclic(teams, order.indexOf(seat)));
}
