import type { ProbableXi } from "@football/domain/api/lineups";
import { byPlace, STARTERS } from "@football/domain/lineup-layout";
import { DAY } from "@football/domain/time";
import type { AbsenceReport } from "../../provider/reports";
import { findPlayer } from "./find-player";
import { kitOf } from "./kit";
import type { Availability, Fixture, PastMatch } from "./model/history";
import { pickStarters } from "./model/pick-starters";
import { placeProbable } from "./place-probable";
import { type Participant, refOf } from "./play-out";
import type { PlayedMatch } from "./played-matches";

/** The provider's "questionable" has no figure. This sits between the training data's usual two. */
const DOUBTFUL_CHANCE = 0.65;
const RECENT_MATCHES = 5;
/** Squad lists lag behind debuts, so the last team sheet counts as well for this long. */
const SHEET_TRUSTED_FOR = 21 * DAY;

export interface Outlook extends Omit<Fixture, "availability"> {
  teamId: string;
  /** The latest first. */
  played: PlayedMatch[];
  absences: AbsenceReport[];
  /** The club's squad list, and those whom the catalogue now has at another club. */
  squad: string[];
  departed: string[];
}

const idOf = ({ id, name }: Pick<Participant, "id" | "name">): string => id ?? `name:${name}`;

function availabilityOf(
  kickoff: number,
  absences: AbsenceReport[],
  known: Participant[],
): Availability {
  const chances = absences.map(({ playerId: id, name, doubtful }) => {
    const player = (id === null && findPlayer(known, { id, name })) || { id, name };
    return [idOf(player), doubtful ? DOUBTFUL_CHANCE : 0] as const;
  });
  // An empty list may only mean that the provider does not cover this competition's injuries.
  return { asOf: absences.length > 0 ? kickoff : 0, squad: null, chances: new Map(chances) };
}

function pastMatchOf(
  { match, sheet, players, absences }: PlayedMatch,
  known: Participant[],
): PastMatch {
  const home = match.homeTeamId === sheet.teamId;
  const own = absences.filter(({ teamId }) => teamId === sheet.teamId);
  return {
    kickoff: match.kickoff,
    competitionId: match.competitionId,
    home,
    availability: availabilityOf(match.kickoff, own, known),
    goalsFor: (home ? match.homeScore : match.awayScore) ?? 0,
    goalsAgainst: (home ? match.awayScore : match.homeScore) ?? 0,
    appearances: new Map(
      players.map((player, index) => [
        idOf(player),
        {
          // Sheets without positions still name the goalkeeper first.
          position: player.position ?? (index === 0 ? "goalkeeper" : null),
          started: player.started,
          minutes: player.marks.minutes ?? 0,
          booked: player.marks.yellowCards > 0,
          sentOff: player.marks.redCard,
        },
      ]),
    ),
  };
}

/** Null where the squad list is missing, or too unlike the recent teams to be believed. */
function currentSquad(outlook: Outlook, last: PlayedMatch): Set<string> | null {
  const listed = new Set(outlook.squad);
  if (last.players.filter((player) => listed.has(idOf(player))).length < STARTERS / 2) return null;
  if (outlook.kickoff - last.match.kickoff > SHEET_TRUSTED_FOR) return listed;
  const stayed = last.players.map(idOf).filter((id) => !outlook.departed.includes(id));
  return new Set([...listed, ...stayed]);
}

/** Null without a history, or where it does not name eleven who can play. Photos are left to add. */
export function probableXi(outlook: Outlook): ProbableXi | null {
  const { played, teamId } = outlook;
  const [last] = played;
  if (!last) return null;
  const latest = new Map(
    played.toReversed().flatMap(({ players }) => players.map((p) => [idOf(p), p] as const)),
  );
  const known = [...latest.values()];
  const history = played.map((match) => pastMatchOf(match, known));
  const availability = {
    ...availabilityOf(outlook.kickoff, outlook.absences, known),
    squad: currentSquad(outlook, last),
  };
  const picked = pickStarters({ ...outlook, availability }, history);
  if (picked.length < STARTERS) return null;

  const placed = placeProbable(
    picked,
    played.map(({ sheet }) => sheet),
  );
  const dressed = played.filter(({ sheet }) => sheet.kit !== null);
  const alike = dressed.find(({ match }) => (match.homeTeamId === teamId) === outlook.home);
  const starters = picked.map(({ id, position, roles, fitness }, index) => ({
    ...refOf(latest.get(id)!),
    number: latest.get(id)!.number,
    position,
    photoUrl: null,
    hasPage: false,
    slot: placed?.slots[index] ?? null,
    doubtful: fitness < 1,
    isNew: roles[0] !== "started",
    recentStarts: roles.slice(0, RECENT_MATCHES).filter((role) => role === "started").length,
  }));
  return {
    teamId,
    formation: placed?.formation ?? null,
    layout: placed ? "pitch" : "list",
    kit: kitOf((alike ?? dressed[0] ?? last).sheet),
    recentMatches: Math.min(RECENT_MATCHES, played.length),
    starters: starters.sort(byPlace),
  };
}
