/** One empty list may be a fault of the provider's. This many in a row withdraw what was listed. */
export const OMISSIONS_TO_WITHDRAW = 3;
