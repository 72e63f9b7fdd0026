import { useLeagueTable } from "@football/client/league-tables";
import { useLeagueChange } from "@football/client/leagues";
import type { Member } from "@football/domain/api/league-tables";
import type { League } from "@football/domain/api/leagues";
import { Avatar } from "@football/ui/avatar";
import { Badge } from "@football/ui/badge";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { IconButton } from "@football/ui/icon-button";
import { ListRow } from "@football/ui/list-row";
import { ScrollBody } from "@football/ui/screen";
import { Row } from "@football/ui/stack";
import KeyRound from "lucide-react-native/icons/key-round";
import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../../components/query-view";
import { useProfile } from "../../accounts/use-profile";
import { ChangeError } from "../change-error";
import { InviteCard } from "../invite-card";
import type { LeagueTabProps } from "../league-view";
import { RemindersSwitch } from "../reminders-switch";
import { useTimeZone } from "../use-time-zone";
import { Confirmation, type Question } from "./confirmation";
import { EditLeagueSheet } from "./edit-league-sheet";
import { EndSeasonButton } from "./end-season";
import { useQuestions } from "./use-questions";

function Reminders({ league }: { league: League }): ReactNode {
  const timeZone = useTimeZone();
  const { mutate, variables, error, isPending } = useLeagueChange("PUT /leagues/:id/reminders");
  return (
    <Card paddingVertical="$xs">
      <RemindersSwitch
        value={isPending ? Boolean(variables.body.reminders) : league.reminders}
        onChange={(reminders) =>
          mutate({ params: { id: league.id }, body: { reminders, timeZone } })
        }
      />
      <ChangeError error={error} />
    </Card>
  );
}

export function MembersTab({ league, shown, header }: LeagueTabProps): ReactNode {
  const { t } = useTranslation("leagues");
  const ownId = useProfile()?.id ?? "";
  const table = useLeagueTable(shown);
  const { removal, handover, renewal, leaving } = useQuestions(league, ownId);
  const [question, ask] = useState<Question>();
  const [editing, setEditing] = useState(false);
  const isOwner = league.ownerId === ownId;

  const toolsFor = (member: Member): ReactNode => (
    <Row>
      <IconButton
        icon={KeyRound}
        label={handover(member).title}
        color="muted"
        onPress={() => ask(handover(member))}
      />
      <IconButton
        icon={UserMinus}
        label={removal(member).title}
        color="danger"
        onPress={() => ask(removal(member))}
      />
    </Row>
  );
  const ownerTools = [
    { label: t("edit.title"), icon: Pencil, onPress: () => setEditing(true) },
    { label: renewal.title, icon: RefreshCw, onPress: () => ask(renewal) },
  ];

  return (
    <ScrollBody>
      {header}
      <InviteCard league={league} />
      <Reminders league={league} />
      {isOwner && ownerTools.map((tool) => <Button key={tool.label} variant="outline" {...tool} />)}
      <EndSeasonButton league={league} />
      <QueryView query={table}>
        {({ items }) => (
          <Card flush>
            {[...items]
              .sort((one, other) => one.displayName.localeCompare(other.displayName))
              .map((member, index) => (
                <ListRow
                  key={member.userId}
                  title={member.displayName}
                  leading={<Avatar name={member.displayName} size={34} />}
                  trailing={
                    member.userId === league.ownerId && <Badge label={t("owner")} tone="info" />
                  }
                  action={isOwner && member.userId !== ownId && toolsFor(member)}
                  divided={index > 0}
                />
              ))}
          </Card>
        )}
      </QueryView>
      <Button label={leaving.title} variant="dangerOutline" onPress={() => ask(leaving)} />
      <EditLeagueSheet league={league} open={editing} onClose={() => setEditing(false)} />
      {question && <Confirmation question={question} onClose={() => ask(undefined)} />}
    </ScrollBody>
  );
}
