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
const MATCH_HOURS = { before: 24 * HOUR, after: 18 * HOUR };
/** Until then after kickoff, whatever a side's people say is about the match. */
const REACTIONS = 6 * HOUR;
const beforePlay: readonly Cue[] = ["preview", "lineup"];
const afterKickoff: readonly Cue[] = ["lineup", "goal", "result", "match"];
const otherBusiness: readonly Cue[] = ["history", "renewal", "market", "boardroom"];
const quotation = /[«“"]|(^|\s)['‘]/;

function speaksOfMatch(title: string, cues: ReadonlySet<Cue>, sinceKickoff: number): boolean {
  if (sinceKickoff < -MATCH_HOURS.before || sinceKickoff > MATCH_HOURS.after) return false;
  if (otherBusiness.some((cue) => cues.has(cue))) return false;
  if (sinceKickoff < 0) return beforePlay.some((cue) => cues.has(cue));
  if (afterKickoff.some((cue) => cues.has(cue))) return true;
  return sinceKickoff < REACTIONS && (cues.has("speech") || quotation.test(title));
}

/** The one team that an article names or, if it names none, that its players are from. */
function onlySide({ teamIds, mentions, otherNames = [] }: Tags): string | undefined {
  // An opponent outside the catalogue means a cup tie or a friendly.
  if (otherNames.some(({ kind }) => kind === "team")) return undefined;
  const sides = teamIds.length > 0 ? teamIds : mentions.flatMap(({ teamId }) => teamId ?? []);
  return new Set(sides).size === 1 ? sides[0] : undefined;
}

function matchOfOneSide(
  { title, publishedAt }: DatedArticle,
  tags: Tags,
  cues: ReadonlySet<Cue>,
  schedule: Schedule,
): Fixture | undefined {
  const [nearest] = schedule.matchesOf(onlySide(tags) ?? "", publishedAt);
  return nearest && speaksOfMatch(title, cues, publishedAt - nearest.kickoff) ? nearest : undefined;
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
  tags: Tags,
  schedule: Schedule,
): MatchAnchor | undefined {
  if (tags.category === "transfer" || tags.mentions.length === 0) return undefined;
  const cues = new Set(cuesOf(wordsOf(article.title, "title"), article.language).flat());
  if (cues.has("youth")) return undefined;
  const match =
    schedule.matchBetween(tags.teamIds, article.publishedAt) ??
    matchOfOneSide(article, tags, cues, schedule);
  return match && { matchId: match.id, role: roleOf(cues, article.publishedAt >= match.kickoff) };
}
