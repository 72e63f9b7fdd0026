import { serverNow } from "@football/client/server-clock";
import { useCalendars } from "expo-localization";
import { createContext, type ReactNode, use, useMemo } from "react";
import { createFormat, type Format } from "./format";
import { useLocale } from "./use-locale";

const FormatContext = createContext<Format | null>(null);

/** A browser has no clock setting, so its language and region decide. */
function browserUses24Hours(): boolean {
  return !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12;
}

export function FormatProvider({ children }: { children: ReactNode }): ReactNode {
  const locale = useLocale();
  const [{ timeZone, uses24hourClock }] = useCalendars();
  const format = useMemo(
    () =>
      createFormat({
        locale,
        timeZone,
        uses24hourClock: uses24hourClock ?? browserUses24Hours(),
        now: serverNow,
      }),
    [locale, timeZone, uses24hourClock],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}

/** Times, dates and numbers as this reader writes them. */
export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error("useFormat needs a FormatProvider above it");
  return format;
}
