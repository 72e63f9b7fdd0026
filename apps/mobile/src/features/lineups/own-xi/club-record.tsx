import { useMatch } from "@football/client/matches";
import { useServerNow } from "@football/client/server-clock";
import { STARTERS } from "@football/domain/lineup-layout";
import { MINUTE } from "@football/domain/time";
import { Text, type TextProps } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLocale } from "../../../i18n/use-locale";
import { useAppSelector } from "../../../store/hooks";
import type { SavedXi } from "../../../store/own-xis";
import { useXiScore } from "./use-own-xi";

/** A match that never gets a lineup stays unscored, and must not be asked for without end. */
const MOST_CAUGHT_UP = 3;

/** Scores an XI whose match the fan has not opened since. */
function CatchUp({ saved }: { saved: SavedXi }): null {
  useXiScore(useMatch(saved.matchId, useLocale()).data, saved);
  return null;
}

/** The fan against the model over all his elevens for one club. Nothing before the first score. */
export function ClubRecord({ teamId, ...text }: { teamId: string } & TextProps): ReactNode {
  const { t } = useTranslation("lineups");
  const now = useServerNow(MINUTE);
  const { items, scores } = useAppSelector((state) => state.ownXis);
  const byMatch = scores[teamId] ?? {};
  const unscored = items.filter(
    (item) => item.teamId === teamId && !byMatch[item.matchId] && Date.parse(item.kickoff) < now,
  );
  const scored = Object.values(byMatch);
  const total = (who: "fan" | "model"): number => scored.reduce((sum, each) => sum + each[who], 0);
  const count = scored.length;
  return (
    <>
      {unscored.slice(-MOST_CAUGHT_UP).map((saved) => (
        <CatchUp key={saved.matchId} saved={saved} />
      ))}
      {count > 0 && (
        <Text variant="caption" muted {...text}>
          {t("own.record", {
            count,
            fan: total("fan"),
            model: total("model"),
            of: count * STARTERS,
          })}
        </Text>
      )}
    </>
  );
}
