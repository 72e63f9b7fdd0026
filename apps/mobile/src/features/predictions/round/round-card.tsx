import type { Match, Probabilities, Score } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { scoreText } from "@football/domain/score-text";
import { wholePercents } from "@football/domain/whole-percents";
import { TeamBadge } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { Icon } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/use-format";
import { useNames } from "../../../i18n/use-names";
import { openMatch } from "../../../navigation/links";
import { pickText } from "../../picks/pick-text";
import { pickInForce } from "../../picks/unsent-pick";
import { CardNotes } from "../card-notes";
import { LineupsNotice } from "../../lineups/lineups-notice";
import { GoalStepper } from "../goal-stepper";
import { MatchMoment } from "../match-summary";
import { ScoreChip } from "../score-chip";
import { usePickDraft } from "../use-pick-draft";
import { usePickNotes } from "../use-pick-notes";

const CLEAR_FAVOURITE = 0.6;

/** A usual score for each outcome, so that most matches take one tap. */
function quickScores(chances: Probabilities | null): Score[] {
  const conceded = (chance = 0): number => (chance > CLEAR_FAVOURITE ? 0 : 1);
  return [
    { home: 2, away: conceded(chances?.home) },
    { home: 1, away: 1 },
    { home: conceded(chances?.away), away: 2 },
  ];
}

function SaveState({ saved, unsaved }: { saved?: Prediction; unsaved: boolean }): ReactNode {
  const { t } = useTranslation("predictions");
  const isSaved = saved !== undefined && !unsaved;
  const unsent = saved ? t("state.unsavedOver", { score: pickText(saved) }) : t("state.unsaved");
  const waiting = unsaved ? unsent : t("state.toPick");
  const waitingColor = unsaved ? "$link" : "$warning";
  return (
    <Row gap="$xxs">
      {isSaved && <Icon icon={Check} size={13} color="success" />}
      <Text
        variant="caption"
        weight="semibold"
        flexShrink={1}
        color={isSaved ? "$success" : waitingColor}
      >
        {isSaved ? t("state.saved") : waiting}
      </Text>
    </Row>
  );
}

/** A match that is open for picks. It keeps no state, because its list reuses it for other matches. */
export function RoundCard({
  match,
  saved,
}: {
  match: Match;
  saved: Prediction | undefined;
}): ReactNode {
  const { t } = useTranslation("predictions");
  const format = useFormat();
  const names = useNames();
  const { shown, unsaved, change } = usePickDraft(match, saved, true);
  const notes = usePickNotes(match, saved, true);
  const chances = match.probabilities && wholePercents(match.probabilities);
  const sides = [
    { team: match.homeTeam, goals: "homeGoals", chance: chances?.home },
    { team: match.awayTeam, goals: "awayGoals", chance: chances?.away },
  ] as const;
  const open = (): void => openMatch(match.id, "predict");
  return (
    <Card
      role="group"
      aria-label={`${names.team(match.homeTeam)} – ${names.team(match.awayTeam)}`}
      padding="$sm"
      paddingLeft="$md"
      borderColor={unsaved ? "$action" : "$divider"}
    >
      <Row gap="$xs" paddingRight="$xs">
        <Column flex={1}>
          <MatchMoment match={match} />
          <SaveState saved={pickInForce(saved)} unsaved={unsaved} />
        </Column>
        {quickScores(match.probabilities).map((score) => (
          <ScoreChip key={scoreText(score)} score={score} current={shown} onPick={change} />
        ))}
      </Row>
      {sides.map(({ team, goals, chance }) => (
        <Row key={goals}>
          <Pressable flex={1} flexDirection="row" alignItems="center" gap="$sm" onPress={open}>
            <TeamBadge name={names.team(team)} imageUrl={team.badgeUrl} size={28} />
            <Column flex={1}>
              <Text variant="label" numberOfLines={1}>
                {names.shortTeam(team)}
              </Text>
              {chance !== undefined && (
                <Text variant="micro" muted numberOfLines={1}>
                  {t("round.chance", { percent: format.percent(chance) })}
                </Text>
              )}
            </Column>
          </Pressable>
          <GoalStepper
            team={names.team(team)}
            goals={shown?.[goals]}
            onChange={(value) => change({ [goals]: value })}
          />
        </Row>
      ))}
      {notes.length > 0 && (
        <Column gap="$xs" paddingVertical="$xs">
          <CardNotes notes={notes} />
        </Column>
      )}
      <LineupsNotice match={match} pick={saved} margin="$xs" marginLeft={0} />
    </Card>
  );
}
