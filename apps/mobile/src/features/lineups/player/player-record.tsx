import { useMatchLog } from "@football/client/players";
import type { PlayerPage } from "@football/domain/api/players";
import { seasonName } from "@football/domain/season-name";
import { Card } from "@football/ui/card";
import { Chips } from "@football/ui/chips";
import { Notice } from "@football/ui/notice";
import { SectionTitle } from "@football/ui/section-title";
import { Skeleton } from "@football/ui/skeleton";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { space } from "@football/ui/theme";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../../components/query-view";
import { FigureGroups } from "../figure-groups";
import { FormChart } from "./form-chart";
import { MatchLog } from "./match-log";
import { SeasonTotals } from "./season-totals";

function SeasonInDetail({ player, season }: { player: PlayerPage; season: string }): ReactNode {
  const { t } = useTranslation("lineups");
  const log = useMatchLog(player.id, season);
  return (
    <QueryView query={log} skeleton={<Skeleton height={320} borderRadius="$box" />}>
      {({ items, totals: { figures, withFigures, appearances } }) => (
        <>
          <SectionTitle title={t("page.log")} />
          <MatchLog key={season} matches={items} />
          {withFigures > 0 && (
            <>
              <SectionTitle title={t("page.figures")} />
              <Card padding="$md" gap="$md">
                <FigureGroups figures={figures} position={player.position} />
                <Text variant="caption" muted>
                  {t("page.figuresCover", { counted: withFigures, played: appearances })}
                </Text>
              </Card>
            </>
          )}
        </>
      )}
    </QueryView>
  );
}

/** What the stored lineups say of a player: his form, each season's totals and its matches. */
export function PlayerRecord({ player }: { player: PlayerPage }): ReactNode {
  const { t } = useTranslation("lineups");
  const [choice, setChoice] = useState<string>();
  const { seasons, form } = player;
  const years = seasons.filter(
    ({ season }, index) => seasons.findIndex((other) => other.season === season) === index,
  );
  const shown = years.find(({ season }) => season === choice) ?? years[0];
  if (!shown)
    return <Notice icon={ChartColumn} title={t("page.none.title")} message={t("page.none.hint")} />;
  const options = years.map((year) => ({ value: year.season, label: seasonName(year) }));
  return (
    <>
      {form.length > 0 && (
        <>
          <SectionTitle title={t("page.form")} />
          <FormChart form={form} />
        </>
      )}
      <SectionTitle title={t("page.season", { season: seasonName(shown) })} />
      {years.length > 1 && (
        <Column marginHorizontal={-space.lg} marginVertical={-space.xs}>
          <Chips
            label={t("page.seasons")}
            options={options}
            value={shown.season}
            onChange={setChoice}
          />
        </Column>
      )}
      {seasons
        .filter(({ season }) => season === shown.season)
        .map((season) => (
          <SeasonTotals key={season.competitionId} season={season} />
        ))}
      <SeasonInDetail player={player} season={shown.season} />
    </>
  );
}
