import { EmptyState } from "@football/ui/empty-state";
import { Screen } from "@football/ui/screen";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { Column } from "@football/ui/stack";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Star from "lucide-react-native/icons/star";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { openSearch } from "../../navigation/links";
import { useBack } from "../../navigation/use-back";
import { useTabParam } from "../../navigation/use-tab-param";
import { useAppSelector } from "../../store/hooks";
import { useFollowedIds } from "../follows/use-follows";
import { ANY, BoardFilters, type Filters, noFilters } from "./board-filters";
import { DealList, RumorList } from "./move-lists";

const tabs = ["rumors", "deals"] as const;

interface MovesProps {
  tab: (typeof tabs)[number];
  filters: Filters;
  onClear: () => void;
}

function Moves({ tab, filters, onClear }: MovesProps): ReactNode {
  const { t } = useTranslation("rumors");
  const teams = useFollowedIds("team");
  const players = useFollowedIds("player");
  const followedRumors = useAppSelector((state) => state.followedRumors.ids);
  const rumors = tab === "rumors" ? followedRumors : [];
  const { scope, sort, stage, competition } = filters;
  const following = scope === "following";
  if (following && teams.length + players.length + rumors.length === 0) {
    return (
      <EmptyState
        icon={Star}
        title={t("noFollows.title")}
        hint={t("noFollows.hint")}
        action={{ label: t("noFollows.action"), onPress: openSearch }}
      />
    );
  }

  const query = {
    ...(competition !== ANY && { competition }),
    ...(following && { teams: teams.join(","), players: players.join(",") }),
  };
  const isFiltered = following || competition !== ANY || (tab === "rumors" && stage !== ANY);
  const empty = isFiltered ? (
    <EmptyState
      icon={ArrowLeftRight}
      title={t("noMatches.title")}
      hint={t("noMatches.hint")}
      action={{ label: t("noMatches.action"), onPress: onClear }}
    />
  ) : (
    <EmptyState icon={ArrowLeftRight} title={t(`empty.${tab}`)} hint={t(`emptyHint.${tab}`)} />
  );
  if (tab === "deals") return <DealList query={query} empty={empty} />;
  const narrowed = {
    ...(stage !== ANY && { stage }),
    ...(following && rumors.length > 0 && { rumors: rumors.join(",") }),
  };
  return <RumorList query={{ sort, ...query, ...narrowed }} empty={empty} />;
}

export function TransferCentreScreen(): ReactNode {
  const { t } = useTranslation("rumors");
  const [tab, setTab] = useTabParam(tabs, "rumors");
  const [filters, setFilters] = useState(noFilters);
  return (
    <Screen title={t("centre.title")} back={useBack()}>
      <Column paddingHorizontal="$lg" paddingBottom="$xs">
        <SegmentedTabs
          label={t("centre.title")}
          options={tabs.map((value) => ({ value, label: t(`centre.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Column>
      <BoardFilters filters={filters} forRumors={tab === "rumors"} onChange={setFilters} />
      <Moves
        // A new filter starts from the top.
        key={JSON.stringify(filters)}
        tab={tab}
        filters={filters}
        onClear={() => setFilters({ ...noFilters, sort: filters.sort })}
      />
    </Screen>
  );
}
