import { DAY, HOUR } from "@football/domain/time";
import { hasStandings, readSeasons, storeSeasons } from "../../catalog/seasons";
import { storeStandings } from "../../catalog/standings";
import { storePlayerProfiles, storeSquad } from "../../catalog/store-players";
import { addUnknownTeams, storeEntrants } from "../../catalog/store-teams";
import type { Topic } from "../../database/changes";
import type { Database } from "../../database/schema";
import { storeAbsences } from "../../lineups/store";
import { teamsAwaitingTransfers } from "../../rumors/awaited-transfers";
import { storeTransfers } from "../../rumors/transfers";
import { MAX_IDS_PER_REQUEST } from "../provider";
import type { MatchReport } from "../reports";
import { seasonIn, seasonSubject } from "../schedule";
import { ProviderError } from "../wire/envelope";
import { fetchDetails } from "./match-details";
import type { Polling } from "./polling";
import {
  comingMatches,
  currentTeams,
  earlierSeasons,
  nearMatchesWithoutDetails,
  resultsWithoutDetails,
} from "./subjects";

const TRANSFERS_KEPT_FOR = 400 * DAY;
const MAX_AWAITED_TEAMS = 40;

type Subjects = [string, ...string[]];

export interface Refresh {
  kind: string;
  /** How long an answer stays good. */
  period: number;
  /** Waits while the quota is needed for live scores. */
  isBackfill?: boolean;
  /** One by default. */
  perRequest?: number;
  subjects: () => Promise<string[]>;
  /** Gives the topics that it changed and has not announced. */
  run: (subjects: Subjects) => Promise<Topic[] | void>;
}

/** Everything but live scores and the watched matches, in the order that a fan would miss it. */
export function listRefreshes(polling: Polling, signal: AbortSignal): Refresh[] {
  const { context } = polling;
  const { db, now } = context;
  const { tick } = polling.pace;
  const provider = polling.provider(signal);

  async function store(topic: Topic, write: (trx: Database) => Promise<boolean>): Promise<Topic[]> {
    return (await db.transaction().execute(write)) ? [topic] : [];
  }

  async function storeList(ask: () => Promise<MatchReport[]>): Promise<void> {
    const askedAt = now();
    await polling.writeMatches(await ask(), { askedAt, isList: true });
  }

  const currentSeasons = async (): Promise<string[]> => (await readSeasons(db)).map(seasonSubject);
  const teamIds = async (): Promise<string[]> => [...(await currentTeams(context)).keys()];
  const seasonList: Refresh["run"] = ([season]) =>
    storeList(() => provider.seasonMatches(seasonIn(season)));
  const details = {
    period: tick,
    perRequest: MAX_IDS_PER_REQUEST,
    run: (matchIds: Subjects) => fetchDetails(polling, matchIds, signal),
  };
  const transfers: Refresh["run"] = async ([teamId]) => {
    const since = now() - TRANSFERS_KEPT_FOR;
    const recent = (await provider.transfers(teamId)).filter(({ date }) => date > since);
    return store("rumors", (trx) => storeTransfers(trx, recent));
  };

  return [
    {
      kind: "seasons",
      period: 720 * tick,
      subjects: async () => ["current"],
      async run() {
        const seasons = await provider.seasons();
        if (seasons.length === 0) throw new ProviderError("outage", "No season is current.");
        return store("catalog", (trx) => storeSeasons(trx, seasons));
      },
    },
    { kind: "fixtures", period: 120 * tick, subjects: currentSeasons, run: seasonList },
    {
      kind: "teams",
      period: 720 * tick,
      subjects: currentSeasons,
      async run([subject]) {
        const teams = await provider.teams(seasonIn(subject));
        return store("catalog", (trx) => storeEntrants(trx, seasonIn(subject), teams));
      },
    },
    {
      kind: "standings",
      period: 120 * tick,
      subjects: async () =>
        (await currentSeasons()).filter((season) => hasStandings(seasonIn(season).competitionId)),
      async run([subject]) {
        const season = seasonIn(subject);
        const rows = await provider.standings(season);
        const teams = rows.map(({ team }) => ({ ...team, competitionId: season.competitionId }));
        return [
          ...(await store("catalog", (trx) => addUnknownTeams(trx, teams))),
          ...(await store("standings", (trx) => storeStandings(trx, season, rows))),
        ];
      },
    },
    { kind: "near-details", subjects: () => nearMatchesWithoutDetails(context), ...details },
    {
      kind: "squads",
      period: 2 * DAY,
      isBackfill: true,
      subjects: teamIds,
      async run([teamId]) {
        const squad = await provider.squad(teamId);
        return store("catalog", (trx) => storeSquad(trx, teamId, squad, now()));
      },
    },
    {
      kind: "absences",
      period: 360 * tick,
      perRequest: MAX_IDS_PER_REQUEST,
      subjects: async () => (await comingMatches(context, 3 * DAY)).map(({ id }) => id),
      async run(matchIds) {
        const absences = await provider.absences(matchIds);
        return (await storeAbsences(db, { matchIds, absences })).length > 0 ? ["lineups"] : [];
      },
    },
    {
      kind: "awaited-transfers",
      period: Math.min(720 * tick, 6 * HOUR),
      isBackfill: true,
      subjects: async () => (await teamsAwaitingTransfers(context)).slice(0, MAX_AWAITED_TEAMS),
      run: transfers,
    },
    {
      kind: "earlier-seasons",
      period: 30 * DAY,
      isBackfill: true,
      subjects: async () => (await earlierSeasons(context)).map(seasonSubject),
      run: seasonList,
    },
    {
      kind: "profiles",
      period: 7 * DAY,
      isBackfill: true,
      subjects: async () =>
        [...(await currentTeams(context))].map(([teamId, { season }]) => `${teamId}/${season}`),
      async run([subject]) {
        const [teamId = "", season = ""] = subject.split("/");
        const profiles = await provider.playerProfiles(teamId, season);
        return store("catalog", (trx) => storePlayerProfiles(trx, profiles));
      },
    },
    {
      kind: "past-details",
      isBackfill: true,
      subjects: () => resultsWithoutDetails(context),
      ...details,
    },
    {
      kind: "meetings",
      period: 30 * DAY,
      isBackfill: true,
      subjects: async () =>
        (await comingMatches(context, 8 * DAY)).map(({ homeTeamId, awayTeamId }) =>
          [homeTeamId, awayTeamId].sort().join("/"),
        ),
      run: ([pair]) =>
        storeList(async () =>
          (await provider.meetings(pair.split("/"))).filter(
            ({ state }) => state?.status === "finished",
          ),
        ),
    },
    { kind: "transfers", period: 7 * DAY, isBackfill: true, subjects: teamIds, run: transfers },
  ];
}
