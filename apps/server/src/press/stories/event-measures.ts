// What kind of event a story is, and whether the article tells of the same one.
import { HOUR } from "@football/domain/time";
import type { Measures } from "../../platform/linear-model";
import type { Cue } from "../tagging/lexicon/cues";
import { isDated, type Profile } from "./profile";
import type { Story } from "./story";

export function moveMeasures({ article }: Profile, story: Story): Measures {
  const { mover, playerIds } = article;
  let [withMover, moverNamed] = [0, 0];
  for (const id of story.terms.mover.keys()) {
    withMover += story.shareOf("mover", id);
    if (playerIds[0] === id) moverNamed += story.shareOf("mover", id);
  }
  const same = mover ? story.shareOf("mover", mover) : 0;
  return {
    "same mover": same,
    "mover met": Number(same > 0),
    "other mover": mover ? withMover - same : 0,
    "mover named": mover ? 0 : moverNamed,
    "mover not named": mover ? 0 : withMover - moverNamed,
    "many players": Number(article.category === "transfer" && playerIds.length > 2),
    "mover in story": mover ? story.shareOf("player", mover) : 0,
  };
}

const matchCues: readonly Cue[] = ["match", "goal", "result", "lineup", "preview"];
const SAME_HOURS = 3 * HOUR;
const SAME_DAY = 12 * HOUR;

/** A story of two teams and no transfer is a match, whether or not we have its fixture. */
export function matchMeasures(profile: Profile, story: Story): Measures {
  const { article, terms } = profile;
  if (article.category !== "news") return {};
  const [home, away] = [...story.terms.side].sort(([, one], [, other]) => other - one);
  if (!home || !away) return {};
  const ofPlay = Math.min(
    1,
    matchCues.reduce((sum, cue) => sum + story.shareOf("cue", cue), 0),
  );
  const isMatch = ofPlay * Math.sqrt(story.shareOf("side", away[0]));
  const sides = [...terms.side.keys()];
  const shared = sides.filter((id) => id === home[0] || id === away[0]).length;
  const namesBoth = [home, away].every(([id]) => article.teamIds.includes(id));
  const oneSide = !namesBoth && shared > 0 && shared === sides.length ? isMatch : 0;
  const speaksOfPlay = Number(matchCues.some((cue) => terms.cue.has(cue)));
  const near = story
    .latest()
    .filter((member) => Math.abs(member.article.publishedAt - article.publishedAt) < SAME_HOURS);
  const rush = isDated(article) ? Math.log1p(near.length) : 0;
  return {
    match: isMatch,
    "match both sides": namesBoth ? isMatch : 0,
    "match both sides play": namesBoth ? isMatch * speaksOfPlay : 0,
    "match one side": oneSide,
    "match one side play": oneSide * speaksOfPlay,
    "match one side rush": oneSide * rush,
    "match other opponent": !namesBoth && shared < sides.length ? isMatch : 0,
    "match rush": isMatch * rush,
  };
}

/** Subjects that make a story of their own, even about the same people. */
const angles: readonly Cue[] = [
  "injury",
  "renewal",
  "history",
  "business",
  "youth",
  "women",
  "training",
  "speech",
  "preview",
  "lineup",
  "result",
  "boardroom",
];

export function angleMeasures(profile: Profile, story: Story): Measures {
  const { article, terms } = profile;
  const shared = Math.max(
    ...angles.map((cue) => Math.min(terms.cue.get(cue) ?? 0, story.shareOf("cue", cue))),
  );
  const unshared = (cue: Cue): number =>
    Math.abs((terms.cue.get(cue) ?? 0) - story.shareOf("cue", cue));
  const sameClub = story.shareOf("side", article.teamIds[0] ?? "");
  const clubDay = sameClub * Number(isDated(article) && story.distanceTo(profile) < SAME_DAY);
  return {
    "club's day": clubDay * shared,
    "women unshared": unshared("women"),
    "youth unshared": unshared("youth"),
  };
}
