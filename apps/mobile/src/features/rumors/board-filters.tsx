import { supportedCompetitions } from "@football/domain/competitions";
import {
  type RumorSort,
  rumorSorts,
  type RumorStage,
  rumorStages,
} from "@football/domain/rumor-stages";
import { PickerChip } from "@football/ui/picker-chip";
import { Column, Row } from "@football/ui/stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useNames } from "../../i18n/use-names";

export const ANY = "any";

const scopes = ["all", "following"] as const;

export interface Filters {
  scope: (typeof scopes)[number];
  sort: RumorSort;
  stage: RumorStage | typeof ANY;
  competition: string;
}

export const noFilters: Filters = { scope: "all", sort: "hottest", stage: ANY, competition: ANY };

// National teams sign nobody, and the other two add no club that the rest lack.
const withoutTransfers = new Set(["5", "14", "531"]);

interface BoardFiltersProps {
  filters: Filters;
  /** Done deals have no stage, and come newest first. */
  forRumors: boolean;
  onChange: (filters: Filters) => void;
}

export function BoardFilters({ filters, forRumors, onChange }: BoardFiltersProps): ReactNode {
  const { t } = useTranslation(["rumors", "common"]);
  const names = useNames();
  const competitions = supportedCompetitions
    .filter(({ id }) => !withoutTransfers.has(id))
    .map(({ id, type }) => ({
      value: id,
      label:
        type === "league"
          ? `${names.competition(id)} · ${names.competitionCountry(id)}`
          : names.competition(id),
    }));
  return (
    <Column paddingBottom="$xs">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row gap="$sm" paddingHorizontal="$lg">
          <PickerChip<Filters["scope"]>
            label={t("board.scope")}
            closeLabel={t("common:close")}
            options={scopes.map((value) => ({ value, label: t(`board.${value}`) }))}
            value={filters.scope}
            anyValue="all"
            onChange={(scope) => onChange({ ...filters, scope })}
          />
          {forRumors && (
            <>
              <PickerChip
                label={t("board.sort")}
                closeLabel={t("common:close")}
                options={rumorSorts.map((value) => ({ value, label: t(`sort.${value}`) }))}
                value={filters.sort}
                onChange={(sort) => onChange({ ...filters, sort })}
              />
              <PickerChip<Filters["stage"]>
                label={t("board.stage")}
                closeLabel={t("common:close")}
                options={[
                  { value: ANY, label: t("board.anyStage") },
                  ...rumorStages.map((value) => ({ value, label: t(`stageFilter.${value}`) })),
                ]}
                value={filters.stage}
                anyValue={ANY}
                onChange={(stage) => onChange({ ...filters, stage })}
              />
            </>
          )}
          <PickerChip<string>
            label={t("board.competition")}
            closeLabel={t("common:close")}
            options={[{ value: ANY, label: t("board.anyCompetition") }, ...competitions]}
            value={filters.competition}
            anyValue={ANY}
            onChange={(competition) => onChange({ ...filters, competition })}
          />
        </Row>
      </ScrollView>
    </Column>
  );
}
