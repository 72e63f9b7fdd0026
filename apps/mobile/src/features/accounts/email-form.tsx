import { Button } from "@football/ui/button";
import { TextField } from "@football/ui/text-field";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FormIntro } from "./form-intro";
import { useMailProblem, useMailRequest } from "./use-mail-request";

export function EmailForm({ lastEmail }: { lastEmail: string }): ReactNode {
  const { t } = useTranslation("accounts");
  const problem = useMailProblem();
  const [email, setEmail] = useState(lastEmail);
  const { mutate, reset, isPending, error } = useMailRequest();

  function send(): void {
    if (!isPending) mutate(email);
  }

  return (
    <>
      <FormIntro title={t("email.title")} text={t("email.text")} />
      <TextField
        label={t("email.label")}
        value={email}
        error={error ? problem(error) : undefined}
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
