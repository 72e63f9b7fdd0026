import { useTeamFixtures } from "@football/client/matches";
import type { Team } from "@football/domain/api/catalog";
import type { Match } from "@football/domain/api/matches";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useNames } from "../../i18n/use-names";
import { MatchListCard } from "../matches/match-list-card";
import { NoMatchData } from "../matches/no-match-data";
import { CalendarSubscription } from "./calendar-subscription";

const parts = ["upcoming", "results"] as const;
type Part = (typeof parts)[number];

const isOver = ({ status }: Match): boolean => status === "finished" || status === "cancelled";

function Season({ matches }: { matches: Match[] }): ReactNode {
  const { t } = useTranslation("teams");
  const lists = {
    upcoming: matches.filter((match) => !isOver(match)),
    results: matches.filter(isOver).reverse(),
  };
  const [part, setPart] = useState<Part>(lists.upcoming.length > 0 ? "upcoming" : "results");
  return (
    <>
      <SegmentedTabs
        label={t("tabs.matches")}
        options={parts.map((value) => ({ value, label: t(`fixtures.${value}`) }))}
        value={part}
        onChange={setPart}
      />
      {lists[part].length > 0 ? (
        <MatchListCard matches={lists[part]} mixed />
      ) : (
        <NoMatchData icon={CalendarOff} title={t("noMatches.title")} hint={t("noMatches.hint")} />
      )}
    </>
  );
}

export function TeamFixtures({ team }: { team: Team }): ReactNode {
  return (
    <>
      <CalendarSubscription teamId={team.id} name={useNames().team(team)} />
      <QueryView query={useTeamFixtures(team.id)}>
        {({ items }) => <Season matches={items} />}
      </QueryView>
    </>
  );
}
