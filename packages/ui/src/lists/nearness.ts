import type { RefObject } from "react";

type Listener = (near: boolean, height: number) => void;

export interface Nearness {
  /** Tells when an element comes near the scroller's visible part or leaves. Returns how to stop. */
  watch: (element: Element, listener: Listener) => () => void;
}

/** Near means within so many screens above or below. */
export function createNearness(scroller: RefObject<Element | null>, screens: number): Nearness {
  const listeners = new Map<Element, Listener>();
  let observer: IntersectionObserver | undefined;

  function report(entries: IntersectionObserverEntry[]): void {
    for (const { target, isIntersecting, boundingClientRect } of entries) {
      // Under another screen nothing has a size, and the list must stay as the reader left it.
      if (boundingClientRect.width === 0) continue;
      listeners.get(target)?.(isIntersecting, boundingClientRect.height);
    }
  }

  return {
    watch(element, listener) {
      observer ??= new IntersectionObserver(report, {
        root: scroller.current,
        rootMargin: `${screens * 100}% 0px`,
      });
      listeners.set(element, listener);
      observer.observe(element);
      return () => {
        listeners.delete(element);
        observer?.unobserve(element);
      };
    },
  };
}
