import { z } from "zod";
import type { CardReason, EventReport, TeamReport, VarDecision } from "../reports";
import { classify, count, keyword, mention, optional } from "./fields";

export const wireEvent = z.object({
  // A negative minute means that it is unknown.
  time: optional(z.object({ elapsed: optional(count), extra: optional(count) })),
  team: mention,
  player: mention,
  assist: mention,
  type: keyword,
  detail: optional(keyword),
  comments: optional(keyword),
});
type WireEvent = z.output<typeof wireEvent>;

const varDecisions: [RegExp, VarDecision][] = [
  [/^goal .*offside/, "goal_disallowed_offside"],
  [/^goal .*handball/, "goal_disallowed_handball"],
  [/^goal .*foul/, "goal_disallowed_foul"],
  [/^goal (cancelled|disallowed)/, "goal_disallowed"],
  [/^goal confirmed/, "goal_confirmed"],
  [/^penalty awarded/, "penalty_awarded"],
  [/^penalty confirmed/, "penalty_confirmed"],
  [/^penalty cancelled/, "penalty_cancelled"],
  [/^card upgrade/, "card_upgraded"],
  [/^red card cancelled/, "red_cancelled"],
];

const cardReasons: [RegExp, CardReason][] = [
  [/argument|dissent/, "dissent"],
  [/time wasting|delay of game/, "time_wasting"],
  [/handball|handling/, "handball"],
  [/simulation|diving/, "dive"],
  [/violent/, "violence"],
  [/foul|tripping|holding|roughing/, "foul"],
];

function goalKind(detail: string, comments: string | null): EventReport["kind"] {
  const missed = detail.includes("missed");
  if (comments?.includes("shootout")) return missed ? "shoot_out_miss" : "shoot_out_goal";
  if (missed) return "missed_penalty";
  if (detail === "own goal") return "own_goal";
  return detail === "penalty" ? "penalty_goal" : "goal";
}

function meaningOf(event: WireEvent): Pick<EventReport, "kind" | "note"> | null {
  const detail = event.detail ?? "";
  switch (event.type) {
    case "goal":
      return { kind: goalKind(detail, event.comments), note: null };
    case "card":
      if (detail.includes("second yellow")) return { kind: "red", note: "second_yellow" };
      if (!/yellow|red/.test(detail)) return null;
      return {
        kind: detail.includes("red") ? "red" : "yellow",
        note: classify(event.comments, cardReasons),
      };
    case "subst":
      return { kind: "sub", note: null };
    case "var":
      return { kind: "var", note: classify(detail, varDecisions) ?? "review" };
    default:
      return null;
  }
}

export function readEvents(events: WireEvent[], teams: TeamReport[]): EventReport[] {
  return events.flatMap((event) => {
    const meaning = meaningOf(event);
    if (!meaning) return [];
    const team =
      teams.find(({ id }) => id === event.team.id) ??
      teams.find(({ name }) => name === event.team.name);
    const minute = event.time?.elapsed ?? null;
    return {
      ...meaning,
      minute,
      addedMinute: minute === null ? null : event.time?.extra || null,
      teamId: team?.id ?? null,
      playerId: event.player.id,
      playerName: event.player.name,
      otherPlayerId: event.assist.id,
      otherPlayerName: event.assist.name,
    };
  });
}
