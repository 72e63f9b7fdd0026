import { useLeagueChange, useLeagueMatches } from "@football/client/leagues";
import type { League } from "@football/domain/api/leagues";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import Flag from "lucide-react-native/icons/flag";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../accounts/use-profile";
import { showInLeague } from "../league-view";
import { Confirmation, type Question } from "./confirmation";

/** Shows to the owner alone. */
export function EndSeasonButton({ league }: { league: League }): ReactNode {
  const { t } = useTranslation("leagues");
  const end = useLeagueChange("POST /leagues/:id/seasons").mutateAsync;
  // The question keeps its season's number, so that a retry cannot end the next one.
  const [question, ask] = useState<Question>();
  if (useProfile()?.id !== league.ownerId) return null;
  const ending: Question = {
    title: t("season.end"),
    message: t("season.endMessage"),
    confirmLabel: t("season.endConfirm"),
    act: () =>
      end({ params: { id: league.id }, body: { ends: league.season } }).then(() =>
        showInLeague({ tab: "table", round: "" }),
      ),
  };
  return (
    <>
      <Button label={ending.title} variant="outline" icon={Flag} onPress={() => ask(ending)} />
      {question && <Confirmation question={question} onClose={() => ask(undefined)} />}
    </>
  );
}

/** Weeks pass between a season's last match and the provider's naming the next. */
export function LastMatchCard({ league }: { league: League }): ReactNode {
  const { t } = useTranslation("leagues");
  const toPick = useLeagueMatches({ leagueId: league.id }).data;
  if (toPick?.items.length !== 0) return null;
  return (
    <Card gap="$md" padding="$md" role="group" aria-label={t("season.noMore")}>
      <Column gap="$xxs">
        <Text variant="title">{t("season.noMore")}</Text>
        <Text variant="small" muted>
          {t("season.noMoreHint")}
        </Text>
      </Column>
      <EndSeasonButton league={league} />
    </Card>
  );
}
