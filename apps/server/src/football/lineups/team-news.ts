import type { TeamBackground, TeamNews } from "@football/domain/api/lineups";
import type { DataContext } from "../../platform/context";
import { notFound } from "../../platform/http/api-error";
import { ageOf } from "../catalog/players";
import { findMatch, teamCalendar } from "../matches/queries";
import type { MatchRow } from "../matches/tables";
import { readUnavailable, serveAbsences } from "./absences/absences";
import { seasonSoFar } from "./appearances/season-so-far";
import { guessXi } from "./probable/guesser";
import { readSheet } from "./queries";

async function readBackground(
  context: DataContext,
  { match, teamId }: { match: MatchRow; teamId: string },
  playerIds: string[],
): Promise<TeamBackground> {
  const { played, counted, settled, players } = await seasonSoFar(context, { match, teamId });
  const profiles =
    playerIds.length === 0
      ? []
      : await context.db.selectFrom("players").selectAll().where("id", "in", playerIds).execute();
  return {
    teamId,
    played,
    counted,
    regulars: settled ? players.filter(({ regular }) => regular).length : null,
    players: playerIds.map((playerId) => {
      const profile = profiles.find(({ id }) => id === playerId);
      const season = players.find((player) => player.playerId === playerId);
      return {
        playerId,
        age: profile ? ageOf(profile, match.kickoff) : null,
        nationality: profile?.nationality ?? null,
        goals: season?.goals ?? 0,
        assists: season?.assists ?? 0,
        regular: season?.regular ?? false,
      };
    }),
  };
}

export async function readTeamNews(context: DataContext, matchId: string): Promise<TeamNews> {
  const { db } = context;
  const match = await findMatch(db, matchId);
  if (!match) throw notFound("match");
  const news: TeamNews = { probable: [], absences: [], backgrounds: [] };
  for (const teamId of [match.homeTeamId, match.awayTeamId]) {
    const sheet = await readSheet(db, matchId, teamId);
    const calendar = await teamCalendar(db, teamId);
    const { kickoff } = match;
    const unavailable = await readUnavailable(db, { teamId, matchId, kickoff, calendar });
    news.absences.push(...(await serveAbsences(db, unavailable, sheet)));

    const awaited = !sheet && match.status === "scheduled";
    const xi = awaited ? await guessXi(context, { ...unavailable, match, calendar }) : null;
    if (xi) news.probable.push(xi);
    const shown = [
      ...(sheet ? [...sheet.starters, ...sheet.subs].map(({ id }) => id) : []),
      ...(xi ? [...xi.starters, ...xi.reserves].map(({ playerId }) => playerId) : []),
    ].filter((id) => id !== null);
    news.backgrounds.push(await readBackground(context, { match, teamId }, shown));
  }
  return news;
}
