import type { Migration } from "kysely";
import * as core from "./001-core";
import * as accounts from "./002-accounts";
import * as matchData from "./003-match-data";
import * as lineups from "./004-lineups";
import * as news from "./005-news";
import * as rumors from "./006-rumors";
import * as game from "./007-game";
import * as forecasts from "./008-forecasts";
import * as fixtures from "./010-fixtures";
import * as leagues from "./011-leagues";
import * as matchFigures from "./012-match-figures";
import * as players from "./013-players";
import * as rumorClaims from "./014-rumor-claims";
import * as badgesAndPhotos from "./009-badges-and-photos";
import * as articleIdentity from "./015-article-identity";
import * as articleEvidence from "./016-article-evidence";

/** Run in the order of their names. A released migration is never edited: add another. */
export const migrations: Record<string, Migration> = {
  "001-core": core,
  "002-accounts": accounts,
  "003-match-data": matchData,
  "004-lineups": lineups,
  "005-news": news,
  "006-rumors": rumors,
  "007-game": game,
  "008-forecasts": forecasts,
  "009-badges-and-photos": badgesAndPhotos,
  "010-fixtures": fixtures,
  "011-leagues": leagues,
  "012-match-figures": matchFigures,
  "013-players": players,
  "014-rumor-claims": rumorClaims,
  "015-article-identity": articleIdentity,
  "016-article-evidence": articleEvidence,
};
