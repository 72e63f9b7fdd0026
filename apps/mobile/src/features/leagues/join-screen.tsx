import { errorStatus } from "@football/client/api-error";
import { useInvite, useLeagueChange } from "@football/client/leagues";
import type { Invite, League } from "@football/domain/api/leagues";
import { readInviteCode } from "@football/domain/league-rules";
import { Avatar } from "@football/ui/avatar";
import { Badge } from "@football/ui/badge";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { EmptyState } from "@football/ui/empty-state";
import { Screen, ScrollBody } from "@football/ui/screen";
import { Text } from "@football/ui/text";
import { router, useLocalSearchParams } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { OpenInApp } from "../../components/open-in-app";
import { QueryView } from "../../components/query-view";
import { leaguePath } from "../../navigation/links";
import { useBack } from "../../navigation/use-back";
import { useAppDispatch } from "../../store/hooks";
import { preferencesChanged } from "../../store/preferences";
import { useOpenSignIn } from "../accounts/sign-in-gate";
import { useSignedIn } from "../accounts/use-profile";
import { ChangeError } from "./change-error";
import { useCompetitionsLine } from "./league-words";
import { RemindersSwitch } from "./reminders-switch";
import { useTimeZone } from "./use-time-zone";

function DeadInvite(): ReactNode {
  const { t } = useTranslation("leagues");
  const action = { label: t("title"), onPress: () => router.replace("/leagues") };
  return (
    <EmptyState
      icon={Unlink}
      title={t("join.dead")}
      hint={t("error.unknownInvite")}
      action={action}
    />
  );
}

function Acceptance({ code }: { code: string }): ReactNode {
  const { t } = useTranslation("leagues");
  const dispatch = useAppDispatch();
  const timeZone = useTimeZone();
  const join = useLeagueChange("POST /leagues/join");
  const [reminders, setReminders] = useState(false);

  function onSuccess({ id }: League): void {
    // Whoever came for a league is not sent through the questions of a first launch.
    dispatch(preferencesChanged({ onboarded: true }));
    router.replace(`${leaguePath(id)}?tab=picks`);
  }

  return (
    <>
      <Card paddingVertical="$xs">
        <RemindersSwitch value={reminders} onChange={setReminders} />
      </Card>
      <ChangeError error={join.error} />
      <Button
        label={t("join.submit")}
        busy={join.isPending}
        onPress={() => join.mutate({ body: { code, reminders, timeZone } }, { onSuccess })}
      />
    </>
  );
}

function NextStep({ code, invite }: { code: string; invite: Invite }): ReactNode {
  const { t } = useTranslation("leagues");
  const signedIn = useSignedIn();
  const openSignIn = useOpenSignIn();
  const { joinedLeagueId } = invite;
  if (!signedIn) return <Button label={t("join.signIn")} onPress={openSignIn} />;
  if (!joinedLeagueId) return <Acceptance code={code} />;
  return (
    <Button label={t("join.open")} onPress={() => router.replace(leaguePath(joinedLeagueId))} />
  );
}

function Invitation({ code }: { code: string }): ReactNode {
  const { t } = useTranslation("leagues");
  const competitions = useCompetitionsLine();
  const query = useInvite(code);
  if (errorStatus(query.error) === 404) return <DeadInvite />;
  return (
    <QueryView query={query}>
      {(invite) => (
        <ScrollBody>
          <Card navy gap="$sm" padding="$xl" alignItems="center">
            <Avatar name={invite.name} size={64} />
            <Text variant="heading" color="$onNavy" centered>
              {invite.name}
            </Text>
            <Text color="$onNavyMuted" centered>
              {competitions(invite.competitionIds, Infinity)}
            </Text>
            <Badge tone="onNavy" icon={Users} label={t("members", { count: invite.memberCount })} />
          </Card>
          <Text centered>{invite.joinedLeagueId ? t("join.already") : t("join.pitch")}</Text>
          <NextStep code={code} invite={invite} />
          <OpenInApp path={`/join/${code}`} />
          {!invite.joinedLeagueId && (
            <Text variant="small" muted centered>
              {t("join.terms")}
            </Text>
          )}
        </ScrollBody>
      )}
    </QueryView>
  );
}

/** Where an invite link leads. Opening it joins nothing. */
export function JoinScreen(): ReactNode {
  const { t } = useTranslation("leagues");
  const code = readInviteCode(useLocalSearchParams<{ code: string }>().code);
  return (
    <Screen title={t("join.invitation")} back={useBack()}>
      {code ? <Invitation code={code} /> : <DeadInvite />}
    </Screen>
  );
}
