import { router } from "expo-router";

export function openTeam(id: string): void {
  router.push({ pathname: "/team/[id]", params: { id } });
}

export function openPlayer(id: string): void {
  router.push({ pathname: "/player/[id]", params: { id } });
}
