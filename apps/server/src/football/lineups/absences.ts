import type { Absence } from "@football/domain/api/lineups";
import { isSamePerson } from "../matches/events/people";
import type { AbsenceReport, LineupReport } from "../../provider/reports";
import type { Participant } from "./play-out";
import { isComplete } from "./sheet";

interface TeamAbsences {
  teamId: string;
  reported: AbsenceReport[];
  /** Sent off in the competition's previous match, which the provider's list often leaves out. */
  banned: Participant[];
  sheet: LineupReport | undefined;
}

/** Who is out, then who is doubtful. An announced lineup settles the doubts either way. */
export function absencesOf({ teamId, reported, banned, sheet }: TeamAbsences): Absence[] {
  const all = [
    ...banned.map(({ id, name }) => ({
      id,
      name,
      photoUrl: null,
      doubtful: false,
      reason: "red_card" as const,
    })),
    ...reported.map((absence) => ({ ...absence, id: absence.playerId })),
  ];
  const named = sheet ? [...sheet.starters, ...sheet.subs] : [];
  const settled = sheet !== undefined && isComplete(sheet) && sheet.subs.length > 0;
  return all
    .filter(
      (player, index) =>
        ![...named, ...all.slice(0, index)].some((other) => isSamePerson(other, player)),
    )
    .sort((a, b) => Number(a.doubtful) - Number(b.doubtful))
    .map(({ id, name, photoUrl, doubtful, reason }) => ({
      teamId,
      playerId: id,
      name,
      photoUrl,
      status: doubtful && !settled ? "doubtful" : "missing",
      reason,
    }));
}
