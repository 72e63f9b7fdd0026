import { useCompetitions } from "@football/client/catalog";
import { TeamBadge } from "@football/ui/avatar";
import type { ReactNode } from "react";
import { useNames } from "../i18n/use-names";

export function CompetitionBadge({ id, size }: { id: string; size: number }): ReactNode {
  const competition = useCompetitions().data?.items.find((each) => each.id === id);
  return (
    <TeamBadge name={useNames().competition(id)} imageUrl={competition?.badgeUrl} size={size} />
  );
}
