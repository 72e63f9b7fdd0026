import { DAY, MINUTE } from "../../time";
import { otherSide, type Side } from "../../world/model";
import type { Scene } from "../art/pictures";
import type { Dice } from "../dice";
import { cyclic } from "../lookup";
import { type Incident, isGoal, type MatchStory, tellMatch } from "../play/match-story";
import { scoreAt, winnerOf } from "../play/outcome";
import type { Fixture } from "../schedule/fixture";
import type { Universe } from "../universe";
import type { MatchKind, Topic } from "./topic";

const EARLY_MINUTE = 20;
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

interface Cue {
  kind: MatchKind;
  side: Side;
  /** Real minutes since kickoff. */
  moment: number;
  reach: number;
  goal?: Incident;
}

function cuesOf(fixture: Fixture, story: MatchStory, dice: Dice): Cue[] {
  const favourite = fixture.home.strength >= fixture.away.strength ? "home" : "away";
  const cues: Cue[] = [
    { kind: "preview", side: "home", moment: -dice.between(2, 14) * 60, reach: 0.5 },
    { kind: "lineups", side: favourite, moment: -55, reach: 0.15 },
  ];
  const opener = story.incidents.find(isGoal);
  if (opener && opener.at < EARLY_MINUTE && opener.detail !== "Own Goal") {
    cues.push({ kind: "opener", side: opener.side, moment: opener.at, reach: 0.5, goal: opener });
  }

  const { kind, goal } = angleOf(story);
  if (story.outcome.shootOut || goal?.detail === "Own Goal") return cues;
  const side = goal?.side ?? "home";
  cues.push({ kind, side, moment: story.outcome.fullTimeAt, reach: 1, goal });
  if (kind === "draw" || kind === "goalless") return cues;

  const later = { side: favourite, moment: dice.between(3, 14) * 60, reach: 0.4 } as const;
  cues.push(
    side === favourite ? { kind: "praise", ...later, goal } : { kind: "inquest", ...later },
  );
  return cues;
}

function topicsOf(universe: Universe, fixture: Fixture): Topic[] {
  const { id, kickoff, home, away, competition } = fixture;
  const story = tellMatch(universe, fixture);
  const goals = Object.values(scoreAt(story.outcome, Infinity));
  const cues = cuesOf(fixture, story, universe.genesis.dice("match topics", id));

  return cues.map(({ kind, side, moment, reach, goal }) => {
    const club = fixture[side];
    const { formation, starters } = story.sheets[side];
    const player = goal?.player ?? cyclic(starters, -1);
    const scene = SCENES[kind];
    return {
      key: `${id}${kind.toLowerCase()}`,
      kind,
      at: kickoff + moment * MINUTE,
      reach,
      facts: {
        club,
        other: fixture[otherSide(side)],
        player,
        coach: universe.people.staffOf(club).coach.lastname,
        formation,
        competition: competition.id,
        venue: home.venue,
        score: `${Math.max(...goals)}-${Math.min(...goals)}`,
        minute: goal?.minute ?? undefined,
      },
      picture: scene
        ? { scene, subject: player.id, club: club.id }
        : { scene: "stadium", subject: away.id, club: home.id },
    };
  });
}

/** What the press can say before and after the club matches that kick off on a day. */
export function matchTopics(universe: Universe, day: number): Topic[] {
  return universe.schedule
    .between(day, day + DAY)
    .filter(({ home, cancelled }) => !cancelled && !home.national && !home.youth)
    .flatMap((fixture) => topicsOf(universe, fixture));
}
