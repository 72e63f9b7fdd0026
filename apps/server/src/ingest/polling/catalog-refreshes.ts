import { DAY, HOUR } from "@football/domain/time";
import { hasStandings, storeSeasons } from "../../football/catalog/seasons";
import { storeStandings } from "../../football/catalog/standings";
import { storePlayerProfiles, storeSquad } from "../../football/catalog/store-players";
import { addUnknownTeams, storeEntrants } from "../../football/catalog/store-teams";
import { teamsAwaitingTransfers } from "../../press/rumors/deals/awaited-transfers";
import { storeTransfers } from "../../press/rumors/deals/store-transfers";
import type { Provider } from "../../provider/provider";
import { seasonIn } from "../schedule";
import { ProviderError } from "../../provider/wire/envelope";
import type { Polling } from "./polling";
import type { Refresh } from "./refresh";
import { currentSeasons, currentTeams } from "./subjects";

const TRANSFERS_KEPT_FOR = 400 * DAY;
const MAX_AWAITED_TEAMS = 40;

export function seasons({ writer, pace }: Polling, provider: Provider): Refresh {
  return {
    kind: "seasons",
    period: 720 * pace.tick,
    priority: "essential",
    subjects: async () => ["current"],
    async run() {
      const reports = await provider.seasons();
      if (reports.length === 0) throw new ProviderError("outage", "No season is current.");
      return writer.store("catalog", (trx) => storeSeasons(trx, reports));
    },
  };
}

export function teams({ context, writer, pace }: Polling, provider: Provider): Refresh {
  return {
    kind: "teams",
    period: 720 * pace.tick,
    priority: "normal",
    subjects: () => currentSeasons(context),
    async run([subject]) {
      const season = seasonIn(subject);
      const reports = await provider.teams(season);
      return writer.store("catalog", (trx) => storeEntrants(trx, season.competitionId, reports));
    },
  };
}

export function standings({ context, writer, pace }: Polling, provider: Provider): Refresh {
  return {
    kind: "standings",
    period: 120 * pace.tick,
    priority: "normal",
    subjects: async () =>
      (await currentSeasons(context)).filter((each) => hasStandings(seasonIn(each).competitionId)),
    async run([subject]) {
      const season = seasonIn(subject);
      const rows = await provider.standings(season);
      const named = rows.map(({ team }) => ({ ...team, competitionId: season.competitionId }));
      return [
        ...(await writer.store("catalog", (trx) => addUnknownTeams(trx, named))),
        ...(await writer.store("standings", (trx) => storeStandings(trx, season, rows))),
      ];
    },
  };
}

export function squads({ context, writer }: Polling, provider: Provider): Refresh {
  return {
    kind: "squads",
    period: 2 * DAY,
    priority: "backfill",
    subjects: async () => [...(await currentTeams(context)).keys()],
    async run([teamId]) {
      const squad = await provider.squad(teamId);
      return writer.store("catalog", (trx) => storeSquad(trx, teamId, squad, context.now()));
    },
  };
}

/** Full names and nationalities, which squads lack. */
export function profiles({ context, writer }: Polling, provider: Provider): Refresh {
  return {
    kind: "profiles",
    period: 7 * DAY,
    priority: "backfill",
    subjects: async () =>
      [...(await currentTeams(context))].map(([teamId, { season }]) => `${teamId}/${season}`),
    async run([subject]) {
      const [teamId = "", season = ""] = subject.split("/");
      const current = await provider.playerProfiles(teamId, season);
      // A season lists nobody before its first match.
      const reports =
        current.length > 0
          ? current
          : await provider.playerProfiles(teamId, String(Number(season) - 1));
      return writer.store("catalog", (trx) => storePlayerProfiles(trx, reports));
    },
  };
}

export function transfers({ context, writer }: Polling, provider: Provider): Refresh {
  return {
    kind: "transfers",
    period: 7 * DAY,
    priority: "backfill",
    subjects: async () => [...(await currentTeams(context)).keys()],
    async run([teamId]) {
      const since = context.now() - TRANSFERS_KEPT_FOR;
      const recent = (await provider.transfers(teamId)).filter(({ date }) => date > since);
      return writer.store("rumors", (trx) => storeTransfers(trx, recent));
    },
  };
}

/** Clubs with an open rumor are asked more often, so a done deal is confirmed the same day. */
export function awaitedTransfers(polling: Polling, provider: Provider): Refresh {
  return {
    ...transfers(polling, provider),
    kind: "awaited-transfers",
    period: Math.min(720 * polling.pace.tick, 6 * HOUR),
    subjects: async () =>
      (await teamsAwaitingTransfers(polling.context)).slice(0, MAX_AWAITED_TEAMS),
  };
}
