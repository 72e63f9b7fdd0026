import type { ArticleMove, MoveParty, Rumor } from "@football/domain/api/rumors";
import { progressRank } from "@football/domain/rumor-stages";
import { isoTime } from "@football/domain/time";
import type { Catalog } from "../../football/catalog/catalog";
import { ageOf } from "../../football/catalog/players";
import { countPublishers, type Named, type Report } from "./move";
import { isSameClub } from "./names";
import { isStale, type Saga } from "./evidence/saga";

export function clubParty({ teams }: Catalog, { id, name }: Named): MoveParty {
  const team = id === null ? undefined : teams.get(id);
  return team
    ? { id, name: team.name, imageUrl: team.badgeUrl }
    : { id: null, name, imageUrl: null };
}

export function playerParty({ players }: Catalog, { id, name }: Named): MoveParty {
  const player = id === null ? undefined : players.get(id);
  return player
    ? { id, name: player.name, imageUrl: player.photoUrl }
    : { id: null, name, imageUrl: null };
}

export function playerFacts(
  { players }: Catalog,
  { id }: Named,
  now: number,
): Pick<Rumor, "position" | "age"> {
  const player = players.get(id ?? "");
  return { position: player?.position ?? null, age: player ? ageOf(player, now) : null };
}

/** Where no report names the seller, it is the player's club, as long as he has not moved yet. */
function sellerOf(catalog: Catalog, { player, from, to, record }: Saga): Named | null {
  if (from || record || player.id === null) return from;
  const team = catalog.teams.get(catalog.players.get(player.id)?.teamId ?? "");
  return team && !team.national && !isSameClub(team, to) ? team : null;
}

/**
 * Whether fans are shown the rumor. A move to the player's own club is a misreading or a renewal,
 * unless it is a deal with a seller that the catalogue has caught up with.
 */
export function isListed({ players }: Catalog, saga: Saga): boolean {
  const { player, from, to, stage, confirmed, vouched } = saga;
  const isOwnClub = to.id !== null && players.get(player.id ?? "")?.teamId === to.id;
  const hasMoved = confirmed || (from !== null && (stage === "official" || stage === "agreed"));
  return vouched && (!isOwnClub || hasMoved);
}

export function partiesOf(catalog: Catalog, saga: Saga): Pick<Rumor, "player" | "from" | "to"> {
  const seller = sellerOf(catalog, saga);
  return {
    player: playerParty(catalog, saga.player),
    from: seller && clubParty(catalog, seller),
    to: clubParty(catalog, saga.to),
  };
}

export function presentRumor(catalog: Catalog, saga: Saga, now: number): Rumor {
  const { id, stage, corroborated, claimedBy, kind, confirmed, record, fees, reports } = saga;
  const parties = partiesOf(catalog, saga);
  return {
    id,
    playerId: parties.player.id,
    fromTeamId: parties.from?.id ?? null,
    toTeamId: parties.to.id,
    ...parties,
    ...playerFacts(catalog, saga.player, now),
    stage,
    corroborated,
    claimedBy,
    kind,
    confirmed,
    stale: isStale(saga, now),
    closed: record !== null && !confirmed,
    fees,
    sourceCount: countPublishers(reports),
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
  const standing = saga.milestone?.stage;
  const corroborated =
    stage === "denied" || standing === "denied"
      ? saga.stage === stage && saga.corroborated
      : progressRank(standing ?? null) >= progressRank(stage);
  const parties = partiesOf(catalog, saga);
  return { rumorId: saga.id, ...parties, stage, corroborated, kind, fee, confirmed };
}
