import { DAY } from "../../time";
import type { Club } from "../clubs/club";
import type { Genesis } from "../dice";
import { range } from "../lookup";
import type { Footballer, People } from "./people";

const AILMENTS = ["Hamstring", "Knee", "Ankle", "Calf", "Groin", "Shoulder"] as const;

export interface Injury {
  player: Footballer;
  ailment: (typeof AILMENTS)[number];
  from: number;
  until: number;
}

/** Each club picks up one injury in every such period. */
const PERIOD = 8 * DAY;
const LONGEST_IN_PERIODS = 3;

export function injuriesAt(
  { genesis, people }: { genesis: Genesis; people: People },
  club: Club,
  time: number,
): Injury[] {
  const outfield = people.staffOf(club).players.filter(({ role }) => role !== "GK");
  const period = Math.floor(time / PERIOD);
  return range(LONGEST_IN_PERIODS + 1, period - LONGEST_IN_PERIODS)
    .map((index) => {
      const dice = genesis.dice("injury", club.id, index);
      const from = (index + dice.between(0, 1)) * PERIOD;
      const until = from + dice.between(1, LONGEST_IN_PERIODS) * PERIOD;
      return { player: dice.pick(outfield), ailment: dice.pick(AILMENTS), from, until };
    })
    .filter(({ from, until }) => from <= time && time < until)
    .filter(
      ({ player }, index, all) => all.findIndex((other) => other.player === player) === index,
    );
}
