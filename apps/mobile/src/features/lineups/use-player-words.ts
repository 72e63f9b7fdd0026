import type { Background, Moment } from "@football/domain/api/lineups";
import { writeMinute } from "@football/domain/match-clock";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useLocale } from "../../i18n/use-locale";
import { useNames } from "../../i18n/use-names";
import type { Layer } from "./layers";
import { backgroundOf, type ShownPlayer, type Side } from "./sides";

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
  /** What happened, without its minute. */
  moment: (player: ShownPlayer, moment: Moment) => string;
  /** Who may start in his place. */
  rivalry: (player: ShownPlayer) => string[];
  /** What a layer shows of him, if that is known. */
  fact: (player: ShownPlayer, side: Side, layer: Layer) => string[];
  /** Goals, assists, cards and his standing in the team. */
  deeds: (player: Partial<ShownPlayer>) => string[];
  /** Everything that his marks show, for a screen reader. */
  spoken: (player: ShownPlayer, side: Side, layer: Layer) => string;
}

const present = (parts: (string | false | null | undefined)[]): string[] =>
  parts.filter((part): part is string => Boolean(part));

export function usePlayerWords(): PlayerWords {
  const { t } = useTranslation("lineups");
  const names = useNames();
  const format = useFormat();
  const ratingText = useRatingText();

  const identity: PlayerWords["identity"] = ({ number, position, captain }) =>
    present([
      number !== null && t("player.number", { number }),
      position && names.position(position),
      captain && t("player.captain"),
    ]);

  const moment: PlayerWords["moment"] = ({ cameOnFor, replacedBy }, { kind }) => {
    if (kind === "on" && cameOnFor) return t("moment.onFor", { name: cameOnFor.name });
    if (kind === "off" && replacedBy) return t("moment.offFor", { name: replacedBy.name });
    return t(`moment.${kind}`);
  };

  const movements: PlayerWords["movements"] = (player) =>
    (player.moments ?? []).flatMap((each) => {
      const { kind } = each;
      const minute = writeMinute(each);
      if (kind === "red" || kind === "second_yellow") {
        return player.sentOffMinute == null ? [] : t("player.sentOff", { minute });
      }
      if (kind !== "on" && kind !== "off") return [];
      if (each.minute === null) return moment(player, each);
      const name = (kind === "on" ? player.cameOnFor : player.replacedBy)?.name;
      return name ? t(`player.${kind}For`, { minute, name }) : t(`player.${kind}`, { minute });
    });

  const rivalry: PlayerWords["rivalry"] = ({ rival }) =>
    rival ? [t("player.rival", { name: rival.name, chance: format.percent(rival.chance) })] : [];

  function seasonOf({ goals, assists }: Background, { background }: Side): string | false {
    if (!background?.counted) return false;
    const { counted, played } = background;
    const season = t("player.season", {
      goals: t("player.goals", { count: goals }),
      assists: t("player.assists", { count: assists }),
    });
    return counted < played ? t("player.seasonPartial", { season, counted, played }) : season;
  }

  const fact: PlayerWords["fact"] = (player, side, layer) => {
    const known = backgroundOf(player, side);
    const { chance } = player;
    const facts: Record<Layer, string | false | null | undefined> = {
      match: player.rating != null && t("player.rating", { rating: ratingText(player.rating) }),
      chance: chance != null && t("player.chance", { chance: format.percent(chance) }),
      age: known?.age != null && t("player.age", { count: known.age }),
      nationality: known?.nationality && names.country(known.nationality),
      season: known && seasonOf(known, side),
    };
    return present([facts[layer]]);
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

  const spoken: PlayerWords["spoken"] = (player, side, layer) =>
    present([
      player.name,
      ...identity(player),
      ...movements(player),
      ...deeds(player),
      ...fact(player, side, layer),
      ...(layer === "chance" ? rivalry(player) : []),
    ]).join(", ");

  return { identity, movements, moment, rivalry, fact, deeds, spoken };
}
