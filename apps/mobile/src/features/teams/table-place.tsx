import { useStandings } from "@football/client/catalog";
import type { Team } from "@football/domain/api/catalog";
import { supportedCompetitions } from "@football/domain/competitions";
import { IconButton } from "@football/ui/icon-button";
import { SectionTitle } from "@football/ui/section-title";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import { openCompetition } from "../../navigation/links";
import { StandingsTable } from "../competitions/standings-table";

function PlaceIn({ competitionId, teamId }: { competitionId: string; teamId: string }): ReactNode {
  const { t } = useTranslation("teams");
  const names = useNames();
  const standings = useStandings(competitionId).data?.items ?? [];
  // The tables being played come first.
  const place = standings.find((row) => row.teamId === teamId);
  if (!place) return null;
  const rows = standings.filter(({ group }) => group === place.group);
  const group = rows.length < standings.length && place.group && names.group(place.group);
  return (
    <>
      <SectionTitle
        title={[names.competition(competitionId), group].filter(Boolean).join(" · ")}
        paddingTop={0}
        action={
          <IconButton
            icon={ChevronRight}
            label={t("fullTable")}
            color="muted"
            onPress={() => openCompetition(competitionId)}
          />
        }
      />
      <StandingsTable rows={rows} highlightedIds={[teamId]} aroundId={teamId} />
    </>
  );
}

/** A team among its neighbours in its league's table, or else in its cup's. */
export function TablePlace({ team }: { team: Team }): ReactNode {
  const league = supportedCompetitions.find(
    ({ id, type }) => type === "league" && team.competitionIds.includes(id),
  );
  const competitionId = league?.id ?? team.competitionIds[0];
  return competitionId ? <PlaceIn competitionId={competitionId} teamId={team.id} /> : null;
}
