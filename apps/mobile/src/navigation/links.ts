import type { FollowTarget } from "@football/domain/api/follows";
import { router } from "expo-router";

/** The tabs of Match Detail that other screens lead to. */
type LinkedTab = "lineups" | "predict";

export function matchPath(id: string, tab?: LinkedTab): string {
  return tab ? `/match/${id}?tab=${tab}` : `/match/${id}`;
}

export function rumorPath(id: string): string {
  return `/rumor/${id}`;
}

export function leaguePath(id: string): string {
  return `/league/${id}`;
}

export function openMatch(id: string, tab?: LinkedTab): void {
  router.push(matchPath(id, tab));
}

export function openRumor(id: string): void {
  router.push(rumorPath(id));
}

export function openLeague(id: string): void {
  router.push(leaguePath(id));
}

export function openArticle(id: string): void {
  router.push(`/article/${id}`);
}

export function openCompetition(id: string, round?: string): void {
  const query = round ? `?tab=fixtures&round=${encodeURIComponent(round)}` : "";
  router.push(`/competition/${id}${query}`);
}

export function openSubject(kind: FollowTarget["targetType"], id: string): void {
  router.push(`/${kind}/${id}`);
}

export function openTeam(id: string): void {
  openSubject("team", id);
}

export function openPlayer(id: string): void {
  openSubject("player", id);
}

export function openSearch(): void {
  router.push("/search");
}
