import { useSearch } from "@football/client/catalog";
import type { RouteOutput } from "@football/domain/api";
import { Avatar, TeamBadge } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { EmptyState } from "@football/ui/empty-state";
import { ListRow } from "@football/ui/list-row";
import { Screen, ScrollBody } from "@football/ui/screen";
import { SectionTitle } from "@football/ui/section-title";
import { Column } from "@football/ui/stack";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { CompetitionBadge } from "../../components/competition-badge";
import { QueryView } from "../../components/query-view";
import { useNames } from "../../i18n/use-names";
import { openCompetition, openPlayer, openTeam } from "../../navigation/links";
import { useBack } from "../../navigation/use-back";
import { FollowButton } from "../follows/follow-button";
import { TeamsByCompetition } from "../follows/teams-by-competition";
import { playerTarget, teamTarget } from "../follows/use-follows";
import { SearchField } from "../follows/search-field";

function Results({
  found: { competitionIds, teams, players },
}: {
  found: RouteOutput<"GET /search">;
}): ReactNode {
  const { t } = useTranslation("teams");
  const names = useNames();
  if (competitionIds.length + teams.length + players.length === 0) {
    return <EmptyState icon={SearchX} title={t("search.nothing")} hint={t("search.nothingHint")} />;
  }
  return (
    <ScrollBody>
      {competitionIds.length > 0 && (
        <>
          <SectionTitle title={t("search.competitions")} />
          <Card flush>
            {competitionIds.map((id, index) => (
              <ListRow
                key={id}
                title={names.competition(id)}
                subtitle={names.competitionCountry(id)}
                leading={<CompetitionBadge id={id} size={36} />}
                divided={index > 0}
                onPress={() => openCompetition(id)}
              />
            ))}
          </Card>
        </>
      )}
      {teams.length > 0 && (
        <>
          <SectionTitle title={t("search.teams")} />
          <Card flush>
            {teams.map((team, index) => (
              <ListRow
                key={team.id}
                title={names.team(team)}
                subtitle={team.national ? t("nationalTeam") : names.country(team.country ?? "")}
                leading={<TeamBadge name={team.name} imageUrl={team.badgeUrl} size={36} />}
                action={<FollowButton target={teamTarget(team)} compact />}
                divided={index > 0}
                onPress={() => openTeam(team.id)}
              />
            ))}
          </Card>
        </>
      )}
      {players.length > 0 && (
        <>
          <SectionTitle title={t("search.players")} />
          <Card flush>
            {players.map((player, index) => (
              <ListRow
                key={player.id}
                title={player.name}
                subtitle={player.team ? names.team(player.team) : undefined}
                leading={<Avatar name={player.name} imageUrl={player.photoUrl} size={36} />}
                action={<FollowButton target={playerTarget(player)} compact />}
                divided={index > 0}
                onPress={() => openPlayer(player.id)}
              />
            ))}
          </Card>
        </>
      )}
    </ScrollBody>
  );
}

function Found({ text }: { text: string }): ReactNode {
  return <QueryView query={useSearch(text)}>{(found) => <Results found={found} />}</QueryView>;
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation("teams");
  const [text, setText] = useState("");
  return (
    <Screen title={t("search.title")} back={useBack()}>
      <Column paddingHorizontal="$lg" paddingBottom="$sm">
        <SearchField label={t("search.label")} value={text} onChange={setText} />
      </Column>
      {text.trim() ? <Found text={text.trim()} /> : <TeamsByCompetition onOpen={openTeam} />}
    </Screen>
  );
}
