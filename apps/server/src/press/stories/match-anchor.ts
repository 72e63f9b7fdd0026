import { HOUR } from "@football/domain/time";
import { wordsOf } from "../../football/catalog/words";
import { cuesOf, type Cue } from "../tagging/lexicon/cues";
import type { ArticleText, Tags } from "../tagging/types";
import type { Fixture, Schedule } from "./schedule";

/** A `report` is anything from kickoff on: live coverage, the result, ratings and reactions. */
export type MatchRole = "preview" | "team_news" | "report";

export interface MatchAnchor {
  matchId: string;
  role: MatchRole;
}

type DatedArticle = ArticleText & { publishedAt: number };

/** When a headline that names one side alone, and speaks of a match, can only mean this one. */
const MATCH_HOURS = { before: 6 * HOUR, after: 12 * HOUR };
const beforePlay: readonly Cue[] = ["preview", "lineup"];
const afterKickoff: readonly Cue[] = ["lineup", "goal", "result"];

function matchOfOneSide(
  { publishedAt }: DatedArticle,
  [teamId, ...others]: readonly string[],
  cues: ReadonlySet<Cue>,
  schedule: Schedule,
): Fixture | undefined {
  if (!teamId || others.length > 0 || cues.has("history")) return undefined;
  const [nearest] = schedule.matchesOf(teamId, publishedAt);
  if (!nearest) return undefined;
  const since = publishedAt - nearest.kickoff;
  if (since < -MATCH_HOURS.before || since > MATCH_HOURS.after) return undefined;
  return (since < 0 ? beforePlay : afterKickoff).some((cue) => cues.has(cue)) ? nearest : undefined;
}

/** Wording goes before time, since a feed without dates may show us a preview after the match. */
function roleOf(cues: ReadonlySet<Cue>, hasBegun: boolean): MatchRole {
  if (hasBegun && (cues.has("result") || cues.has("goal"))) return "report";
  if (cues.has("preview")) return "preview";
  if (cues.has("lineup")) return "team_news";
  if (hasBegun) return "report";
  return cues.has("injury") ? "team_news" : "preview";
}

/** The fixture of ours that an article is about. Teams and times are the same in every language. */
export function anchorToMatch(
  article: DatedArticle,
  { category, teamIds, otherNames = [] }: Tags,
  schedule: Schedule,
): MatchAnchor | undefined {
  if (category === "transfer" || teamIds.length === 0) return undefined;
  const cues = new Set(cuesOf(wordsOf(article.title, "title"), article.language).flat());
  if (cues.has("youth")) return undefined;
  // An opponent outside the catalogue means a cup tie or a friendly.
  const hasOtherOpponent = otherNames.some(({ kind }) => kind === "team");
  const match =
    schedule.matchBetween(teamIds, article.publishedAt) ??
    (hasOtherOpponent ? undefined : matchOfOneSide(article, teamIds, cues, schedule));
  return match && { matchId: match.id, role: roleOf(cues, article.publishedAt >= match.kickoff) };
}
