import { errorCode, errorStatus } from "@football/client/api-error";
import { Button } from "@football/ui/button";
import { TextField } from "@football/ui/text-field";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useErrorMessage } from "../../components/use-error-message";
import { FormIntro } from "./form-intro";
import { useMailRequest } from "./use-mail-request";

interface EmailFormProps {
  email: string;
  onSent: (email: string) => void;
}

export function EmailForm({ email: lastEmail, onSent }: EmailFormProps): ReactNode {
  const { t } = useTranslation("accounts");
  const errorMessage = useErrorMessage();
  const [email, setEmail] = useState(lastEmail);
  const { mutate, reset, isPending, error } = useMailRequest();

  function problem(): string {
    if (errorCode(error) === "mail_unavailable") return t("email.notSent");
    return errorStatus(error) === 400 ? t("email.invalid") : errorMessage(error);
  }

  function send(): void {
    if (!isPending) mutate(email, { onSuccess: () => onSent(email.trim()) });
  }

  return (
    <>
      <FormIntro title={t("email.title")} text={t("email.text")} />
      <TextField
        label={t("email.label")}
        value={email}
        error={error ? problem() : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={(text) => {
          setEmail(text);
          if (error) reset();
        }}
        onSubmitEditing={send}
      />
      <Button label={t("email.send")} busy={isPending} onPress={send} />
    </>
  );
}
