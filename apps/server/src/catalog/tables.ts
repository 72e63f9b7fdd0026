import type { Position } from "@football/domain/api/catalog";

export interface CatalogTables {
  teams: {
    id: string;
    name: string;
    shortName: string;
    country: string | null;
    national: number;
    badgeUrl: string | null;
  };
  players: {
    id: string;
    name: string;
    fullName: string | null;
    teamId: string | null;
    position: Position | null;
    nationality: string | null;
    photoUrl: string | null;
  };
}
