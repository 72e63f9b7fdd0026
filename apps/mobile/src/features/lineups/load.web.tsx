// Two routes draw the pitch, which would otherwise put it in the first download.
import { lazy, type ReactNode } from "react";
import { QueryView } from "../../components/query-view";
import type * as Parts from "./parts";

function missingParts(error: unknown): typeof Parts {
  const query = { data: undefined, error, refetch: () => window.location.reload() };
  return {
    LastEleven: () => null,
    MatchLineups: (): ReactNode => <QueryView query={query}>{() => null}</QueryView>,
  };
}

const load = (): Promise<typeof Parts> => import("./parts").catch(missingParts);

export const LastEleven = lazy(async () => ({ default: (await load()).LastEleven }));
export const MatchLineups = lazy(async () => ({ default: (await load()).MatchLineups }));

export function preload(): void {
  void load();
}
