import type { PlayerMatch } from "@football/domain/api/players";
import { scoreText } from "@football/domain/score-text";
import { TeamBadge } from "@football/ui/avatar";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/use-format";
import { useNames } from "../../../i18n/use-names";
import { openMatch } from "../../../navigation/links";
import { CardMark, RatingMark, ScoringMarks } from "../marks";
import { usePlayerWords, useRatingText } from "../use-player-words";

const SHOWN_AT_FIRST = 6;

function LogRow({ match, divided }: { match: PlayerMatch; divided: boolean }): ReactNode {
  const { t } = useTranslation("lineups");
  const names = useNames();
  const format = useFormat();
  const words = usePlayerWords();
  const ratingText = useRatingText();
  const { opponent, goalsFor, goalsAgainst, role, minutes, goals, assists, rating } = match;
  const cards = { yellowCards: match.yellowCards, redCard: match.redCards > 0 };
  const score =
    goalsFor === null || goalsAgainst === null
      ? []
      : [
          t(
            `page.result.${goalsFor > goalsAgainst ? "won" : goalsFor < goalsAgainst ? "lost" : "drew"}`,
            {
              score: scoreText({ home: goalsFor, away: goalsAgainst }),
            },
          ),
        ];
  const result = [...score, t(match.home ? "page.home" : "page.away")];
  const competition = `${format.shortDate(match.kickoff)} · ${names.competition(match.competitionId)}`;
  const part = minutes === null ? t(`page.role.${role}`) : t("page.minutes", { minutes });
  const spoken = [
    names.team(opponent),
    ...result,
    competition,
    part,
    ...words.deeds({ goals, assists, ...cards }),
    ...(rating === null ? [] : [t("player.rating", { rating: ratingText(rating) })]),
  ];
  return (
    <Pressable
      {...spokenAs(spoken.join(", "))}
      role="link"
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      paddingHorizontal="$md"
      paddingVertical="$sm"
      borderTopWidth={divided ? 1 : 0}
      borderColor="$divider"
      onPress={() => openMatch(match.matchId, "lineups")}
    >
      <TeamBadge name={names.team(opponent)} imageUrl={opponent.badgeUrl} size={28} />
      <Column flex={1}>
        <Text variant="label">{names.shortTeam(opponent)}</Text>
        <Text variant="caption" muted>
          {result.join(" · ")}
        </Text>
        <Text variant="micro" muted>
          {competition}
        </Text>
      </Column>
      <Column alignItems="flex-end" gap="$xs">
        <Row aria-hidden gap="$xs">
          <ScoringMarks goals={goals} assists={assists} />
          <CardMark {...cards} />
          {rating !== null && <RatingMark rating={rating} />}
        </Row>
        <Text variant="caption" muted tabular>
          {part}
        </Text>
      </Column>
    </Pressable>
  );
}

/** Each match opens on its lineups. The score is his own team's first. */
export function MatchLog({ matches }: { matches: PlayerMatch[] }): ReactNode {
  const { t } = useTranslation("lineups");
  const [whole, setWhole] = useState(false);
  const shown = whole ? matches : matches.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <Card flush>
        {shown.map((match, index) => (
          <LogRow key={match.matchId} match={match} divided={index > 0} />
        ))}
      </Card>
      {shown.length < matches.length && (
        <Button
          variant="outline"
          label={t("page.all", { matches: matches.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </>
  );
}
