import { useSyncExternalStore } from "react";

// The last request decides. A phone's own idea of being online is often wrong just after waking.
let online = true;
const listeners = new Set<() => void>();

export function isOnline(): boolean {
  return online;
}

export function setOnline(value: boolean): void {
  if (value === online) return;
  online = value;
  for (const listener of listeners) listener();
}

export function onConnectionChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** False from a request that got no reply or a 5xx until the next one that is answered. */
export function useOnline(): boolean {
  return useSyncExternalStore(onConnectionChange, isOnline);
}
