import type { BoardQuery } from "@football/domain/api/leaderboard";
import { Select } from "@football/ui/select";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompetitionOptions } from "../predictions/use-competition-options";

const periods = ["overall", "week", "last_week"] as const;

interface BoardSelectProps {
  board: BoardQuery;
  onChange: (board: BoardQuery) => void;
}

/** Overall, a week, or one competition's season. */
export function BoardSelect({ board, onChange }: BoardSelectProps): ReactNode {
  const { t } = useTranslation(["leaderboard", "common"]);
  const competitions = useCompetitionOptions();
  return (
    <Select
      label={t("ranking")}
      closeLabel={t("common:close")}
      options={[
        ...periods.map((value) => ({ value, label: t(`period.${value}`) })),
        ...competitions,
      ]}
      value={board.competitionId ?? board.period}
      onChange={(value) => {
        const period = periods.find((known) => known === value);
        onChange(period ? { period } : { period: "season", competitionId: value });
      }}
    />
  );
}
