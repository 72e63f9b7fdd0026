import type { LeagueRow } from "@football/domain/api/league-tables";
import { groupBy } from "@football/domain/groups";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../accounts/use-profile";
import { useRoundWords } from "../round-words";
import { liveRows } from "../table/live-rows";

/** How a round's ties were broken: the one for first place, and the user's own. */
export function TieNotes({ rows }: { rows: LeagueRow[] }): ReactNode {
  const { t } = useTranslation(["leagues", "predictions"]);
  const ownId = useProfile()?.id;
  const { people } = useRoundWords();
  const ranked = liveRows(rows).filter(({ points }) => points > 0);
  const ties = [...groupBy(ranked, ({ points }) => points)].filter(
    ([, level]) =>
      level.length > 1 && level.some(({ rank, userId }) => rank === 1 || userId === ownId),
  );
  return ties.map(([count, level]) => {
    const points = t("predictions:points", { count });
    const steps = [...groupBy(level, ({ exactScores }) => exactScores)];
    const order = steps.map(([exactScores, members]) => `${people(members)} (${exactScores})`);
    return (
      <Text key={count} variant="caption" muted>
        {steps.length > 1
          ? t("tie.broken", { points, order: order.join(", ") })
          : t("tie.unbroken", { points, names: people(level) })}
      </Text>
    );
  });
}
