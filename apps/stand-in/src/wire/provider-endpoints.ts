import { fixturesIn, searchFixtures, searchHeadToHead } from "./fixture-search";
import type { ProviderData, WireFullFixture, WireLeague, WirePlayer } from "./provider-format";
import { idList, integer, optionalInteger, type Query } from "./query";

export interface Endpoint {
  /** The parameters it takes, separated by spaces. Any other is refused. */
  parameters: string;
  pageSize?: number;
  answer(this: void, data: ProviderData, query: Query): unknown[];
}

const listOf = <Item>(item: Item | undefined): Item[] => (item === undefined ? [] : [item]);

const fixturePart = (part: keyof WireFullFixture & `${string}s`): Endpoint => ({
  parameters: "fixture",
  answer: (data, query) => [data.fullFixture(integer(query, "fixture"))?.[part] ?? []].flat(),
});

function leagues(data: ProviderData, query: Query): WireLeague[] {
  const id = optionalInteger(query, "id");
  const year = optionalInteger(query, "season");
  return data
    .leagues()
    .filter(({ league }) => id === undefined || league.id === id)
    .map((entry) => ({
      ...entry,
      seasons: entry.seasons
        .filter((season) => query.current !== "true" || season.current)
        .filter((season) => year === undefined || season.year === year),
    }))
    .filter(({ seasons }) => seasons.length > 0);
}

function players(data: ProviderData, query: Query): WirePlayer[] {
  const season = integer(query, "season");
  if (query.id) return listOf(data.player(integer(query, "id")));
  if (query.team) return data.players(integer(query, "team"));
  return data.teams(integer(query, "league"), season).flatMap(({ team }) => data.players(team.id));
}

function injuredFixtures(data: ProviderData, query: Query): number[] {
  if (query.fixture) return [integer(query, "fixture")];
  if (query.ids) return idList(query, "ids");
  const scope = { league: integer(query, "league"), season: integer(query, "season") };
  return fixturesIn(data, scope).map(({ fixture }) => fixture.id);
}

const FIXTURE_FILTERS = "league season date from to last next status timezone";

export const ENDPOINTS: Partial<Record<string, Endpoint>> = {
  leagues: { parameters: "id season current", answer: leagues },
  fixtures: { parameters: `id ids live team round ${FIXTURE_FILTERS}`, answer: searchFixtures },
  "fixtures/headtohead": { parameters: `h2h ${FIXTURE_FILTERS}`, answer: searchHeadToHead },
  "fixtures/events": fixturePart("events"),
  "fixtures/lineups": fixturePart("lineups"),
  "fixtures/statistics": fixturePart("statistics"),
  "fixtures/players": fixturePart("players"),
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
  players: { parameters: "id team league season page", pageSize: 20, answer: players },
  "players/profiles": {
    parameters: "player page",
    pageSize: 250,
    answer: (data, query) =>
      listOf(data.player(integer(query, "player"))).map(({ player }) => ({ player })),
  },
  injuries: {
    parameters: "fixture ids league season timezone",
    answer: (data, query) => injuredFixtures(data, query).flatMap((id) => data.injuries(id)),
  },
  transfers: {
    parameters: "team player",
    answer: (data, query) =>
      data.transfers({
        team: optionalInteger(query, "team"),
        player: optionalInteger(query, "player"),
      }),
  },
};
