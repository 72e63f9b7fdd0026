import type { LeagueRound, Member } from "@football/domain/api/league-tables";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";
import { useNameList } from "./league-words";

interface RoundWords {
  /** "Matchday 12", "Quarter-finals · Second leg", or a week's dates. */
  title: (round: LeagueRound) => string;
  dates: (span: { startsAt: string; endsAt: string }) => string;
  people: (members: Member[], limit?: number) => string;
}

export function useRoundWords(): RoundWords {
  const { t } = useTranslation("leagues");
  const format = useFormat();
  const names = useNames();
  const list = useNameList();
  const dates: RoundWords["dates"] = ({ startsAt, endsAt }) =>
    [...new Set([startsAt, endsAt].map((time) => format.shortDate(time)))].join(" – ");
  return {
    dates,
    title(round) {
      if (round.name === null) return dates(round);
      const name = names.round(round.name);
      return round.leg ? `${name} · ${t(round.leg === 1 ? "round.leg1" : "round.leg2")}` : name;
    },
    people: (members, limit) =>
      list(
        members.map(({ displayName }) => displayName),
        limit,
      ),
  };
}
