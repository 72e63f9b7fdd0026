import { serverNow } from "@football/client/server-clock";
import { createContext, type ReactNode, use, useMemo } from "react";
import { useClock } from "../device/region";
import { createFormat, type Format } from "./format";
import { useLocale } from "./use-locale";

const FormatContext = createContext<Format | null>(null);

export function FormatProvider({ children }: { children: ReactNode }): ReactNode {
  const locale = useLocale();
  const clock = useClock();
  const format = useMemo(() => createFormat({ locale, clock, now: serverNow }), [locale, clock]);
  return <FormatContext value={format}>{children}</FormatContext>;
}

/** Times, dates and numbers as this reader writes them. */
export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error("useFormat needs a FormatProvider above it");
  return format;
}
