import { useMatchesToPick, usePicks } from "@football/client/predictions";
import { serverNow } from "@football/client/server-clock";
import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { lockTime } from "@football/domain/pick-lock";
import { HOUR } from "@football/domain/time";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import type { Reminder } from "../../device/notification";
import { scheduleReminders } from "../../device/notifications";
import type { Names } from "../../i18n/names";
import { useNames } from "../../i18n/use-names";
import { matchPath } from "../../navigation/links";
import { useAppSelector } from "../../store/hooks";
import { useSignedIn } from "../accounts/use-profile";
import { useFollowedIds } from "../follows/use-follows";
import { lockFactsOf } from "./match-window";

// About when lineups come out.
const LEAD_TIME = HOUR;

function remindersFor(
  matches: Match[],
  picks: Prediction[],
  names: Names,
  body: string,
): Reminder[] {
  const picked = new Set(picks.map(({ matchId }) => matchId));
  return matches.flatMap((match) => {
    const locksAt = lockTime(lockFactsOf(match));
    if (locksAt === null || match.playSeen || picked.has(match.id)) return [];
    const title = `${names.team(match.homeTeam)} – ${names.team(match.awayTeam)}`;
    return { title, body, at: locksAt - LEAD_TIME, path: matchPath(match.id, "predict") };
  });
}

/** Keeps one reminder on the device for each followed team's match that has no pick yet. */
export function usePickReminders(): void {
  const { t } = useTranslation("predictions");
  const names = useNames();
  const teamIds = useFollowedIds("team");
  const signedIn = useSignedIn();
  const wanted = useAppSelector((state) => state.preferences.reminders);
  const enabled = wanted && signedIn && teamIds.length > 0;
  const matches = useMatchesToPick(teamIds, { enabled, live: false }).data?.items;
  const picks = usePicks([], enabled).data;

  // Until both replies are in, what was scheduled before stays.
  const reminders = enabled
    ? matches && picks && remindersFor(matches, picks, names, t("reminder"))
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
