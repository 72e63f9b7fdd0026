import type { TeamResult } from "@football/domain/match-result";
import { Badge } from "@football/ui/badge";
import type { Tone } from "@football/ui/theme";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

const tones: Record<TeamResult, Tone> = { win: "success", draw: "neutral", loss: "danger" };

/** W, D or L. */
export function ResultBadge({ result, width }: { result: TeamResult; width: number }): ReactNode {
  const { t } = useTranslation("matches");
  return (
    <Badge
      label={t(`resultLetter.${result}`)}
      tone={tones[result]}
      minWidth={width}
      paddingHorizontal={0}
      justifyContent="center"
    />
  );
}
