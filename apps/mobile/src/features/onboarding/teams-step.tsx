import { useSearch } from "@football/client/catalog";
import { Column } from "@football/ui/stack";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useNames } from "../../i18n/use-names";
import { teamTarget } from "../follows/use-follows";
import { FollowGrid } from "../follows/follow-grid";
import { SearchField } from "../follows/search-field";
import { TeamsByCompetition } from "../follows/teams-by-competition";
import { StepHeading } from "./step-heading";

function FoundTeams({ text }: { text: string }): ReactNode {
  const { t } = useTranslation("onboarding");
  const names = useNames();
  return (
    <QueryView query={useSearch(text)}>
      {({ teams }) => (
        <FollowGrid
          candidates={teams.map((team) => ({
            target: teamTarget(team),
            note: team.country && !team.national ? names.country(team.country) : undefined,
          }))}
          empty={{ icon: SearchX, title: t("notFound", { text }), hint: t("notFoundHint") }}
        />
      )}
    </QueryView>
  );
}

export function TeamsStep(): ReactNode {
  const { t } = useTranslation("onboarding");
  const [text, setText] = useState("");
  return (
    <Column flex={1} gap="$sm">
      <Column gap="$md" paddingHorizontal="$lg">
        <StepHeading title={t("teams.title")} text={t("teams.text")} />
        <SearchField label={t("teams.search")} value={text} onChange={setText} />
      </Column>
      {text.trim() ? <FoundTeams text={text.trim()} /> : <TeamsByCompetition />}
    </Column>
  );
}
