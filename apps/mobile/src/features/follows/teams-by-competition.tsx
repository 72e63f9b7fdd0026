import { useCompetitionTeams } from "@football/client/catalog";
import { supportedCompetitions } from "@football/domain/competitions";
import type { Locale } from "@football/domain/languages";
import { Chips } from "@football/ui/chips";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useLocale } from "../../i18n/use-locale";
import { useNames } from "../../i18n/use-names";
import { FollowGrid } from "./follow-grid";
import { teamTarget } from "./use-follows";

/** The league that a reader most likely came for. */
const homeLeagues: Record<Locale, string> = {
  en: "39",
  es: "140",
  "es-419": "128",
  pt: "71",
  "pt-PT": "94",
  fr: "61",
};

export function TeamsByCompetition(): ReactNode {
  const { t } = useTranslation(["onboarding", "common"]);
  const names = useNames();
  const homeLeague = homeLeagues[useLocale()];
  const [competitionId, setCompetitionId] = useState(homeLeague);
  const teams = useCompetitionTeams(competitionId);

  const options = supportedCompetitions
    .map(({ id, name }) => {
      const shared = supportedCompetitions.some((other) => other.name === name && other.id !== id);
      const country = shared ? ` · ${names.competitionCountry(id)}` : "";
      return { value: id as string, label: names.competition(id) + country };
    })
    .sort((a, b) => Number(b.value === homeLeague) - Number(a.value === homeLeague));

  return (
    <>
      <Chips
        label={t("common:tabs.competitions")}
        options={options}
        value={competitionId}
        onChange={setCompetitionId}
      />
      <QueryView key={competitionId} query={teams}>
        {({ items }) => (
          <FollowGrid
            candidates={items.map((team) => ({ target: teamTarget(team) }))}
            empty={{ icon: CalendarClock, title: t("teams.none"), hint: t("teams.noneHint") }}
          />
        )}
      </QueryView>
    </>
  );
}
