import { useLeagueChange, useLeagues } from "@football/client/leagues";
import { Button } from "@football/ui/button";
import { Notice } from "@football/ui/notice";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** Tells of each league that the user was removed from, until they have read it. */
export function RemovalNotices(): ReactNode {
  const { t } = useTranslation("leagues");
  const dismiss = useLeagueChange("DELETE /leagues/:id/removal");
  return useLeagues().data?.removals.map(({ id, name }) => (
    <Notice
      key={id}
      icon={UserMinus}
      tone="warning"
      title={t("removed.named", { name })}
      message={t("removed.hint")}
    >
      <Button
        label={t("removed.dismiss")}
        variant="onNavy"
        busy={dismiss.isPending}
        onPress={() => dismiss.mutate({ params: { id } })}
      />
    </Notice>
  ));
}
