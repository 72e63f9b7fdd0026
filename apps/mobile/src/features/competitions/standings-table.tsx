import type { Standing } from "@football/domain/api/catalog";
import { Card } from "@football/ui/card";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { space } from "@football/ui/theme";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { FORM_WIDTH, POSITION_WIDTH, StandingRow } from "./standing-row";
import { columnsOf, hasView, placeOf, type TableView } from "./table-columns";
import { zoneColorsOf, ZoneLegend } from "./zones";

const ROWS_AROUND_A_TEAM = 3;

interface StandingsTableProps {
  rows: Standing[];
  view?: TableView;
  highlightedIds: string[];
  /** Shows only this team and its neighbours. */
  aroundId?: string;
}

function around(rows: Standing[], teamId: string): Standing[] {
  const above = rows.findIndex((row) => row.teamId === teamId) - 1;
  const start = Math.max(0, Math.min(above, rows.length - ROWS_AROUND_A_TEAM));
  return rows.slice(start, start + ROWS_AROUND_A_TEAM);
}

export function StandingsTable({
  rows,
  view: asked = "overall",
  highlightedIds,
  aroundId,
}: StandingsTableProps): ReactNode {
  const { t } = useTranslation("competitions");
  const view = hasView(rows, asked) ? asked : "overall";
  const columns = columnsOf(rows, view, useFormat());
  const isLive = rows.some(({ live }) => live);
  const ordered = isLive
    ? [...rows].sort((a, b) => placeOf(a).position - placeOf(b).position)
    : rows;
  const shown = aroundId ? around(ordered, aroundId) : ordered;
  const colors = zoneColorsOf(rows);
  const shownColors = new Map(
    [...colors].filter(([zone]) => shown.some((row) => placeOf(row).zone === zone)),
  );
  return (
    <>
      <Card flush>
        {/* Each row reads out its own column names in full. */}
        <Row aria-hidden paddingVertical="$sm" paddingRight="$xs" backgroundColor="$track">
          <Text variant="micro" weight="semibold" muted flex={1} marginLeft={POSITION_WIDTH}>
            {t("team")}
          </Text>
          {view === "form" && (
            <Text variant="micro" weight="semibold" muted minWidth={FORM_WIDTH - space.xs}>
              {t("newestFirst")}
            </Text>
          )}
          {columns.map(({ name, width }) => (
            <Text key={name} variant="micro" weight="semibold" muted centered minWidth={width}>
              {t(`shortColumn.${name}`)}
            </Text>
          ))}
        </Row>
        {shown.map((row) => {
          const { zone } = placeOf(row);
          return (
            <StandingRow
              key={row.teamId}
              row={row}
              columns={columns}
              zoneColor={zone ? colors.get(zone) : undefined}
              showsForm={view === "form"}
              highlighted={highlightedIds.includes(row.teamId)}
            />
          );
        })}
      </Card>
      <ZoneLegend colors={shownColors} />
      {isLive && (
        <Text variant="caption" muted paddingHorizontal="$xs">
          {t("provisional")}
        </Text>
      )}
    </>
  );
}
