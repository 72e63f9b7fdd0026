import { useMatches } from "@football/client/matches";
import { isoTime } from "@football/domain/time";
import { Screen } from "@football/ui/screen";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { Column } from "@football/ui/stack";
import { addDays } from "date-fns/addDays";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Star from "lucide-react-native/icons/star";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useLocale } from "../../i18n/use-locale";
import { openSearch } from "../../navigation/links";
import { useFollowedIds } from "../follows/use-follows";
import { SearchButton } from "../search/search-button";
import { DateStrip } from "./date-strip";
import { arrangeMatchDay } from "./match-day";
import { MatchDayList } from "./match-day-list";
import { NoMatchData } from "./no-match-data";
import { useChosenDay } from "./use-chosen-day";

type Scope = "all" | "mine";
const scopes: Scope[] = ["all", "mine"];

function EmptyDay({ scope, followsTeams }: { scope: Scope; followsTeams: boolean }): ReactNode {
  const { t } = useTranslation("matches");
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
  const [scope, setScope] = useState<Scope>("all");
  const followedTeamIds = useFollowedIds("team");
  const locale = useLocale();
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
          onChange={setScope}
        />
      </Column>
      <QueryView key={`${range.from} ${scope}`} query={matches}>
        {({ items }) => (
          <MatchDayList
            items={arrangeMatchDay(items, {
              followedTeamIds,
              onlyFollowed: scope === "mine",
              locale,
            })}
            empty={<EmptyDay scope={scope} followsTeams={followedTeamIds.length > 0} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
