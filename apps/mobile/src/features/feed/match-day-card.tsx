import { useServerNow } from "@football/client/server-clock";
import type { Match } from "@football/domain/api/matches";
import type { Side } from "@football/domain/match-result";
import { MINUTE } from "@football/domain/time";
import { TeamBadge } from "@football/ui/avatar";
import { Badge } from "@football/ui/badge";
import { Card } from "@football/ui/card";
import { Icon } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Target from "lucide-react-native/icons/target";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";
import { openMatch } from "../../navigation/links";
import { useMatchWords } from "../matches/use-match-words";
import { usePickMark } from "../picks/use-pick-mark";
import { windowOf } from "../predictions/match-window";

function TeamLine({ match, side }: { match: Match; side: Side }): ReactNode {
  const team = match[`${side}Team`];
  const name = useNames().shortTeam(team);
  return (
    <Row gap="$sm">
      <TeamBadge name={name} imageUrl={team.badgeUrl} size={22} />
      <Text variant="small" weight="semibold" flex={1} numberOfLines={1}>
        {name}
      </Text>
      {match.shootOut && (
        <Text variant="caption" muted tabular>
          ({match.shootOut[side]})
        </Text>
      )}
      <Text variant="title" weight="bold" tabular>
        {match[`${side}Score`]}
      </Text>
    </Row>
  );
}

/** The fan's pick, a prompt while one can be made, or else the way to the match. */
function NextStep({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation("feed");
  const pick = usePickMark(match);
  const isOpen = windowOf(match, useServerNow(MINUTE), false) === "open";
  const isGame = isOpen || pick !== undefined;
  const color = pick ? "color" : "link";
  return (
    <Pressable
      role="link"
      flexDirection="row"
      alignItems="center"
      gap={5}
      paddingHorizontal="$md"
      borderTopWidth={1}
      borderColor="$divider"
      onPress={() => openMatch(match.id, isGame ? "predict" : undefined)}
    >
      {isGame && <Icon icon={Target} size={14} color={color} />}
      <Text variant="caption" weight="semibold" color={`$${color}`} flex={1} numberOfLines={2}>
        {pick?.label ?? t(isOpen ? "matchDay.predict" : "matchDay.open")}
      </Text>
      <Icon icon={ChevronRight} size={16} color="muted" />
    </Pressable>
  );
}

/** As tall in every state, so that a kickoff or a pick moves nothing beneath it. */
export function MatchDayCard({ match, width }: { match: Match; width: number }): ReactNode {
  const names = useNames();
  const format = useFormat();
  const { shortStatus, tone, spoken } = useMatchWords(match);
  const heading =
    match.status === "scheduled"
      ? format.day(match.kickoff)
      : names.competition(match.competitionId);
  return (
    <Card flush width={width} flexGrow={1} borderRadius="$tile">
      <Pressable
        role="link"
        testID={`match-day-${match.id}`}
        {...spokenAs(spoken)}
        gap="$xs"
        paddingHorizontal="$md"
        paddingVertical="$sm"
        onPress={() => openMatch(match.id)}
      >
        <Row gap="$sm">
          <Text variant="caption" muted flex={1} numberOfLines={1}>
            {heading}
          </Text>
          <Badge label={shortStatus} tone={tone} />
        </Row>
        <TeamLine match={match} side="home" />
        <TeamLine match={match} side="away" />
      </Pressable>
      <NextStep match={match} />
    </Card>
  );
}
