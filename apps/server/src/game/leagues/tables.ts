export interface StoredLeague {
  id: string;
  name: string;
  competitionId: string | null;
  ownerId: string;
  code: string;
}

declare module "../../platform/database/schema" {
  interface Tables {
    leagues: StoredLeague;
    leagueMembers: { leagueId: string; userId: string; joinedAt: number };
  }
}
