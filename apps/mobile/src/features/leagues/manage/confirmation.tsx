import { ConfirmDialog } from "@football/ui/confirm-dialog";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLeagueError } from "../league-words";

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  act: () => Promise<unknown>;
}

export function Confirmation(props: { question: Question; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const leagueError = useLeagueError();
  const { act, ...words } = props.question;
  const action = useMutation({ mutationFn: act, onSuccess: props.onClose });
  return (
    <ConfirmDialog
      open
      {...words}
      cancelLabel={t("cancel")}
      busy={action.isPending}
      error={leagueError(action.error)}
      onConfirm={() => action.mutate()}
      onCancel={props.onClose}
    />
  );
}
