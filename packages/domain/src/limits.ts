/** Teams and players together, on a device or in an account. */
export const MAX_FOLLOWS = 200;
export const MAX_BODY_BYTES = 32 * 1024;
export const MAX_MATCH_RANGE_DAYS = 32;
export const MAX_SEARCH_LENGTH = 60;
