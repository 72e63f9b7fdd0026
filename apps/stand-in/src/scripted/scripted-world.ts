import { type Clock, DAY, HOUR } from "../time";
import { competitionById, COMPETITIONS } from "../world/competitions";
import type {
  Absence,
  Match,
  MatchDetails,
  Player,
  Side,
  Table,
  TableRow,
  Team,
  Transfer,
  World,
} from "../world/model";
import { ScriptedMatch } from "./scripted-match";
import { ScriptedTeam, type TeamScript } from "./scripted-team";

export type MatchScript = Partial<Omit<Match, Side | "competition">> &
  Partial<Record<Side, ScriptedTeam>> & { competition?: number };

export interface StandingsScript {
  competition?: number;
  season?: number;
  group?: string;
  /** In table order. Points follow from wins and draws unless given. */
  rows: (Partial<TableRow> & { team: Team })[];
}

const PREMIER_LEAGUE = 39;
const HALF_SEASON = 150 * DAY;

/** All twenty competitions, empty until a test adds to them. */
export class ScriptedWorld implements World {
  readonly scriptedMatches = new Map<number, ScriptedMatch>();
  private readonly teams = new Map<number, { team: ScriptedTeam; competition: number }>();
  private readonly standings: (Table & { competition: number; season: number })[] = [];
  private matchCount = 0;
  private readonly moves: Transfer[] = [];

  /** Where its pictures are served. */
  origin = "";

  constructor(
    private readonly now: Clock,
    public season: number,
  ) {}

  addTeam({ competition = PREMIER_LEAGUE, ...script }: TeamScript): ScriptedTeam {
    const ordinal = this.teams.size;
    const team = new ScriptedTeam({ id: 9001 + ordinal, ...script }, ordinal);
    this.teams.set(team.id, { team, competition });
    return team;
  }

  addMatch({ competition = PREMIER_LEAGUE, ...script }: MatchScript = {}): ScriptedMatch {
    const newTeam = (label: string): ScriptedTeam =>
      this.addTeam({ name: `${label} ${this.teams.size + 1}`, competition });
    const match = new ScriptedMatch({
      id: 1_000_001 + this.matchCount++,
      competition: competitionById(competition),
      season: this.season,
      round: "Regular Season - 1",
      kickoff: this.now() + HOUR,
      status: "NS",
      ...script,
      home: script.home ?? newTeam("Home"),
      away: script.away ?? newTeam("Away"),
    });
    this.scriptedMatches.set(match.id, match);
    return match;
  }

  /** The provider stops listing the match and answering for it. Gives a way to bring it back. */
  withdraw(match: ScriptedMatch): () => void {
    this.scriptedMatches.delete(match.id);
    return () => void this.scriptedMatches.set(match.id, match);
  }

  /** The same match goes on under a new id, and the old one is gone. */
  reissue(match: ScriptedMatch): void {
    const listAgain = this.withdraw(match);
    match.set({ id: 1_000_001 + this.matchCount++ });
    listAgain();
  }

  /** Adds a table, or replaces the one of the same group. */
  setStandings(script: StandingsScript): void {
    const { competition = PREMIER_LEAGUE, season = this.season } = script;
    const group = script.group ?? competitionById(competition).name;
    const rows = script.rows.map(({ win = 0, draw = 0, ...row }) => ({
      win,
      draw,
      lose: 0,
      goalsFor: 0,
      goalsAgainst: 0,
      points: 3 * win + draw,
      ...row,
    }));
    const existing = this.tables(competition, season).find((table) => table.group === group);
    if (existing) existing.rows = rows;
    else this.standings.push({ competition, season, group, rows });
  }

  addTransfer(script: Partial<Transfer> & Pick<Transfer, "player" | "from" | "to">): void {
    this.moves.push({ date: this.now(), type: "Transfer", ...script });
  }

  competitions(): ReturnType<World["competitions"]> {
    const years = new Set([...this.matches().map(({ season }) => season), this.season]);
    const seasons = [...years]
      .sort((a, b) => a - b)
      .map((year) => {
        const middle = this.now() + (year - this.season) * 365 * DAY;
        const current = year === this.season;
        return { year, start: middle - HALF_SEASON, end: middle + HALF_SEASON, current };
      });
    return COMPETITIONS.map((competition) => ({ ...competition, seasons }));
  }

  matches(): Match[] {
    return [...this.scriptedMatches.values()].map(({ state }) => state);
  }

  match(id: number): Match | undefined {
    return this.scriptedMatches.get(id)?.state;
  }

  details({ id }: Match): MatchDetails {
    const none = { events: [], lineups: {}, statistics: {}, figures: {} };
    return this.scriptedMatches.get(id)?.details ?? none;
  }

  absences({ id }: Match): Absence[] {
    return this.scriptedMatches.get(id)?.absences ?? [];
  }

  tables(competition: number, season: number): Table[] {
    return this.standings.filter(
      (table) => table.competition === competition && table.season === season,
    );
  }

  entrants(competition: number, season: number): Team[] {
    const listed = [...this.teams.values()].filter((entry) => entry.competition === competition);
    const playing = this.matches()
      .filter((match) => match.competition.id === competition && match.season === season)
      .flatMap(({ home, away }) => [home, away]);
    return [...new Set([...listed.map(({ team }) => team), ...playing])];
  }

  team(id: number): ScriptedTeam | undefined {
    return this.teams.get(id)?.team;
  }

  squad({ id }: Team): Player[] {
    return this.team(id)?.players ?? [];
  }

  transfers(): Transfer[] {
    return this.moves;
  }

  imageUrl(kind: string, id: number): string {
    return `${this.origin}/football/${kind}/${id}.png`;
  }
}
