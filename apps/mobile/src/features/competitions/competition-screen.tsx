import { useCompetitions, useStandings } from "@football/client/catalog";
import { seasonName } from "@football/domain/season-name";
import { Screen } from "@football/ui/screen";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useNames } from "../../i18n/use-names";
import { NotFoundScreen } from "../../navigation/not-found-screen";
import { useBack } from "../../navigation/use-back";
import { useTabParam } from "../../navigation/use-tab-param";
import { Bracket } from "./bracket";
import { Rounds } from "./rounds";
import { Scorers } from "./scorers";
import { Season } from "./season";
import { Standings } from "./standings";

const tabs = ["standings", "fixtures", "bracket", "scorers"] as const;

function CompetitionTabs({ id }: { id: string }): ReactNode {
  const { t } = useTranslation("competitions");
  const tables = useStandings(id);
  const shownTabs = tabs.filter((each) => each !== "bracket" || tables.data?.hasBracket);
  const [tab, setTab] = useTabParam(shownTabs, "standings");
  return (
    <>
      <Column paddingHorizontal="$md" paddingBottom="$xs">
        <SegmentedTabs
          label={t("tabs.label")}
          options={shownTabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Column>
      {tab === "standings" && (
        <QueryView query={tables}>
          {({ items, hasResults }) => (
            <Standings
              standings={items}
              hasResults={hasResults}
              onShowResults={() => setTab("fixtures")}
            />
          )}
        </QueryView>
      )}
      {tab === "fixtures" && <Season competitionId={id} shownAs={Rounds} />}
      {tab === "bracket" && <Season competitionId={id} shownAs={Bracket} />}
      {tab === "scorers" && <Scorers competitionId={id} />}
    </>
  );
}

export function CompetitionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const names = useNames();
  const back = useBack();
  const query = useCompetitions();
  const competition = query.data?.items.find((each) => each.id === id);
  if (query.data && !competition) return <NotFoundScreen />;
  const countryAndSeason = (
    <Text variant="caption" muted paddingRight="$sm" textAlign="right">
      {[
        names.competitionCountry(id),
        competition?.season && seasonName({ competitionId: id, season: competition.season }),
      ]
        .filter(Boolean)
        .join("\n")}
    </Text>
  );
  return (
    <Screen title={names.competition(id)} back={back} action={countryAndSeason}>
      <QueryView query={query}>
        {() =>
          competition?.hasStandings ? (
            <CompetitionTabs id={id} />
          ) : (
            <Season competitionId={id} shownAs={Rounds} />
          )
        }
      </QueryView>
    </Screen>
  );
}
