import { DAY } from "../../time";
import { wireDay } from "../../wire/provider-format";
import type { Player, Position } from "../../world/model";
import { CLUBS } from "../clubs/all-clubs";
import type { Club } from "../clubs/club";
import type { Genesis } from "../dice";
import { found, memoize, range } from "../lookup";
import { type Name, openNameRegister } from "./name-register";

export const ROLES = {
  GK: "Goalkeeper",
  LB: "Defender",
  CB: "Defender",
  RB: "Defender",
  CM: "Midfielder",
  AM: "Midfielder",
  LW: "Attacker",
  RW: "Attacker",
  ST: "Attacker",
} as const satisfies Record<string, Position>;

export type Role = keyof typeof ROLES;

export interface Footballer extends Player {
  role: Role;
  quality: number;
  /** Where he played when the demo's history began. */
  firstClub: Club;
}

/** Role, shirt number and how far he stands above the club's level. First choices come first. */
// prettier-ignore
const SQUAD_PLAN: [Role, number, number][] = [
  ["GK", 1, 4], ["LB", 3, 1], ["CB", 4, 3], ["CB", 5, 2], ["RB", 2, 1], ["CM", 6, 2],
  ["CM", 8, 3], ["AM", 10, 4], ["LW", 11, 3], ["RW", 7, 3], ["ST", 9, 5],
  ["GK", 13, -4], ["LB", 21, -3], ["CB", 15, -1], ["CB", 24, -4], ["RB", 22, -3], ["CM", 14, 0],
  ["CM", 16, -2], ["AM", 20, -2], ["LW", 17, -1], ["RW", 18, -2], ["ST", 19, -1],
  ["ST", 27, -5], ["GK", 25, -9],
];

const EXPORTERS =
  "Brazil Brazil Argentina Argentina France France Spain Portugal Netherlands Germany Belgium Denmark Norway Croatia Serbia Uruguay Colombia Italy Poland".split(
    " ",
  );
const SOUTH_AMERICA = /Brazil|Argentina|Colombia|Chile|Ecuador|Peru|guay|Bolivia|Venezuela/;
const PLAYER_ID_BASE = 50_000_000;
const REFEREES_PER_COUNTRY = 10;
const YEAR = 365.25 * DAY;

function foreignShare(club: Club): number {
  if (club.national || SOUTH_AMERICA.test(club.country)) return 0;
  return club.youth ? 0.1 : (club.strength - 50) / 75;
}

export interface Staff {
  coach: Name;
  players: Footballer[];
}

export interface People {
  staffOf(this: void, club: Club): Staff;
  refereesOf(this: void, country: string): string[];
  player(this: void, id: number): Footballer | undefined;
}

/** Invents everyone at once, since no two of them may share a name. */
export function inventPeople(genesis: Genesis): People {
  const nextPlayer = openNameRegister(genesis, "player");
  const nextOfficial = openNameRegister(genesis, "official");

  function inventStaff(club: Club): Staff {
    const dice = genesis.dice("squad", club.id);
    const players = SQUAD_PLAN.map(([role, number, standing], index): Footballer => {
      const nationality = dice.chance(foreignShare(club)) ? dice.pick(EXPORTERS) : club.country;
      const isProspect = club.youth === true || number === 27;
      const age = isProspect ? dice.between(17.2, 19) : dice.between(20, 27) + dice.between(0, 7);
      return {
        id: PLAYER_ID_BASE + club.id * 100 + index,
        ...nextPlayer(nationality),
        number,
        position: ROLES[role],
        role,
        nationality,
        birthDate: wireDay(genesis.createdAt - age * YEAR),
        quality: club.strength + standing + dice.between(-1, 1),
        firstClub: club,
      };
    });
    return { coach: nextOfficial(club.country), players };
  }

  const clubs = [...CLUBS.values()];
  const staff = new Map(clubs.map((club) => [club.id, inventStaff(club)]));
  const players = new Map(
    [...staff.values()].flatMap((entry) => entry.players).map((player) => [player.id, player]),
  );
  const refereesOf = memoize((country: string) =>
    range(REFEREES_PER_COUNTRY).map(() => nextOfficial(country).name),
  );
  // Drawn now, in a fixed order, so that the first request does not decide who gets which name.
  for (const { country } of clubs) refereesOf(country);

  return { staffOf: ({ id }) => found(staff.get(id)), refereesOf, player: (id) => players.get(id) };
}
