import { Card } from "@football/ui/card";
import { ListRow } from "@football/ui/list-row";
import { Screen, ScrollBody } from "@football/ui/screen";
import { SectionTitle } from "@football/ui/section-title";
import { useScrollToTop } from "expo-router";
import { Fragment, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { useNames } from "../../i18n/use-names";
import { openCompetition } from "../../navigation/links";
import { SearchButton } from "../search/search-button";
import { CompetitionBadge } from "../../components/competition-badge";
import { useCompetitionOrder } from "../matches/use-competition-order";

const types = ["league", "cup"] as const;

/** The list is fixed, so it shows at once and offline. Only the badges and the order come from the server. */
export function CompetitionsScreen(): ReactNode {
  const { t } = useTranslation(["competitions", "common"]);
  const names = useNames();
  const competitions = useCompetitionOrder();
  const body = useRef<ScrollView>(null);
  useScrollToTop(body);
  return (
    <Screen title={t("common:tabs.competitions")} action={<SearchButton />}>
      <ScrollBody ref={body}>
        {types.map((type) => (
          <Fragment key={type}>
            <SectionTitle title={t(`type.${type}`)} />
            <Card flush>
              {competitions
                .filter((competition) => competition.type === type)
                .map(({ id }, index) => (
                  <ListRow
                    key={id}
                    title={names.competition(id)}
                    subtitle={names.competitionCountry(id)}
                    leading={<CompetitionBadge id={id} size={34} />}
                    divided={index > 0}
                    onPress={() => openCompetition(id)}
                  />
                ))}
            </Card>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
