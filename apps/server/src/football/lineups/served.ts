import type { Lineup, LineupPlayer } from "@football/domain/api/lineups";
import { byPlace, layoutOf } from "@football/domain/lineup-layout";
import type { Database } from "../../platform/database/schema";
import type { EventReport, LineupReport } from "../../provider/reports";
import { findPlayer } from "./find-player";
import { kitOf } from "./kit";
import { type Performance, performancesOf, type StoredLineup } from "./performances";
import { refOf, type StateOfPlay } from "./play-out";
import { type Photos, previousSheet, readPhotos } from "./queries";
import { isComplete } from "./sheet";
import { parseLineup } from "./store";

interface MatchFacts extends StateOfPlay {
  id: string;
  homeTeamId: string;
  awayTeamId: string;
  kickoff: number;
}

interface TeamFacts extends StoredLineup {
  previous: LineupReport | null;
  photos: Photos;
}

function serve(player: Performance, { previous, photos }: TeamFacts): LineupPlayer {
  const { report } = player;
  return {
    ...refOf(player),
    number: player.number ?? report?.number ?? null,
    position: player.position,
    photoUrl: photos.get(player.id) ?? report?.photoUrl ?? null,
    hasPage: photos.has(player.id),
    slot: player.slot,
    captain: report?.captain ?? false,
    isNew: player.started && previous !== null && !findPlayer(previous.starters, player),
    ...player.marks,
    rating: report?.rating ?? null,
    bestPlayer: false,
    figures: report?.figures ?? {},
  };
}

function lineupOf(match: MatchFacts, team: TeamFacts, events: EventReport[]): Lineup {
  const { sheet, previous } = team;
  const players = performancesOf(team, events, match).map((player) => serve(player, team));
  const droppedOut = previous?.starters.filter((player) => !findPlayer(sheet.starters, player));
  return {
    matchId: match.id,
    teamId: sheet.teamId,
    confirmed: true,
    formation: sheet.formation,
    layout: layoutOf(sheet.formation, sheet.starters),
    kit: kitOf(sheet),
    coach: sheet.coach && { name: sheet.coach.name, photoUrl: sheet.coach.photoUrl },
    starters: players.slice(0, sheet.starters.length).sort(byPlace),
    subs: players.slice(sheet.starters.length),
    droppedOut: droppedOut?.sort(byPlace).map(refOf) ?? null,
  };
}

/** Equal ratings go to the one with more goals, then assists. */
function markBestPlayer(lineups: Lineup[]): void {
  const [best] = lineups
    .flatMap(({ starters, subs }) => [...starters, ...subs])
    .filter(({ rating }) => rating !== null)
    .sort((a, b) => b.rating! - a.rating! || b.goals - a.goals || b.assists - a.assists);
  if (best) best.bestPlayer = true;
}

/** The announced lineups, the home team's first. Events come in time order. */
export async function readLineups(
  db: Database,
  match: MatchFacts,
  events: EventReport[],
): Promise<Lineup[]> {
  const rows = await db.selectFrom("lineups").selectAll().where("matchId", "=", match.id).execute();
  const teams = [match.homeTeamId, match.awayTeamId]
    .flatMap((teamId) => rows.find((row) => row.teamId === teamId) ?? [])
    .map(parseLineup);
  const photos = await readPhotos(
    db,
    teams.flatMap(({ sheet }) => [...sheet.starters, ...sheet.subs].map(({ id }) => id)),
  );
  const lineups = await Promise.all(
    teams.map(async ({ sheet, figures }) => {
      const previous = isComplete(sheet)
        ? await previousSheet(db, sheet.teamId, match.kickoff)
        : null;
      return lineupOf(match, { sheet, figures, previous, photos }, events);
    }),
  );
  markBestPlayer(lineups);
  return lineups;
}
