import { useLeagueTable, usePastSeasons } from "@football/client/league-tables";
import { useServerNow } from "@football/client/server-clock";
import type { LeagueTable } from "@football/domain/api/league-tables";
import { DAY, MINUTE } from "@football/domain/time";
import { ScrollBody } from "@football/ui/screen";
import type { ReactNode } from "react";
import { QueryView } from "../../../components/query-view";
import { InviteCard } from "../invite-card";
import type { LeagueTabProps } from "../league-view";
import { EndSeasonButton, LastMatchCard } from "../manage/end-season";
import { ExportButton } from "../manage/export-button";
import { RecapCard } from "../rounds/recap-card";
import { LiveCard } from "../stakes-card";
import { ChampionCard, Honours } from "./honours";
import { Standings } from "./standings";
import { ToPickCard } from "./to-pick-card";

/** How long after its last kickoff a round's recap stands above the table. */
const FRESH_RECAP = 2 * DAY;

function SeasonTable(props: Omit<LeagueTabProps, "header"> & { table: LeagueTable }): ReactNode {
  const { league, shown, table } = props;
  const { items, live, stakes, recap } = table;
  const now = useServerNow(MINUTE);
  const pastSeasons = usePastSeasons(league).data?.items ?? [];
  const hasBegun = items.some(({ liveRank }) => liveRank !== null);
  const isRunning = hasBegun && !shown.season;
  // The last champion reigns at the top until the new season has a table.
  const crowned = pastSeasons.find(
    ({ season }) => season === (shown.season ?? (hasBegun ? 0 : league.season - 1)),
  );
  const recapCard = recap && !shown.season && <RecapCard league={league} recap={recap} />;
  const isFresh = !live && recap !== null && now < Date.parse(recap.round.endsAt) + FRESH_RECAP;
  return (
    <>
      {crowned && <ChampionCard past={crowned} />}
      {live && <LiveCard stakes={stakes} />}
      {!shown.season && <ToPickCard leagueId={league.id} />}
      {isRunning && !live && <LastMatchCard league={league} />}
      {isFresh && recapCard}
      <Standings items={items} shown={shown} />
      {!isFresh && recapCard}
      <Honours seasons={pastSeasons} />
      {hasBegun && <ExportButton name={league.name} shown={shown} />}
      {isRunning && <EndSeasonButton league={league} />}
    </>
  );
}

export function TableTab({ header, ...view }: LeagueTabProps): ReactNode {
  const { league, shown } = view;
  const query = useLeagueTable(shown);
  return (
    <ScrollBody>
      {header}
      {league.memberCount === 1 && !shown.season && <InviteCard league={league} />}
      <QueryView query={query}>{(table) => <SeasonTable {...view} table={table} />}</QueryView>
    </ScrollBody>
  );
}
