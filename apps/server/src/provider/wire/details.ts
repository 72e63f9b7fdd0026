import type { Figure, Figures } from "@football/domain/api/lineups";
import { z } from "zod";
import type {
  KitReport,
  LineupPlayerReport,
  LineupReport,
  MatchDetailsReport,
  PlayerFiguresReport,
} from "../reports";
import { count, figure, id, imageUrl, optional, position, readable, text } from "./fields";
import { readStats, type WireTeamStats } from "./statistics";

const slot = z
  .string()
  .regex(/^[1-9]:[1-9]$/)
  .transform((grid) => ({ row: Number(grid[0]), column: Number(grid[2]) }));

const lineupPlayer = z
  .object({
    player: z.object({
      id: optional(id),
      name: text,
      number: optional(count),
      pos: position,
      grid: optional(slot),
    }),
  })
  .transform(({ player: { pos, grid, ...player } }): LineupPlayerReport => ({
    ...player,
    position: pos,
    slot: grid,
  }));

const colour = z
  .string()
  .regex(/^[\da-f]{6}$/i)
  .transform((digits) => `#${digits.toLowerCase()}`);

const kit = optional(
  z
    .object({ primary: colour, number: optional(colour) })
    .transform(({ primary, number }): KitReport => ({ shirt: primary, number })),
);

export const wireLineup = z
  .object({
    team: z.object({ id, colors: optional(z.object({ player: kit, goalkeeper: kit })) }),
    formation: optional(z.string().regex(/^\d(-\d){1,5}$/)),
    coach: optional(z.object({ id: optional(id), name: text, photo: imageUrl })),
    startXI: readable(lineupPlayer),
    substitutes: readable(lineupPlayer),
  })
  .transform(({ team, formation, coach, startXI, substitutes }): LineupReport => ({
    teamId: team.id,
    formation,
    coach: coach && { id: coach.id, name: coach.name, photoUrl: coach.photo },
    kit: team.colors?.player ?? null,
    goalkeeperKit: team.colors?.goalkeeper ?? null,
    starters: startXI,
    subs: substitutes,
  }));

const counts = optional(z.record(z.string(), optional(count)));

const performance = z.object({
  games: z.object({
    minutes: optional(count),
    number: optional(count),
    rating: optional(figure.pipe(z.number().positive().max(10))),
    captain: z.boolean().catch(false),
  }),
  goals: counts,
  shots: counts,
  offsides: optional(count),
  passes: optional(
    z.object({
      total: optional(count),
      key: optional(count),
      accuracy: optional(z.union([z.string(), z.number().transform(String)])),
    }),
  ),
  penalty: counts,
  dribbles: counts,
  duels: counts,
  tackles: counts,
  fouls: counts,
});

function readFigures(wire: z.output<typeof performance>): Figures {
  const accuracy = figure.safeParse(wire.passes?.accuracy).data;
  // "31" is a count of passes and "79%" a share of them.
  const isShare =
    wire.passes?.accuracy?.endsWith("%") || (accuracy ?? 0) > (wire.passes?.total ?? 0);
  const figures: Record<Figure, number | null | undefined> = {
    saves: wire.goals?.saves,
    goalsConceded: wire.goals?.conceded,
    shots: wire.shots?.total,
    shotsOnTarget: wire.shots?.on,
    passes: wire.passes?.total,
    passesAccurate: isShare ? null : accuracy,
    passAccuracy: isShare && accuracy! <= 100 ? accuracy : null,
    keyPasses: wire.passes?.key,
    dribbles: wire.dribbles?.attempts,
    dribblesWon: wire.dribbles?.success,
    duels: wire.duels?.total,
    duelsWon: wire.duels?.won,
    tackles: wire.tackles?.total,
    interceptions: wire.tackles?.interceptions,
    blocks: wire.tackles?.blocks,
    dribbledPast: wire.dribbles?.past,
    offsides: wire.offsides,
    penaltiesWon: wire.penalty?.won,
    // The provider's spelling.
    penaltiesConceded: wire.penalty?.commited,
    penaltiesScored: wire.penalty?.scored,
    penaltiesMissed: wire.penalty?.missed,
    penaltiesSaved: wire.penalty?.saved,
    foulsCommitted: wire.fouls?.committed,
    foulsDrawn: wire.fouls?.drawn,
  };
  return Object.fromEntries(Object.entries(figures).filter(([, value]) => value != null));
}

const playerFigures = z
  .object({
    player: z.object({ id: optional(id), name: text, photo: imageUrl }),
    statistics: z.tuple([performance], z.unknown()),
  })
  .transform(({ player, statistics: [inMatch] }) => ({
    playerId: player.id,
    name: player.name,
    photoUrl: player.id === null ? null : player.photo,
    ...inMatch.games,
    figures: readFigures(inMatch),
  }));

export const wireTeamFigures = z
  .object({ team: z.object({ id }), players: readable(playerFigures) })
  .transform(({ team, players }): PlayerFiguresReport[] =>
    players.map((figures) => ({ teamId: team.id, ...figures })),
  );

interface WireDetails {
  lineups: LineupReport[] | null;
  players: PlayerFiguresReport[][] | null;
  statistics: WireTeamStats[] | null;
}

/** `teamIds` is home then away; the provider lists the teams in either order. */
export function readDetails(
  { lineups, players, statistics }: WireDetails,
  teamIds: string[],
): MatchDetailsReport | null {
  if (!lineups && !players && !statistics) return null;
  return {
    lineups: teamIds.flatMap(
      (teamId) =>
        lineups?.find((lineup) => lineup.teamId === teamId && lineup.starters.length > 0) ?? [],
    ),
    playerFigures: (players ?? []).flat().filter(({ teamId }) => teamIds.includes(teamId)),
    stats: readStats(statistics ?? [], teamIds),
  };
}
