import { usePlayer } from "@football/client/players";
import type { PlayerPage } from "@football/domain/api/players";
import { Avatar, TeamBadge } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { ListRow } from "@football/ui/list-row";
import { Notice } from "@football/ui/notice";
import { Screen, ScrollBody } from "@football/ui/screen";
import { Skeleton } from "@football/ui/skeleton";
import { useLocalSearchParams } from "expo-router";
import Cross from "lucide-react-native/icons/cross";
import { type ReactNode, Suspense } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { ShareLinkButton } from "../../components/share-link-button";
import { useNames } from "../../i18n/use-names";
import { openTeam } from "../../navigation/links";
import { useBack } from "../../navigation/use-back";
import { RelatedNews } from "../feed/related-news";
import { playerTarget } from "../follows/use-follows";
import { useAbsenceText } from "../lineups/absence";
import { PlayerRecord } from "../lineups/load";
import { PlayerRumors } from "../rumors/player-rumors";
import { SubjectCard } from "./subject-card";

function Page({ player }: { player: PlayerPage }): ReactNode {
  const { t } = useTranslation(["teams", "lineups"]);
  const names = useNames();
  const absenceText = useAbsenceText();
  const { id, name, team, number, position, age, nationality, photoUrl, absence } = player;
  const details = [
    number === null ? null : t("lineups:player.number", { number }),
    position && names.position(position),
    age === null ? null : t("lineups:player.age", { count: age }),
    nationality && names.country(nationality),
  ];
  return (
    <ScrollBody>
      <SubjectCard
        picture={<Avatar name={name} imageUrl={photoUrl} size={72} />}
        name={name}
        details={details}
        target={playerTarget(player)}
      />
      {absence && (
        <Notice
          icon={Cross}
          tone={absence.status === "missing" ? "danger" : "warning"}
          title={t(`lineups:absences.${absence.status}`)}
          message={absenceText(absence, true)}
        />
      )}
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
      <Suspense fallback={<Skeleton height={320} borderRadius="$box" />}>
        <PlayerRecord player={player} />
      </Suspense>
      <RelatedNews subject="player" id={id} />
    </ScrollBody>
  );
}

export function PlayerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation("teams");
  const query = usePlayer(id);
  const share = query.data && <ShareLinkButton title={query.data.name} path={`/player/${id}`} />;
  return (
    <Screen title={t("player")} back={useBack()} action={share}>
      <QueryView query={query}>{(player) => <Page player={player} />}</QueryView>
    </Screen>
  );
}
