import { Screen, ScrollBody } from "@football/ui/screen";
import { useScrollToTop } from "expo-router";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { useProfile } from "../accounts/use-profile";
import { AlertSettings } from "../alerts/alert-settings";
import { AccountActions } from "./account-actions";
import { DisplaySettings } from "./display-settings";
import { FollowList } from "./follow-list";
import { GuestCard, IdentityCard } from "./identity-card";
import { NewsSettings } from "./news-settings";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const body = useRef<ScrollView>(null);
  useScrollToTop(body);
  return (
    <Screen title={t("tabs.profile")}>
      <ScrollBody ref={body}>
        {profile ? <IdentityCard key={profile.id} profile={profile} /> : <GuestCard />}
        <FollowList />
        <DisplaySettings />
        <NewsSettings />
        <AlertSettings />
        {profile && <AccountActions key={`${profile.id} actions`} />}
      </ScrollBody>
    </Screen>
  );
}
