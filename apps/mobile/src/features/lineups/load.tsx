export { describeSelections, LastEleven, MatchLineups, PickTeamNews, PlayerRecord } from "./parts";

/** A phone has the whole app already. */
export function preload(): void {}
