import type { TeamSummary } from "@football/domain/api/catalog";
import type {
  Layout,
  Lineup,
  LineupPlayer,
  NamedPlayer,
  ProbablePlayer,
  ProbableXi,
} from "@football/domain/api/lineups";
import type { MatchDetail } from "@football/domain/api/matches";
import type { End } from "@football/domain/pitch-geometry";
import { distinctKits, type DrawnKit, type DrawnShirt } from "@football/domain/shirt-colours";

/** A player of an announced lineup or of a probable XI. */
export type ShownPlayer = NamedPlayer & Partial<LineupPlayer & ProbablePlayer>;

export interface Eleven {
  formation: string | null;
  layout: Layout;
  starters: ShownPlayer[];
}

/** One team as the screen shows it. It has an announced lineup, a probable XI or neither. */
export interface Side {
  team: TeamSummary;
  end: End;
  kit: DrawnKit;
  lineup?: Lineup;
  probable?: ProbableXi;
  eleven?: Eleven;
}

export type OpenPlayer = (player: ShownPlayer, side: Side) => void;

export function sidesOf(match: MatchDetail, probables: ProbableXi[]): Side[] {
  const elevenOf = (team: TeamSummary): Pick<Side, "team" | "lineup" | "probable"> => {
    const lineup = match.lineups.find(({ teamId }) => teamId === team.id);
    if (lineup) return { team, lineup };
    return { team, probable: probables.find(({ teamId }) => teamId === team.id) };
  };
  const [home, away] = [elevenOf(match.homeTeam), elevenOf(match.awayTeam)];
  const [homeEleven, awayEleven] = [home.lineup ?? home.probable, away.lineup ?? away.probable];
  const kits = distinctKits(homeEleven?.kit, awayEleven?.kit);
  return [
    { ...home, end: "top", kit: kits.home, eleven: homeEleven },
    { ...away, end: "bottom", kit: kits.away, eleven: awayEleven },
  ];
}

export function shirtOf(player: ShownPlayer, { kit }: Side): DrawnShirt {
  return player.position === "goalkeeper" || player.slot?.row === 1 ? kit.goalkeeper : kit.outfield;
}

export function keyOf({ playerId, name, number }: ShownPlayer): string {
  return playerId ?? `${name} ${number}`;
}
