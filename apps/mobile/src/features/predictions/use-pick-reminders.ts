import { useMatchesToPick, usePicks } from "@football/client/predictions";
import { serverNow } from "@football/client/server-clock";
import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { lockTime } from "@football/domain/pick-lock";
import { HOUR, MINUTE } from "@football/domain/time";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import type { Reminder } from "../../device/notification";
import { reminderLateness, scheduleReminders } from "../../device/notifications";
import type { Names } from "../../i18n/names";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";
import { matchPath } from "../../navigation/links";
import { useAppSelector } from "../../store/hooks";
import { useSignedIn } from "../accounts/use-profile";
import { useFollowedIds } from "../follows/use-follows";
import { lockFactsOf } from "./match-window";

// About when lineups come out, or earlier where a late reminder would leave no time to pick.
const LEAD_TIME = Math.max(HOUR, reminderLateness + 30 * MINUTE);

function remindersFor(
  matches: Match[],
  picks: Prediction[],
  names: Names,
  bodyAt: (locksAt: number) => string,
): Reminder[] {
  const picked = new Set(picks.map(({ matchId }) => matchId));
  return matches.flatMap((match) => {
    const locksAt = lockTime(lockFactsOf(match));
    if (locksAt === null || match.playSeen || picked.has(match.id)) return [];
    const title = `${names.team(match.homeTeam)} – ${names.team(match.awayTeam)}`;
    const body = bodyAt(locksAt);
    return { title, body, at: locksAt - LEAD_TIME, path: matchPath(match.id, "predict") };
  });
}

/** Keeps one reminder on the device for each followed team's match that has no pick yet. */
export function usePickReminders(): void {
  const { t } = useTranslation("predictions");
  const names = useNames();
  const format = useFormat();
  const teamIds = useFollowedIds("team");
  const signedIn = useSignedIn();
  const wanted = useAppSelector((state) => state.preferences.reminders);
  const enabled = wanted && signedIn && teamIds.length > 0;
  const matches = useMatchesToPick(teamIds, { enabled, live: false }).data?.items;
  const picks = usePicks([], enabled).data;

  // Until both replies are in, what was scheduled before stays.
  const reminders = enabled
    ? matches &&
      picks &&
      remindersFor(matches, picks, names, (at) => t("reminder", { time: format.time(at) }))
    : [];
  const schedule = useEffectEvent(() => {
    const clockError = Date.now() - serverNow();
    if (reminders)
      void scheduleReminders(reminders.map((item) => ({ ...item, at: item.at + clockError })));
  });
  // Scores keep changing the matches, but the device is told only when a reminder changes.
  const plan = JSON.stringify(reminders);
  useEffect(() => schedule(), [plan]);
}
