import type { League } from "@football/domain/api/leagues";
import { formatInviteCode } from "@football/domain/league-rules";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { showToast } from "@football/ui/toast";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { shareLink } from "../../device/links";

/** Offers the league's link and code to the share sheet. */
export function useInviting({ name, code, inviteUrl }: League): () => void {
  const { t } = useTranslation("leagues");
  return () => {
    shareLink(t("invite.message", { name, code: formatInviteCode(code) }), inviteUrl).then(
      (outcome) => outcome === "copied" && showToast(t("invite.copied")),
      () => showToast(t("invite.failed"), { tone: "warning", detail: inviteUrl }),
    );
  };
}

export function InviteCard({ league }: { league: League }): ReactNode {
  const { t } = useTranslation("leagues");
  const invite = useInviting(league);
  return (
    <Card navy gap="$md">
      {league.memberCount === 1 && (
        <Text variant="label" color="$onNavy">
          {t("invite.alone")}
        </Text>
      )}
      <Row gap="$sm" flexWrap="wrap" justifyContent="space-between">
        <Column>
          <Text variant="caption" color="$onNavyMuted">
            {t("inviteCode")}
          </Text>
          <Text testID="league-code" variant="heading" color="$onNavy" userSelect="text">
            {formatInviteCode(league.code)}
          </Text>
        </Column>
        <Button label={t("invite.action")} variant="onNavy" icon={UserPlus} onPress={invite} />
      </Row>
    </Card>
  );
}
