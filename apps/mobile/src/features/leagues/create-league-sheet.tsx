import { useLeagueChange } from "@football/client/leagues";
import { homeLeagues } from "@football/domain/competitions";
import { Sheet } from "@football/ui/sheet";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { getRandomBytes } from "../../device/random";
import { useLocale } from "../../i18n/use-locale";
import { openLeague } from "../../navigation/links";
import { SubmitFooter } from "./change-error";
import { type Definition, DefinitionFields, isComplete } from "./definition-fields";
import { RemindersSwitch } from "./reminders-switch";
import { useTimeZone } from "./use-time-zone";

// Browsers give `crypto.randomUUID` only to https pages.
function newUuid(): string {
  const hex = Array.from(getRandomBytes(15), (byte) => byte.toString(16).padStart(2, "0"));
  return hex.join("").replace(/(.{8})(.{4})(.{3})(.{3})/, "$1-$2-4$3-8$4-");
}

/** The id stays until the league is made, so that a retry after a lost reply makes no second one. */
type Draft = Definition & { id: string; reminders: boolean };

/** A closed form stays mounted, so what was typed is still there when it opens again. */
export function CreateLeagueSheet(props: { open: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation(["leagues", "common"]);
  const competitionIds = [homeLeagues[useLocale()]];
  const timeZone = useTimeZone();
  const create = useLeagueChange("POST /leagues");
  const blank = (): Draft => ({
    id: newUuid(),
    name: "",
    competitionIds,
    startsAt: "now",
    reminders: false,
  });
  const [draft, setDraft] = useState(blank);
  const [tried, setTried] = useState(false);
  const change = (part: Partial<Draft>): void => setDraft({ ...draft, ...part });

  function submit(): void {
    setTried(true);
    if (!isComplete(draft) || create.isPending) return;
    function onSuccess(): void {
      setDraft(blank());
      setTried(false);
      props.onClose();
      openLeague(draft.id);
    }
    create.mutate({ body: { ...draft, timeZone } }, { onSuccess });
  }

  return (
    <Sheet
      {...props}
      title={t("create.title")}
      closeLabel={t("common:close")}
      footer={
        <SubmitFooter
          error={create.error}
          label={t("create.submit")}
          busy={create.isPending}
          onPress={submit}
        />
      }
    >
      <DefinitionFields value={draft} tried={tried} onChange={change} onSubmit={submit} />
      <RemindersSwitch value={draft.reminders} onChange={(reminders) => change({ reminders })} />
    </Sheet>
  );
}
