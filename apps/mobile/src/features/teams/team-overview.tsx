import { useTeamMatches } from "@football/client/matches";
import type { RouteOutput } from "@football/domain/api";
import type { Team } from "@football/domain/api/catalog";
import type { Match } from "@football/domain/api/matches";
import { isInPlay } from "@football/domain/match-polling";
import { Card } from "@football/ui/card";
import { ListRow } from "@football/ui/list-row";
import { SectionTitle } from "@football/ui/section-title";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useNames } from "../../i18n/use-names";
import { openCompetition } from "../../navigation/links";
import { CompetitionBadge } from "../../components/competition-badge";
import { LastXi } from "../lineups/last-xi";
import { MatchListCard } from "../matches/match-list-card";
import { NoMatchData } from "../matches/no-match-data";
import { TablePlace } from "./table-place";

function Matches({ title, matches }: { title: string; matches: Match[] }): ReactNode {
  if (matches.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <MatchListCard matches={matches} mixed />
    </>
  );
}

function Schedule({
  team,
  upcoming,
  results,
}: RouteOutput<"GET /teams/:id/matches"> & { team: Team }): ReactNode {
  const { t } = useTranslation("teams");
  return (
    <>
      {upcoming.length + results.length === 0 && (
        <NoMatchData icon={CalendarOff} title={t("noMatches.title")} hint={t("noMatches.hint")} />
      )}
      <Matches title={t("playingNow")} matches={upcoming.filter(isInPlay)} />
      <Matches
        title={t("nextMatch")}
        matches={upcoming.filter((match) => !isInPlay(match)).slice(0, 1)}
      />
      <TablePlace team={team} />
      <Matches title={t("lastResults")} matches={results} />
    </>
  );
}

export function TeamOverview({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const names = useNames();
  return (
    <>
      <QueryView query={useTeamMatches(team.id)}>
        {(matches) => <Schedule team={team} {...matches} />}
      </QueryView>
      <LastXi team={team} />
      {team.competitionIds.length > 0 && (
        <>
          <SectionTitle title={t("tabs.competitions")} />
          <Card flush>
            {team.competitionIds.map((id, index) => (
              <ListRow
                key={id}
                title={names.competition(id)}
                subtitle={names.competitionCountry(id)}
                leading={<CompetitionBadge id={id} size={28} />}
                divided={index > 0}
                onPress={() => openCompetition(id)}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
