import type { BoardQuery } from "./api/leaderboard";
import { tidyDisplayName } from "./display-name";

export const MIN_LEAGUE_NAME_LENGTH = 3;
export const MAX_LEAGUE_NAME_LENGTH = 30;
export const MAX_LEAGUE_MEMBERS = 100;
export const MAX_LEAGUES_PER_USER = 20;

export const INVITE_CODE_LENGTH = 8;
/** No 0, O, 1, I or L, which people mistake for each other. */
export const INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export const tidyLeagueName = tidyDisplayName;

/** Emoji are welcome, so joiners pass; controls and direction marks do not. */
export function isLeagueName(name: string): boolean {
  const length = name.match(/[^\p{M}\u200d]/gu)?.length ?? 0;
  return (
    length >= MIN_LEAGUE_NAME_LENGTH &&
    length <= MAX_LEAGUE_NAME_LENGTH &&
    !/(?!\u200d)\p{C}|\p{M}{3}/u.test(name)
  );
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

/** The table that a league plays for. */
export function homeBoardOf({ competitionId }: { competitionId: string | null }): BoardQuery {
  return competitionId === null ? { period: "overall" } : { period: "season", competitionId };
}
