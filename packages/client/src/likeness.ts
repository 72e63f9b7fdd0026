import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";
import { isOutage } from "./api-error";

/** A `JSON.stringify` replacer. Queries whose keys it makes equal can stand in for each other. */
export type Likeness = (field: string, value: unknown) => unknown;

export const inAnyLanguage: Likeness = (field, value) => (field === "language" ? undefined : value);

function standIn(queryClient: QueryClient, { queryKey, meta }: Query): void {
  const describe = (key: QueryKey): string => JSON.stringify(key, meta?.likeness ?? inAnyLanguage);
  const [newest] = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKey.slice(0, 1) })
    .filter((other) => other.state.data !== undefined)
    .filter((other) => describe(other.queryKey) === describe(queryKey))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  if (!newest) return;
  queryClient.setQueryData(queryKey, newest.state.data, { updatedAt: newest.state.dataUpdatedAt });
  void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: "none" });
}

/** In an outage, a query with nothing to show borrows the newest reply like its own, and its age. */
export function lendRepliesInOutages(queryClient: QueryClient): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "failed") return;
    const query = event.query as Query;
    if (query.state.data === undefined && isOutage(event.action.error)) standIn(queryClient, query);
  });
}
