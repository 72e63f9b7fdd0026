import { DAY, HOUR, isoTime } from "@football/domain/time";
import { inferEntrants } from "../../football/catalog/store-teams";
import { storeAbsences } from "../../football/lineups/absences/store";
import { MAX_IDS_PER_REQUEST, type Provider } from "../../provider/provider";
import type { MatchReport } from "../../provider/reports";
import { byProviderId } from "../fixture-ids";
import { withdrawUnlisted } from "../missing-matches";
import { seasonIn, seasonSubject } from "../schedule";
import { fetchDetails } from "./match-details";
import type { Polling } from "./polling";
import type { Refresh } from "./refresh";
import {
  comingMatches,
  currentSeasons,
  earlierSeasons,
  nearMatchesWithoutDetails,
  resultsWithoutDetails,
} from "./subjects";

async function storeList(polling: Polling, ask: () => Promise<MatchReport[]>): Promise<void> {
  const askedAt = polling.context.now();
  await polling.writer.storeMatches(await ask(), { askedAt, source: "list" });
}

/** Two requests fill the first screen, where the seasons take twenty. */
export function today(polling: Polling, provider: Provider): Refresh {
  const dayAt = (offset: number): string => isoTime(polling.context.now() + offset).slice(0, 10);
  return {
    kind: "today",
    period: DAY,
    priority: "normal",
    subjects: async () => [dayAt(0), dayAt(12 * HOUR), dayAt(-12 * HOUR)],
    run: ([day]) => storeList(polling, () => provider.matchesOn(day)),
  };
}

/** Whole seasons, since a match that leaves a day's list has not been cancelled. */
export function fixtures(polling: Polling, provider: Provider): Refresh {
  const { context, pace, writer } = polling;
  return {
    kind: "fixtures",
    period: 120 * pace.tick,
    priority: "essential",
    subjects: () => currentSeasons(context),
    async run([subject]) {
      const season = seasonIn(subject);
      const origin = { askedAt: context.now(), source: "list", isWholeSeason: true } as const;
      const { reports, listedIds } = await provider.seasonList(season);
      await writer.storeMatches(reports, origin);
      await writer.changeFixtures((trx) => withdrawUnlisted(trx, season, listedIds, context.now()));
      return writer.store("catalog", (trx) => inferEntrants(trx, season));
    },
  };
}

export function earlierResults(polling: Polling, provider: Provider): Refresh {
  return {
    kind: "earlier-results",
    period: 30 * DAY,
    priority: "backfill",
    subjects: async () => (await earlierSeasons(polling.context)).map(seasonSubject),
    run: ([subject]) => storeList(polling, () => provider.seasonMatches(seasonIn(subject))),
  };
}

export function meetings(polling: Polling, provider: Provider): Refresh {
  return {
    kind: "meetings",
    period: 30 * DAY,
    priority: "backfill",
    subjects: async () =>
      (await comingMatches(polling.context, 8 * DAY)).map(({ homeTeamId, awayTeamId }) =>
        [homeTeamId, awayTeamId].sort().join("/"),
      ),
    run: ([pair]) =>
      storeList(polling, async () => {
        const reports = await provider.meetings(pair.split("/"));
        return reports.filter(({ state }) => state?.status === "finished");
      }),
  };
}

export function nearDetails(polling: Polling, provider: Provider): Refresh {
  return {
    kind: "near-details",
    period: polling.pace.tick,
    priority: "normal",
    perRequest: MAX_IDS_PER_REQUEST,
    subjects: () => nearMatchesWithoutDetails(polling.context),
    run: (matchIds) => fetchDetails(polling, provider, matchIds),
  };
}

export function pastDetails(polling: Polling, provider: Provider): Refresh {
  return {
    ...nearDetails(polling, provider),
    kind: "past-details",
    priority: "backfill",
    subjects: () => resultsWithoutDetails(polling.context),
  };
}

export function absences({ context, pace }: Polling, provider: Provider): Refresh {
  return {
    kind: "absences",
    period: 360 * pace.tick,
    priority: "normal",
    perRequest: MAX_IDS_PER_REQUEST,
    subjects: async () => (await comingMatches(context, 3 * DAY)).map(({ id }) => id),
    async run(matchIds) {
      const ourIds = await byProviderId(context.db, matchIds);
      const reports = (await provider.absences([...ourIds.keys()])).map((report) => ({
        ...report,
        matchId: ourIds.get(report.matchId) ?? report.matchId,
      }));
      const changed = await storeAbsences(
        context.db,
        { matchIds, absences: reports },
        context.now(),
      );
      return changed ? ["lineups"] : [];
    },
  };
}
