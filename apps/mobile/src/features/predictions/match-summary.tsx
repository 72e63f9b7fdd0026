import type { Match } from "@football/domain/api/matches";
import { isInPlay } from "@football/domain/match-polling";
import { TeamBadge } from "@football/ui/avatar";
import { Pressable } from "@football/ui/pressable";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";
import { openMatch } from "../../navigation/links";
import { useMatchWords } from "../matches/use-match-words";

/** When the match is, or how far along. */
export function MatchMoment({ match }: { match: Match }): ReactNode {
  const format = useFormat();
  const { status } = useMatchWords(match);
  const inPlay = isInPlay(match);
  const hasDate = match.status === "scheduled" || match.status === "finished";
  const isFirm = match.status === "scheduled" && match.detail === null;
  const withDay = hasDate ? `${format.day(match.kickoff)} · ${status}` : status;
  return (
    <Text
      variant="caption"
      weight={inPlay ? "semibold" : "regular"}
      color={inPlay ? "$live" : "$muted"}
    >
      {isFirm ? format.dayAndTime(match.kickoff) : withDay}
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
      gap="$sm"
      padding="$md"
      paddingRight="$xs"
      onPress={() => openMatch(match.id, "predict")}
    >
      <Column flex={1} gap="$xs">
        <MatchMoment match={match} />
        {sides.map(({ team, goals }) => (
          <Row key={team.id} gap="$sm">
            <TeamBadge name={names.team(team)} imageUrl={team.badgeUrl} size={22} />
            <Text variant="label" flex={1}>
              {names.shortTeam(team)}
            </Text>
            <Text variant="title" tabular>
              {goals}
            </Text>
          </Row>
        ))}
      </Column>
      <Column
        width="36%"
        maxWidth={120}
        gap="$xxs"
        alignSelf="stretch"
        alignItems="center"
        justifyContent="center"
        paddingLeft="$xs"
        borderLeftWidth={1}
        borderColor="$divider"
      >
        {children}
      </Column>
    </Pressable>
  );
}
