import { CentredColumn } from "@football/ui/centred-column";
import { Skeleton } from "@football/ui/skeleton";
import { useIsFocused } from "expo-router";
import {
  type ReactNode,
  type RefObject,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { Loading } from "../components/loading";

/** Expo Router draws nothing while a route's code downloads, and has no setting for that. */
function useIsEmpty(frame: RefObject<HTMLElement | null>): boolean {
  const [empty, setEmpty] = useState(false);
  useLayoutEffect(() => {
    const element = frame.current!;
    const look = (): void => setEmpty(!element.hasChildNodes());
    const observer = new MutationObserver(look);
    observer.observe(element, { childList: true });
    look();
    return () => observer.disconnect();
  }, [frame]);
  return empty;
}

function isOnScreen(element: Element | null): element is HTMLElement {
  return element !== null && element !== document.body && element.getClientRects().length > 0;
}

/** Leaving a screen hides the control that had the keyboard, which would start again at the top. */
function takeLostFocus(frame: HTMLElement, lastFocused: Element | null): void {
  if (isOnScreen(document.activeElement)) return;
  if (isOnScreen(lastFocused)) return lastFocused.focus({ preventScroll: true });
  const title = [...frame.querySelectorAll("[aria-level='1']")].find(isOnScreen);
  title?.setAttribute("tabindex", "-1");
  title?.focus({ preventScroll: true });
}

let anyFocused = false;

/** Around each route: a skeleton until its code has come, and then the keyboard's focus. */
export function RouteFrame({ children }: { children: ReactNode }): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<Element>(null);
  const empty = useIsEmpty(frame);
  const current = useIsFocused();
  useEffect(() => {
    if (anyFocused && current && !empty) takeLostFocus(frame.current!, lastFocused.current);
  }, [current, empty]);

  function remember({ target }: { target: Element }): void {
    anyFocused = true;
    lastFocused.current = target;
  }

  return (
    <>
      <div ref={frame} style={{ display: "contents" }} onFocus={remember}>
        {children}
      </div>
      {empty && (
        <CentredColumn>
          <Skeleton width="40%" height={20} margin="$lg" />
          <Loading />
        </CentredColumn>
      )}
    </>
  );
}
