import { useBoardSeasons } from "@football/client/leaderboard";
import type { BoardQuery } from "@football/domain/api/leaderboard";
import { seasonName } from "@football/domain/season-name";
import { Select } from "@football/ui/select";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompetitionOptions } from "../predictions/use-competition-options";

const periods = ["overall", "week", "last_week"] as const;

interface BoardSelectProps {
  board: BoardQuery;
  onChange: (board: BoardQuery) => void;
}

function SeasonSelect({ board, onChange }: BoardSelectProps): ReactNode {
  const { t } = useTranslation(["leaderboard", "common"]);
  const { competitionId } = board;
  const past = useBoardSeasons(competitionId).data?.items ?? [];
  if (!competitionId || past.length === 0) return null;
  return (
    <Select
      label={t("season.label")}
      closeLabel={t("common:close")}
      options={[
        { value: "", label: t("season.current") },
        ...past.map((season) => ({ value: season, label: seasonName({ competitionId, season }) })),
      ]}
      value={board.season ?? ""}
      onChange={(season) => onChange({ ...board, season: season || undefined })}
    />
  );
}

/** Overall, a week, or one competition's season. */
export function BoardSelect({ board, onChange }: BoardSelectProps): ReactNode {
  const { t } = useTranslation(["leaderboard", "common"]);
  const competitions = useCompetitionOptions();
  return (
    <>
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
      <SeasonSelect board={board} onChange={onChange} />
    </>
  );
}
