import type { Score } from "@football/domain/api/matches";
import { isSamePick } from "@football/domain/points";
import { scoreText } from "@football/domain/score-text";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { DraftPick } from "../../store/drafts";

interface ScoreChipProps {
  score: Score;
  note?: string;
  current: DraftPick | undefined;
  onPick: (pick: DraftPick) => void;
}

/** Sets both steppers with one tap. */
export function ScoreChip({ score, note, current, onPick }: ScoreChipProps): ReactNode {
  const { t } = useTranslation("predictions");
  const pick = { homeGoals: score.home, awayGoals: score.away };
  const chosen = isSamePick(pick, current);
  const label = t("stepper.set", { score: scoreText(score) });
  return (
    <Pressable
      {...(note ? spokenAs(`${label}, ${note}`) : { "aria-label": label })}
      onPress={() => onPick(pick)}
    >
      <Row
        gap="$xs"
        minHeight={30}
        minWidth={46}
        justifyContent="center"
        paddingHorizontal={note ? 10 : "$xs"}
        borderRadius="$pill"
        backgroundColor={chosen ? "$action" : "$track"}
      >
        <Text variant="small" weight="semibold" tabular color={chosen ? "$onAction" : "$color"}>
          {scoreText(score)}
        </Text>
        {note ? (
          <Text variant="micro" color={chosen ? "$onAction" : "$muted"}>
            {note}
          </Text>
        ) : null}
      </Row>
    </Pressable>
  );
}
