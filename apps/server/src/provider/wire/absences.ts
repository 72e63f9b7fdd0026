import type { AbsenceReason } from "@football/domain/api/lineups";
import { z } from "zod";
import type { AbsenceReport } from "../reports";
import { classify, id, imageUrl, keyword, optional, text } from "./fields";

// The reason is free text, so the more specific patterns come first.
const reasons: [RegExp, AbsenceReason][] = [
  [/red card/, "red_card"],
  [/yellow/, "yellow_cards"],
  [/suspen/, "suspended"],
  [/national/, "international_duty"],
  [/knee|cruciate|menisc/, "knee"],
  [/thigh|hamstring/, "thigh"],
  [/calf/, "calf"],
  [/ankle|achilles/, "ankle"],
  [/foot|\btoe|heel/, "foot"],
  [/groin|adductor/, "groin"],
  [/\bhip/, "hip"],
  [/\bback/, "back"],
  [/shoulder/, "shoulder"],
  [/\barm|wrist|\bhand|finger|elbow/, "arm"],
  [/head|face|concuss/, "head"],
  [/musc/, "muscle"],
  [/\bill|virus|\bflu\b|stomach|heart|health/, "illness"],
  [/fit/, "fitness"],
  [/personal/, "personal"],
  [/\brest/, "rest"],
  [/inactive|ineligible|coach|loan/, "not_in_squad"],
  [/injur|knock|contusion|wound|broken|surgery|inflamm|problem/, "injury"],
];

export const wireAbsence = z
  .object({
    fixture: z.object({ id }),
    team: z.object({ id }),
    player: z.object({
      id: optional(id),
      name: text,
      photo: imageUrl,
      type: optional(keyword),
      reason: optional(keyword),
    }),
  })
  .transform(({ fixture, team, player }): AbsenceReport => ({
    matchId: fixture.id,
    teamId: team.id,
    playerId: player.id,
    name: player.name,
    photoUrl: player.photo,
    doubtful: player.type === "questionable",
    reason: classify(player.reason, reasons) ?? "other",
  }));
