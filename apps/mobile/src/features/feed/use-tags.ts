import type { Article } from "@football/domain/api/news";
import { useNames } from "../../i18n/use-names";
import { sameTarget } from "../../store/follows";
import { playerTarget, teamTarget, useFollows } from "../follows/use-follows";

export interface Tag {
  kind: "team" | "player";
  id: string;
  name: string;
  imageUrl: string | null;
  followed: boolean;
}

/** An article's teams and then its players, with those that the reader follows first. */
export function useTags({ teams, players }: Article): Tag[] {
  const follows = useFollows();
  const names = useNames();
  const tags = [
    ...teams.map((team) => ({ ...teamTarget(team), name: names.shortTeam(team) })),
    ...players.map(playerTarget),
  ].map((target) => ({
    kind: target.targetType,
    id: target.targetId,
    name: target.name,
    imageUrl: target.imageUrl,
    followed: follows.some((follow) => sameTarget(follow, target)),
  }));
  return [...tags.filter((tag) => tag.followed), ...tags.filter((tag) => !tag.followed)];
}
