import { setImmediate } from "node:timers/promises";
import { DAY } from "@football/domain/time";
import type { DataContext } from "../../platform/context";
import { inBatches } from "../../platform/database/batches";
import type { Database, Tables } from "../../platform/database/schema";
import { statsOf } from "../matches/stat-readings";
import { priorOf } from "./competition-priors";
import { type Fixture, Ratings } from "./ratings";
import { outcomeChances } from "./score-grid";
import { shotsIn } from "./shots";

const SCORES_KEPT = 4;
/** A match further ahead keeps its first forecast until it comes this near. */
const NEAR = 21 * DAY;
const HORIZON = 400 * DAY;
/** Matches that began before we knew of them get their forecast afterwards, from earlier results. */
const LOOKBACK = 14 * DAY;
const HISTORY = 5 * 365 * DAY;

type ForecastRow = Tables["forecasts"];

interface StoredMatch extends Fixture {
  id: string;
  status: string;
  detail: string | null;
  stats: string | null;
  playSeenAt: number | null;
  regularHomeScore: number | null;
  regularAwayScore: number | null;
  storedHome: number | null;
  storedScores: string | null;
}

async function* matchesByKickoff(
  db: Database,
  from: number,
  to: number,
): AsyncGenerator<StoredMatch[]> {
  const step = 30 * DAY;
  for (let start = from; start < to; start += step) {
    yield await db
      .selectFrom("matches")
      .leftJoin("forecasts", "forecasts.matchId", "matches.id")
      .select(["id", "competitionId", "season", "kickoff", "homeTeamId", "awayTeamId"])
      .select(["status", "detail", "stats", "playSeenAt", "regularHomeScore", "regularAwayScore"])
      .select(["forecasts.home as storedHome", "likeliestScores as storedScores"])
      .where("kickoff", ">=", start)
      .where("kickoff", "<", Math.min(start + step, to))
      .orderBy("kickoff")
      .orderBy("id")
      .execute();
    await setImmediate();
  }
}

function needsForecast(match: StoredMatch, now: number): boolean {
  if (match.storedHome === null) return match.kickoff > now - LOOKBACK;
  return match.playSeenAt === null && match.kickoff > now && match.kickoff < now + NEAR;
}

export async function someMatchLacksForecast({ db, now }: DataContext): Promise<boolean> {
  const match = await db
    .selectFrom("matches")
    .leftJoin("forecasts", "forecasts.matchId", "matches.id")
    .select("id")
    .where("kickoff", ">", now() - LOOKBACK)
    .where("kickoff", "<", now() + HORIZON)
    .where("forecasts.matchId", "is", null)
    .limit(1)
    .executeTakeFirst();
  return match !== undefined;
}

function thousandths(share: number): number {
  return Math.round(share * 1000) / 1000;
}

function forecastRow(ratings: Ratings, match: StoredMatch): ForecastRow {
  const scores = ratings.forecast(match);
  const chances = outcomeChances(scores);
  const [home, away] = [thousandths(chances.home), thousandths(chances.away)];
  const likeliest = scores
    .sort((a, b) => b.probability - a.probability)
    .slice(0, SCORES_KEPT)
    .map((score) => ({ ...score, probability: thousandths(score.probability) }));
  return {
    matchId: match.id,
    home,
    draw: thousandths(1 - home - away),
    away,
    likeliestScores: JSON.stringify(likeliest),
  };
}

/** Replays the stored results in order, so a corrected or late one counts like any other. */
export async function refreshForecasts({ db, changes, now }: DataContext): Promise<void> {
  const ratings = new Ratings(priorOf);
  const changed: ForecastRow[] = [];
  for await (const matches of matchesByKickoff(db, now() - HISTORY, now() + HORIZON)) {
    for (const match of matches) {
      if (needsForecast(match, now())) {
        const row = forecastRow(ratings, match);
        if (row.home !== match.storedHome || row.likeliestScores !== match.storedScores)
          changed.push(row);
      }
      const { status, regularHomeScore: home, regularAwayScore: away } = match;
      if (status !== "finished" || home === null || away === null) continue;
      // After extra time the shots are those of two hours.
      ratings.learn(match, { home, away }, match.detail ? undefined : shotsIn(statsOf(match)));
    }
  }
  await inBatches(changed, 200, (rows) =>
    db
      .insertInto("forecasts")
      .values(rows)
      .onConflict((conflict) =>
        conflict.column("matchId").doUpdateSet((eb) => ({
          home: eb.ref("excluded.home"),
          draw: eb.ref("excluded.draw"),
          away: eb.ref("excluded.away"),
          likeliestScores: eb.ref("excluded.likeliestScores"),
        })),
      )
      .execute(),
  );
  if (changed.length > 0) await changes.announce("forecasts");
}
