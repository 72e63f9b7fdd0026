import { setImmediate } from "node:timers/promises";
import type { Team } from "@football/domain/api/catalog";
import { cachedValue } from "../../platform/cache";
import { byKey } from "../../platform/database/rows";
import type { Database, Tables } from "../../platform/database/schema";
import { readTeams } from "./teams";

const PLAYERS_PER_PAGE = 1000;

export interface Catalog {
  teams: Map<string, Team>;
  players: Map<string, Tables["players"]>;
}

async function loadCatalog(db: Database): Promise<Catalog> {
  const catalog: Catalog = { teams: byKey(await readTeams(db), "id"), players: new Map() };
  const page = db.selectFrom("players").selectAll().orderBy("id").limit(PLAYERS_PER_PAGE);
  let players = await page.execute();
  for (let last = players.at(-1); last; last = players.at(-1)) {
    for (const player of players) catalog.players.set(player.id, player);
    await setImmediate();
    players = await page.where("id", ">", last.id).execute();
  }
  return catalog;
}

/** Every team and player, held once in each process. It is the same object until they change. */
export const catalogOf = cachedValue(["catalog"], ({ db }) => loadCatalog(db));
