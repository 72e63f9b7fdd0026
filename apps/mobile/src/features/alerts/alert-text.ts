import type { Alert } from "@football/domain/api/alerts";
import { writeMinute } from "@football/domain/match-clock";
import { scoreText } from "@football/domain/score-text";
import type { DeviceNotification } from "../../device/notification";
import { i18n } from "../../i18n/i18n";
import { createNames } from "../../i18n/names";
import { matchPath } from "../../navigation/links";

const symbols: Record<Alert["type"], string> = {
  goal: "⚽",
  correction: "❌",
  red_card: "🟥",
  kickoff: "⏱️",
  full_time: "🏁",
  lineups: "📋",
};

/** An alert in the language on screen, with a line on the user's pick if there is one. */
export function describeAlert(alert: Alert, pickLine: string | null): DeviceNotification {
  const t = i18n.getFixedT(null, "alerts");
  const names = createNames(i18n.getFixedT(null, "names"));
  const { type, homeTeam, awayTeam, homeScore, awayScore, teamId, playerName, matchId } = alert;

  const beforePlay = type === "lineups" || type === "kickoff";
  const middle = beforePlay ? "–" : scoreText({ home: homeScore, away: awayScore });
  const timed = (type === "goal" || type === "red_card") && alert.minute !== null;
  const minute = timed ? ` (${writeMinute(alert)})` : "";
  const title = `${symbols[type]} ${names.team(homeTeam)} ${middle} ${names.team(awayTeam)}${minute}`;

  const team = [homeTeam, awayTeam].find(({ id }) => id === teamId);
  const teamName = team && names.team(team);
  const who = playerName && teamName ? `${playerName} (${teamName})` : (playerName ?? teamName);
  const parts = [t(`event.${type}`), who, pickLine];

  const path = matchPath(matchId, type === "lineups" ? type : undefined);
  return { title, body: parts.filter(Boolean).join(" · "), path };
}
