import { z } from "zod";
import type { AbsenceReport } from "../reports";
import { classify, id, keyword, optional, text } from "./fields";

// The reason is free text, and most of its forms name an injury or a part of the body.
const causes: [RegExp, AbsenceReport["cause"]][] = [
  [/suspen|card\b|cards\b/, "suspension"],
  [/international|national (team|selection)/, "international_duty"],
  [/illness|\bill\b|virus|\bflu\b|fever|health|heart|stomach/, "illness"],
  [/inactive|personal|\brest\b|ineligible|decision|loan|transfer|other|^$/, "other"],
];

export const wireAbsence = z
  .object({
    fixture: z.object({ id }),
    team: z.object({ id }),
    player: z.object({
      id: optional(id),
      name: text,
      type: optional(keyword),
      reason: optional(keyword),
    }),
  })
  .transform(({ fixture, team, player }): AbsenceReport => ({
    matchId: fixture.id,
    teamId: team.id,
    playerId: player.id,
    name: player.name,
    doubtful: player.type === "questionable",
    cause: classify(player.reason, causes) ?? "injury",
  }));
