import { useServerNow } from "@football/client/server-clock";
import { DAY, MINUTE } from "@football/domain/time";
import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { useState } from "react";

export const DAYS_EACH_WAY = 7;

export interface ChosenDay {
  /** The start of the device's calendar day, which a clock change makes 23 or 25 hours long. */
  today: number;
  /** Days from today. */
  offset: number;
  onChange: (offset: number) => void;
}

/** At midnight Today moves on, and any other choice keeps its date for as long as it is offered. */
export function useChosenDay(): ChosenDay {
  const today = startOfDay(useServerNow(MINUTE)).getTime();
  const [chosen, setChosen] = useState<number>();
  const offset = Math.round(((chosen ?? today) - today) / DAY);
  return {
    today,
    offset: Math.abs(offset) > DAYS_EACH_WAY ? 0 : offset,
    onChange: (days) => setChosen(days === 0 ? undefined : addDays(today, days).getTime()),
  };
}
