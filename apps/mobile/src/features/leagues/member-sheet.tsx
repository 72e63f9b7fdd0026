import { type SeasonKey, useMemberRecord, useRoundGrid } from "@football/client/league-tables";
import type { Member, MemberRecord } from "@football/domain/api/league-tables";
import { countingScore } from "@football/domain/points";
import { scoreText } from "@football/domain/score-text";
import { Card } from "@football/ui/card";
import { Icon } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { Sheet } from "@football/ui/sheet";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Trophy from "lucide-react-native/icons/trophy";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useNames } from "../../i18n/use-names";
import { useProfile } from "../accounts/use-profile";
import { Figure } from "../leaderboard/figure";
import { useRoundWords } from "./round-words";
import { CELL_WIDTH, cellWords, PickCell } from "./rounds/pick-cell";

interface RecordProps {
  shown: SeasonKey;
  /** The member, and then the user if that is someone else. */
  players: Member[];
}

function BegunPicks({ shown, players, roundId }: RecordProps & { roundId: string }): ReactNode {
  const { t } = useTranslation(["leagues", "predictions"]);
  const names = useNames();
  return (
    <QueryView query={useRoundGrid(shown, roundId)}>
      {({ matches, picks }) =>
        matches
          .filter(
            ({ id, playSeen }) => playSeen && players.some(({ userId }) => picks[userId]?.[id]),
          )
          .map((match) => {
            const score = countingScore(match);
            return (
              <Row key={match.id} paddingLeft={26} paddingBottom="$xs">
                <Text variant="caption" flex={1}>
                  {names.shortTeam(match.homeTeam)}
                  <Text
                    variant="caption"
                    weight="bold"
                  >{` ${score ? scoreText(score) : "–"} `}</Text>
                  {names.shortTeam(match.awayTeam)}
                </Text>
                {players.map(({ userId, displayName }) => {
                  const cell = picks[userId]?.[match.id];
                  const label = `${displayName}: ${cellWords(t, cell, match)}`;
                  return <PickCell key={userId} cell={cell} match={match} label={label} />;
                })}
              </Row>
            );
          })
      }
    </QueryView>
  );
}

type RoundLineProps = RecordProps & { entry: MemberRecord["rounds"][number]; latest: boolean };

function RoundLine({ entry, latest, ...record }: RoundLineProps): ReactNode {
  const { t } = useTranslation(["leagues", "predictions"]);
  const [open, setOpen] = useState(latest);
  const { round, place, ownPlace } = entry;
  const title = useRoundWords().title(round);
  const results = record.players.map((player, index) => ({
    ...player,
    ...(index === 0 ? place : ownPlace),
    won: round.winnerIds.includes(player.userId),
  }));
  const spoken = results.map(
    ({ displayName, points }) => `${displayName} ${t("predictions:points", { count: points })}`,
  );
  return (
    <Column borderTopWidth={1} borderColor="$divider">
      <Pressable
        {...spokenAs([title, ...spoken].join(", "))}
        aria-expanded={open}
        flexDirection="row"
        alignItems="center"
        onPress={() => setOpen(!open)}
      >
        <Icon icon={open ? ChevronUp : ChevronDown} size={18} color="muted" />
        <Column flex={1} paddingLeft={8}>
          <Text variant="label">{title}</Text>
          {round.state !== "finished" && (
            <Text variant="micro" muted>
              {t("round.state.under_way")}
            </Text>
          )}
        </Column>
        {results.map(({ userId, rank, points, won }) => (
          <Row key={userId} width={CELL_WIDTH} gap="$xxs" justifyContent="center">
            {won && <Icon icon={Trophy} size={13} color="warning" />}
            <Text variant="label" tabular>
              {rank === null ? "–" : points}
            </Text>
          </Row>
        ))}
      </Pressable>
      {open && <BegunPicks {...record} roundId={round.id} />}
    </Column>
  );
}

function HeadToHead({ won, drawn, lost }: MemberRecord["headToHead"]): ReactNode {
  const { t } = useTranslation("leagues");
  return (
    <Card navy gap="$xs" padding="$md">
      <Text variant="label" color="$onNavy" centered>
        {t("member.headToHead")}
      </Text>
      <Row gap="$sm" alignItems="flex-start">
        <Figure label={t("member.won")} value={String(won)} />
        <Figure label={t("member.drawn")} value={String(drawn)} />
        <Figure label={t("member.lost")} value={String(lost)} />
      </Row>
    </Card>
  );
}

interface MemberSheetProps {
  member: Member;
  shown: SeasonKey;
  onClose: () => void;
}

/** A member's rounds and begun picks, beside the user's. */
export function MemberSheet({ member, shown, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation(["leagues", "common"]);
  const ownId = useProfile()?.id ?? "";
  const query = useMemberRecord(shown, member.userId);
  const you = { userId: ownId, displayName: t("member.you") };
  const players = member.userId === ownId ? [you] : [member, you];
  return (
    <Sheet open title={member.displayName} closeLabel={t("common:close")} onClose={onClose}>
      <QueryView query={query}>
        {({ rounds, headToHead }) =>
          rounds.length === 0 ? (
            <Text muted>{t("table.empty")}</Text>
          ) : (
            <>
              {players.length > 1 && <HeadToHead {...headToHead} />}
              <Column>
                <Row justifyContent="flex-end" paddingBottom="$xs">
                  {players.map(({ userId, displayName }) => (
                    <Text
                      key={userId}
                      variant="micro"
                      width={CELL_WIDTH}
                      numberOfLines={2}
                      muted
                      centered
                    >
                      {displayName}
                    </Text>
                  ))}
                </Row>
                {rounds.map((entry, index) => (
                  <RoundLine
                    key={entry.round.id}
                    entry={entry}
                    latest={index === 0}
                    shown={shown}
                    players={players}
                  />
                ))}
              </Column>
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
