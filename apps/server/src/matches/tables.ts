import type { MatchStatus, StatusDetail } from "@football/domain/api/matches";

export interface MatchTables {
  matches: {
    id: string;
    competitionId: string;
    season: string;
    round: string;
    homeTeamId: string;
    awayTeamId: string;
    kickoff: number;
    status: MatchStatus;
    detail: StatusDetail | null;
    minute: number | null;
    addedMinute: number | null;
    homeScore: number | null;
    awayScore: number | null;
    regularHomeScore: number | null;
    regularAwayScore: number | null;
    /** When we first saw a sign of play. Never cleared. */
    playSeenAt: number | null;
    /** Our best knowledge of when play really began. */
    startedAt: number | null;
    updatedAt: number;
  };
}
