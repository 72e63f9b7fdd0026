import { EmptyState } from "@football/ui/empty-state";
import { Screen } from "@football/ui/screen";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Star from "lucide-react-native/icons/star";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { openSearch } from "../../navigation/links";
import { useBack } from "../../navigation/use-back";
import { useFollowedIds } from "../follows/use-follows";
import { ANY, BoardFilters, noFilters } from "./board-filters";
import { RumorList } from "./rumor-list";

export function RumorBoardScreen(): ReactNode {
  const { t } = useTranslation("rumors");
  const [filters, setFilters] = useState(noFilters);
  const teams = useFollowedIds("team");
  const players = useFollowedIds("player");
  const { scope, sort, stage, competition } = filters;
  const following = scope === "following";

  const query = {
    sort,
    ...(stage !== ANY && { stage }),
    ...(competition !== ANY && { competition }),
    ...(following && { teams: teams.join(","), players: players.join(",") }),
  };
  const empty =
    following || stage !== ANY || competition !== ANY ? (
      <EmptyState
        icon={ArrowLeftRight}
        title={t("noMatches.title")}
        hint={t("noMatches.hint")}
        action={{ label: t("noMatches.action"), onPress: () => setFilters({ ...noFilters, sort }) }}
      />
    ) : (
      <EmptyState icon={ArrowLeftRight} title={t("empty.title")} hint={t("empty.hint")} />
    );

  return (
    <Screen title={t("board.title")} back={useBack()}>
      <BoardFilters filters={filters} onChange={setFilters} />
      {following && teams.length + players.length === 0 ? (
        <EmptyState
          icon={Star}
          title={t("noFollows.title")}
          hint={t("noFollows.hint")}
          action={{ label: t("noFollows.action"), onPress: openSearch }}
        />
      ) : (
        <RumorList query={query} empty={empty} />
      )}
    </Screen>
  );
}
