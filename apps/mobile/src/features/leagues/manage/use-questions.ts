import { useLeagueChange } from "@football/client/leagues";
import type { Member } from "@football/domain/api/league-tables";
import type { League } from "@football/domain/api/leagues";
import { showToast } from "@football/ui/toast";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Question } from "./confirmation";

interface Questions {
  removal: (member: Member) => Question;
  handover: (member: Member) => Question;
  renewal: Question;
  leaving: Question;
}

/** The changes to a league that are asked about first. */
export function useQuestions(league: League, ownId: string): Questions {
  const { t } = useTranslation("leagues");
  const remove = useLeagueChange("DELETE /leagues/:id/members/:userId").mutateAsync;
  const change = useLeagueChange("PATCH /leagues/:id").mutateAsync;
  const renew = useLeagueChange("POST /leagues/:id/code").mutateAsync;
  const { id, ownerId, memberCount } = league;
  const params = { id };
  const asOwner = memberCount === 1 ? t("leave.last") : t("leave.owner");
  return {
    removal: ({ userId, displayName: name }) => ({
      title: t("remove.title", { name }),
      message: t("remove.message"),
      confirmLabel: t("remove.confirm"),
      act: () => remove({ params: { id, userId } }),
    }),
    handover: ({ userId, displayName: name }) => ({
      title: t("handover.title", { name }),
      message: t("handover.message"),
      confirmLabel: t("handover.confirm"),
      act: () => change({ params, body: { ownerId: userId } }),
    }),
    renewal: {
      title: t("renew.title"),
      message: t("renew.message"),
      confirmLabel: t("renew.confirm"),
      act: () => renew({ params }).then(() => showToast(t("renew.done"))),
    },
    leaving: {
      title: t("leave.title"),
      message: ownerId === ownId ? asOwner : t("leave.message"),
      confirmLabel: t("leave.confirm"),
      act: () => remove({ params: { id, userId: ownId } }).then(() => router.dismissTo("/leagues")),
    },
  };
}
