import { useTranslation } from "react-i18next";
import { useLocale } from "../../i18n/use-locale";
import { useNames } from "../../i18n/use-names";
import type { ShownPlayer } from "./sides";

const ratingFormats = new Map<string, Intl.NumberFormat>();

/** Always with one decimal, as in 7.0. */
export function useRatingText(): (rating: number) => string {
  const locale = useLocale();
  return (rating) => {
    const format =
      ratingFormats.get(locale) ??
      new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
    ratingFormats.set(locale, format);
    return format.format(rating);
  };
}

interface PlayerWords {
  /** Number 9, Forward, Captain */
  identity: (player: ShownPlayer) => string[];
  /** When he came on and when he left. */
  movements: (player: ShownPlayer) => string[];
  /** Goals, assists, cards and his standing in the team. */
  deeds: (player: ShownPlayer) => string[];
  /** Everything that his marks show, for a screen reader. */
  spoken: (player: ShownPlayer) => string;
}

const present = (parts: (string | false | null | undefined)[]): string[] =>
  parts.filter((part): part is string => Boolean(part));

export function usePlayerWords(): PlayerWords {
  const { t } = useTranslation("lineups");
  const names = useNames();
  const ratingText = useRatingText();

  const identity: PlayerWords["identity"] = ({ number, position, captain }) =>
    present([
      number !== null && t("player.number", { number }),
      position && names.position(position),
      captain && t("player.captain"),
    ]);

  const movements: PlayerWords["movements"] = (player) => {
    const { onMinute, cameOnFor, offMinute, replacedBy, sentOffMinute } = player;
    const on = { minute: onMinute, name: cameOnFor?.name };
    const off = { minute: offMinute, name: replacedBy?.name };
    return present([
      onMinute != null && (cameOnFor ? t("player.onFor", on) : t("player.on", on)),
      offMinute != null && (replacedBy ? t("player.offFor", off) : t("player.off", off)),
      sentOffMinute != null && t("player.sentOff", { minute: sentOffMinute }),
    ]);
  };

  const deeds: PlayerWords["deeds"] = (player) => {
    const { goals = 0, ownGoals = 0, assists = 0, yellowCards = 0 } = player;
    return present([
      player.bestPlayer && t("player.best"),
      goals > 0 && t("player.goals", { count: goals }),
      ownGoals > 0 && t("player.ownGoals", { count: ownGoals }),
      assists > 0 && t("player.assists", { count: assists }),
      yellowCards > 0 && t("player.yellowCards", { count: yellowCards }),
      player.redCard && t("player.redCard"),
      player.doubtful && t("player.doubtful"),
      player.isNew && t("player.isNew"),
    ]);
  };

  const spoken: PlayerWords["spoken"] = (player) =>
    present([
      player.name,
      ...identity(player),
      ...movements(player),
      ...deeds(player),
      player.rating != null && t("player.rating", { rating: ratingText(player.rating) }),
    ]).join(", ");

  return { identity, movements, deeds, spoken };
}
