import type { Match } from "@football/domain/api/matches";
import { TeamBadge } from "@football/ui/avatar";
import { Pressable } from "@football/ui/pressable";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";
import { predictPath } from "./match-window";

/** When the match is, or how far along. */
export function MatchMoment({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation("predictions");
  const format = useFormat();
  const { status, detail, minute, kickoff } = match;
  const inPlay = status === "live" || status === "halftime";
  let text = format.dayAndTime(kickoff);
  if (detail === "time_to_be_confirmed") text = format.day(kickoff);
  if (status === "finished") text = `${format.day(kickoff)} · ${t("moment.finished")}`;
  else if (status !== "scheduled") text = t(`moment.${status}`);
  if (status === "live" && minute !== null) text += ` · ${minute}′`;
  return (
    <Text
      variant="caption"
      weight={inPlay ? "semibold" : "regular"}
      color={inPlay ? "$live" : "$muted"}
    >
      {text}
    </Text>
  );
}

/** Both teams with the score, and something at the right. It opens the match's Predict tab. */
export function MatchSummary({
  match,
  children,
}: {
  match: Match;
  children: ReactNode;
}): ReactNode {
  const names = useNames();
  const sides = [
    { team: match.homeTeam, goals: match.homeScore },
    { team: match.awayTeam, goals: match.awayScore },
  ];
  return (
    <Pressable
      flexDirection="row"
      alignItems="center"
      gap="$md"
      padding="$md"
      onPress={() => router.push(predictPath(match.id))}
    >
      <Column flex={1} gap="$xs">
        <MatchMoment match={match} />
        {sides.map(({ team, goals }) => (
          <Row key={team.id} gap="$sm">
            <TeamBadge name={names.team(team)} imageUrl={team.badgeUrl} size={22} />
            <Text variant="label" flex={1} numberOfLines={1}>
              {names.shortTeam(team)}
            </Text>
            <Text variant="title" tabular>
              {goals}
            </Text>
          </Row>
        ))}
      </Column>
      <Column
        width={104}
        gap="$xxs"
        alignSelf="stretch"
        alignItems="center"
        justifyContent="center"
        paddingLeft="$sm"
        borderLeftWidth={1}
        borderColor="$divider"
      >
        {children}
      </Column>
    </Pressable>
  );
}
