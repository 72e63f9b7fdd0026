import { useHealth } from "@football/client/health";
import { SIGN_IN_LIFETIME } from "@football/domain/sign-in";
import { Button } from "@football/ui/button";
import { Notice } from "@football/ui/notice";
import { Screen, ScrollBody } from "@football/ui/screen";
import { router, useLocalSearchParams } from "expo-router";
import Terminal from "lucide-react-native/icons/terminal";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Loading } from "../../components/loading";
import { useBack } from "../../navigation/use-back";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { mailAwaited } from "../../store/session";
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
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => state.session.awaitedMail);
  const [openedAt] = useState(Date.now);
  const awaited = stored && openedAt - stored.sentAt < SIGN_IN_LIFETIME ? stored : null;
  const [lastEmail, setLastEmail] = useState("");

  function changeAddress(): void {
    verification.reset();
    setLastEmail(awaited?.email ?? "");
    dispatch(mailAwaited(null));
  }

  return (
    <>
      {mailsPrinted && <Notice icon={Terminal} message={t("mailsPrinted")} />}
      {awaited ? (
        <CodeForm awaited={awaited} verification={verification} onChangeAddress={changeAddress} />
      ) : (
        <EmailForm lastEmail={lastEmail} />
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
    if (signedIn) return <Loading />;
    return <MailForms verification={verification} />;
  }

  return (
    <Screen title={t("signIn")} back={useBack()}>
      <ScrollBody>{step()}</ScrollBody>
    </Screen>
  );
}
