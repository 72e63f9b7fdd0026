import { useCompetitionMatches } from "@football/client/matches";
import type { Match } from "@football/domain/api/matches";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { NoMatchData } from "../matches/no-match-data";

interface SeasonProps {
  competitionId: string;
  shownAs: ComponentType<{ matches: Match[] }>;
}

/** The current season's matches, once there are any. */
export function Season({ competitionId, shownAs: Body }: SeasonProps): ReactNode {
  const { t } = useTranslation("competitions");
  return (
    <QueryView query={useCompetitionMatches(competitionId)}>
      {({ items }) =>
        items.length > 0 ? (
          <Body matches={items} />
        ) : (
          <NoMatchData
            icon={CalendarOff}
            title={t("noFixtures.title")}
            hint={t("noFixtures.hint")}
          />
        )
      }
    </QueryView>
  );
}
