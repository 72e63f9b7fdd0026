import { useEffect, useEffectEvent, useSyncExternalStore } from "react";

// The server's health decides. A phone's own idea of being online is often wrong just after waking,
// and one failing route among working ones would flip it with every request.
let online = true;
const listeners = new Set<() => void>();
const doubters = new Set<() => void>();

export function isOnline(): boolean {
  return online;
}

export function setOnline(value: boolean): void {
  if (value === online) return;
  online = value;
  for (const listener of listeners) listener();
}

/** What became of a request other than for health. */
export function noteRequest(answered: boolean): void {
  if (answered !== online) for (const listener of doubters) listener();
}

export function onConnectionChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Calls back when a request fails while online, or is answered while offline. */
export function onConnectionDoubted(listener: () => void): () => void {
  doubters.add(listener);
  return () => doubters.delete(listener);
}

/** False while the server's health gets no reply or a 5xx. */
export function useOnline(): boolean {
  return useSyncExternalStore(onConnectionChange, isOnline);
}

export function useOnReconnect(callback: () => void): void {
  const onChange = useEffectEvent(() => isOnline() && callback());
  useEffect(() => onConnectionChange(() => onChange()), []);
}
