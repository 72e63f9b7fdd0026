import { useTeamMatches } from "@football/client/matches";
import type { Team } from "@football/domain/api/catalog";
import { isInPlay } from "@football/domain/match-polling";
import { Card } from "@football/ui/card";
import { ListRow } from "@football/ui/list-row";
import { SectionTitle } from "@football/ui/section-title";
import { useIsFocused } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useNames } from "../../i18n/use-names";
import { CompetitionBadge } from "../competitions/competition-badge";
import { openCompetition } from "../competitions/open-competition";
import { LastXi } from "../lineups/last-xi";
import { MatchListCard } from "../matches/match-list-card";
import { NoMatchData } from "../matches/no-match-data";

function TeamMatches({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation("teams");
  return (
    <QueryView query={useTeamMatches(teamId, useIsFocused())}>
      {({ upcoming: [next], results }) => (
        <>
          {next && (
            <>
              <SectionTitle title={t(isInPlay(next) ? "playingNow" : "nextMatch")} />
              <MatchListCard matches={[next]} />
            </>
          )}
          {results.length > 0 && (
            <>
              <SectionTitle title={t("lastResults")} />
              <MatchListCard matches={results} />
            </>
          )}
          {!next && results.length === 0 && (
            <NoMatchData
              icon={CalendarOff}
              title={t("noMatches.title")}
              hint={t("noMatches.hint")}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

export function TeamOverview({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const names = useNames();
  return (
    <>
      <TeamMatches teamId={team.id} />
      <LastXi team={team} />
      {team.competitionIds.length > 0 && (
        <>
          <SectionTitle title={t("tabs.competitions")} />
          <Card flush>
            {team.competitionIds.map((id, index) => (
              <ListRow
                key={id}
                title={names.competition(id)}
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
