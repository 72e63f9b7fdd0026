import { useLeague } from "@football/client/leagues";
import { Screen, ScrollBody } from "@football/ui/screen";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useBack } from "../../navigation/use-back";
import { useTabParam } from "../../navigation/use-tab-param";
import { SignInGate } from "../accounts/sign-in-gate";
import { useSignedIn } from "../accounts/use-profile";
import { InviteCard } from "./invite-card";
import { LeagueMembers } from "./league-members";
import { LeaguePicks } from "./league-picks";
import { LeagueTable } from "./league-table";

const tabs = { table: LeagueTable, picks: LeaguePicks, members: LeagueMembers };
const tabNames = ["table", "picks", "members"] as const;

export function LeagueScreen(): ReactNode {
  const { t } = useTranslation("leagues");
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLeague(id, useSignedIn());
  const [name, setName] = useTabParam(tabNames, "table");
  const Tab = tabs[name];
  return (
    <Screen title={query.data?.name ?? t("title")} back={useBack()}>
      <SignInGate hint={t("signInHint")}>
        <QueryView query={query}>
          {(league) => (
            <ScrollBody>
              <InviteCard league={league} />
              <SegmentedTabs
                label={t("tabs.label")}
                options={tabNames.map((value) => ({ value, label: t(`tabs.${value}`) }))}
                value={name}
                onChange={setName}
              />
              <Tab league={league} />
            </ScrollBody>
          )}
        </QueryView>
      </SignInGate>
    </Screen>
  );
}
