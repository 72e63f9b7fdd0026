import { useLeagueTable, useRemoveMember, useRenewCode } from "@football/client/leagues";
import type { League, LeagueRow } from "@football/domain/api/leagues";
import { homeBoardOf } from "@football/domain/league-rules";
import { Avatar } from "@football/ui/avatar";
import { Badge } from "@football/ui/badge";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { ConfirmDialog } from "@football/ui/confirm-dialog";
import { IconButton } from "@football/ui/icon-button";
import { ListRow } from "@football/ui/list-row";
import { showToast } from "@football/ui/toast";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useProfile } from "../accounts/use-profile";
import { useLeagueError } from "./league-words";

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  act: () => Promise<unknown>;
}

function Confirmation({
  question,
  onClose,
}: {
  question: Question;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const leagueError = useLeagueError();
  const { act, ...words } = question;
  const action = useMutation({ mutationFn: act, onSuccess: onClose });
  return (
    <ConfirmDialog
      open
      {...words}
      cancelLabel={t("cancel")}
      busy={action.isPending}
      error={leagueError(action.error)}
      onConfirm={() => action.mutate()}
      onCancel={onClose}
    />
  );
}

export function LeagueMembers({ league }: { league: League }): ReactNode {
  const { t } = useTranslation("leagues");
  const ownId = useProfile()?.id ?? "";
  const members = useLeagueTable(league.id, homeBoardOf(league));
  const removeMember = useRemoveMember().mutateAsync;
  const renewCode = useRenewCode().mutateAsync;
  const [question, ask] = useState<Question>();
  const { id, ownerId, memberCount } = league;
  const isOwner = ownerId === ownId;

  const removal = ({ userId, displayName: name }: LeagueRow): Question => ({
    title: t("remove.title", { name }),
    message: t("remove.message"),
    confirmLabel: t("remove.confirm"),
    act: () => removeMember({ id, userId }),
  });
  const renewal: Question = {
    title: t("renew.title"),
    message: t("renew.message"),
    confirmLabel: t("renew.confirm"),
    act: () => renewCode(id).then(() => showToast(t("renew.done"))),
  };
  const asOwner = memberCount === 1 ? t("leave.last") : t("leave.owner");
  const leaving: Question = {
    title: t("leave.title"),
    message: isOwner ? asOwner : t("leave.message"),
    confirmLabel: t("leave.confirm"),
    act: () => removeMember({ id, userId: ownId }).then(() => router.dismissTo("/leagues")),
  };

  return (
    <>
      <QueryView query={members}>
        {(rows) => (
          <Card flush>
            {rows.map((member, index) => (
              <ListRow
                key={member.userId}
                title={member.displayName}
                leading={<Avatar name={member.displayName} size={34} />}
                trailing={member.userId === ownerId && <Badge label={t("owner")} tone="info" />}
                action={
                  isOwner &&
                  member.userId !== ownId && (
                    <IconButton
                      icon={UserMinus}
                      label={t("remove.title", { name: member.displayName })}
                      color="danger"
                      onPress={() => ask(removal(member))}
                    />
                  )
                }
                divided={index > 0}
              />
            ))}
          </Card>
        )}
      </QueryView>
      {isOwner && <Button label={renewal.title} variant="outline" onPress={() => ask(renewal)} />}
      <Button label={leaving.title} variant="dangerOutline" onPress={() => ask(leaving)} />
      {question && <Confirmation question={question} onClose={() => ask(undefined)} />}
    </>
  );
}
