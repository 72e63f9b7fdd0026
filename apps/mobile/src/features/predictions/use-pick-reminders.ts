import { useLeagueMatches } from "@football/client/leagues";
import { useMatchesToPick, usePicks } from "@football/client/predictions";
import { serverNow } from "@football/client/server-clock";
import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { groupBy } from "@football/domain/groups";
import { lockTime } from "@football/domain/pick-lock";
import { HOUR, MINUTE } from "@football/domain/time";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import type { Reminder } from "../../device/notification";
import { reminderLateness, scheduleReminders } from "../../device/notifications";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";
import { matchPath } from "../../navigation/links";
import { useAppSelector } from "../../store/hooks";
import { useSignedIn } from "../accounts/use-profile";
import { useFollowedIds } from "../follows/use-follows";
import { lockFactsOf } from "./match-window";

// About when lineups come out, or earlier where a late reminder would leave no time to pick.
const LEAD_TIME = Math.max(HOUR, reminderLateness + 30 * MINUTE);

interface Due {
  match: Match;
  locksAt: number;
}

function unpickedOf(matches: Match[], picks: Prediction[]): Due[] {
  const standing = picks.filter(({ teamsChanged }) => teamsChanged !== "replaced");
  const picked = new Set(standing.map(({ matchId }) => matchId));
  return matches.flatMap((match) => {
    const locksAt = lockTime(lockFactsOf(match));
    return locksAt === null || match.playSeen || picked.has(match.id) ? [] : { match, locksAt };
  });
}

/** A league's round has too many matches for a reminder each, so a day's first stands for them. */
function firstOfEachDay(due: Due[]): Due[] {
  const days = groupBy(due, ({ locksAt }) => new Date(locksAt).toDateString());
  return [...days.values()].flatMap(([first]) => first ?? []);
}

/** Keeps reminders on the device for the unpicked matches of followed teams and of the user's leagues. */
export function usePickReminders(): void {
  const { t } = useTranslation("predictions");
  const names = useNames();
  const format = useFormat();
  const teamIds = useFollowedIds("team");
  const signedIn = useSignedIn();
  const enabled = useAppSelector((state) => state.preferences.reminders) && signedIn;
  const follows = teamIds.length > 0;
  const followed = useMatchesToPick(teamIds, { enabled: enabled && follows, live: false });
  const ofTeams = follows ? followed.data?.items : [];
  const ofLeagues = useLeagueMatches({ enabled, live: false }).data?.items ?? [];
  const picks = usePicks([], enabled).data;

  function remindersFor(matches: Match[], saved: Prediction[]): Reminder[] {
    const due = [...unpickedOf(matches, saved), ...firstOfEachDay(unpickedOf(ofLeagues, saved))];
    return [...new Map(due.map((each) => [each.match.id, each])).values()].map(
      ({ match, locksAt }) => ({
        title: `${names.team(match.homeTeam)} – ${names.team(match.awayTeam)}`,
        body: t("reminder", { time: format.time(locksAt) }),
        at: locksAt - LEAD_TIME,
        path: matchPath(match.id, "predict"),
      }),
    );
  }

  // Until the replies are in, what was scheduled before stays.
  const reminders = enabled ? ofTeams && picks && remindersFor(ofTeams, picks) : [];
  const schedule = useEffectEvent(() => {
    const clockError = Date.now() - serverNow();
    if (reminders)
      void scheduleReminders(reminders.map((item) => ({ ...item, at: item.at + clockError })));
  });
  // Scores keep changing the matches, but the device is told only when a reminder changes.
  const plan = JSON.stringify(reminders);
  useEffect(() => schedule(), [plan]);
}
