import { addTo } from "@football/domain/groups";
import { DAY } from "@football/domain/time";
import type { Meeting } from "../tagging/types";

export interface Fixture {
  id: string;
  homeTeamId: string;
  awayTeamId: string;
  kickoff: number;
}

/** How long before and after its kickoff the press writes about a match. */
export const BUILD_UP = 3 * DAY;
export const AFTERMATH = 2 * DAY;

/** Further teams are named in passing: the next opponent, a player's old club. */
const LEADING_TEAMS = 3;

/** Our own fixtures, as seen from the time of an article. */
export class Schedule {
  private readonly byTeam = new Map<string, Fixture[]>();

  constructor(readonly fixtures: readonly Fixture[]) {
    for (const fixture of fixtures) {
      addTo(this.byTeam, fixture.homeTeamId, fixture);
      addTo(this.byTeam, fixture.awayTeamId, fixture);
    }
  }

  /** The team's matches that are in the news at this time, the nearest first. */
  matchesOf(teamId: string, time: number): Fixture[] {
    return (this.byTeam.get(teamId) ?? [])
      .filter(({ kickoff }) => time > kickoff - BUILD_UP && time < kickoff + AFTERMATH)
      .sort((one, other) => Math.abs(one.kickoff - time) - Math.abs(other.kickoff - time));
  }

  /** The match of the first team named against another of the leading ones. */
  matchBetween(teamIds: readonly string[], time: number): Fixture | undefined {
    const [first = "", ...others] = teamIds.slice(0, LEADING_TEAMS);
    return this.matchesOf(first, time).find(
      ({ homeTeamId, awayTeamId }) => others.includes(homeTeamId) || others.includes(awayTeamId),
    );
  }

  /** Nothing is known of teams that have no fixture here at all. */
  meetingOf(teamIds: readonly string[], time: number): Meeting | undefined {
    if (this.matchBetween(teamIds, time)) return "scheduled";
    const covered = teamIds.slice(0, 2).filter((id) => this.byTeam.has(id));
    return covered.length === 2 ? "unscheduled" : undefined;
  }

  /** Whether an article published in this period could find another match in the other schedule. */
  differsFrom(other: Schedule, from: number, to: number): boolean {
    const inReach = ({ fixtures }: Schedule): string =>
      JSON.stringify(
        fixtures.filter(({ kickoff }) => kickoff > from - AFTERMATH && kickoff < to + BUILD_UP),
      );
    return this !== other && inReach(this) !== inReach(other);
  }
}
