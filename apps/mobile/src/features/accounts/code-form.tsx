import { errorCode } from "@football/client/api-error";
import { Button } from "@football/ui/button";
import { Notice } from "@football/ui/notice";
import { TextField } from "@football/ui/text-field";
import { showToast } from "@football/ui/toast";
import Clock from "lucide-react-native/icons/clock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useErrorMessage } from "../../components/use-error-message";
import type { AwaitedMail } from "../../store/session";
import { FormIntro } from "./form-intro";
import { useMailProblem, useMailRequest } from "./use-mail-request";
import type { Verification } from "./use-session";

const CODE_LENGTH = 6;

interface CodeFormProps {
  awaited: AwaitedMail;
  verification: Verification;
  onChangeAddress: () => void;
}

export function CodeForm({
  awaited: { email, delayed },
  verification,
  onChangeAddress,
}: CodeFormProps): ReactNode {
  const { t } = useTranslation("accounts");
  const errorMessage = useErrorMessage();
  const mail = useMailRequest();
  const mailProblem = useMailProblem();
  const [code, setCode] = useState("");
  const { mutate, reset, isPending, isSuccess, error } = verification;

  function problem(): string {
    if (errorCode(error) === "tries_spent") return t("code.triesSpent");
    return errorCode(error) === "invalid_code" ? t("code.wrong") : errorMessage(error);
  }

  function type(text: string): void {
    const digits = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    if (error) reset();
    submit(digits);
  }

  function submit(digits: string): void {
    if (!isPending && !isSuccess && digits.length === CODE_LENGTH) mutate({ email, code: digits });
  }

  function sendAgain(): void {
    type("");
    mail.mutate(email, {
      onSuccess: () => showToast(t("code.sentAgain")),
      onError: (failure) => showToast(mailProblem(failure), { tone: "danger" }),
    });
  }

  return (
    <>
      <FormIntro title={t("code.title")} text={t("code.text", { email })} />
      {delayed && <Notice icon={Clock} tone="neutral" message={t("code.delayed")} />}
      <TextField
        label={t("code.label")}
        value={code}
        error={error ? problem() : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onChangeText={type}
        onSubmitEditing={() => submit(code)}
      />
      <Button
        label={t("signIn")}
        busy={isPending}
        disabled={code.length < CODE_LENGTH}
        onPress={() => submit(code)}
      />
      <Button
        label={t("code.sendAgain")}
        variant="outline"
        busy={mail.isPending}
        onPress={sendAgain}
      />
      <Button label={t("code.changeAddress")} variant="ghost" onPress={onChangeAddress} />
    </>
  );
}
