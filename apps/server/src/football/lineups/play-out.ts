import type { LineupPlayer, Moment, PlayerRef } from "@football/domain/api/lineups";
import type { MatchStatus, StatusDetail } from "@football/domain/api/matches";
import { isShootOutKick } from "../matches/events/event-order";
import { otherPlayerOf, type Person, playerOf } from "../matches/events/people";
import type { EventReport, LineupPlayerReport, LineupReport } from "../../provider/reports";
import { findPlayer, findTeamMate } from "./find-player";

const HALF = 45;
const FULL_TIME = 90;
const END_OF_EXTRA_TIME = 120;

export interface StateOfPlay {
  status: MatchStatus;
  detail: StatusDetail | null;
  minute: number | null;
}

type Marks = Pick<
  LineupPlayer,
  | "onMinute"
  | "offMinute"
  | "cameOnFor"
  | "replacedBy"
  | "minutes"
  | "goals"
  | "ownGoals"
  | "assists"
  | "yellowCards"
  | "redCard"
  | "sentOffMinute"
  | "moments"
>;

/** A listed player and what the match's events say of him. */
export interface Participant extends LineupPlayerReport {
  started: boolean;
  state: "bench" | "playing" | "left";
  marks: Marks;
}

export const refOf = ({ id, name }: Pick<LineupPlayerReport, "id" | "name">): PlayerRef => ({
  playerId: id,
  name,
});

function participant(player: LineupPlayerReport, started: boolean): Participant {
  return {
    ...player,
    started,
    state: started ? "playing" : "bench",
    marks: {
      onMinute: null,
      offMinute: null,
      cameOnFor: null,
      replacedBy: null,
      minutes: null,
      goals: 0,
      ownGoals: 0,
      assists: 0,
      yellowCards: 0,
      redCard: false,
      sentOffMinute: null,
      moments: [],
    },
  };
}

/** Null before kickoff. */
function minutesElapsed(clock: StateOfPlay, events: EventReport[]): number | null {
  const latest = Math.max(0, ...events.map((e) => (isShootOutKick(e) ? 0 : (e.minute ?? 0))));
  if (clock.status === "scheduled") return null;
  if (clock.status !== "finished" && clock.detail !== "shoot_out") {
    return (
      (clock.minute ?? (clock.status === "halftime" ? Math.max(HALF, latest) : latest)) || null
    );
  }
  // Some competitions go straight to penalties.
  const extraTime =
    clock.detail === "extra_time" || (clock.detail === "shoot_out" && latest > FULL_TIME);
  return extraTime ? END_OF_EXTRA_TIME : FULL_TIME;
}

type Find = (person: Person) => Participant | undefined;

function note({ marks }: Participant, kind: Moment["kind"], event: EventReport): void {
  marks.moments.push({ kind, minute: event.minute, addedMinute: event.addedMinute });
}

function substitute(team: Participant[], find: Find, event: EventReport): void {
  const arriving = otherPlayerOf(event);
  const leaver = find(playerOf(event));
  let arrival = find(arriving);
  // A substitution that contradicts the ones before it is a repeat or a mistake.
  if ((leaver && leaver.state !== "playing") || (arrival && arrival.state !== "bench")) return;
  if (leaver && !arrival && arriving.name !== null) {
    const unlisted = { id: arriving.id, name: arriving.name, number: null, position: null };
    arrival = participant({ ...unlisted, slot: null }, false);
    team.push(arrival);
  }
  if (leaver) {
    leaver.state = "left";
    leaver.marks.offMinute = event.minute;
    leaver.marks.replacedBy = arrival ? refOf(arrival) : null;
    note(leaver, "off", event);
  }
  if (arrival) {
    arrival.state = "playing";
    arrival.marks.onMinute = event.minute;
    arrival.marks.cameOnFor = leaver ? refOf(leaver) : null;
    note(arrival, "on", event);
  }
}

function sendOff(player: Participant, event: EventReport): void {
  player.marks.redCard = true;
  if (event.note === "second_yellow") player.marks.yellowCards = 2;
  note(player, event.note === "second_yellow" ? "second_yellow" : "red", event);
  // A card without a minute was shown outside play.
  if (player.state !== "playing" || event.minute === null) return;
  player.state = "left";
  player.marks.sentOffMinute = event.minute;
}

function apply(team: Participant[], find: Find, event: EventReport): void {
  const { kind } = event;
  if (kind === "sub") return substitute(team, find, event);
  // A card for the coaching staff finds nobody.
  const player = find(playerOf(event));
  if (kind === "goal") {
    const assister = find(otherPlayerOf(event));
    if (assister && assister !== player) {
      assister.marks.assists++;
      note(assister, "assist", event);
    }
  }
  if (!player || kind === "var" || kind === "shoot_out_goal" || kind === "shoot_out_miss") return;
  if (kind === "red") return sendOff(player, event);
  if (kind === "goal" || kind === "penalty_goal") player.marks.goals++;
  if (kind === "own_goal") player.marks.ownGoals++;
  if (kind === "yellow") player.marks.yellowCards = Math.min(2, player.marks.yellowCards + 1);
  note(player, kind, event);
}

/** A change at half-time is reported at 46 minutes, with 45 played. */
const playedBefore = (minute: number | null): number | null =>
  minute === HALF + 1 ? HALF : minute;

function minutesOf({ state, marks }: Participant, elapsed: number): number | null {
  const swaps = marks.moments.filter(({ kind }) => kind === "on" || kind === "off");
  if (state === "bench" || swaps.some(({ minute }) => minute === null)) return null;
  const end = Math.min(elapsed, playedBefore(marks.offMinute) ?? marks.sentOffMinute ?? elapsed);
  return Math.max(1, end - (playedBefore(marks.onMinute) ?? 0));
}

/** Starters, then substitutes, after the events so far. Events come in time order. */
export function playOut(
  sheet: LineupReport,
  events: EventReport[],
  clock: StateOfPlay,
): Participant[] {
  const team = [
    ...sheet.starters.map((player) => participant(player, true)),
    ...sheet.subs.map((player) => participant(player, false)),
  ];
  for (const event of events) {
    // An own goal is listed under the team that gains it.
    const ours = (event.teamId === sheet.teamId) !== (event.kind === "own_goal");
    if (event.teamId === null) apply(team, (person) => findPlayer(team, person), event);
    else if (ours) apply(team, (person) => findTeamMate(team, sheet.coach, person), event);
  }
  const elapsed = minutesElapsed(clock, events);
  if (elapsed !== null)
    for (const player of team) player.marks.minutes = minutesOf(player, elapsed);
  return team;
}
