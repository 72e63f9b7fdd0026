import { Screen, ScrollBody } from "@football/ui/screen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../accounts/use-profile";
import { AlertSettings } from "../alerts/alert-settings";
import { AccountActions } from "./account-actions";
import { DisplaySettings } from "./display-settings";
import { FollowList } from "./follow-list";
import { GuestCard, IdentityCard } from "./identity-card";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Screen title={t("tabs.profile")}>
      <ScrollBody>
        {profile ? <IdentityCard profile={profile} /> : <GuestCard />}
        <FollowList />
        <DisplaySettings />
        <AlertSettings />
        {profile && <AccountActions />}
      </ScrollBody>
    </Screen>
  );
}
