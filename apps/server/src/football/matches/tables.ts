import type { Tables } from "../../platform/database/schema";
import type { MatchStatus, StatusDetail } from "@football/domain/api/matches";
import type { Generated, Selectable } from "kysely";
import type { EventReport } from "../../provider/reports";

/** What the provider's reports decide about a match. */
export interface ReportedColumns {
  id: string;
  competitionId: string;
  season: string;
  round: string;
  homeTeamId: string;
  awayTeamId: string;
  kickoff: number;
  venue: string | null;
  referee: string | null;
  status: MatchStatus;
  detail: StatusDetail | null;
  suspendedAt: number | null;
  minute: number | null;
  addedMinute: number | null;
  homeScore: number | null;
  awayScore: number | null;
  halfTimeHomeScore: number | null;
  halfTimeAwayScore: number | null;
  regularHomeScore: number | null;
  regularAwayScore: number | null;
  shootOutHomeScore: number | null;
  shootOutAwayScore: number | null;
  /** When we first saw a sign of play. Never cleared. */
  playSeenAt: number | null;
  /** When play began, if the provider gave a time that was never planned. Later picks do not count. */
  startedAt: number | null;
  /** The kickoffs that it was listed with ahead of play, joined by commas. */
  plannedKickoffs: string | null;
}

declare module "../../platform/database/schema" {
  interface Tables {
    matches: ReportedColumns & {
      /** The id that the provider has issued it under since, if any. */
      providerId: Generated<string | null>;
      /** How many of its season's lists have left it out since it was last reported. */
      missedLists: Generated<number>;
      /** 1 once both teams have named eleven starters. */
      lineupsOut: Generated<number>;
      homeRedCards: Generated<number>;
      awayRedCards: Generated<number>;
      /** `MatchStat[]` as JSON. */
      stats: string | null;
      /** `AlertMemory` as JSON. */
      alertMemory: string | null;
      /** When the provider was last asked for the details; null if they are wanted. */
      detailsAt: number | null;
      /** When a report last changed the match, its events or its lineups. */
      updatedAt: number;
      /** Counts those changes. */
      revision: Generated<number>;
    };
    matchEvents: EventReport & {
      matchId: string;
      id: string;
      /** The order of play. */
      position: number;
      /** 1 for an event that was withdrawn. Readers must leave these out. */
      hidden: Generated<number>;
      omissions: Generated<number>;
    };
    /** A match's statistics each time that they changed during play. */
    statReadings: {
      matchId: string;
      position: number;
      minute: number;
      addedMinute: number | null;
      /** `step`: soon after the last look. `late`: after a gap. `break`: at half-time. */
      kind: "step" | "late" | "break";
      /** `Figures` as JSON. */
      figures: string;
      readAt: number;
    };
  }
}

export type MatchRow = Selectable<Tables["matches"]>;
