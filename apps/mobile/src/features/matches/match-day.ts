import type { Match } from "@football/domain/api/matches";
import { isInPlay } from "@football/domain/match-polling";

export type MatchDayItem =
  | { kind: "pinned"; key: string; match: Match }
  | { kind: "heading"; key: string; competitionId: string }
  | { kind: "row"; key: string; match: Match; last: boolean };

interface Reader {
  followedTeamIds: string[];
  onlyFollowed: boolean;
  /** In the order that they are listed in. */
  competitions: { id: string }[];
}

/** Followed teams' matches first, those in play on top. Then the rest, by competition. */
export function arrangeMatchDay(
  matches: Match[],
  { followedTeamIds, onlyFollowed, competitions }: Reader,
): MatchDayItem[] {
  const followed = new Set(followedTeamIds);
  const isFollowed = (match: Match): boolean =>
    followed.has(match.homeTeamId) || followed.has(match.awayTeamId);
  const pinned = matches
    .filter(isFollowed)
    .sort((a, b) => Number(isInPlay(b)) - Number(isInPlay(a)) || a.kickoff.localeCompare(b.kickoff))
    .map((match): MatchDayItem => ({ kind: "pinned", key: match.id, match }));
  if (onlyFollowed) return pinned;

  const groups = competitions.flatMap(({ id }): MatchDayItem[] => {
    const rows = matches
      .filter((match) => match.competitionId === id && !isFollowed(match))
      .map((match, index, all): MatchDayItem => ({
        kind: "row",
        key: match.id,
        match,
        last: index === all.length - 1,
      }));
    return rows.length > 0
      ? [{ kind: "heading", key: `competition-${id}`, competitionId: id }, ...rows]
      : [];
  });
  return [...pinned, ...groups];
}
