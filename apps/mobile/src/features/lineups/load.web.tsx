// Several routes use these parts, which would otherwise put them in the first download.
import { lazy, type ReactNode } from "react";
import { QueryView } from "../../components/query-view";
import type * as Parts from "./parts";

function missingParts(error: unknown): typeof Parts {
  const query = { data: undefined, error, refetch: () => window.location.reload() };
  const Failure = (): ReactNode => <QueryView query={query}>{() => null}</QueryView>;
  return {
    describeSelections: async () => [],
    LastEleven: () => null,
    MatchLineups: Failure,
    PickTeamNews: () => null,
    PlayerRecord: Failure,
  };
}

const load = (): Promise<typeof Parts> => import("./parts").catch(missingParts);

export const LastEleven = lazy(async () => ({ default: (await load()).LastEleven }));
export const MatchLineups = lazy(async () => ({ default: (await load()).MatchLineups }));
export const PickTeamNews = lazy(async () => ({ default: (await load()).PickTeamNews }));
export const PlayerRecord = lazy(async () => ({ default: (await load()).PlayerRecord }));

export const describeSelections: typeof Parts.describeSelections = async (alert) =>
  (await load()).describeSelections(alert);

export function preload(): void {
  void load();
}
