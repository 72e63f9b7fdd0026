import type { Kysely } from "kysely";
import type { AccountTables } from "../accounts/tables";
import type { AlertTables } from "../alerts/tables";
import type { CatalogTables } from "../catalog/tables";
import type { FollowTables } from "../follows/tables";
import type { ForecastTables } from "../forecast/tables";
import type { LeaderboardTables } from "../leaderboard/tables";
import type { LeagueTables } from "../leagues/tables";
import type { LineupTables } from "../lineups/tables";
import type { MatchTables } from "../matches/tables";
import type { NewsTables } from "../news/tables";
import type { PredictionTables } from "../predictions/tables";
import type { ProviderTables } from "../provider/tables";
import type { RumorTables } from "../rumors/tables";
import type { CoreTables } from "./tables";

/** Times are epoch milliseconds and flags are 0 or 1, which both databases store alike. */
export interface Tables
  extends
    CoreTables,
    AccountTables,
    AlertTables,
    CatalogTables,
    FollowTables,
    ForecastTables,
    LeaderboardTables,
    LeagueTables,
    LineupTables,
    MatchTables,
    NewsTables,
    PredictionTables,
    ProviderTables,
    RumorTables {}

/** The database, or a transaction on it. Inside a transaction, use only the transaction. */
export type Database = Kysely<Tables>;

export type Engine = "libsql" | "postgres";
