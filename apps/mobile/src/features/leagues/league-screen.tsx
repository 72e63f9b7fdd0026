import { errorCode } from "@football/client/api-error";
import { useLeague } from "@football/client/leagues";
import type { League } from "@football/domain/api/leagues";
import { Button } from "@football/ui/button";
import { EmptyState } from "@football/ui/empty-state";
import { IconButton } from "@football/ui/icon-button";
import { Screen } from "@football/ui/screen";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { router, useLocalSearchParams } from "expo-router";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useBack } from "../../navigation/use-back";
import { useTabParam } from "../../navigation/use-tab-param";
import { SignInGate } from "../accounts/sign-in-gate";
import { useSignedIn } from "../accounts/use-profile";
import { useInviting } from "./invite-card";
import { type LeagueTab, type LeagueTabProps, leagueTabs, showInLeague } from "./league-view";
import { useLeagueLine } from "./league-words";
import { MembersTab } from "./manage/members-tab";
import { PicksTab } from "./picks-tab";
import { RoundsTab } from "./rounds/rounds-tab";
import { TableTab } from "./table/table-tab";

const tabBodies: Record<LeagueTab, ComponentType<LeagueTabProps>> = {
  table: TableTab,
  rounds: RoundsTab,
  picks: PicksTab,
  members: MembersTab,
};
const pastTabs = ["table", "rounds"] as const;

function PastSeasonBar({ season }: { season: number }): ReactNode {
  const { t } = useTranslation("leagues");
  return (
    <Row paddingLeft="$md" borderRadius="$box" backgroundColor="$highlight">
      <Text variant="label" flex={1}>
        {t("season.past", { season })}
      </Text>
      <Button
        label={t("season.current")}
        variant="ghost"
        flexShrink={1}
        onPress={() => showInLeague({ tab: "table", season: "", round: "" })}
      />
    </Row>
  );
}

function LeaguePage({ league }: { league: League }): ReactNode {
  const { t } = useTranslation("leagues");
  const leagueLine = useLeagueLine();
  const asked = Number(useLocalSearchParams<{ season?: string }>().season);
  const season = Number.isInteger(asked) && asked >= 1 && asked < league.season ? asked : undefined;
  const tabs: readonly LeagueTab[] = season ? pastTabs : leagueTabs;
  const [tab, setTab] = useTabParam(tabs, "table");
  const Body = tabBodies[tab];
  const header = (
    <>
      {season ? (
        <PastSeasonBar season={season} />
      ) : (
        <Text variant="small" muted>
          {leagueLine(league)}
        </Text>
      )}
      <SegmentedTabs
        label={t("tabs.label")}
        options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  return <Body key={season} league={league} shown={{ id: league.id, season }} header={header} />;
}

function InviteButton({ league }: { league: League }): ReactNode {
  const { t } = useTranslation("leagues");
  return <IconButton icon={UserPlus} label={t("invite.action")} onPress={useInviting(league)} />;
}

export function LeagueScreen(): ReactNode {
  const { t } = useTranslation("leagues");
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLeague(id, useSignedIn());
  const wasRemoved = errorCode(query.error) === "removed_from_league";
  const invitable = !wasRemoved && query.data;
  return (
    <Screen
      title={query.data?.name ?? t("title")}
      back={useBack()}
      action={invitable && <InviteButton league={invitable} />}
    >
      <SignInGate hint={t("signInHint")}>
        {wasRemoved ? (
          <EmptyState
            icon={UserMinus}
            title={t("removed.title")}
            hint={t("removed.hint")}
            action={{ label: t("title"), onPress: () => router.dismissTo("/leagues") }}
          />
        ) : (
          <QueryView query={query}>{(league) => <LeaguePage league={league} />}</QueryView>
        )}
      </SignInGate>
    </Screen>
  );
}
