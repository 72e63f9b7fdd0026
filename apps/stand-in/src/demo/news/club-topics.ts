import { DAY, WEEK } from "../../time";
import type { Scene } from "../art/pictures";
import type { Club } from "../clubs/club";
import { LEAGUES } from "../clubs/leagues";
import { cyclic } from "../lookup";
import { injuriesAt } from "../people/injuries";
import type { Saga } from "../people/transfer-market";
import type { Universe } from "../universe";
import type { ClubKind, Facts, Topic } from "./topic";

const NEWSWORTHY = LEAGUES.flatMap(({ clubs }) => clubs).filter(({ strength }) => strength >= 72);
const FEATURE_CHANCE = 0.16;

/** Each feature's picture, and the shirts of the players it may be about. */
const FEATURES: { kind: ClubKind; scene: Scene; shirts: number[] }[] = [
  { kind: "renewal", scene: "shirt", shirts: [1, 2, 3, 5, 6, 7, 9, 10] },
  { kind: "analysis", scene: "tactics", shirts: [6, 7, 10] },
  { kind: "prospect", scene: "player", shirts: [27] },
];

function topicsOf(universe: Universe, club: Club, day: number): Topic[] {
  const { coach, players } = universe.people.staffOf(club);
  const dice = universe.genesis.dice("club topics", club.id, day);
  const topic = (kind: ClubKind, scene: Scene, at: number, facts: Omit<Facts, "club">): Topic => ({
    key: `${club.id}${kind}${day / DAY}`,
    kind,
    at,
    reach: kind === "injury" ? 0.5 : 0.7,
    facts: { club, coach: coach.lastname, ...facts },
    picture: { scene, subject: facts.player.id, club: club.id },
  });

  const topics = injuriesAt(universe, club, day + DAY)
    .filter(({ from, player }) => from >= day && universe.market.clubAt(player, from) === club)
    .map(({ player, ailment, from, until }) => {
      const weeks = Math.max(2, Math.round((until - from) / WEEK));
      return topic("injury", "player", from, { player, ailment, weeks });
    });
  if (!dice.chance(FEATURE_CHANCE)) return topics;

  const { kind, scene, shirts } = cyclic(FEATURES, day / DAY + club.id);
  const player = dice.pick(players.filter(({ number }) => shirts.includes(number ?? 0)));
  const year = new Date(day).getUTCFullYear() + dice.integer(3, 5);
  return [...topics, topic(kind, scene, day + dice.between(0, DAY), { player, year })];
}

/** A day's news from the training grounds. */
export const clubTopics = (universe: Universe, day: number): Topic[] =>
  NEWSWORTHY.flatMap((club) => topicsOf(universe, club, day));

export function transferTopics({ index, player, seller, steps }: Saga): Topic[] {
  return steps.map(({ stage, suitor, at, fee }, step) => ({
    key: `${player.id}${stage}${step}x${Math.abs(index)}`,
    kind: stage,
    at,
    reach: stage === "official" ? 1 : 0.7,
    facts: { club: seller, other: suitor, player, fee },
    picture: { scene: "transfer", subject: player.id, club: seller.id, suitor: suitor.id },
  }));
}
