import { router } from "expo-router";

export function openCompetition(id: string): void {
  router.push({ pathname: "/competition/[id]", params: { id } });
}
