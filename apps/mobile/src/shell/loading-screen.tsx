import { Skeleton } from "@football/ui/skeleton";
import { Column } from "@football/ui/stack";
import type { ReactNode } from "react";
import { Loading } from "../components/loading";

/** In a browser, stands for a screen whose code is on its way. See `metro.config.js`. */
export function SuspenseFallback(): ReactNode {
  return (
    <Column flex={1}>
      <Skeleton width="40%" height={20} margin="$lg" />
      <Loading />
    </Column>
  );
}
