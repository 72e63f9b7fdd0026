import { SECOND } from "@football/domain/time";
import { useEffect, useState } from "react";

let offset = 0;
const listeners = new Set<() => void>();

/** Takes the server's time from a reply to a request that left at `sentAt` on this device. */
export function setServerClock(serverTime: number, sentAt: number): void {
  offset = serverTime - (sentAt + Date.now()) / 2;
  for (const listener of listeners) listener();
}

/** What the server's clock showed at a moment of this device's. */
export function serverTimeOf(deviceTime: number): number {
  return Math.round(deviceTime + offset);
}

/** The server's time in epoch milliseconds, right even when the device's clock is not. */
export function serverNow(): number {
  return serverTimeOf(Date.now());
}

/** `serverNow()`, read again at the given interval and whenever the clock is corrected. */
export function useServerNow(interval = SECOND): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setInterval(tick, interval);
    listeners.add(tick);
    return () => {
      clearInterval(timer);
      listeners.delete(tick);
    };
  }, [interval]);
  return now;
}
