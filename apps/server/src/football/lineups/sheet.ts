import { fillsFormation, layoutOf, STARTERS } from "@football/domain/lineup-layout";
import { isSamePerson } from "../matches/events/people";
import type { LineupPlayerReport, LineupReport } from "../../provider/reports";
import { findPlayer } from "./find-player";

/** Well above any real bench. Comparing two lists costs the square of this. */
const MAX_LISTED = 40;

export function isComplete({ starters }: LineupReport): boolean {
  return starters.length === STARTERS;
}

function isRepeat(a: LineupPlayerReport, b: LineupPlayerReport): boolean {
  // Without ids, only the shirt tells two players of one name apart.
  return isSamePerson(a, b) && ((a.id !== null && b.id !== null) || a.number === b.number);
}

function withoutRepeats(
  players: LineupPlayerReport[],
  taken: LineupPlayerReport[] = [],
): LineupPlayerReport[] {
  const kept = [...taken];
  for (const player of players.slice(0, MAX_LISTED)) {
    if (!kept.some((other) => isRepeat(player, other))) kept.push(player);
  }
  return kept.slice(taken.length);
}

const unplaced = (player: LineupPlayerReport): LineupPlayerReport => ({ ...player, slot: null });

/** Each player once, and slots only if together they make up the formation. */
function tidy(sheet: LineupReport): LineupReport {
  const starters = withoutRepeats(sheet.starters);
  return {
    ...sheet,
    starters: fillsFormation(sheet.formation, starters) ? starters : starters.map(unplaced),
    subs: withoutRepeats(sheet.subs, starters).map(unplaced),
  };
}

const isDrawable = (sheet: LineupReport): boolean =>
  layoutOf(sheet.formation, sheet.starters) === "pitch";
const distanceFromEleven = (sheet: LineupReport): number =>
  Math.abs(sheet.starters.length - STARTERS);

/** A poorer reply never erases what is known, but a late change of player replaces it. */
export function mergeSheet(stored: LineupReport | undefined, report: LineupReport): LineupReport {
  const reported = tidy(report);
  if (!stored) return reported;
  if (distanceFromEleven(reported) > distanceFromEleven(stored)) return stored;

  const sameStarters = reported.starters.every((player) => findPlayer(stored.starters, player));
  const placed = sameStarters && isDrawable(stored) && !isDrawable(reported) ? stored : reported;
  const known = [...stored.starters, ...stored.subs];
  const completed = (player: LineupPlayerReport): LineupPlayerReport => {
    const before = findPlayer(known, player);
    return {
      ...player,
      id: player.id ?? before?.id ?? null,
      number: player.number ?? before?.number ?? null,
      position: player.position ?? before?.position ?? null,
    };
  };
  return tidy({
    teamId: reported.teamId,
    formation: placed.formation ?? (sameStarters ? stored.formation : null),
    coach: reported.coach ?? stored.coach,
    kit: reported.kit ?? stored.kit,
    goalkeeperKit: reported.goalkeeperKit ?? stored.goalkeeperKit,
    starters: placed.starters.map(completed),
    subs: reported.subs.length > 0 ? reported.subs.map(completed) : stored.subs,
  });
}
