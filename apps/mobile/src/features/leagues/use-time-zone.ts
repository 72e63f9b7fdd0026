import { useClock } from "../../device/region";

/** For the times in reminder mails. */
export function useTimeZone(): string {
  return useClock().timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
