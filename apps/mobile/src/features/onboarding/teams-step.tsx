import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import { teamTarget } from "../follows/use-follows";
import { TeamsByCompetition } from "../follows/teams-by-competition";
import { FollowStep } from "./follow-step";

export function TeamsStep(): ReactNode {
  const { t } = useTranslation("onboarding");
  const names = useNames();
  return (
    <FollowStep
      title={t("teams.title")}
      text={t("teams.text")}
      searchLabel={t("teams.search")}
      candidatesIn={({ teams }) =>
        teams.map((team) => ({
          target: teamTarget(team),
          note: team.country && !team.national ? names.country(team.country) : undefined,
        }))
      }
      suggestions={<TeamsByCompetition />}
    />
  );
}
