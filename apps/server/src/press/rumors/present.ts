import type { ArticleMove, MoveParty, Rumor } from "@football/domain/api/rumors";
import { isoTime } from "@football/domain/time";
import type { Catalog } from "../../football/catalog/catalog";
import type { Named, Report } from "./move";
import { isSameClub } from "./names";
import { isStale, type Saga } from "./saga";

export function clubParty({ teams }: Catalog, { id, name }: Named): MoveParty {
  const team = id === null ? undefined : teams.get(id);
  return team
    ? { id, name: team.name, imageUrl: team.badgeUrl }
    : { id: null, name, imageUrl: null };
}

function playerParty({ players }: Catalog, { id, name }: Named): MoveParty {
  const player = id === null ? undefined : players.get(id);
  return player
    ? { id, name: player.name, imageUrl: player.photoUrl }
    : { id: null, name, imageUrl: null };
}

/** Where no report names the seller, it is the player's club, as long as he has not moved yet. */
export function sellerOf(catalog: Catalog, { player, from, to, record }: Saga): Named | null {
  if (from || record || player.id === null) return from;
  const team = catalog.teams.get(catalog.players.get(player.id)?.teamId ?? "");
  return team && !team.national && !isSameClub(team, to) ? team : null;
}

/**
 * Nobody courts a player whom they already have, so such a rumor is a misreading. Only a deal at
 * its very end can be one that the catalogue has caught up with.
 */
export function isPlausible({ players }: Catalog, { player, from, to, stage }: Saga): boolean {
  const ownClub = player.id === null ? null : players.get(player.id)?.teamId;
  return (
    !ownClub || ownClub !== to.id || stage === "official" || (stage === "agreed" && from !== null)
  );
}

function partiesOf(catalog: Catalog, saga: Saga): Pick<Rumor, "player" | "from" | "to"> {
  const seller = sellerOf(catalog, saga);
  return {
    player: playerParty(catalog, saga.player),
    from: seller && clubParty(catalog, seller),
    to: clubParty(catalog, saga.to),
  };
}

export function presentRumor(catalog: Catalog, saga: Saga, now: number): Rumor {
  const { id, stage, kind, confirmed, record, fees, reports } = saga;
  const parties = partiesOf(catalog, saga);
  return {
    id,
    playerId: parties.player.id,
    fromTeamId: parties.from?.id ?? null,
    toTeamId: parties.to.id,
    ...parties,
    stage,
    kind,
    confirmed,
    stale: isStale(saga, now),
    closed: record !== null && !confirmed,
    fees,
    sourceCount: new Set(reports.map(({ publisher }) => publisher)).size,
    reportCount: reports.length,
    firstReportedAt: isoTime(saga.firstReportedAt),
    updatedAt: isoTime(saga.lastReportedAt),
  };
}

export function presentMove(
  catalog: Catalog,
  saga: Saga,
  { stage, kind, fee }: Report,
): ArticleMove {
  const confirmed = saga.confirmed && stage === "official";
  return { rumorId: saga.id, ...partiesOf(catalog, saga), stage, kind, fee, confirmed };
}
