// The first screen needs no toast, so a browser fetches their code at the first press or toast.
import { type ReactNode, useEffect, useSyncExternalStore } from "react";
import type * as Stack from "./stack";

let stack: typeof Stack | undefined;
let onLoaded: (() => void) | undefined;
const waiting: Parameters<typeof Stack.addToast>[] = [];

function load(): void {
  import("./stack")
    .then((loaded) => {
      stack = loaded;
      onLoaded?.();
    })
    .catch(() => {
      // Offline. The next toast tries again.
    });
}

function subscribe(listener: () => void): () => void {
  onLoaded = listener;
  window.addEventListener("pointerdown", load, { once: true, capture: true });
  return () => window.removeEventListener("pointerdown", load, { capture: true });
}

let mounted = false;

export function showToast(message: string, options?: Stack.ToastOptions): void {
  if (stack && mounted) return stack.addToast(message, options);
  waiting.push([message, options]);
  load();
}

export function ToastHost({ label }: { label: string }): ReactNode {
  const loaded = useSyncExternalStore(subscribe, () => stack);
  useEffect(() => {
    if (!loaded) return;
    mounted = true;
    for (const toast of waiting.splice(0)) loaded.addToast(...toast);
  }, [loaded]);
  return loaded && <loaded.ToastStack label={label} />;
}
