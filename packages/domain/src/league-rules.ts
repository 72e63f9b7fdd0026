import { isVisibleName, tidyDisplayName } from "./display-name";

export const MIN_LEAGUE_NAME_LENGTH = 3;
export const MAX_LEAGUE_NAME_LENGTH = 30;
export const MAX_LEAGUE_MEMBERS = 100;
export const MAX_LEAGUES_PER_USER = 20;

export const INVITE_CODE_LENGTH = 8;
/** No 0, O, 1, I or L, which people mistake for each other. */
export const INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export const tidyLeagueName = tidyDisplayName;

export function isLeagueName(name: string): boolean {
  return isVisibleName(name, MIN_LEAGUE_NAME_LENGTH, MAX_LEAGUE_NAME_LENGTH);
}

/** The code in what someone typed or pasted: any case, with spaces or dashes, or a whole invite. */
export function readInviteCode(text: string): string | null {
  const typed = /\/join\/([\w-]+)/.exec(text)?.[1] ?? text;
  const code = typed.replace(/[\s-]/g, "").toUpperCase();
  return code.length === INVITE_CODE_LENGTH && /^[A-Z\d]+$/.test(code) ? code : null;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
}

/** From this moment, from the first match of the round being played, or the whole season. */
export const leagueStarts = ["now", "round", "season"] as const;
export type LeagueStart = (typeof leagueStarts)[number];

export function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}
