import { isOutage } from "@football/client/api-error";
import { Button } from "@football/ui/button";
import { ConfirmDialog } from "@football/ui/confirm-dialog";
import { SectionTitle } from "@football/ui/section-title";
import LogOut from "lucide-react-native/icons/log-out";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useErrorMessage } from "../../components/use-error-message";
import { useAccountDeletion } from "../accounts/use-account-deletion";
import { useSignOut } from "../accounts/use-session";

export function AccountActions(): ReactNode {
  const { t } = useTranslation(["profile", "common"]);
  const errorMessage = useErrorMessage();
  const signOut = useSignOut();
  const deletion = useAccountDeletion();
  const [confirming, setConfirming] = useState(false);
  const problem = isOutage(deletion.error)
    ? t("deletion.unconfirmed")
    : errorMessage(deletion.error);

  function cancel(): void {
    setConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <SectionTitle title={t("account")} />
      <Button
        label={t("signOut")}
        variant="outline"
        icon={LogOut}
        busy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
      <Button
        label={t("deletion.open")}
        variant="dangerOutline"
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        open={confirming}
        title={t("deletion.title")}
        message={t("deletion.text")}
        confirmLabel={t("deletion.confirm")}
        cancelLabel={t("common:cancel")}
        busy={deletion.isPending}
        error={deletion.error ? problem : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={cancel}
      />
    </>
  );
}
