import { useMatchStakes } from "@football/client/league-tables";
import type { Stake } from "@football/domain/api/league-tables";
import type { Match } from "@football/domain/api/matches";
import { groupBy } from "@football/domain/groups";
import { isInPlay } from "@football/domain/match-polling";
import { TeamBadge } from "@football/ui/avatar";
import { Badge } from "@football/ui/badge";
import { Card } from "@football/ui/card";
import { Pressable } from "@football/ui/pressable";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import { openLeague, openMatch } from "../../navigation/links";
import { useSignedIn } from "../accounts/use-profile";
import { useRoundWords } from "./round-words";

const STAKES_SHOWN = 3;

/** The server puts the most telling first, so this keeps each group's best. */
function bestOfEach<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  return [...groupBy(items, keyOf).values()].flatMap(([best]) => best ?? []).slice(0, STAKES_SHOWN);
}

function StakeLine(props: { stake: Stake; note?: string; onPress: () => void }): ReactNode {
  const { stake, note, onPress } = props;
  const { t } = useTranslation("leagues");
  const names = useNames();
  const { people } = useRoundWords();
  const { kind, roundId, takesLead, team } = stake;
  const rivals = kind === "passed" && takesLead ? stake.rivals.slice(0, 1) : stake.rivals;
  const outcome = takesLead ? (`${kind}Lead` as const) : kind;
  const sentence = t(`stake.${roundId ? "round" : "season"}.${outcome}`, {
    team: names.shortTeam(team),
    rivals: people(rivals, 2),
  });
  return (
    <Pressable flexDirection="row" alignItems="center" gap="$md" onPress={onPress}>
      <TeamBadge name={names.team(team)} imageUrl={team.badgeUrl} size={30} />
      <Column flex={1}>
        <Text variant="label" color="$onNavy">
          {sentence}
        </Text>
        {note && (
          <Text variant="caption" color="$onNavyMuted">
            {note}
          </Text>
        )}
      </Column>
    </Pressable>
  );
}

/** Marks a table as provisional, and tells the user what the next goal would do. */
export function LiveCard({ stakes }: { stakes: Stake[] }): ReactNode {
  const { t } = useTranslation("leagues");
  return (
    <Card navy gap="$sm" padding="$md">
      <Row gap="$sm">
        <Badge tone="live" label={t("live.badge")} />
        <Text variant="caption" color="$onNavyMuted" flex={1}>
          {t("live.provisional")}
        </Text>
      </Row>
      {bestOfEach(stakes, ({ team }) => team.id).map((stake) => (
        <StakeLine key={stake.team.id} stake={stake} onPress={() => openMatch(stake.matchId)} />
      ))}
    </Card>
  );
}

/** The same on a match, for each of the user's leagues. */
export function MatchStakes({ match }: { match: Match }): ReactNode {
  const stakes = useMatchStakes(match, useSignedIn()).data?.items ?? [];
  if (stakes.length === 0 || !isInPlay(match)) return null;
  return (
    <Card navy gap="$sm" padding="$md">
      {bestOfEach(stakes, ({ leagueId }) => leagueId).map((stake) => (
        <StakeLine
          key={stake.leagueId}
          stake={stake}
          note={stake.leagueName}
          onPress={() => openLeague(stake.leagueId)}
        />
      ))}
    </Card>
  );
}
