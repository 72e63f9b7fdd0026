import alerts from "./alerts.json";
import common from "./common.json";
import competitions from "./competitions.json";
import feed from "./feed.json";
import leagues from "./leagues.json";
import lineups from "./lineups.json";
import matches from "./matches.json";
import names from "./names.json";
import onboarding from "./onboarding.json";
import predictions from "./predictions.json";
import profile from "./profile.json";
import rumors from "./rumors.json";
import teams from "./teams.json";

export default {
  alerts,
  common,
  competitions,
  feed,

  leagues,
  lineups,
  matches,
  names,
  onboarding,
  predictions,
  profile,
  rumors,
  teams,
};
