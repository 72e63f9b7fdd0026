import { DAY } from "../time";
import type { FixtureScope, ProviderData, WireFixture } from "./provider-format";
import { idList, integer, optionalDay, optionalInteger, type Query } from "./query";
import { isFinished, isInPlay } from "./statuses";

const statusOf = ({ fixture }: WireFixture): string => fixture.status.short;

const involves = ({ teams }: WireFixture, team: number): boolean =>
  teams.home.id === team || teams.away.id === team;

export function fixturesIn(data: ProviderData, scope: FixtureScope): WireFixture[] {
  const { league, season, team, opponent, from = -Infinity, until = Infinity, live } = scope;
  return data.fixtures(scope).filter((match) => {
    const kickoff = match.fixture.timestamp * 1000;
    return (
      (league === undefined || match.league.id === league) &&
      (season === undefined || match.league.season === season) &&
      (team === undefined || involves(match, team)) &&
      (opponent === undefined || involves(match, opponent)) &&
      (!live || isInPlay(statusOf(match))) &&
      kickoff >= from &&
      kickoff < until
    );
  });
}

function scopeOf(query: Query): FixtureScope {
  const lastDay = optionalDay(query, "date") ?? optionalDay(query, "to");
  return {
    league: optionalInteger(query, "league"),
    season: optionalInteger(query, "season"),
    team: optionalInteger(query, "team"),
    from: optionalDay(query, "date") ?? optionalDay(query, "from"),
    until: lastDay === undefined ? undefined : lastDay + DAY,
  };
}

function narrow(matches: WireFixture[], query: Query): WireFixture[] {
  const statuses = query.status?.toUpperCase().split("-");
  const found = matches
    .filter((match) => !statuses || statuses.includes(statusOf(match)))
    .filter((match) => !query.round || match.league.round === query.round)
    .sort((a, b) => a.fixture.timestamp - b.fixture.timestamp);
  const last = optionalInteger(query, "last");
  const next = optionalInteger(query, "next");
  if (last)
    return found
      .filter((match) => isFinished(statusOf(match)))
      .reverse()
      .slice(0, last);
  if (next) return found.filter((match) => ["NS", "TBD"].includes(statusOf(match))).slice(0, next);
  return found;
}

function liveFixtures(data: ProviderData, query: Query): WireFixture[] {
  const leagues = query.live === "all" ? undefined : idList(query, "live");
  return fixturesIn(data, { live: true })
    .filter((match) => !leagues || leagues.includes(match.league.id))
    .map((match) => ({ ...match, events: data.fullFixture(match.fixture.id)?.events ?? [] }));
}

export function searchFixtures(data: ProviderData, query: Query): WireFixture[] {
  if (query.live !== undefined) return liveFixtures(data, query);
  if (query.id !== undefined || query.ids !== undefined) {
    const ids = query.id === undefined ? idList(query, "ids") : [integer(query, "id")];
    return ids.flatMap((id) => data.fullFixture(id) ?? []);
  }
  const needsSeason = (query.league ?? query.team) && !(query.last ?? query.next);
  if (needsSeason) integer(query, "season");
  return narrow(fixturesIn(data, scopeOf(query)), query);
}

export function searchHeadToHead(data: ProviderData, query: Query): WireFixture[] {
  const [team, opponent] = idList(query, "h2h");
  return narrow(fixturesIn(data, { ...scopeOf(query), team, opponent }), query);
}
