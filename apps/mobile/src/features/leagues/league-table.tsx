import { useLeagueTable } from "@football/client/leagues";
import type { League } from "@football/domain/api/leagues";
import { homeBoardOf } from "@football/domain/league-rules";
import { Column } from "@football/ui/stack";
import { type ReactNode, useState } from "react";
import { QueryView } from "../../components/query-view";
import { useProfile } from "../accounts/use-profile";
import { BoardSelect } from "../leaderboard/board-select";
import { PlaceRow } from "../leaderboard/place-row";

export function LeagueTable({ league }: { league: League }): ReactNode {
  const ownId = useProfile()?.id;
  const [board, setBoard] = useState(homeBoardOf(league));
  const table = useLeagueTable(league.id, board);
  return (
    <>
      <BoardSelect board={board} onChange={setBoard} />
      <QueryView query={table}>
        {(rows) => (
          <Column>
            {rows.map((row) => (
              <PlaceRow key={row.userId} place={row} own={row.userId === ownId} />
            ))}
          </Column>
        )}
      </QueryView>
    </>
  );
}
