import type { Recap } from "@football/domain/api/league-tables";
import { scoreText } from "@football/domain/score-text";
import type { IconShape } from "@football/ui/icon";
import Target from "lucide-react-native/icons/target";
import TrendingUp from "lucide-react-native/icons/trending-up";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { useNames } from "../../../i18n/use-names";
import { useRoundWords } from "../round-words";

export interface RecapWords {
  /** "Round winner", over the names and their points. */
  title: string;
  winners: string;
  points: string;
  facts: { icon: IconShape; label: string; text: string }[];
}

/** The words of a recap, for the card and the picture. `ownLabel` heads the user's own place. */
export function useRecapWords(recap: Recap, ownLabel: string): RecapWords {
  const { t } = useTranslation(["leagues", "predictions"]);
  const names = useNames();
  const { people } = useRoundWords();
  const { winners, winningPoints, climber, loneExact, me, players } = recap;
  const points = (count: number): string => t("predictions:points", { count });
  const result = loneExact?.match.regularScore;
  const own = [
    me.rank === null
      ? t("recap.absent")
      : t("recap.ownPlace", { rank: me.rank, players, points: points(me.points) }),
    me.seasonRank !== null && t("recap.seasonPlace", { rank: me.seasonRank }),
  ];
  const facts = [
    climber && {
      icon: TrendingUp,
      label: t("recap.climber"),
      text: `${climber.displayName} · ${t("moved.up", { count: climber.places })}`,
    },
    loneExact &&
      result && {
        icon: Target,
        label: t("recap.loneExact"),
        text: `${loneExact.displayName} · ${names.shortTeam(loneExact.match.homeTeam)} ${scoreText(result)} ${names.shortTeam(loneExact.match.awayTeam)}`,
      },
    { icon: UserRound, label: ownLabel, text: own.filter(Boolean).join(" · ") },
  ];
  return {
    title: t("recap.winner", { count: Math.max(winners.length, 1) }),
    winners: people(winners) || t("recap.nobody"),
    points: points(winningPoints),
    facts: facts.flatMap((fact) => fact ?? []),
  };
}
