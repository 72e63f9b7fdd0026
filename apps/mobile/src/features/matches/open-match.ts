import { router } from "expo-router";

export function openMatch(id: string): void {
  router.push({ pathname: "/match/[id]", params: { id } });
}
