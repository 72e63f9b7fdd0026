import { useMatches } from "@football/client/matches";
import { isInPlay } from "@football/domain/match-polling";
import { isoTime } from "@football/domain/time";
import { Screen } from "@football/ui/screen";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { Column } from "@football/ui/stack";
import { addDays } from "date-fns/addDays";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Radio from "lucide-react-native/icons/radio";
import Star from "lucide-react-native/icons/star";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { openSearch } from "../../navigation/links";
import { useFollowedIds } from "../follows/use-follows";
import { SearchButton } from "../search/search-button";
import { DateStrip } from "./date-strip";
import { arrangeMatchDay } from "./match-day";
import { MatchDayList } from "./match-day-list";
import { NoMatchData } from "./no-match-data";
import { useChosenDay } from "./use-chosen-day";
import { useCompetitionOrder } from "./use-competition-order";

const scopes = ["all", "live", "mine"] as const;
type Scope = (typeof scopes)[number];

interface EmptyDayProps {
  scope: Scope;
  followsTeams: boolean;
  onShowAll: () => void;
}

function EmptyDay({ scope, followsTeams, onShowAll }: EmptyDayProps): ReactNode {
  const { t } = useTranslation("matches");
  if (scope === "live") {
    const action = { label: t("noneLive.action"), onPress: onShowAll };
    return <NoMatchData icon={Radio} title={t("noneLive.title")} action={action} />;
  }
  if (scope === "mine" && !followsTeams) {
    const action = { label: t("noTeams.action"), onPress: openSearch };
    return (
      <NoMatchData
        icon={Star}
        title={t("noTeams.title")}
        hint={t("noTeams.hint")}
        action={action}
      />
    );
  }
  return (
    <NoMatchData icon={CalendarOff} title={t(`emptyDay.${scope}`)} hint={t("emptyDay.hint")} />
  );
}

export function MatchesScreen(): ReactNode {
  const { t } = useTranslation(["matches", "common"]);
  const day = useChosenDay();
  const { today, offset } = day;
  const [chosenScope, setScope] = useState<Scope>("all");
  // What is live is live today.
  const scope = chosenScope === "live" && offset !== 0 ? "all" : chosenScope;
  const followedTeamIds = useFollowedIds("team");
  const competitions = useCompetitionOrder();
  const range = {
    from: isoTime(addDays(today, offset).getTime()),
    to: isoTime(addDays(today, offset + 1).getTime()),
    includeLive: offset === 0,
  };
  const matches = useMatches(range);

  return (
    <Screen title={t("common:tabs.matches")} action={<SearchButton />}>
      <DateStrip {...day} />
      <Column paddingHorizontal="$lg" paddingTop="$sm" paddingBottom="$xxs">
        <SegmentedTabs
          label={t("scope.label")}
          options={scopes.map((value) => ({ value, label: t(`scope.${value}`) }))}
          value={scope}
          onChange={(chosen) => {
            setScope(chosen);
            if (chosen === "live") day.onChange(0);
          }}
        />
      </Column>
      <QueryView key={`${range.from} ${scope}`} query={matches}>
        {({ items }) => (
          <MatchDayList
            items={arrangeMatchDay(scope === "live" ? items.filter(isInPlay) : items, {
              followedTeamIds,
              onlyFollowed: scope === "mine",
              competitions,
            })}
            empty={
              <EmptyDay
                scope={scope}
                followsTeams={followedTeamIds.length > 0}
                onShowAll={() => setScope("all")}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
