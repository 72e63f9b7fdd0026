import { accountsFeature } from "./accounts/feature";
import { alertsFeature } from "./alerts/feature";
import { catalogFeature } from "./catalog/feature";
import type { Context, Feature } from "./context";
import { followsFeature } from "./follows/feature";
import { forecastFeature } from "./forecast/feature";
import { healthFeature } from "./health/feature";
import { leaderboardFeature } from "./leaderboard/feature";
import { leaguesFeature } from "./leagues/feature";
import { lineupsFeature } from "./lineups/feature";
import { matchesFeature } from "./matches/feature";
import { newsFeature } from "./news/feature";
import { predictionsFeature } from "./predictions/feature";
import { providerFeature } from "./provider/feature";
import { rumorsFeature } from "./rumors/feature";

/** In the order that data flows, so one pass over their jobs brings everything up to date. */
export function createFeatures(context: Context): Feature[] {
  return [
    providerFeature,
    catalogFeature,
    matchesFeature,
    lineupsFeature,
    alertsFeature,
    forecastFeature,
    newsFeature,
    rumorsFeature,
    accountsFeature,
    followsFeature,
    predictionsFeature,
    leaderboardFeature,
    leaguesFeature,
    healthFeature,
  ].map((feature) => feature(context));
}
