import { useCompetitions } from "@football/client/catalog";
import type { Competition } from "@football/domain/api/catalog";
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
import { Fixtures } from "./fixtures";
import { Standings } from "./standings";

const tabs = ["standings", "fixtures"] as const;

function CompetitionPage({
  competition: { id, hasStandings },
}: {
  competition: Competition;
}): ReactNode {
  const { t } = useTranslation("competitions");
  const [tab, setTab] = useTabParam(tabs, "standings");
  if (!hasStandings) return <Fixtures competitionId={id} />;
  return (
    <>
      <Column paddingHorizontal="$md" paddingBottom="$xs">
        <SegmentedTabs
          label={t("tabs.label")}
          options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Column>
      {tab === "standings" ? <Standings competitionId={id} /> : <Fixtures competitionId={id} />}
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
  const country = (
    <Text variant="caption" muted paddingRight="$sm">
      {names.competitionCountry(id)}
    </Text>
  );
  return (
    <Screen title={names.competition(id)} back={back} action={country}>
      <QueryView query={query}>
        {() => competition && <CompetitionPage competition={competition} />}
      </QueryView>
    </Screen>
  );
}
