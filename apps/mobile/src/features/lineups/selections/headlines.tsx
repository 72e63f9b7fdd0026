import type { Selection } from "@football/domain/api/lineups";
import type { Match } from "@football/domain/api/matches";
import { TeamBadge } from "@football/ui/avatar";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../../i18n/use-names";
import { headlineText } from "./headline-text";

/** A line for each team whose XI is worth a word. */
export function Headlines(props: { match: Match; selections: Selection[] }): ReactNode {
  const { match, selections } = props;
  const { t } = useTranslation("lineups");
  const names = useNames();
  return selections.map((selection) => {
    const team = selection.teamId === match.homeTeam.id ? match.homeTeam : match.awayTeam;
    const text = headlineText(t, selection);
    return (
      text !== null && (
        <Row key={team.id} gap="$sm" alignItems="flex-start">
          <TeamBadge name={names.team(team)} imageUrl={team.badgeUrl} size={20} />
          <Text variant="small" flex={1}>
            {t("headline.ofTeam", { team: names.shortTeam(team), text })}
          </Text>
        </Row>
      )
    );
  });
}
