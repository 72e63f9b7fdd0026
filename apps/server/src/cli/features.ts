import { alertsFeature } from "../football/alerts/feature";
import { catalogFeature } from "../football/catalog/feature";
import { forecastFeature } from "../football/forecast/feature";
import { lineupsFeature } from "../football/lineups/feature";
import { readLineups } from "../football/lineups/served";
import { picturesFeature } from "../football/pictures/feature";
import { matchesFeature } from "../football/matches/feature";
import { leaderboardFeature } from "../game/leaderboard/feature";
import { leaguesFeature } from "../game/leagues/feature";
import { removeFromGame } from "../game/leagues/remove-from-game";
import { predictionsFeature } from "../game/predictions/feature";
import { ingestFeature } from "../ingest/feature";
import { accountsFeature } from "../people/accounts/feature";
import { followsFeature } from "../people/follows/feature";
import type { Context, Feature } from "../platform/context";
import { newsFeature } from "../press/news/feature";
import { rumorsFeature } from "../press/rumors/feature";
import { readTransferAlerts } from "../press/rumors/transfer-alerts";
import { appLinksFeature } from "./app-links/feature";
import { healthFeature } from "./health/feature";

/** In the order that data flows, so one pass over their jobs brings everything up to date. */
export function createFeatures(context: Context): Feature[] {
  return [
    ingestFeature(context),
    catalogFeature(context),
    picturesFeature(context),
    matchesFeature(context, readLineups),
    lineupsFeature(context),
    alertsFeature(context, readTransferAlerts),
    forecastFeature(context),
    newsFeature(context),
    rumorsFeature(context),
    accountsFeature(context, removeFromGame),
    followsFeature(context),
    predictionsFeature(context),
    leaderboardFeature(context),
    leaguesFeature(context),
    appLinksFeature(context),
    healthFeature(context),
  ];
}
