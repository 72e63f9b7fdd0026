import { DAY } from "../time";
import type { FixtureScope, ProviderData, WireFixture } from "./provider-format";
import { idList, integer, optionalDay, type Query } from "./query";
import { isFinished, isInPlay } from "./statuses";

const statusOf = ({ fixture }: WireFixture): string => fixture.status.short;

const involves = ({ teams }: WireFixture, team: number): boolean =>
  teams.home.id === team || teams.away.id === team;

/** Earliest first. */
function fixturesIn(data: ProviderData, scope: FixtureScope): WireFixture[] {
  const { league, season, team, opponent, from = -Infinity, until = Infinity, live } = scope;
  return data
    .fixtures(scope)
    .filter((match) => {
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
    })
    .sort((a, b) => a.fixture.timestamp - b.fixture.timestamp);
}

function liveFixtures(data: ProviderData, query: Query): WireFixture[] {
  const leagues = query.live === "all" ? undefined : idList(query, "live");
  return fixturesIn(data, { live: true })
    .filter((match) => !leagues || leagues.includes(match.league.id))
    .map((match) => ({ ...match, events: data.fullFixture(match.fixture.id)?.events ?? [] }));
}

export function searchFixtures(data: ProviderData, query: Query): WireFixture[] {
  if (query.live !== undefined) return liveFixtures(data, query);
  if (query.ids !== undefined)
    return idList(query, "ids").flatMap((id) => data.fullFixture(id) ?? []);
  const day = optionalDay(query, "date");
  if (day !== undefined) return fixturesIn(data, { from: day, until: day + DAY });
  return fixturesIn(data, { league: integer(query, "league"), season: integer(query, "season") });
}

export function searchHeadToHead(data: ProviderData, query: Query): WireFixture[] {
  const [team, opponent] = idList(query, "h2h");
  return fixturesIn(data, { team, opponent })
    .filter((match) => isFinished(statusOf(match)))
    .reverse()
    .slice(0, integer(query, "last"));
}
