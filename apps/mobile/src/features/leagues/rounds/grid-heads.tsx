import { useServerNow } from "@football/client/server-clock";
import type { Match } from "@football/domain/api/matches";
import { isInPlay } from "@football/domain/match-polling";
import { countingScore } from "@football/domain/points";
import { scoreText } from "@football/domain/score-text";
import { DAY, HOUR } from "@football/domain/time";
import { TeamBadge } from "@football/ui/avatar";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/use-format";
import { useNames } from "../../../i18n/use-names";
import { openMatch } from "../../../navigation/links";
import { useMatchWords } from "../../matches/use-match-words";
import type { LiveRow } from "../table/live-rows";
import { CELL_WIDTH } from "./pick-cell";

/** "ARS", and for two words "MCI" and "MUN". */
function threeLetters(name: string): string {
  const [first = "", ...rest] = name.match(/\p{L}{3,}/gu) ?? [name];
  const last = rest.at(-1);
  return (last ? first.slice(0, 1) + last : first).slice(0, 3).toUpperCase();
}

/** A column's teams over the score that its picks are held against. */
export function MatchHead({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation("leagues");
  const names = useNames();
  const format = useFormat();
  const { status } = useMatchWords(match);
  const score = countingScore(match);
  const isOff = match.status === "postponed" || match.status === "cancelled";
  const isThisWeek = Date.parse(match.kickoff) < useServerNow(HOUR) + 6 * DAY;
  const day = isThisWeek ? format.weekday(match.kickoff) : format.shortDate(match.kickoff);
  const waiting = isOff ? t("grid.off") : day;
  const teams = [match.homeTeam, match.awayTeam];
  const title = teams.map((team) => names.team(team)).join(` ${score ? scoreText(score) : "–"} `);
  const live = isInPlay(match);
  return (
    <Pressable
      {...spokenAs(`${title}, ${status}`)}
      width={CELL_WIDTH}
      gap="$xxs"
      alignItems="center"
      onPress={() => openMatch(match.id, "predict")}
    >
      <Column gap="$xxs">
        {teams.map((team) => (
          <Row key={team.id} gap={3}>
            <TeamBadge name={names.team(team)} imageUrl={team.badgeUrl} size={15} />
            <Text variant="micro" numberOfLines={1}>
              {threeLetters(names.shortTeam(team))}
            </Text>
          </Row>
        ))}
      </Column>
      <Column
        paddingHorizontal="$xs"
        borderRadius="$badge"
        backgroundColor={live ? "$live" : undefined}
      >
        <Text
          variant={score ? "caption" : "micro"}
          weight={score ? "bold" : "regular"}
          color={live ? "$onLive" : score ? "$color" : "$muted"}
          numberOfLines={1}
          tabular
        >
          {score ? scoreText(score) : waiting}
        </Text>
      </Column>
    </Pressable>
  );
}

export function MemberHead({ row, onPress }: { row: LiveRow; onPress: () => void }): ReactNode {
  const { t } = useTranslation(["leagues", "predictions"]);
  const { rank, displayName, points, pending } = row;
  const total = t(pending > 0 ? "predictions:asItStands" : "predictions:points", { count: points });
  return (
    <Pressable
      {...spokenAs(
        rank === null ? displayName : `${t("place", { rank })}, ${displayName}, ${total}`,
      )}
      flex={1}
      flexDirection="row"
      alignItems="center"
      gap="$xs"
      paddingLeft="$xs"
      paddingRight="$sm"
      onPress={onPress}
    >
      <Text variant="caption" minWidth={20} muted centered tabular>
        {rank ?? "–"}
      </Text>
      <Text variant="caption" weight="semibold" flex={1} numberOfLines={2}>
        {displayName}
      </Text>
      <Text variant="label" color={pending > 0 ? "$live" : "$color"} tabular>
        {rank === null ? "" : points}
      </Text>
    </Pressable>
  );
}
