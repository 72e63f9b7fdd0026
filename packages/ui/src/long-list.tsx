/** A scrolling list that draws only the rows near the screen. */
export { LongList } from "./lists/list";
export { inGroupsOf } from "./lists/groups";
export type { LongListHandle, LongListProps } from "./lists/props";
