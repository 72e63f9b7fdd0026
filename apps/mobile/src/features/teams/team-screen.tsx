import { useTeam } from "@football/client/catalog";
import type { RouteOutput } from "@football/domain/api";
import { TeamBadge } from "@football/ui/avatar";
import { Screen, ScrollBody } from "@football/ui/screen";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { ShareLinkButton } from "../../components/share-link-button";
import { useNames } from "../../i18n/use-names";
import { useBack } from "../../navigation/use-back";
import { useTabParam } from "../../navigation/use-tab-param";
import { RelatedNews } from "../feed/related-news";
import { teamTarget } from "../follows/use-follows";
import { TeamTransfers } from "../rumors/team-transfers";
import { Squad } from "./squad";
import { SubjectCard } from "./subject-card";
import { TeamFixtures } from "./team-fixtures";
import { TeamOverview } from "./team-overview";

const tabs = ["overview", "matches", "news", "squad", "transfers"] as const;

function TeamPage({ team }: { team: RouteOutput<"GET /teams/:id"> }): ReactNode {
  const { t } = useTranslation("teams");
  const names = useNames();
  const name = names.team(team);
  const shownTabs = tabs.filter((each) => each !== "transfers" || !team.national);
  const [tab, setTab] = useTabParam(shownTabs, "overview");
  return (
    <ScrollBody>
      <SubjectCard
        picture={<TeamBadge name={name} imageUrl={team.badgeUrl} size={64} />}
        name={name}
        details={[team.national ? t("nationalTeam") : team.country && names.country(team.country)]}
        target={teamTarget(team)}
      />
      <SegmentedTabs
        label={t("tabs.label")}
        options={shownTabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === "overview" && <TeamOverview team={team} />}
      {tab === "matches" && <TeamFixtures team={team} />}
      {tab === "news" && <RelatedNews subject="team" id={team.id} untitled />}
      {tab === "squad" && <Squad teamId={team.id} squad={team.squad} />}
      {tab === "transfers" && <TeamTransfers teamId={team.id} />}
    </ScrollBody>
  );
}

export function TeamScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation("teams");
  const names = useNames();
  const query = useTeam(id);
  const share = query.data && (
    <ShareLinkButton title={names.team(query.data)} path={`/team/${id}`} />
  );
  return (
    <Screen title={t("team")} back={useBack()} action={share}>
      <QueryView query={query}>{(team) => <TeamPage team={team} />}</QueryView>
    </Screen>
  );
}
