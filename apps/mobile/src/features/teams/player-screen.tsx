import { usePlayer } from "@football/client/catalog";
import type { Player } from "@football/domain/api/catalog";
import { Avatar, TeamBadge } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { ListRow } from "@football/ui/list-row";
import { Screen, ScrollBody } from "@football/ui/screen";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useNames } from "../../i18n/use-names";
import { openTeam } from "../../navigation/links";
import { useBack } from "../../navigation/use-back";
import { RelatedNews } from "../feed/related-news";
import { playerTarget } from "../follows/use-follows";
import { PlayerRumors } from "../rumors/player-rumors";
import { SubjectCard } from "./subject-card";

function PlayerPage({ player }: { player: Player }): ReactNode {
  const { t } = useTranslation("teams");
  const names = useNames();
  const { id, name, team, position, nationality, photoUrl } = player;
  return (
    <ScrollBody>
      <SubjectCard
        picture={<Avatar name={name} imageUrl={photoUrl} size={72} />}
        name={name}
        details={[position && names.position(position), nationality && names.country(nationality)]}
        target={playerTarget(player)}
      />
      {team && (
        <Card flush>
          <ListRow
            title={names.team(team)}
            subtitle={t(team.national ? "nationalTeam" : "club")}
            leading={<TeamBadge name={team.name} imageUrl={team.badgeUrl} size={34} />}
            onPress={() => openTeam(team.id)}
          />
        </Card>
      )}
      <PlayerRumors playerId={id} />
      <RelatedNews subject="player" id={id} />
    </ScrollBody>
  );
}

export function PlayerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation("teams");
  return (
    <Screen title={t("player")} back={useBack()}>
      <QueryView query={usePlayer(id)}>{(player) => <PlayerPage player={player} />}</QueryView>
    </Screen>
  );
}
