import type { PlayerFigures, Position } from "../../world/model";
import type { Footballer } from "../people/people";

/** In an ordinary 90 minutes. */
const USUAL_WORK = {
  Goalkeeper: { passes: 26, keyPasses: 0, dribbles: 0, duels: 1, tackles: 0, fouls: 0 },
  Defender: { passes: 44, keyPasses: 0.8, dribbles: 0.9, duels: 8, tackles: 2.6, fouls: 1.2 },
  Midfielder: { passes: 52, keyPasses: 1.9, dribbles: 2.2, duels: 10, tackles: 2.1, fouls: 1.5 },
  Attacker: { passes: 25, keyPasses: 1.5, dribbles: 3.8, duels: 11, tackles: 0.9, fouls: 1.1 },
} satisfies Record<Position, object>;

interface Showing {
  /** About -0.5 to 0.7. */
  form: number;
  /** 1 for an ordinary 90 minutes. */
  effort: number;
  assists: number;
  yellowCards: number;
}

/** The figures that no event records. */
export function workOf(
  { position }: Footballer,
  { form, effort, assists, yellowCards }: Showing,
): Partial<PlayerFigures> {
  const usual = USUAL_WORK[position];
  const done = (count: number): number => Math.floor(count * effort);
  const won = (attempts: number): number => Math.round(done(attempts) * (0.5 + 0.3 * form));
  return {
    passes: done(usual.passes),
    passesAccurate: Math.round(done(usual.passes) * (0.82 + 0.12 * form)),
    keyPasses: done(usual.keyPasses) + assists,
    dribbles: done(usual.dribbles),
    dribblesWon: won(usual.dribbles),
    duels: done(usual.duels),
    duelsWon: won(usual.duels),
    tackles: done(usual.tackles),
    interceptions: done(usual.tackles * (0.6 + form / 2)),
    blocks: done(usual.tackles / 3),
    foulsDrawn: done(usual.dribbles / 2),
    foulsCommitted: done(usual.fouls) + yellowCards,
  };
}
