import type { Match, MatchStatus, StatusDetail } from "@football/domain/api/matches";
import { writeMinute } from "@football/domain/match-clock";
import { scoreText } from "@football/domain/score-text";
import type { Tone } from "@football/ui/theme";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";

type Phase =
  | MatchStatus
  | "suspended"
  | "abandoned"
  | "awarded"
  | "toBeConfirmed"
  | "extraTime"
  | "extraTimeBreak"
  | "shootOut"
  | "afterExtraTime"
  | "afterShootOut";

const detailedPhases: Record<MatchStatus, Partial<Record<StatusDetail, Phase>>> = {
  scheduled: { time_to_be_confirmed: "toBeConfirmed" },
  live: { extra_time: "extraTime", shoot_out: "shootOut", suspended: "suspended" },
  halftime: { extra_time: "extraTimeBreak" },
  finished: { extra_time: "afterExtraTime", shoot_out: "afterShootOut" },
  postponed: {},
  cancelled: { abandoned: "abandoned", awarded: "awarded" },
};

const tones: Record<MatchStatus, Tone> = {
  scheduled: "neutral",
  live: "live",
  halftime: "live",
  finished: "neutral",
  postponed: "warning",
  cancelled: "danger",
};

export interface MatchWords {
  home: string;
  away: string;
  /** "2 – 1", or null while there is no score to show. */
  score: string | null;
  /** The kickoff time, the minute or an abbreviation, for a narrow column. */
  shortStatus: string;
  status: string;
  tone: Tone;
  /** "2nd leg · Agg. 4–5 · PSG win the tie", or empty outside a tie. */
  tie: string;
  /** The whole match in one sentence, for screen readers. */
  spoken: string;
}

export function useMatchWords(match: Match): MatchWords {
  const { t } = useTranslation("matches");
  const format = useFormat();
  const names = useNames();
  const { status, detail, homeScore, awayScore } = match;
  const phase = (detail && detailedPhases[status][detail]) ?? status;
  const minute = phase === "live" || phase === "extraTime" ? writeMinute(match) : "";
  const home = names.team(match.homeTeam);
  const away = names.team(match.awayTeam);
  const scored = homeScore !== null && awayScore !== null;
  const statusText = [t(`status.${phase}`), minute].filter(Boolean).join(" · ");
  const teams = scored ? `${home} ${homeScore}, ${away} ${awayScore}` : t("versus", { home, away });
  const { leg, aggregate, tieWinnerId, redCards } = match;
  const through = [match.homeTeam, match.awayTeam].find(({ id }) => id === tieWinnerId);
  const tie = [
    leg && !through && t(`tie.leg${leg}`),
    aggregate && t("tie.aggregate", { score: scoreText(aggregate) }),
    through && t("tie.won", { team: names.shortTeam(through) }),
  ].filter(Boolean);
  const sentOff = (team: string, count = 0): string =>
    count > 0 ? t("sentOff", { team, count }) : "";
  const when = phase === "scheduled" ? format.dayAndTime(match.kickoff) : statusText;

  return {
    home,
    away,
    score: scored ? `${homeScore} – ${awayScore}` : null,
    shortStatus:
      phase === "scheduled" ? format.time(match.kickoff) : minute || t(`shortStatus.${phase}`),
    status: statusText,
    tone: phase === "suspended" ? "warning" : tones[status],
    tie: tie.join(" · "),
    spoken: [teams, when, ...tie, sentOff(home, redCards?.home), sentOff(away, redCards?.away)]
      .filter(Boolean)
      .join(", "),
  };
}
