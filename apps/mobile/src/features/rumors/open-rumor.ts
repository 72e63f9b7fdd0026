import { router } from "expo-router";

export function rumorPath(id: string): `/rumor/${string}` {
  return `/rumor/${id}`;
}

export function openRumor(id: string): void {
  router.push(rumorPath(id));
}
