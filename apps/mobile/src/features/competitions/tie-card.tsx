import type { TeamSummary } from "@football/domain/api/catalog";
import type { Match } from "@football/domain/api/matches";
import type { Legs } from "@football/domain/bracket";
import { isInPlay } from "@football/domain/match-polling";
import { type Side, winnerOf } from "@football/domain/match-result";
import { TeamBadge } from "@football/ui/avatar";
import { PressableCard } from "@football/ui/card";
import { spokenAs } from "@football/ui/spoken";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";
import { openMatch } from "../../navigation/links";
import { useMatchWords } from "../matches/use-match-words";

const sideOf = (match: Match, { id }: TeamSummary): Side =>
  match.homeTeamId === id ? "home" : "away";

/** A team's goals in each leg, then in all. A shoot-out takes the legs' room. */
function TieLine({ legs, team }: { legs: Legs; team: TeamSummary }): ReactNode {
  const name = useNames().shortTeam(team);
  const last = legs.at(-1) ?? legs[0];
  const side = sideOf(last, team);
  const winner = winnerOf(last);
  const beaten = winner !== undefined && winner !== side;
  const goalsIn = (leg: Match): number | null => leg[`${sideOf(leg, team)}Score`];
  const byLeg = last.aggregate && last.playSeen && !last.shootOut ? legs : [];
  const total = last.aggregate?.[side] ?? goalsIn(legs[0]);
  return (
    <Row gap="$xs">
      <TeamBadge name={name} imageUrl={team.badgeUrl} size={18} />
      <Text variant="caption" weight={winner === side ? "bold" : "regular"} muted={beaten} flex={1}>
        {name}
      </Text>
      {byLeg.map((leg) => (
        <Text key={leg.id} variant="micro" muted tabular centered minWidth={10}>
          {goalsIn(leg)}
        </Text>
      ))}
      <Text
        variant="label"
        tabular
        textAlign="right"
        minWidth={20}
        color={legs.some(isInPlay) ? "$live" : beaten ? "$muted" : "$color"}
      >
        {total}
      </Text>
      {last.shootOut && (
        <Text variant="micro" muted tabular centered minWidth={18}>
          ({last.shootOut[side]})
        </Text>
      )}
    </Row>
  );
}

/** It opens the leg in play or to come, or else the last. */
export function TieCard({ legs }: { legs: Legs }): ReactNode {
  const { t } = useTranslation("matches");
  const format = useFormat();
  const [first] = legs;
  const next = legs.find((leg) => leg.status === "scheduled" || isInPlay(leg));
  const match = next ?? legs.at(-1) ?? first;
  const { spoken, status } = useMatchWords(match);
  const timed = match.status === "scheduled" && match.detail === null;
  // Without the leg, a first leg's score above a date reads as that day's result.
  const footing = [
    match.leg && t(`tie.leg${match.leg}`),
    timed ? format.dayAndTime(match.kickoff) : status,
  ];
  return (
    <PressableCard
      {...spokenAs(spoken)}
      gap="$xxs"
      padding="$sm"
      onPress={() => openMatch(match.id)}
    >
      <TieLine legs={legs} team={first.homeTeam} />
      <TieLine legs={legs} team={first.awayTeam} />
      {match.status !== "finished" && (
        <Text variant="micro" color={isInPlay(match) ? "$live" : "$muted"}>
          {footing.filter(Boolean).join(" · ")}
        </Text>
      )}
    </PressableCard>
  );
}
