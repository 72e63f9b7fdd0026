import type { SquadMember } from "@football/domain/api/catalog";
import { STARTERS } from "@football/domain/lineup-layout";
import { DAY } from "@football/domain/time";
import type { AbsenceReport } from "../../../provider/reports";
import { findPlayer } from "../find-player";
import { type Prospect, prospectsFor } from "../model/chances";
import type { Availability, Fixture, PastMatch } from "../model/history";
import type { Participant } from "../play-out";
import type { PlayedMatch } from "../played-matches";
import type { Photos } from "../queries";

/** The provider's "questionable" has no figure. This sits between the training data's usual two. */
const DOUBTFUL_CHANCE = 0.65;
/** Squad lists lag behind debuts, so the last team sheet counts as well for this long. */
const SHEET_TRUSTED_FOR = 21 * DAY;

export interface Outlook extends Omit<Fixture, "availability"> {
  teamId: string;
  /** The latest first. */
  played: PlayedMatch[];
  /** With the kickoff of the match that they were listed for. */
  news: { absences: AbsenceReport[]; kickoff: number };
  /** The club's squad list, and those whom the catalogue now has at another club. */
  squad: SquadMember[];
  departed: ReadonlySet<string | null>;
  photos: Photos;
}

export const idOf = ({ id, name }: Pick<Participant, "id" | "name">): string =>
  id ?? `name:${name}`;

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
  const listed = new Set(outlook.squad.map(({ id }) => id));
  if (last.players.filter((player) => listed.has(idOf(player))).length < STARTERS / 2) return null;
  if (outlook.kickoff - last.match.kickoff > SHEET_TRUSTED_FOR) return listed;
  const stayed = last.players.map(idOf).filter((id) => !outlook.departed.has(id));
  return new Set([...listed, ...stayed]);
}

/** Puts what is stored in the model's terms. `known` is everyone whom the played matches name. */
export function prospectsOf(outlook: Outlook, last: PlayedMatch, known: Participant[]): Prospect[] {
  const { played, news } = outlook;
  const availability = {
    ...availabilityOf(news.kickoff, news.absences, known),
    squad: currentSquad(outlook, last),
  };
  const history = played.map((match) => pastMatchOf(match, known));
  return prospectsFor({ ...outlook, availability }, history);
}
