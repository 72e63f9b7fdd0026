import { errorCode } from "@football/client/api-error";
import {
  isDisplayName,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
  tidyDisplayName,
} from "@football/domain/display-name";
import { Button } from "@football/ui/button";
import { TextField } from "@football/ui/text-field";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useErrorMessage } from "../../components/use-error-message";
import { useRename } from "./use-session";

const lengths = { min: MIN_DISPLAY_NAME_LENGTH, max: MAX_DISPLAY_NAME_LENGTH };

interface NameFormProps {
  /** Held by the caller, so that closing a sheet loses nothing. */
  name: string;
  onChange: (name: string) => void;
  onSaved: () => void;
}

export function NameForm({ name, onChange, onSaved }: NameFormProps): ReactNode {
  const { t } = useTranslation(["accounts", "common"]);
  const errorMessage = useErrorMessage();
  const { mutate, isPending } = useRename();
  const [problem, setProblem] = useState<string>();

  function save(): void {
    const displayName = tidyDisplayName(name);
    if (!isDisplayName(displayName)) return setProblem(t("name.invalid", lengths));
    mutate(displayName, {
      onSuccess: onSaved,
      onError: (error) =>
        setProblem(errorCode(error) === "name_taken" ? t("name.taken") : errorMessage(error)),
    });
  }

  return (
    <>
      <TextField
        label={t("name.label")}
        hint={t("name.hint", lengths)}
        value={name}
        error={problem}
        autoComplete="nickname"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(text) => {
          onChange(text);
          setProblem(undefined);
        }}
        onSubmitEditing={save}
      />
      <Button label={t("common:save")} busy={isPending} onPress={save} />
    </>
  );
}
