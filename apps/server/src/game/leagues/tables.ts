import type { Generated } from "kysely";

export interface StoredLeague {
  id: string;
  name: string;
  ownerId: string;
  code: string;
}

/** What a season counts. Its tables are not stored: they follow from this and the picks. */
export interface SeasonRow {
  leagueId: string;
  number: number;
  /** A JSON list; null for all competitions. */
  competitionIds: string | null;
  /** JSON, by competition id: the competitions' own seasons, with whose end it ends. */
  competitionSeasons: string;
  /** Null for the whole of those seasons. */
  startsAt: number | null;
  /** Null for the season being played. */
  endsAt: number | null;
}

export type MailKind = "reminder" | "nudge";

declare module "../../platform/database/schema" {
  interface Tables {
    leagues: StoredLeague;
    leagueMembers: {
      leagueId: string;
      userId: string;
      joinedAt: number;
      reminders: Generated<0 | 1>;
      timeZone: Generated<string>;
      /** Outlasts an unsubscription, so that the link in an old mail still says what it stopped. */
      unsubscribeToken: string | null;
    };
    leagueSeasons: SeasonRow;
    /** Who was in the league when a season ended. */
    pastMembers: { leagueId: string; season: number; userId: string };
    /** With the name that the member knew it by. */
    leagueRemovals: { userId: string; leagueId: string; name: string };
    /** A row is written before its mail is sent, so that none goes twice. */
    leagueMails: {
      leagueId: string;
      roundId: string;
      kind: MailKind;
      userId: string;
      sentAt: number;
    };
    nudges: { leagueId: string; roundId: string; sentAt: number | null };
    /** Matches that were once postponed, which their rounds do not wait for. */
    postponements: { matchId: string };
  }
}
