import { competitionById } from "../../world/competitions";
import type { Competition } from "../../world/model";
import {
  CHAMPIONS_LEAGUE_CLUBS,
  EUROPA_LEAGUE_CLUBS,
  NATIONAL_TEAMS,
  SUDAMERICANA_CLUBS,
  YOUTH_TEAMS,
} from "../clubs/all-clubs";
import type { Club } from "../clubs/club";
import { cyclic, range } from "../lookup";
import type { Pairing } from "./fixture";
import { roundRobin } from "./round-robin";

export const STEPS_PER_CUP_SEASON = 48;

export interface Group {
  name: string;
  clubs: Club[];
  /** How many reach the knockout rounds. */
  qualifiers: number;
}

export interface Cup {
  competition: Competition;
  groups: Group[];
  stage: string;
  rounds: number;
  /** The step of its first round within a season. The others follow at every third step. */
  firstStep: number;
  /** The steps of its first rounds in the demo's own season, to have its knockouts under way. */
  headStart?: number[];
  /** Its knockout ties, the final aside, are played home and away. */
  hasTwoLegs?: boolean;
  /** Kickoff times, in UTC hours. */
  hours: number[];
}

function leaguePhase(id: number, clubs: Club[]): Pick<Cup, "competition" | "groups" | "stage"> {
  const competition = competitionById(id);
  return {
    competition,
    groups: [{ name: competition.name, clubs, qualifiers: 16 }],
    stage: "League Stage",
  };
}

const inFours = (clubs: Club[]): Club[][] =>
  range(clubs.length / 4).map((index) => clubs.slice(4 * index, 4 * index + 4));

const EVENING = [17.75, 20];

export const CHAMPIONS_LEAGUE: Cup = {
  ...leaguePhase(2, CHAMPIONS_LEAGUE_CLUBS),
  rounds: 8,
  firstStep: 3,
  // The quarter-finals stand between their legs. Step 0 is the Super Cup's.
  headStart: [-1, ...range(10, 1), 12],
  hasTwoLegs: true,
  hours: EVENING,
};

/** A step after the Champions League, so that the league matches of both never wait at once. */
export const EUROPA_LEAGUE: Cup = {
  ...CHAMPIONS_LEAGUE,
  ...leaguePhase(3, EUROPA_LEAGUE_CLUBS),
  firstStep: 4,
  headStart: undefined,
};

export const YOUTH_LEAGUE: Cup = {
  ...leaguePhase(14, YOUTH_TEAMS),
  rounds: 6,
  firstStep: 2,
  hours: [11, 13, 15],
};

export const SUPER_CUP: Cup = {
  competition: competitionById(531),
  groups: [],
  stage: "Final",
  rounds: 0,
  firstStep: 0,
  hours: [19],
};

export const CUPS: Cup[] = [
  CHAMPIONS_LEAGUE,
  EUROPA_LEAGUE,
  YOUTH_LEAGUE,
  SUPER_CUP,
  {
    competition: competitionById(5),
    groups: inFours(NATIONAL_TEAMS).map((clubs, index) => ({
      name: `League ${index < 4 ? "A" : "B"}, Group ${(index % 4) + 1}`,
      clubs,
      qualifiers: index < 4 ? 2 : 0,
    })),
    stage: "Group Stage",
    rounds: 6,
    firstStep: 2,
    hours: [17, 19.75],
  },
  {
    competition: competitionById(11),
    groups: inFours(SUDAMERICANA_CLUBS).map((clubs, index) => ({
      name: `Group ${"ABCDEFGH".charAt(index)}`,
      clubs,
      qualifiers: 2,
    })),
    stage: "Group Stage",
    rounds: 6,
    firstStep: 2,
    // The round of 16 has its second legs as the demo starts.
    headStart: [...range(6, 2), 10, 11],
    hasTwoLegs: true,
    hours: [22, 23.5],
  },
];

/** A group of four plays home and away. In a league phase one half of the list plays the other. */
export function groupPairings({ clubs }: Group, round: number, edition: number): Pairing[] {
  if (clubs.length === 4) return roundRobin(clubs, round);
  const opponents = clubs.slice(clubs.length / 2);
  return opponents.map((_, index) => {
    const one = cyclic(clubs, index);
    const other = cyclic(opponents, index + 2 * round + edition);
    return (index + round) % 2 === 0 ? { home: one, away: other } : { home: other, away: one };
  });
}
