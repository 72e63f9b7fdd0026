import { useLeagueChange } from "@football/client/leagues";
import type { League } from "@football/domain/api/leagues";
import { Sheet } from "@football/ui/sheet";
import { Text } from "@football/ui/text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { SubmitFooter } from "../change-error";
import { type Definition, DefinitionFields, isComplete } from "../definition-fields";

interface EditLeagueProps {
  league: League;
  open: boolean;
  onClose: () => void;
}

/** Sends only what was edited, and keeps that while it is closed. */
export function EditLeagueSheet({ league, open, onClose }: EditLeagueProps): ReactNode {
  const { t } = useTranslation(["leagues", "common"]);
  const change = useLeagueChange("PATCH /leagues/:id");
  const [edits, setEdits] = useState<Partial<Definition>>({});
  const value = {
    name: league.name,
    competitionIds: league.competitionIds ?? [],
    startsAt: league.startsAt ?? "season",
    ...edits,
  };

  function submit(): void {
    if (!isComplete(value) || change.isPending) return;
    function onSuccess(): void {
      setEdits({});
      onClose();
    }
    change.mutate({ params: { id: league.id }, body: edits }, { onSuccess });
  }

  return (
    <Sheet
      open={open}
      title={t("edit.title")}
      closeLabel={t("common:close")}
      onClose={onClose}
      footer={
        <SubmitFooter
          error={change.error}
          label={t("edit.submit")}
          busy={change.isPending}
          onPress={submit}
        />
      }
    >
      <DefinitionFields
        value={value}
        since={league.startsAt}
        tried
        onChange={(part) => setEdits({ ...edits, ...part })}
        onSubmit={submit}
      />
      <Text variant="small" muted>
        {t("edit.hint")}
      </Text>
    </Sheet>
  );
}
