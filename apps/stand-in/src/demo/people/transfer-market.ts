import { DAY, HOUR } from "../../time";
import type { Club } from "../clubs/club";
import { LEAGUES } from "../clubs/leagues";
import type { Genesis } from "../dice";
import { cyclic, found, memoize, range } from "../lookup";
import type { Footballer, People } from "./people";

export type Stage = "interest" | "talks" | "bid" | "agreed" | "official" | "denied";

export interface SagaStep {
  stage: Stage;
  suitor: Club;
  at: number;
  /** In millions of euros. */
  fee: number;
}

/** One player's transfer story, from first whisper to its end or to silence. */
export interface Saga {
  index: number;
  player: Footballer;
  seller: Club;
  steps: SagaStep[];
}

export interface Move {
  player: Footballer;
  from: Club;
  to: Club;
  date: number;
  /** As the provider words it: a fee, "Loan" or "Free". */
  type: string;
}

/**
 * One saga starts each day, taking these plots in turn, so every stage is always on show.
 * A digit names a rival suitor. "record" is the provider's transfer record.
 */
const PLOTS = [
  "interest talks bid agreed official record",
  "interest interest1 interest2 talks",
  "interest bid denied",
  "talks bid agreed official record",
  "interest talks bid",
  "interest interest1 bid1 agreed1 official1 record",
  "interest talks agreed",
  "interest denied",
  "bid agreed official record",
  "interest interest1",
  "talks agreed official",
  "interest bid agreed official record",
].map((plot) => plot.split(" "));

const FIRST_SAGA = -45;
const SELLING_LEAGUES = [39, 140, 135, 61, 78, 94, 88, 71, 128];
const TARGET_SHIRTS = [4, 8, 11];
/** Reserves, so that no earlier match turns on a player who had yet to arrive. */
const NEWCOMER_SHIRTS = [24, 25, 27];
const FIRST_FREE_SHIRT = 28;
const RECORD_DELAY = 3 * HOUR;

export interface TransferMarket {
  /** The sagas that began in the days up to this time. */
  sagasUntil(this: void, time: number, days: number): Saga[];
  /** Every move, past and future, oldest first. */
  moves: Move[];
  clubAt(this: void, player: Footballer, time: number): Club;
  squadAt(this: void, club: Club, time: number): Footballer[];
}

/** How each club's reserves came to it in the months before the demo began. No paper told of it. */
function quietDeals(genesis: Genesis, people: People): Move[] {
  return LEAGUES.flatMap(({ clubs }) =>
    clubs.flatMap((to) => {
      const dice = genesis.dice("newcomers", to.id);
      const sellers = dice.shuffled(clubs.filter((club) => club !== to));
      return people
        .staffOf(to)
        .players.filter(({ number }) => NEWCOMER_SHIRTS.includes(number ?? 0))
        .map((player, index): Move => {
          const fee = `€ ${Math.max(1, Math.round((player.quality - 62) * dice.between(0.3, 0.9)))}M`;
          const date = genesis.createdAt - dice.between(12, 170) * DAY;
          const type = dice.pick([fee, fee, "Loan", "Free"]);
          return { player, from: cyclic(sellers, index), to, date, type };
        });
    }),
  );
}

export function openTransferMarket(genesis: Genesis, people: People): TransferMarket {
  const clubs = LEAGUES.filter(({ competition }) => SELLING_LEAGUES.includes(competition.id))
    .flatMap((league) => league.clubs)
    .filter(({ strength }) => strength >= 74);
  const buyers = clubs.filter(({ strength, country }) => strength >= 80 && country !== "Brazil");
  const targets = genesis
    .dice("targets")
    .shuffled(clubs.flatMap((club) => people.staffOf(club).players))
    .filter(({ number }) => TARGET_SHIRTS.includes(number ?? 0));

  function plotSaga(index: number, seller: Club, plot: string[]): Saga {
    const dice = genesis.dice("saga", index);
    const player = cyclic(targets, index - FIRST_SAGA);
    const suitors = dice.shuffled(
      buyers.filter((buyer) => buyer !== seller && buyer.strength >= seller.strength - 4),
    );
    let fee = Math.round((player.quality - 68) ** 1.25 * dice.between(1.1, 1.6));
    let at = genesis.createdAt + index * DAY - dice.between(1, 8) * HOUR;
    const steps = plot
      .filter((word) => word !== "record")
      .map((word) => {
        const suitor = cyclic(suitors, Number(/\d/.exec(word)?.[0] ?? 0));
        const step = { stage: word.replace(/\d/, "") as Stage, suitor, at, fee };
        at += dice.between(20, 55) * HOUR;
        if (step.stage === "bid") fee += dice.integer(2, 7);
        return step;
      });
    return { index, player, seller, steps };
  }

  // Each target moves once at most. When all have had their turn the gossip goes on without deals.
  const moves = targets
    .flatMap((player, turn): Move[] => {
      const plot = cyclic(PLOTS, turn);
      if (!plot.includes("record")) return [];
      const { steps } = plotSaga(FIRST_SAGA + turn, player.firstClub, plot);
      const { suitor, at, fee } = found(steps.at(-1));
      return [
        { player, from: player.firstClub, to: suitor, date: at + RECORD_DELAY, type: `€ ${fee}M` },
      ];
    })
    .sort((a, b) => a.date - b.date);
  const moveOf = new Map(moves.map((move) => [move.player.id, move]));

  function clubAt(player: Footballer, time: number): Club {
    const move = moveOf.get(player.id);
    return move && move.date <= time ? move.to : player.firstClub;
  }

  const saga = memoize((index: number) => {
    const turn = index - FIRST_SAGA;
    const plot = cyclic(PLOTS, turn);
    const player = cyclic(targets, turn);
    if (turn < targets.length) return plotSaga(index, player.firstClub, plot);
    const gossip = plot.filter((word) => !word.startsWith("official"));
    return plotSaga(index, clubAt(player, Infinity), gossip);
  });

  const everyoneAt = memoize((club: Club) => [
    ...people.staffOf(club).players,
    ...moves
      .filter(({ to }) => to === club)
      .map(({ player }, index) => ({ ...player, number: FIRST_FREE_SHIRT + index })),
  ]);

  return {
    moves: [...quietDeals(genesis, people), ...moves].sort((a, b) => a.date - b.date),
    clubAt,
    squadAt: (club, time) => everyoneAt(club).filter((player) => clubAt(player, time) === club),
    sagasUntil(time, days) {
      const latest = Math.ceil((time - genesis.createdAt) / DAY);
      return range(days + 1, latest - days)
        .filter((index) => index >= FIRST_SAGA)
        .map(saga);
    },
  };
}
