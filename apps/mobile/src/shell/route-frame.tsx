import type { ReactNode } from "react";

/** A phone has every screen's code, and moves a screen reader to a new screen by itself. */
export function RouteFrame({ children }: { children: ReactNode }): ReactNode {
  return children;
}
