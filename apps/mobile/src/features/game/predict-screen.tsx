import { Screen } from "@football/ui/screen";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SignInGate } from "../accounts/sign-in-gate";
import { LeaderboardSection } from "../leaderboard/leaderboard-section";
import { RemovalNotices } from "../leagues/removal-notices";
import { HistorySection } from "../predictions/history/history-section";
import { PointsCard } from "./points-card";
import { RoundSection } from "../predictions/round/round-section";
import { RulesButton } from "../predictions/rules-sheet";

const sections = { round: RoundSection, history: HistorySection, leaderboard: LeaderboardSection };
const sectionNames = ["round", "history", "leaderboard"] as const;

function Game(): ReactNode {
  const { t } = useTranslation("predictions");
  const params = useLocalSearchParams<{ section?: string }>();
  const name = sectionNames.find((known) => known === params.section) ?? "round";
  const Section = sections[name];
  return (
    <Section
      header={
        <>
          <RemovalNotices />
          <PointsCard />
          <SegmentedTabs
            label={t("sections.label")}
            options={sectionNames.map((value) => ({ value, label: t(`sections.${value}`) }))}
            value={name}
            onChange={(section) => router.setParams({ section })}
          />
        </>
      }
    />
  );
}

export function PredictScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.predict")} action={<RulesButton />}>
      <SignInGate>
        <Game />
      </SignInGate>
    </Screen>
  );
}
