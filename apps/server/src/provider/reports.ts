// What the provider tells us, in our own terms. Ids are strings, times are epoch milliseconds and
// names are plain text. Nothing outside this folder sees the provider's format.
import type { Place, Position, Tally } from "@football/domain/api/catalog";
import type { AbsenceReason, Figures } from "@football/domain/api/lineups";
import type { MatchStat, MatchStatus, Score, StatusDetail } from "@football/domain/api/matches";
import type { Fee } from "@football/domain/api/rumors";

export interface Season {
  competitionId: string;
  /** The starting year. */
  season: string;
}

export interface SeasonReport extends Season {
  badgeUrl: string | null;
}

export interface TeamReport {
  id: string;
  name: string;
  badgeUrl: string | null;
}

export interface TeamProfileReport extends TeamReport {
  country: string | null;
  national: boolean;
}

export interface SquadMemberReport {
  id: string;
  /** Usually abbreviated, as in "M. Neuer". */
  name: string;
  age: number | null;
  number: number | null;
  position: Position | null;
  photoUrl: string | null;
}

export interface PlayerProfileReport {
  id: string;
  name: string;
  firstName: string | null;
  lastName: string | null;
  nationality: string | null;
  /** As 1992-02-05. */
  birthDate: string | null;
}

export interface StandingReport extends Place {
  group: string | null;
  team: TeamReport;
  /** The last results, newest first, as in "WDL". */
  form: string | null;
  home: Tally | null;
  away: Tally | null;
}

export type VarDecision =
  | "goal_disallowed"
  | "goal_disallowed_offside"
  | "goal_disallowed_handball"
  | "goal_disallowed_foul"
  | "goal_confirmed"
  | "penalty_awarded"
  | "penalty_confirmed"
  | "penalty_cancelled"
  | "card_upgraded"
  | "red_cancelled"
  | "review";

export type CardReason = "foul" | "dissent" | "time_wasting" | "handball" | "dive" | "violence";

export interface EventReport {
  kind:
    | "goal"
    | "own_goal"
    | "penalty_goal"
    | "missed_penalty"
    | "shoot_out_goal"
    | "shoot_out_miss"
    | "yellow"
    | "red"
    | "sub"
    | "var";
  /** What a review decided, or why a card was shown. */
  note: VarDecision | CardReason | "second_yellow" | null;
  minute: number | null;
  /** Stoppage time, or a shoot-out kick's number. */
  addedMinute: number | null;
  /** For an own goal, the team that gains it. */
  teamId: string | null;
  /** For a substitution, the player who leaves, once checked against the lineups. */
  playerId: string | null;
  playerName: string | null;
  /** Who assisted, or who comes on. */
  otherPlayerId: string | null;
  otherPlayerName: string | null;
}

export interface LineupPlayerReport {
  id: string | null;
  name: string;
  number: number | null;
  position: Position | null;
  /** Row 1 is the goalkeeper and column 1 the team's own left. Slots may clash. */
  slot: { row: number; column: number } | null;
}

/** As `#rrggbb`. */
export interface KitReport {
  shirt: string;
  number: string | null;
}

export interface LineupReport {
  teamId: string;
  formation: string | null;
  coach: { id: string | null; name: string; photoUrl: string | null } | null;
  kit: KitReport | null;
  goalkeeperKit: KitReport | null;
  /** As reported, so there may be more or fewer than eleven. */
  starters: LineupPlayerReport[];
  subs: LineupPlayerReport[];
}

export interface PlayerFiguresReport {
  teamId: string;
  playerId: string | null;
  name: string;
  number: number | null;
  minutes: number | null;
  rating: number | null;
  captain: boolean;
  photoUrl: string | null;
  figures: Figures;
}

export interface MatchState {
  status: MatchStatus;
  detail: StatusDetail | null;
}

export interface MatchReport {
  id: string;
  competitionId: string;
  season: string;
  round: string;
  homeTeam: TeamReport;
  awayTeam: TeamReport;
  kickoff: number;
  /** When the first half really began. */
  startedAt: number | null;
  venue: string | null;
  referee: string | null;
  /** Null for a status code that we do not know. */
  state: MatchState | null;
  minute: number | null;
  addedMinute: number | null;
  /** With extra time, without the shoot-out. */
  score: Score | null;
  halfTimeScore: Score | null;
  /** After 90 minutes plus stoppage time, once that is known. */
  regularScore: Score | null;
  shootOut: Score | null;
  /** In any order. Null when this kind of reply carries no events. */
  events: EventReport[] | null;
  /** Null when this kind of reply carries no details. */
  details: MatchDetailsReport | null;
}

export interface MatchDetailsReport {
  /** Only this match's two teams, each at most once and with at least one starter. */
  lineups: LineupReport[];
  playerFigures: PlayerFiguresReport[];
  stats: MatchStat[];
}

export interface AbsenceReport {
  matchId: string;
  teamId: string;
  playerId: string | null;
  name: string;
  photoUrl: string | null;
  /** The player may yet play. */
  doubtful: boolean;
  reason: AbsenceReason;
}

export interface TransferReport {
  playerId: string;
  playerName: string;
  /** Midnight UTC on the day of the move. */
  date: number;
  kind: "transfer" | "free" | "loan" | "loan_return" | "unknown";
  fee: Fee | null;
  from: { id: string | null; name: string | null };
  to: { id: string | null; name: string | null };
}
