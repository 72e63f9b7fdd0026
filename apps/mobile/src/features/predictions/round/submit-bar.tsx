import { useOnline } from "@football/client/connection";
import { Button } from "@football/ui/button";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSubmitPicks } from "../use-submit-picks";
import type { RoundEntry } from "./use-round-entries";
import { useUnsentPicks } from "./use-unsent-picks";

/** Submits every draft of the round at once. It shows only while there are any. */
export function SubmitBar({ entries }: { entries: RoundEntry[] }): ReactNode {
  const { t } = useTranslation("predictions");
  const online = useOnline();
  const { submit, busy } = useSubmitPicks();
  const picks = useUnsentPicks(entries);
  if (picks.length === 0) return null;
  return (
    <Column
      gap="$xs"
      paddingHorizontal="$lg"
      paddingVertical="$sm"
      borderTopWidth={1}
      borderColor="$divider"
    >
      {!online && (
        <Text variant="caption" color="$warning" centered>
          {t("offline")}
        </Text>
      )}
      <Button
        label={t("round.submit", { count: picks.length })}
        busy={busy}
        disabled={!online}
        onPress={() => submit(picks)}
      />
    </Column>
  );
}
