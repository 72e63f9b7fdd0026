import type { MemberRecord } from "@football/domain/api/league-tables";
import { compareTallies } from "@football/domain/player-rank";
import { notFound } from "../../../platform/http/api-error";
import { named } from "../seasons/open-season";
import { serveRound } from "./count-rounds";
import { liveTotalOf, narrowTo, placesIn, type Standings } from "./standings";

export function recordOf(standings: Standings, memberId: string, userId: string): MemberRecord {
  const [member] = named(standings.season, [memberId]);
  if (!member) throw notFound("member");
  const rounds = standings.rounds.flatMap((counted) => {
    const tallies = liveTotalOf(narrowTo(standings, counted.round.id));
    if (tallies.size === 0) return [];
    const placeOf = placesIn(tallies);
    return { round: serveRound(counted), place: placeOf(memberId), ownPlace: placeOf(userId) };
  });
  const duels = rounds
    .filter(
      ({ round, place, ownPlace }) => round.state === "finished" && place.rank && ownPlace.rank,
    )
    .map(({ place, ownPlace }) => Math.sign(compareTallies(place, ownPlace)));
  const count = (outcome: number): number => duels.filter((duel) => duel === outcome).length;
  return {
    ...member,
    rounds: rounds.reverse(),
    headToHead: { won: count(1), drawn: count(0), lost: count(-1) },
  };
}
