import { useCalendars } from "expo-localization";
import type { Clock } from "./region-settings";

export { getLocales as deviceLocales, useLocales as useDeviceLocales } from "expo-localization";

export function useClock(): Clock {
  const [{ timeZone, uses24hourClock }] = useCalendars();
  return { timeZone, has24Hours: () => uses24hourClock ?? true };
}
