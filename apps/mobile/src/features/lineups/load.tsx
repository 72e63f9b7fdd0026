export { LastEleven, MatchLineups } from "./parts";

/** A phone has the whole app already. */
export function preload(): void {}
