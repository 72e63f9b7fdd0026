import { errorCode } from "@football/client/api-error";
import { Button } from "@football/ui/button";
import { Notice } from "@football/ui/notice";
import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OpenInApp } from "../../components/open-in-app";
import { useErrorMessage } from "../../components/use-error-message";
import { openInPhoneApp } from "../../device/phone-app";
import { FormIntro } from "./form-intro";
import { useProfile } from "./use-profile";
import type { Verification } from "./use-session";

interface LinkConfirmationProps {
  token: string;
  verification: Verification;
}

/** Mail scanners open links and run their scripts, so only a press spends the token. */
export function LinkConfirmation({ token, verification }: LinkConfirmationProps): ReactNode {
  const { t } = useTranslation("accounts");
  const errorMessage = useErrorMessage();
  const { mutate, reset, isPending, error } = verification;
  const current = useProfile();

  function startOver(): void {
    reset();
    router.setParams({ token: undefined });
  }

  if (errorCode(error) === "invalid_link") {
    return (
      <>
        <FormIntro title={t("link.spentTitle")} text={t("link.spentText")} />
        <Button label={t("link.startOver")} onPress={startOver} />
      </>
    );
  }
  return (
    <>
      <FormIntro title={t("link.title")} text={t("link.text")} />
      {current && !isPending && (
        <Notice
          icon={UserRound}
          tone="warning"
          message={t("link.switches", { email: current.email })}
        />
      )}
      {error && <Notice icon={CircleAlert} tone="danger" message={errorMessage(error)} />}
      <Button label={t("link.confirm")} busy={isPending} onPress={() => mutate({ token })} />
      {openInPhoneApp && (
        <>
          <OpenInApp path={`/sign-in?token=${encodeURIComponent(token)}`} />
          <Notice icon={Smartphone} tone="neutral" message={t("link.codeWorksToo")} />
        </>
      )}
    </>
  );
}
