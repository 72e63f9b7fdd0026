import { useHealth } from "@football/client/health";
import { Button } from "@football/ui/button";
import { Notice } from "@football/ui/notice";
import { Screen, ScrollBody } from "@football/ui/screen";
import { router, useLocalSearchParams } from "expo-router";
import Terminal from "lucide-react-native/icons/terminal";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useBack } from "../../navigation/use-back";
import { useAppSelector } from "../../store/hooks";
import { CodeForm } from "./code-form";
import { EmailForm } from "./email-form";
import { FormIntro } from "./form-intro";
import { LinkConfirmation } from "./link-confirmation";
import { NameForm } from "./name-form";
import { useSignedIn } from "./use-profile";
import { useVerification, type Verification } from "./use-session";

function MailForms({ verification }: { verification: Verification }): ReactNode {
  const { t } = useTranslation("accounts");
  const mailsPrinted = useHealth()?.mailsPrinted;
  const [{ email, sent }, setMail] = useState({ email: "", sent: false });

  function changeAddress(): void {
    verification.reset();
    setMail({ email, sent: false });
  }

  return (
    <>
      {mailsPrinted && <Notice icon={Terminal} message={t("mailsPrinted")} />}
      {sent ? (
        <CodeForm email={email} verification={verification} onChangeAddress={changeAddress} />
      ) : (
        <EmailForm email={email} onSent={(address) => setMail({ email: address, sent: true })} />
      )}
    </>
  );
}

function Welcome({ givenName, onDone }: { givenName: string; onDone: () => void }): ReactNode {
  const { t } = useTranslation("accounts");
  const [name, setName] = useState("");
  return (
    <>
      <FormIntro title={t("welcome.title")} text={t("welcome.text", { name: givenName })} />
      <NameForm name={name} onChange={setName} onSaved={onDone} />
      <Button label={t("welcome.later")} variant="ghost" onPress={onDone} />
    </>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation("accounts");
  const { token } = useLocalSearchParams<{ token?: string }>();
  const returnTo = useAppSelector((state) => state.session.returnTo) ?? "/profile";
  const signedIn = useSignedIn();
  const verification = useVerification();
  const { data: verified, isIdle } = verification;

  // With nothing to verify, the user has signed in through another tab.
  const finished = verified ? !verified.newAccount : signedIn && isIdle && !token;
  useEffect(() => {
    if (finished) router.dismissTo(returnTo);
  }, [finished, returnTo]);

  function step(): ReactNode {
    if (verified?.newAccount) {
      const leave = (): void => router.dismissTo(returnTo);
      return <Welcome givenName={verified.profile.displayName} onDone={leave} />;
    }
    if (token) return <LinkConfirmation token={token} verification={verification} />;
    return <MailForms verification={verification} />;
  }

  return (
    <Screen title={t("signIn")} back={useBack()}>
      <ScrollBody>{step()}</ScrollBody>
    </Screen>
  );
}
