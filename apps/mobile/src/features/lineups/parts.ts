export { LastEleven } from "./last-eleven";
export { MatchLineups } from "./match-lineups";
