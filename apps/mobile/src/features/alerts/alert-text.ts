import type { Alert } from "@football/domain/api/alerts";
import { writeMinute } from "@football/domain/match-clock";
import { scoreText } from "@football/domain/score-text";
import type { TFunction } from "i18next";
import type { DeviceNotification } from "../../device/notification";
import { i18n } from "../../i18n/i18n";
import { createNames, type Names } from "../../i18n/names";
import { matchPath } from "../../navigation/links";
import { pickKept } from "../../store/kept-picks";

const symbols: Record<Alert["type"], string> = {
  goal: "⚽",
  correction: "❌",
  red_card: "🟥",
  kickoff: "⏱️",
  full_time: "🏁",
  lineups: "📋",
};

function whatHappened(t: TFunction<"alerts">, names: Names, alert: Alert): string {
  const { type, detail, shootOut } = alert;
  if (!shootOut || shootOut.home === shootOut.away) {
    return detail ? t(`detail.${detail}`) : t(`event.${type}`);
  }
  const kicks = [shootOut.home, shootOut.away];
  return t("wonOnPenalties", {
    team: names.team(shootOut.home > shootOut.away ? alert.homeTeam : alert.awayTeam),
    score: scoreText({ home: Math.max(...kicks), away: Math.min(...kicks) }),
  });
}

/** The player with his own club, or else the team. */
function whoDidIt(names: Names, alert: Alert): string | null {
  const { homeTeam, awayTeam, teamId, playerName, detail } = alert;
  const teams = [homeTeam, awayTeam];
  const index = teams.findIndex(({ id }) => id === teamId);
  const team = teams[detail === "own_goal" ? 1 - index : index];
  if (!team) return playerName;
  return playerName ? `${playerName} (${names.team(team)})` : names.team(team);
}

function howTheTieStands(t: TFunction<"alerts">, names: Names, alert: Alert): string | null {
  const { homeTeam, awayTeam, aggregate, tieWinnerId, shootOut } = alert;
  if (!aggregate) return null;
  const winner = [homeTeam, awayTeam].find(({ id }) => id === tieWinnerId);
  const score = scoreText(aggregate);
  return winner && !shootOut
    ? t("tieWon", { team: names.team(winner), score })
    : t("aggregate", { score });
}

/** An alert in the language on screen, with a line on the user's pick if there is one. */
export function describeAlert(
  alert: Alert,
  pickLine: string | null,
  teamNews: string[] = [],
): DeviceNotification {
  const t = i18n.getFixedT(null, "alerts");
  const names = createNames(i18n.getFixedT(null, "names"));
  const { type, homeTeam, awayTeam, homeScore, awayScore, matchId } = alert;

  const beforePlay = type === "lineups" || type === "kickoff";
  const middle = beforePlay ? "–" : scoreText({ home: homeScore, away: awayScore });
  const timed = (type === "goal" || type === "red_card") && alert.minute !== null;
  const minute = timed ? ` (${writeMinute(alert)})` : "";
  const title = `${symbols[type]} ${names.team(homeTeam)} ${middle} ${names.team(awayTeam)}${minute}`;

  const parts = [
    whatHappened(t, names, alert),
    whoDidIt(names, alert),
    howTheTieStands(t, names, alert),
    pickLine,
  ];

  const path = matchPath(matchId, type === "lineups" ? type : undefined);
  const body = [parts.filter(Boolean).join(" · "), ...teamNews].join("\n");
  if (type !== "lineups" || pickLine === null) return { title, body, path };
  const choices = [
    { label: i18n.t("lineups:pick.keep"), action: pickKept(matchId) },
    { label: i18n.t("lineups:pick.change"), path: matchPath(matchId, "predict") },
  ];
  return { title, body, path, choices };
}
