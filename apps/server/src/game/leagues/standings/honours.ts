import type { PastSeason } from "@football/domain/api/league-tables";
import { isoTime } from "@football/domain/time";
import type { DataContext } from "../../../platform/context";
import { loadSeason, named } from "../seasons/open-season";
import type { SeasonRow } from "../tables";
import { countSeason, totalOf } from "./count-rounds";
import { placesIn } from "./standings";

const PODIUM_PLACES = 3;

export async function readPastSeason(
  context: DataContext,
  row: SeasonRow,
  userId: string,
): Promise<PastSeason> {
  const season = await loadSeason(context, row);
  const rounds = await countSeason(context, season);
  const played = rounds.filter(({ tallies }) => tallies.size > 0);
  const placeOf = placesIn(totalOf(rounds));
  const memberIds = season.members.map((member) => member.userId);
  const podium = named(season, memberIds)
    .map((member) => ({ ...member, ...placeOf(member.userId) }))
    .filter(({ rank }) => rank !== null && rank <= PODIUM_PLACES)
    .sort((one, other) => Number(one.rank) - Number(other.rank));
  return {
    season: season.number,
    competitionIds: season.scope.competitionIds,
    startsAt: isoTime(played[0]?.round.startsAt ?? row.endsAt ?? 0),
    endsAt: isoTime(played.at(-1)?.round.endsAt ?? row.endsAt ?? 0),
    podium,
    me: memberIds.includes(userId) ? placeOf(userId) : null,
  };
}
