import type { Player, Position, Team } from "../world/model";

export type PlayerScript = Partial<Player> & Pick<Player, "firstname" | "lastname">;

export interface TeamScript extends Partial<Team> {
  name: string;
  /** Where it is listed before it has a match (the Premier League, 39). */
  competition?: number;
  /** The whole squad (eighteen invented players: a 4-3-3 from the goalkeeper, then the bench). */
  players?: PlayerScript[];
}

const POSITIONS: Record<string, Position> = {
  G: "Goalkeeper",
  D: "Defender",
  M: "Midfielder",
  A: "Attacker",
};
const SQUAD_SHAPE = "GDDDDMMMAAAGDDMMAA".split("");
const FIRST_NAMES = "Adam Bruno Colin Dario Emil Felix Goran Hugo Ivan Jonas Karl".split(" ");
const NAME_STARTS = "Ash Bram Cald Dun Elm Farn Gart Hal Ing Kel Lang Mar Nor Pen Rad".split(" ");
const NAME_ENDS =
  "berry brook combe croft dale field gate grove holt hurst leigh mere ridge shaw stead thorpe wick worth".split(
    " ",
  );

export class ScriptedTeam implements Team {
  declare id: number;
  declare name: string;
  readonly players: Player[] = [];

  constructor({ players, ...team }: TeamScript & Team, ordinal: number) {
    Object.assign(this, {
      code: team.name.slice(0, 3).toUpperCase(),
      country: "England",
      venue: `${team.name} Stadium`,
      coach: "C. Trainer",
      ...team,
    });
    const invented = SQUAD_SHAPE.map((_, index) => ({
      firstname: FIRST_NAMES[(ordinal + index) % FIRST_NAMES.length] ?? "",
      lastname: `${NAME_STARTS[ordinal % NAME_STARTS.length]}${NAME_ENDS[index]}`,
    }));
    for (const player of players ?? invented) this.addPlayer(player);
  }

  addPlayer(script: PlayerScript): Player {
    const number = this.players.length + 1;
    const player: Player = {
      id: this.id * 1000 + number,
      name: `${script.firstname.charAt(0)}. ${script.lastname}`,
      number,
      position: POSITIONS[SQUAD_SHAPE[number - 1] ?? ""] ?? "Midfielder",
      nationality: "England",
      birthDate: "2000-01-01",
      ...script,
    };
    this.players.push(player);
    return player;
  }

  /** The player who wears this number. */
  shirt(number: number): Player {
    const player = this.players.find((candidate) => candidate.number === number);
    if (!player) throw new Error(`${this.name} has no number ${number}`);
    return player;
  }
}
