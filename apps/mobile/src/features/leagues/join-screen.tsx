import { errorStatus } from "@football/client/api-error";
import { useInvite, useJoinLeague } from "@football/client/leagues";
import { readInviteCode } from "@football/domain/league-rules";
import { Avatar } from "@football/ui/avatar";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { EmptyState } from "@football/ui/empty-state";
import { Screen, ScrollBody } from "@football/ui/screen";
import { Text } from "@football/ui/text";
import { router, useLocalSearchParams } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { leaguePath } from "../../navigation/links";
import { useBack } from "../../navigation/use-back";
import { SignInGate } from "../accounts/sign-in-gate";
import { useLeagueError, useLeagueLine } from "./league-words";

const enterLeague = (id: string): void => router.replace(leaguePath(id));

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

function Invitation({ code }: { code: string }): ReactNode {
  const { t } = useTranslation("leagues");
  const leagueLine = useLeagueLine();
  const leagueError = useLeagueError();
  const invite = useInvite(code);
  const join = useJoinLeague();
  if (errorStatus(invite.error) === 404) return <DeadInvite />;
  return (
    <QueryView query={invite}>
      {({ joinedLeagueId, ...league }) => (
        <ScrollBody>
          <Card navy gap="$sm" padding="$xl" alignItems="center">
            <Avatar name={league.name} size={64} />
            <Text variant="heading" color="$onNavy" centered>
              {league.name}
            </Text>
            <Text variant="small" color="$onNavyMuted" centered>
              {leagueLine(league)}
            </Text>
          </Card>
          <Text muted centered>
            {joinedLeagueId ? t("join.already") : t("join.terms")}
          </Text>
          {join.error && (
            <Text role="alert" color="$danger" centered>
              {leagueError(join.error)}
            </Text>
          )}
          {joinedLeagueId ? (
            <Button label={t("join.open")} onPress={() => enterLeague(joinedLeagueId)} />
          ) : (
            <Button
              label={t("join.submit")}
              busy={join.isPending}
              onPress={() => join.mutate(code, { onSuccess: ({ id }) => enterLeague(id) })}
            />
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
      <SignInGate hint={t("join.signInHint")}>
        {code ? <Invitation code={code} /> : <DeadInvite />}
      </SignInGate>
    </Screen>
  );
}
