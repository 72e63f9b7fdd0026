import { useMatchesToPick, useRound } from "@football/client/predictions";
import { EmptyState } from "@football/ui/empty-state";
import { Select } from "@football/ui/select";
import { Column } from "@football/ui/stack";
import { router, useLocalSearchParams } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../../components/query-view";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { preferencesChanged } from "../../../store/preferences";
import { useFollowedIds } from "../../follows/use-follows";
import { GameList } from "../game-list";
import { PickSummaryCard } from "../pick-summary-card";
import { useCompetitionOptions } from "../use-competition-options";
import { RoundCard } from "./round-card";
import { RoundHeading } from "./round-heading";
import { SubmitBar } from "./submit-bar";
import { type RoundEntry, useRoundEntries } from "./use-round-entries";

const MY_TEAMS = "teams";

function renderEntry({ match, saved, open }: RoundEntry): ReactElement {
  return (
    <Column paddingTop="$md">
      {open ? (
        <RoundCard match={match} saved={saved} />
      ) : (
        <PickSummaryCard match={match} pick={saved} />
      )}
    </Column>
  );
}

export function RoundSection({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation(["predictions", "common"]);
  const params = useLocalSearchParams<{ scope?: string; round?: string }>();
  const dispatch = useAppDispatch();
  const lastScope = useAppSelector((state) => state.preferences.roundScope);
  const competitions = useCompetitionOptions();
  const teamIds = useFollowedIds("team");
  const followsTeams = teamIds.length > 0;

  const asked = params.scope ?? lastScope;
  const chosenId = competitions.find(({ value }) => value === asked)?.value;
  const teamMatches = useMatchesToPick(teamIds, {
    enabled: followsTeams && !chosenId,
    live: true,
  });
  // Followed teams come first, unless they have a break and were not asked for.
  const showsTeams =
    followsTeams &&
    !chosenId &&
    (params.scope === MY_TEAMS || teamMatches.data?.items.length !== 0);
  const roundQuery = useRound(
    { competitionId: chosenId, round: params.round || undefined },
    !showsTeams,
  );
  const round = showsTeams ? undefined : roundQuery.data;
  const entries = useRoundEntries(showsTeams ? teamMatches : roundQuery);
  const scope = showsTeams ? MY_TEAMS : (chosenId ?? round?.competitionId);

  function chooseScope(roundScope: string): void {
    dispatch(preferencesChanged({ roundScope }));
    router.setParams({ scope: roundScope, round: "" });
  }

  return (
    <>
      <GameList
        items={entries.data ?? []}
        renderItem={renderEntry}
        keyOf={({ match }) => match.id}
        rowHeight={180}
        kindOf={({ open }) => String(open)}
        header={
          <Column gap="$md">
            {header}
            <Select
              label={t("round.scope")}
              closeLabel={t("common:close")}
              options={
                followsTeams
                  ? [{ value: MY_TEAMS, label: t("round.myTeams") }, ...competitions]
                  : competitions
              }
              value={scope}
              onChange={chooseScope}
            />
            {entries.data?.length ? (
              <RoundHeading
                round={round}
                entries={entries.data}
                onRound={(name) => router.setParams({ scope, round: name })}
              />
            ) : null}
          </Column>
        }
        empty={
          <QueryView query={entries}>
            {() => (
              <EmptyState icon={CalendarOff} title={t("round.empty")} hint={t("round.emptyHint")} />
            )}
          </QueryView>
        }
      />
      <SubmitBar entries={entries.data ?? []} />
    </>
  );
}
