import type { TeamSummary } from "@football/domain/api/catalog";
import type {
  Background,
  Layout,
  Lineup,
  LineupPlayer,
  NamedPlayer,
  ProbablePlayer,
  ProbableXi,
  TeamBackground,
  TeamNews,
} from "@football/domain/api/lineups";
import type { MatchDetail } from "@football/domain/api/matches";
import { playersOnPitch } from "@football/domain/lineup-on-pitch";
import { distinctKits, type DrawnKit, type DrawnShirt } from "@football/domain/shirt-colours";

/** A player of an announced lineup, a probable XI or a fan's own. */
export type ShownPlayer = NamedPlayer & Partial<LineupPlayer & ProbablePlayer>;

export interface Eleven {
  formation: string | null;
  layout: Layout;
  starters: ShownPlayer[];
}

/** One team as the screen shows it. It has an announced lineup, a probable XI or neither. */
export interface Side {
  team: TeamSummary;
  /** The home team's end is the top, or the left of a wide pitch. */
  home: boolean;
  kit: DrawnKit;
  lineup?: Lineup;
  probable?: ProbableXi;
  eleven?: Eleven;
  background?: TeamBackground;
}

export type GuessedSide = Side & { probable: ProbableXi };

export const isGuessed = (side: Side): side is GuessedSide => side.probable !== undefined;

export type OpenPlayer = (player: ShownPlayer, side: Side) => void;

export function sidesOf(match: MatchDetail, news: TeamNews | undefined): Side[] {
  const sideOf = (team: TeamSummary): Omit<Side, "home" | "kit"> => {
    const own = ({ teamId }: { teamId: string }): boolean => teamId === team.id;
    const lineup = match.lineups.find(own);
    const awaited = !lineup && match.status === "scheduled";
    const probable = awaited ? news?.probable.find(own) : undefined;
    const background = news?.backgrounds.find(own);
    return { team, lineup, probable, eleven: lineup ?? probable, background };
  };
  const [home, away] = [sideOf(match.homeTeam), sideOf(match.awayTeam)];
  const kits = distinctKits(
    (home.lineup ?? home.probable)?.kit,
    (away.lineup ?? away.probable)?.kit,
  );
  return [
    { ...home, home: true, kit: kits.home },
    { ...away, home: false, kit: kits.away },
  ];
}

/** With those who are on the pitch after the events so far. */
export function asNow(side: Side): Side {
  const { lineup } = side;
  return lineup ? { ...side, eleven: { ...lineup, starters: playersOnPitch(lineup) } } : side;
}

export function backgroundOf({ playerId }: ShownPlayer, side: Side): Background | undefined {
  return side.background?.players.find((player) => player.playerId === playerId);
}

export function shirtOf(player: ShownPlayer, { kit }: Side): DrawnShirt {
  return player.position === "goalkeeper" || player.slot?.row === 1 ? kit.goalkeeper : kit.outfield;
}

export function keyOf({
  playerId,
  name,
  number,
}: Pick<ShownPlayer, "playerId" | "name" | "number">): string {
  return playerId ?? `${name} ${number}`;
}
