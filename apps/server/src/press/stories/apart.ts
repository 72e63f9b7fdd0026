// Articles that are too like a story for the model to see that they are not part of it.
import { DAY } from "@football/domain/time";
import { IN_HEADLINE, type Profile } from "./profile";
import type { Story } from "./story";

/** The share of a story's articles that name a team when it is one side of the story's match. */
const SIDE_SHARE = 0.8;
/** Until then, quotes after a match often look ahead to the next opponent. */
const AFTERMATH = DAY / 2;

/**
 * A club's next match has the same players and wording as its last, and would chain the season
 * into one story. It shows by a new opponent in place of the old, away from the story's peak.
 */
function isAnotherMatch({ article }: Profile, { members, terms }: Story): boolean {
  if (article.category !== "news" || article.teamIds.length < 2) return false;
  const sides = [...terms.team].filter(([, sum]) => sum >= SIDE_SHARE * members.size);
  const hasNewOpponent =
    sides.length === 2 &&
    sides.some(([id]) => !article.teamIds.includes(id)) &&
    article.teamIds.slice(0, 2).some((id) => !terms.team.has(id));
  if (!hasNewOpponent) return false;
  const near = [...members].filter(
    (member) => Math.abs(member.article.publishedAt - article.publishedAt) < AFTERMATH,
  );
  return near.length < members.size / 2;
}

/** A transfer headline that names this many players is about none of them. */
const ROUND_UP_PLAYERS = 3;

function angleOf({ article, terms, headlineNames }: Profile): "round-up" | "successor" | "event" {
  if (article.category !== "transfer") return "event";
  const players = Math.min(article.playerIds.length, headlineNames);
  const leadsWithOneMove = Boolean(article.mover) && headlineNames <= 1;
  const isColumn = terms.cue.get("roundUp") === IN_HEADLINE;
  if (players >= ROUND_UP_PLAYERS || (isColumn && !leadsWithOneMove)) return "round-up";
  // A headline that names nobody leaves it to the lead.
  const seeksSuccessor =
    headlineNames > 0 ? terms.cue.get("successor") === IN_HEADLINE : terms.cue.has("successor");
  return seeksSuccessor ? "successor" : "event";
}

/**
 * A round-up, and a club's search for someone to replace the player, name the same player and
 * clubs as his move. Once inside its story they would draw their other subjects in as well.
 */
function hasAnotherAngle(profile: Profile, story: Story): boolean {
  const angle = angleOf(profile);
  const latest = story.latest();
  return latest.filter((member) => angleOf(member) === angle).length < latest.length / 2;
}

export function standsApart(profile: Profile, story: Story): boolean {
  const hasOtherFixture = profile.terms.match.size > 0 && story.terms.match.size > 0;
  return hasOtherFixture || isAnotherMatch(profile, story) || hasAnotherAngle(profile, story);
}
