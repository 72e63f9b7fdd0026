import { errorCode, isOutage } from "@football/client/api-error";
import { PickConflict, type PickToSave, savePick, UNCONFIRMED } from "@football/client/save-pick";
import { pickFor } from "@football/domain/pairing";
import { isSamePick } from "@football/domain/points";
import { showToast } from "@football/ui/toast";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useErrorMessage } from "../../components/use-error-message";
import { feelSuccess } from "../../device/haptics";
import { draftCleared } from "../../store/drafts";
import { useAppStore } from "../../store/hooks";
import { pickText } from "../picks/pick-text";

const closedCodes = new Set<string | undefined>(["locked", "awaiting_date", "match_cancelled"]);

interface PickSubmitter {
  submit: (picks: PickToSave[]) => void;
  busy: boolean;
}

/** Saves picks and says how it went. A pick that was not saved keeps its draft. */
export function useSubmitPicks(): PickSubmitter {
  const { t } = useTranslation("predictions");
  const errorMessage = useErrorMessage();
  const queryClient = useQueryClient();
  const store = useAppStore();
  const [busy, setBusy] = useState(false);

  async function save(pick: PickToSave): Promise<void> {
    await savePick(queryClient, pick);
    // The steppers may have moved on while the request was under way.
    const draft = store.getState().drafts.byMatch[pick.matchId];
    const left = draft && pickFor(pick.teams, { ...pick.teams, ...draft });
    if (!left || isSamePick(pick, left)) store.dispatch(draftCleared(pick.matchId));
  }

  function reportFailure(error: unknown, count: number): void {
    const code = errorCode(error);
    if (code === UNCONFIRMED) {
      showToast(t("save.unconfirmed"), { tone: "warning", detail: t("save.unconfirmedHint") });
      return;
    }
    let detail = isOutage(error) ? t("save.tryAgain") : errorMessage(error);
    if (code === "stale_revision") detail = t("save.changedElsewhere");
    if (error instanceof PickConflict)
      detail = t("save.conflict", { score: pickText(error.theirs) });
    if (closedCodes.has(code) || code === "teams_changed") {
      detail = t(code === "teams_changed" ? "save.teamsChanged" : "save.closed");
      // The screen offered a pick that the server refused, so its match is out of date.
      void queryClient.refetchQueries({ type: "active" });
    }
    showToast(t("save.failed", { count }), { tone: "danger", detail });
  }

  async function submit(picks: PickToSave[]): Promise<void> {
    setBusy(true);
    const outcomes = await Promise.allSettled(picks.map(save));
    setBusy(false);
    const failures = outcomes.filter((outcome) => outcome.status === "rejected");
    if (failures[0]) return reportFailure(failures[0].reason, failures.length);
    feelSuccess();
    const [first] = picks;
    showToast(t("save.done", { count: picks.length, score: first ? pickText(first) : "" }));
  }

  return { submit: (picks) => void submit(picks), busy };
}
