import type { Match, MatchStatus, StatusDetail } from "@football/domain/api/matches";
import { writeMinute } from "@football/domain/match-clock";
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

  return {
    home,
    away,
    score: scored ? `${homeScore} – ${awayScore}` : null,
    shortStatus:
      phase === "scheduled" ? format.time(match.kickoff) : minute || t(`shortStatus.${phase}`),
    status: statusText,
    tone: phase === "suspended" ? "warning" : tones[status],
    spoken: `${teams}, ${phase === "scheduled" ? format.dayAndTime(match.kickoff) : statusText}`,
  };
}
