import { useTeamMatches } from "@football/client/matches";
import type { RouteOutput } from "@football/domain/api";
import type { Team } from "@football/domain/api/catalog";
import { isInPlay } from "@football/domain/match-polling";
import { Card } from "@football/ui/card";
import { ListRow } from "@football/ui/list-row";
import { SectionTitle } from "@football/ui/section-title";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useNames } from "../../i18n/use-names";
import { openCompetition } from "../../navigation/links";
import { CompetitionBadge } from "../../components/competition-badge";
import { LastXi } from "../lineups/last-xi";
import { MatchListCard } from "../matches/match-list-card";
import { NoMatchData } from "../matches/no-match-data";
import { TablePlace } from "./table-place";

function Schedule({ upcoming, results }: RouteOutput<"GET /teams/:id/matches">): ReactNode {
  const { t } = useTranslation("teams");
  if (upcoming.length + results.length === 0) {
    return (
      <NoMatchData icon={CalendarOff} title={t("noMatches.title")} hint={t("noMatches.hint")} />
    );
  }
  const sections = [
    ["playingNow", upcoming.filter(isInPlay)],
    ["nextMatch", upcoming.filter((match) => !isInPlay(match)).slice(0, 1)],
    ["lastResults", results],
  ] as const;
  return sections
    .filter(([, matches]) => matches.length > 0)
    .map(([name, matches]) => (
      <Fragment key={name}>
        <SectionTitle title={t(name)} />
        <MatchListCard matches={matches} mixed />
      </Fragment>
    ));
}

export function TeamOverview({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const names = useNames();
  return (
    <>
      <QueryView query={useTeamMatches(team.id)}>
        {(matches) => <Schedule {...matches} />}
      </QueryView>
      <TablePlace team={team} />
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
