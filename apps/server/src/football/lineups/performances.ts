import type { EventReport, LineupReport, PlayerFiguresReport } from "../../provider/reports";
import { otherPlayerOf, type Person, playerOf } from "../matches/events/people";
import { findPlayer } from "./find-player";
import { type Participant, playOut, type StateOfPlay } from "./play-out";

export interface StoredLineup {
  sheet: LineupReport;
  figures: PlayerFiguresReport[];
}

export interface Performance extends Participant {
  report: PlayerFiguresReport | undefined;
}

const personOf = ({ playerId, name }: PlayerFiguresReport): Person => ({ id: playerId, name });

/** The provider has some players under two ids and names. The shirt tells that they are one. */
function doublesIn({ sheet, figures }: StoredLineup): (Person & { listed: Person })[] {
  const everyone = [...sheet.starters, ...sheet.subs];
  const found = figures.map((report) => findPlayer(everyone, personOf(report)));
  return figures.flatMap((report, index) => {
    if (found[index] || report.number === null) return [];
    const listed = everyone.find((player) => player.number === report.number);
    return listed && !found.includes(listed) ? { ...personOf(report), listed } : [];
  });
}

/** What the events and the provider's figures say of each player. Lineups and totals both read it. */
export function performancesOf(
  lineup: StoredLineup,
  events: EventReport[],
  clock: StateOfPlay,
): Performance[] {
  const { sheet, figures } = lineup;
  const doubles = doublesIn(lineup);
  const asListed = (person: Person): Person => findPlayer(doubles, person)?.listed ?? person;
  const renamed = events.map((event) => {
    const [player, other] = [asListed(playerOf(event)), asListed(otherPlayerOf(event))];
    const others = { otherPlayerId: other.id, otherPlayerName: other.name };
    return { ...event, playerId: player.id, playerName: player.name, ...others };
  });
  const players = playOut(sheet, renamed, clock);
  const reports = new Map(
    figures.map((report) => [findPlayer(players, asListed(personOf(report))), report]),
  );
  return players.map((player) => {
    const report = reports.get(player);
    // Events can miss a substitution that the provider's own count has.
    const minutes = player.marks.minutes ?? (report?.minutes || null);
    return { ...player, marks: { ...player.marks, minutes }, report };
  });
}
