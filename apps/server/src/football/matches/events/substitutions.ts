import type { EventReport, LineupReport } from "../../../provider/reports";
import { isSamePerson, otherPlayerOf, type Person, playerOf } from "./people";

type TeamSheet = Pick<LineupReport, "teamId"> & { starters: Person[]; subs: Person[] };

function reversed(sub: EventReport): EventReport {
  return {
    ...sub,
    playerId: sub.otherPlayerId,
    playerName: sub.otherPlayerName,
    otherPlayerId: sub.playerId,
    otherPlayerName: sub.playerName,
  };
}

/** For each of a team's substitutions: above 0 if the right way round, below 0 if reversed. */
function weighDirections(subs: EventReport[], sheet: TeamSheet): [EventReport, number][] {
  const onPitch = [...sheet.starters];
  const presence = (person: Person): number => {
    if (onPitch.some((player) => isSamePerson(player, person))) return 1;
    return sheet.subs.some((player) => isSamePerson(player, person)) ? -1 : 0;
  };
  return subs.map((sub) => {
    const weight = presence(playerOf(sub)) - presence(otherPlayerOf(sub));
    if (weight !== 0) onPitch.push(weight > 0 ? otherPlayerOf(sub) : playerOf(sub));
    return [sub, weight];
  });
}

/**
 * Whole matches arrive with their substitutions reversed, so the one who is on the pitch is taken
 * to leave. Where the lineups cannot tell, a substitution follows the match's other ones.
 */
export function directSubstitutions(events: EventReport[], sheets: TeamSheet[]): EventReport[] {
  const weights = new Map(
    sheets.flatMap((sheet) =>
      weighDirections(
        events.filter(({ kind, teamId }) => kind === "sub" && teamId === sheet.teamId),
        sheet,
      ),
    ),
  );
  const overall = [...weights.values()].reduce((sum, weight) => sum + weight, 0);
  return events.map((event) =>
    event.kind === "sub" && (weights.get(event) || overall) < 0 ? reversed(event) : event,
  );
}
