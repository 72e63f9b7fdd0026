import { readInviteCode } from "@football/domain/league-rules";
import { Button } from "@football/ui/button";
import { Sheet } from "@football/ui/sheet";
import { TextField } from "@football/ui/text-field";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

/** A typed code leads to the same invitation as a link. It stays typed, in case it was wrong. */
export function CodeSheet(props: { open: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation(["leagues", "common"]);
  const [text, setText] = useState("");
  const [tried, setTried] = useState(false);
  const code = readInviteCode(text);

  function submit(): void {
    setTried(true);
    if (!code) return;
    props.onClose();
    router.push(`/join/${code}`);
  }

  return (
    <Sheet {...props} title={t("join.title")} closeLabel={t("common:close")}>
      <TextField
        label={t("inviteCode")}
        value={text}
        hint={t("join.codeHint")}
        error={tried && !code ? t("join.codeRule") : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(typed) => {
          setText(typed);
          setTried(false);
        }}
        onSubmitEditing={submit}
      />
      <Button label={t("join.find")} onPress={submit} />
    </Sheet>
  );
}
