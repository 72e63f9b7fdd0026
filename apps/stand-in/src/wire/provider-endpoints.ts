import { searchFixtures, searchHeadToHead } from "./fixture-search";
import type { ProviderData, WireLeague, WirePlayer } from "./provider-format";
import { idList, integer, type Query } from "./query";

export interface Endpoint {
  /** The parameters it takes, separated by spaces. Any other is refused. */
  parameters: string;
  pageSize?: number;
  answer(this: void, data: ProviderData, query: Query): unknown[];
}

const listOf = <Item>(item: Item | undefined): Item[] => (item === undefined ? [] : [item]);

function leagues(data: ProviderData, query: Query): WireLeague[] {
  return data
    .leagues()
    .map((entry) => ({
      ...entry,
      seasons: entry.seasons.filter((season) => query.current !== "true" || season.current),
    }))
    .filter(({ seasons }) => seasons.length > 0);
}

function players(data: ProviderData, query: Query): WirePlayer[] {
  // The provider insists on a season, though ours has only today's squads.
  integer(query, "season");
  return data.players(integer(query, "team"));
}

/** The part of the provider's API that the server calls. */
export const ENDPOINTS: Partial<Record<string, Endpoint>> = {
  leagues: { parameters: "current", answer: leagues },
  fixtures: { parameters: "ids live date league season", answer: searchFixtures },
  "fixtures/headtohead": { parameters: "h2h last", answer: searchHeadToHead },
  standings: {
    parameters: "league season",
    answer: (data, query) =>
      listOf(data.standings(integer(query, "league"), integer(query, "season"))),
  },
  teams: {
    parameters: "league season",
    answer: (data, query) => data.teams(integer(query, "league"), integer(query, "season")),
  },
  "players/squads": {
    parameters: "team",
    answer: (data, query) => listOf(data.squad(integer(query, "team"))),
  },
  players: { parameters: "team season page", pageSize: 20, answer: players },
  injuries: {
    parameters: "ids",
    answer: (data, query) => idList(query, "ids").flatMap((id) => data.injuries(id)),
  },
  transfers: {
    parameters: "team",
    answer: (data, query) => data.transfers(integer(query, "team")),
  },
};
