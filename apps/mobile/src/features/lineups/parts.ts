export { LastEleven } from "./last-eleven";
export { MatchLineups } from "./match-lineups";
export { PlayerRecord } from "./player/player-record";
export { describeSelections } from "./selections/describe-selections";
export { PickTeamNews } from "./selections/pick-team-news";
