import { useLeaguePicks } from "@football/client/leagues";
import type { League, LeagueMatch } from "@football/domain/api/leagues";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { EmptyState } from "@football/ui/empty-state";
import { Text } from "@football/ui/text";
import { router } from "expo-router";
import Target from "lucide-react-native/icons/target";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { MatchSummary } from "../predictions/match-summary";
import { MemberPicks } from "../predictions/member-picks";

const PREVIEW = 8;

function MatchPicks({ entry, league }: { entry: LeagueMatch; league: League }): ReactNode {
  const { t } = useTranslation("leagues");
  const [expanded, setExpanded] = useState(false);
  const { match, picks, pickCount } = entry;
  return (
    <Card flush>
      <MatchSummary match={match}>
        <Text variant="title" tabular>{`${pickCount}/${league.memberCount}`}</Text>
        <Text variant="micro" muted centered>
          {match.playSeen ? t("picks.picked") : t("picks.hidden")}
        </Text>
      </MatchSummary>
      <MemberPicks picks={picks} match={match} limit={expanded ? undefined : PREVIEW} />
      {!expanded && picks.length > PREVIEW && (
        <Button label={t("picks.all")} variant="ghost" onPress={() => setExpanded(true)} />
      )}
    </Card>
  );
}

export function LeaguePicks({ league }: { league: League }): ReactNode {
  const { t } = useTranslation("leagues");
  const matches = useLeaguePicks(league.id);
  const params = { section: "round", scope: league.competitionId ?? "", round: "" };
  const pickRound = {
    label: t("picks.action"),
    onPress: () => router.navigate({ pathname: "/predict", params }),
  };
  return (
    <QueryView query={matches}>
      {(entries) =>
        entries.length === 0 ? (
          <EmptyState
            icon={Target}
            title={t("picks.empty")}
            hint={t("picks.emptyHint")}
            action={pickRound}
          />
        ) : (
          <>
            <Button {...pickRound} variant="outline" icon={Target} />
            {entries.map((entry) => (
              <MatchPicks key={entry.match.id} entry={entry} league={league} />
            ))}
          </>
        )
      }
    </QueryView>
  );
}
