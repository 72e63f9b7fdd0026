import { DAY, HOUR, MINUTE } from "../../time";
import { otherSide, type Side } from "../../world/model";
import type { Scene } from "../art/pictures";
import { cyclic } from "../lookup";
import { type Incident, isGoal, type MatchStory, tellMatch } from "../play/match-story";
import { scoreAt, winnerOf } from "../play/outcome";
import type { Fixture } from "../schedule/fixture";
import type { Universe } from "../universe";
import type { Facts, MatchKind, Topic } from "./topic";

const LATE_MINUTE = 84;
const SCENES: Partial<Record<MatchKind, Scene>> = {
  lineups: "player",
  brace: "shirt",
  praise: "player",
  inquest: "tactics",
};

/** The angle that a report takes, and the goal that it turns on. */
function angleOf({ outcome, incidents }: MatchStory): { kind: MatchKind; goal?: Incident } {
  const goals = incidents.filter(isGoal);
  const score = scoreAt(outcome, Infinity);
  if (goals.length === 0) return { kind: "goalless" };
  if (score.home === score.away) return { kind: "draw", goal: goals.at(-1) };

  const winner = winnerOf(outcome);
  const theirs = goals.filter(({ side }) => side === winner);
  const margin = score[winner] - score[otherSide(winner)];
  const goal = theirs.at(-margin);
  const second = theirs.findLast(
    ({ player }) => theirs.filter((other) => other.player === player).length === 2,
  );
  if (margin === 1 && goal === goals.at(-1) && (goal?.minute ?? 0) >= LATE_MINUTE) {
    return { kind: "lateWin", goal };
  }
  if (second) return { kind: "brace", goal: second };
  if (goals[0]?.side !== winner) return { kind: "comeback", goal };
  return { kind: margin >= 3 ? "rout" : "win", goal };
}

function topicsOf(universe: Universe, fixture: Fixture): Topic[] {
  const { id, kickoff, home, away, competition } = fixture;
  const story = tellMatch(universe, fixture);
  const dice = universe.genesis.dice("match topics", id);
  const { kind, goal } = angleOf(story);
  const goals = Object.values(scoreAt(story.outcome, Infinity));
  const fullTime = kickoff + story.outcome.fullTimeAt * MINUTE;

  const factsFor = (side: Side): Facts => ({
    club: fixture[side],
    other: fixture[otherSide(side)],
    player: cyclic(story.sheets[side].starters, -1),
    coach: universe.people.staffOf(fixture[side]).coach.lastname,
    formation: story.sheets[side].formation,
    competition: competition.id,
    venue: home.venue,
    score: `${Math.max(...goals)}-${Math.min(...goals)}`,
    ...(goal?.side === side && { player: goal.player, minute: goal.minute ?? 90 }),
  });
  const topic = (angle: MatchKind, side: Side, at: number, reach: number): Topic => {
    const facts = factsFor(side);
    const scene = SCENES[angle];
    const picture = scene
      ? { scene, subject: facts.player.id, club: facts.club.id }
      : { scene: "stadium" as const, subject: away.id, club: home.id };
    return { key: `${id}${angle.toLowerCase()}`, kind: angle, at, reach, facts, picture };
  };

  const topics = [
    topic("preview", "home", kickoff - dice.between(2, 14) * HOUR, 0.5),
    topic("lineups", home.strength >= away.strength ? "home" : "away", kickoff - 55 * MINUTE, 0.25),
  ];
  if (story.outcome.shootOut || goal?.detail === "Own Goal") return topics;
  const side = goal?.side ?? "home";
  topics.push(topic(kind, side, fullTime, 1));
  if (kind === "draw" || kind === "goalless") return topics;
  const morningAfter = fullTime + dice.between(1, 12) * HOUR;
  const isUpset = fixture[side].strength < fixture[otherSide(side)].strength;
  return [
    ...topics,
    topic(isUpset ? "inquest" : "praise", isUpset ? otherSide(side) : side, morningAfter, 0.4),
  ];
}

/** What the press can say before and after the club matches that kick off on a day. */
export function matchTopics(universe: Universe, day: number): Topic[] {
  return universe.schedule
    .between(day, day + DAY)
    .filter(({ home, cancelled }) => !cancelled && !home.national && !home.youth)
    .flatMap((fixture) => topicsOf(universe, fixture));
}
