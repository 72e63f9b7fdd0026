import { MINUTE } from "./time";

/** How long a mailed link and its code work. */
export const SIGN_IN_LIFETIME = 15 * MINUTE;
export const CODE_TRIES = 5;
