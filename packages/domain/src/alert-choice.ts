import type { Alert, NotificationPrefs } from "./api/alerts";
import type { TransferAlert } from "./api/rumors";

/** A bell switched on or off by hand. Off mutes a followed team's match. */
export interface Bell {
  matchId: string;
  on: boolean;
}

export interface Interests {
  teamIds: readonly string[];
  bells: readonly Bell[];
}

interface Listener extends Interests {
  prefs: NotificationPrefs;
  /** The keys of the alerts that this device has raised. */
  raised: readonly string[];
}

const toggles: Record<Exclude<Alert["type"], "correction">, keyof NotificationPrefs> = {
  goal: "goal",
  red_card: "redCard",
  kickoff: "kickoff",
  full_time: "fullTime",
  lineups: "lineups",
};

function toggleOf({ type, detail }: Alert): keyof NotificationPrefs {
  if (type !== "correction") return toggles[type];
  return detail === "red_card" ? "redCard" : "goal";
}

export function alertKey({ matchId, eventId }: Pick<Alert, "matchId" | "eventId">): string {
  return `${matchId}/${eventId}`;
}

export function isBellOn(matchId: string, teamIds: string[], interests: Interests): boolean {
  return (
    interests.bells.find((bell) => bell.matchId === matchId)?.on ??
    teamIds.some((id) => interests.teamIds.includes(id))
  );
}

/** The alerts of the log that this device should raise, in order. */
export function chooseAlerts(log: readonly Alert[], listener: Listener): Alert[] {
  const raised = new Set(listener.raised);
  return log.filter((alert) => {
    const { matchId, type, homeTeam, awayTeam, correctedEventId } = alert;
    const wanted =
      listener.prefs[toggleOf(alert)] &&
      isBellOn(matchId, [homeTeam.id, awayTeam.id], listener) &&
      !raised.has(alertKey(alert)) &&
      (type !== "correction" || raised.has(alertKey({ matchId, eventId: correctedEventId ?? "" })));
    if (wanted) raised.add(alertKey(alert));
    return wanted;
  });
}

/** Whether the move is a followed rumor, or a followed player's or club's. */
export function isFollowedMove(
  { rumorId, player, from, to }: TransferAlert,
  followed: Record<"rumorIds" | "playerIds" | "teamIds", readonly string[]>,
): boolean {
  return (
    followed.rumorIds.some((id) => id === rumorId) ||
    followed.playerIds.some((id) => id === player.id) ||
    followed.teamIds.some((id) => id === to.id || id === from?.id)
  );
}
