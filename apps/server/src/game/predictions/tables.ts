import type { Pairing } from "@football/domain/pairing";
import type { Generated } from "kysely";
import type { SettledResults } from "./settled-results";

/**
 * One revision of a pick, with the teams that it was made for. Its points are never stored: they
 * follow from the match's settlement.
 */
export interface PickRow extends Pairing {
  matchId: string;
  userId: string;
  revision: number;
  homeGoals: number;
  awayGoals: number;
  submittedAt: number;
  /** When the next revision was saved; null for the latest. */
  replacedAt: number | null;
}

/** One row for each match that has a pick: the facts that the published totals were scored on. */
interface SettlementRow extends SettledResults {
  matchId: string;
  /** Whether the match is in the totals now. The other columns outlast a withdrawn result. */
  scored: Generated<0 | 1>;
  homeTeamId: Generated<string>;
  awayTeamId: Generated<string>;
  startedAt: number | null;
  kickoff: number | null;
  season: string | null;
  /** How often the match has changed since it was last found to agree with this row. */
  unchecked: Generated<number>;
}

declare module "../../platform/database/schema" {
  interface Tables {
    picks: PickRow;
    settlements: SettlementRow;
  }
}
