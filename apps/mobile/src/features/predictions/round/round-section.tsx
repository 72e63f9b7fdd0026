import { useLeagueMatches } from "@football/client/leagues";
import { useMatchesToPick, useRound } from "@football/client/predictions";
import { Select } from "@football/ui/select";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../../i18n/use-names";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { preferencesChanged } from "../../../store/preferences";
import { useFollowedIds } from "../../follows/use-follows";
import { useCompetitionOptions } from "../use-competition-options";
import { RoundHeading } from "./round-heading";
import { RoundList } from "./round-list";
import { isUnpicked, type RoundEntries, useRoundEntries } from "./use-round-entries";

const MY_LEAGUES = "leagues";
const MY_TEAMS = "teams";

/** The tab opens on what the leagues still need, and stays there once that is picked. */
function useOpeningScope(leagueEntries: RoundEntries): string | null {
  const lastScope = useAppSelector((state) => state.preferences.roundScope);
  const [wereNeeded, setNeeded] = useState(false);
  if (!wereNeeded && leagueEntries.data?.some(isUnpicked)) setNeeded(true);
  return wereNeeded ? MY_LEAGUES : (lastScope ?? MY_LEAGUES);
}

export function RoundSection({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation(["predictions", "leagues", "common"]);
  const names = useNames();
  const params = useLocalSearchParams<{ scope?: string; round?: string }>();
  const dispatch = useAppDispatch();
  const competitions = useCompetitionOptions();
  const teamIds = useFollowedIds("team");
  const followsTeams = teamIds.length > 0;
  const leagueMatches = useLeagueMatches({});
  const leagueEntries = useRoundEntries(leagueMatches);
  const hasLeagues = Boolean(leagueMatches.data?.items.length);

  const openingScope = useOpeningScope(leagueEntries);
  const asked = params.scope ?? openingScope;
  const showsLeagues = asked === MY_LEAGUES && hasLeagues;
  const chosenId = competitions.find(({ value }) => value === asked)?.value;
  const wantsTeams = followsTeams && !chosenId && !showsLeagues;
  const teamMatches = useMatchesToPick(teamIds, { enabled: wantsTeams, live: true });
  // Followed teams come next, unless they have a break and were not asked for.
  const showsTeams =
    wantsTeams && (params.scope === MY_TEAMS || teamMatches.data?.items.length !== 0);
  const showsRound = !showsLeagues && !showsTeams;
  const roundQuery = useRound(
    { competitionId: chosenId, round: params.round || undefined },
    showsRound,
  );
  const round = showsRound ? roundQuery.data : undefined;
  const otherEntries = useRoundEntries(showsTeams ? teamMatches : roundQuery);
  const ownScope = showsLeagues ? MY_LEAGUES : MY_TEAMS;
  const scope = showsRound ? (chosenId ?? round?.competitionId) : ownScope;
  const ownTitle = showsLeagues ? t("leagues:toPick.title") : t("round.comingUp");

  function chooseScope(roundScope: string): void {
    dispatch(preferencesChanged({ roundScope }));
    router.setParams({ scope: roundScope, round: "" });
  }

  return (
    <RoundList
      entries={showsLeagues ? leagueEntries : otherEntries}
      header={
        <>
          {header}
          <Select
            label={t("round.scope")}
            closeLabel={t("common:close")}
            options={[
              ...(hasLeagues ? [{ value: MY_LEAGUES, label: t("leagues:toPick.scope") }] : []),
              ...(followsTeams ? [{ value: MY_TEAMS, label: t("round.myTeams") }] : []),
              ...competitions,
            ]}
            value={scope}
            onChange={chooseScope}
          />
        </>
      }
      heading={(entries) => (
        <RoundHeading
          title={round?.round ? names.round(round.round) : ownTitle}
          entries={entries}
          round={round}
          onRound={(name) => router.setParams({ scope, round: name })}
        />
      )}
      emptyHint={t("round.emptyHint")}
    />
  );
}
