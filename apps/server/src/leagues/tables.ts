export interface StoredLeague {
  id: string;
  name: string;
  competitionId: string | null;
  ownerId: string;
  code: string;
}

export interface LeagueTables {
  leagues: StoredLeague;
  leagueMembers: { leagueId: string; userId: string; joinedAt: number };
}
