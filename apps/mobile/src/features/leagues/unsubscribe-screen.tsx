import { useUnsubscribe } from "@football/client/leagues";
import { Button } from "@football/ui/button";
import { EmptyState } from "@football/ui/empty-state";
import { Screen, ScrollBody } from "@football/ui/screen";
import { useLocalSearchParams } from "expo-router";
import MailCheck from "lucide-react-native/icons/mail-check";
import MailX from "lucide-react-native/icons/mail-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBack } from "../../navigation/use-back";
import { ChangeError } from "./change-error";

/** Where the link in a reminder mail leads. It needs no sign-in, and opening it stops nothing. */
export function UnsubscribeScreen(): ReactNode {
  const { t } = useTranslation("leagues");
  const { token } = useLocalSearchParams<{ token: string }>();
  const { data, error, isPending, mutate } = useUnsubscribe();
  const name = data?.leagueName;
  return (
    <Screen title={t("mails.label")} back={useBack()}>
      <ScrollBody>
        {data ? (
          <EmptyState
            icon={MailCheck}
            title={name ? t("mails.stopped", { name }) : t("mails.unknown")}
            hint={name ? t("mails.stoppedHint") : t("mails.unknownHint")}
          />
        ) : (
          <>
            <EmptyState icon={MailX} title={t("mails.ask")} hint={t("mails.askHint")} />
            <ChangeError error={error} />
            <Button label={t("mails.stop")} busy={isPending} onPress={() => mutate(token)} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
