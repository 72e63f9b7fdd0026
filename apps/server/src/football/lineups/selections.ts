import type { Headline, PlayerRef, Selection } from "@football/domain/api/lineups";
import type { DataContext } from "../../platform/context";
import { notFound } from "../../platform/http/api-error";
import type { LineupReport } from "../../provider/reports";
import { findMatch } from "../matches/queries";
import { type SeasonPlayer, seasonSoFar } from "./appearances/season-so-far";
import { findPlayer } from "./find-player";
import { previousSheet, readSheet } from "./queries";
import { isComplete } from "./sheet";

const FEWEST_GOALS = 2;
/** A team with fewer rotates too much to have a full strength. */
const FEWEST_REGULARS = 7;

interface Sheets {
  sheet: LineupReport;
  previous: LineupReport | null;
}

/** Null where he starts as ever, or where no bench was reported to look for him on. */
function placeOf(player: SeasonPlayer, { sheet, previous }: Sheets): Headline["place"] | null {
  const isAmong = (players: LineupReport["subs"]): boolean =>
    findPlayer(players, { id: player.playerId, name: player.name }) !== undefined;
  if (!isAmong(sheet.starters)) {
    if (sheet.subs.length === 0) return null;
    return isAmong(sheet.subs) ? "bench" : "missing";
  }
  const wasAway = previous?.subs.length && !isAmong([...previous.starters, ...previous.subs]);
  return wasAway ? "back" : "starting";
}

/** Nobody, where two share the most goals. */
function topScorerOf(players: SeasonPlayer[]): SeasonPlayer | undefined {
  const [first, second] = players.toSorted((a, b) => b.goals - a.goals);
  return first && first.goals >= FEWEST_GOALS && first.goals !== second?.goals ? first : undefined;
}

const refOf = ({ playerId, name }: SeasonPlayer): PlayerRef => ({ playerId, name });

function headlinesOf(players: SeasonPlayer[], allCounted: boolean, sheets: Sheets): Headline[] {
  const regulars = players.filter(({ regular }) => regular);
  // A match that we lack may hold the goals of the real one.
  const scorer = allCounted ? topScorerOf(players) : undefined;
  const keeper = regulars.find((player) => player.position === "goalkeeper" && player !== scorer);
  const others = regulars.filter((player) => player !== scorer && player !== keeper);
  const tell = (subject: Headline["subject"], group: SeasonPlayer[]): Headline[] =>
    (["missing", "bench", "back"] as const).flatMap((place) => {
      const there = group.filter((player) => placeOf(player, sheets) === place);
      return there.length > 0 ? { subject, place, players: there.map(refOf) } : [];
    });
  const headlines = [
    ...tell("top_scorer", scorer ? [scorer] : []),
    ...tell("goalkeeper", keeper ? [keeper] : []),
    ...tell("regulars", others),
  ];
  const allStart = regulars.every((player) => placeOf(player, sheets) === "starting");
  if (headlines.length > 0 || !allStart || regulars.length < FEWEST_REGULARS) return headlines;
  return [{ subject: "regulars", place: "starting", players: regulars.map(refOf) }];
}

/** For each team that has named eleven, the home team first. */
export async function readSelections(context: DataContext, matchId: string): Promise<Selection[]> {
  const { db } = context;
  const match = await findMatch(db, matchId);
  if (!match) throw notFound("match");
  const selections: Selection[] = [];
  for (const teamId of [match.homeTeamId, match.awayTeamId]) {
    const sheet = await readSheet(db, matchId, teamId);
    if (!sheet || !isComplete(sheet)) continue;
    const previous = await previousSheet(db, teamId, match.kickoff);
    const { players, played, counted } = await seasonSoFar(context, { match, teamId });
    selections.push({
      teamId,
      changes:
        previous && sheet.starters.filter((each) => !findPlayer(previous.starters, each)).length,
      headlines: headlinesOf(players, counted === played, { sheet, previous }),
    });
  }
  return selections;
}
