import type { Match } from "@football/domain/api/matches";
import { isInPlay } from "@football/domain/match-polling";
import { type Side, winnerOf } from "@football/domain/match-result";
import { TeamBadge } from "@football/ui/avatar";
import { Badge } from "@football/ui/badge";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { memo, type ReactNode } from "react";
import { useFormat } from "../../i18n/use-format";
import { openMatch } from "../../navigation/links";
import { usePickMark } from "../picks/use-pick-mark";
import { MatchMarks } from "./match-marks";
import { RedCards } from "./red-cards";
import { useMatchWords } from "./use-match-words";

function TeamLine({ match, side, name }: { match: Match; side: Side; name: string }): ReactNode {
  const winner = winnerOf(match);
  const beaten = winner !== undefined && winner !== side;
  return (
    <Row gap="$sm">
      <TeamBadge name={name} imageUrl={match[`${side}Team`].badgeUrl} size={22} />
      <Text flex={1} weight={winner === side ? "semibold" : "regular"} muted={beaten}>
        {name}
      </Text>
      <RedCards count={match.redCards?.[side]} />
      {match.shootOut && (
        <Text variant="caption" muted tabular>
          ({match.shootOut[side]})
        </Text>
      )}
      <Text
        variant="title"
        tabular
        color={isInPlay(match) ? "$live" : beaten ? "$muted" : "$color"}
      >
        {match[`${side}Score`]}
      </Text>
    </Row>
  );
}

interface MatchRowProps {
  match: Match;
  /** For lists that span several days. */
  dated?: boolean;
  /** Its competition, for lists that span several. */
  competition?: string;
  divided?: boolean;
}

// A poll keeps the objects of unchanged matches, so a goal redraws one row.
export const MatchRow = memo(function MatchRow({
  match,
  dated,
  competition,
  divided,
}: MatchRowProps): ReactNode {
  const format = useFormat();
  const { home, away, shortStatus, tone, tie, spoken } = useMatchWords(match);
  const pick = usePickMark(match);
  return (
    <Pressable
      testID={`match-row-${match.id}`}
      {...spokenAs([spoken, competition, pick?.label].filter(Boolean).join(". "))}
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      paddingVertical={10}
      paddingLeft="$xs"
      paddingRight="$md"
      borderTopWidth={divided ? 1 : 0}
      borderColor="$divider"
      onPress={() => openMatch(match.id)}
    >
      <Column width={62} alignItems="center" gap="$xxs">
        {dated && !isInPlay(match) && (
          <Text variant="micro" muted centered paddingHorizontal="$xs">
            {format.shortDate(match.kickoff)}
          </Text>
        )}
        {tone === "neutral" ? (
          <Text
            variant="small"
            weight="semibold"
            tabular
            centered
            muted={match.status === "finished"}
          >
            {/* AM or PM goes under the time. */}
            {shortStatus.replace("\u00a0", "\n")}
          </Text>
        ) : (
          <Badge label={shortStatus} tone={tone} paddingHorizontal={5} />
        )}
      </Column>
      <Column flex={1} gap="$xs">
        {competition ? (
          <Text variant="micro" muted>
            {competition}
          </Text>
        ) : null}
        <TeamLine match={match} side="home" name={home} />
        <TeamLine match={match} side="away" name={away} />
        {tie ? (
          <Text variant="caption" muted>
            {tie}
          </Text>
        ) : null}
        <MatchMarks match={match} pick={pick} />
      </Column>
    </Pressable>
  );
});
