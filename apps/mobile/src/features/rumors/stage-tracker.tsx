import type { RumorPage } from "@football/domain/api/rumors";
import { progressRank, type ProgressStage, progressStages } from "@football/domain/rumor-stages";
import { Icon } from "@football/ui/icon";
import { Notice } from "@football/ui/notice";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { looksOf, statusLooks } from "./stage-badge";
import { isLoneClaim, statusOf } from "./status";
import { useMoveWords } from "./use-move-words";

const DISC_SIZE = 34;

function Steps({ rumor }: { rumor: RumorPage }): ReactNode {
  const { t } = useTranslation("rumors");
  const halted = rumor.stage === "denied" || rumor.stale || isLoneClaim(rumor);
  // A claim that later reports have outweighed is no step forward.
  const current = rumor.stage === "denied" ? rumor.reached : rumor.stage;
  const isMarked = (stage: ProgressStage | undefined): boolean =>
    stage !== undefined &&
    (stage === current ||
      (rumor.reported.includes(stage) && progressRank(stage) < progressRank(current)));
  const fill = halted ? "$muted" : rumor.confirmed ? "$live" : "$action";
  return (
    <Row role="list" aria-label={t("board.stage")} alignItems="flex-start">
      {progressStages.map((stage, index) => {
        const passed = isMarked(stage);
        const label = t(`step.${stage}`);
        return (
          <Column
            key={stage}
            accessible
            role="listitem"
            aria-label={t(passed ? "page.stepReached" : "page.stepAhead", { step: label })}
            flex={1}
            alignItems="center"
            gap="$xs"
          >
            <Row alignSelf="stretch">
              <Column
                flex={1}
                height={3}
                opacity={index > 0 ? 1 : 0}
                backgroundColor={passed && isMarked(progressStages[index - 1]) ? fill : "$track"}
              />
              <Column
                width={DISC_SIZE}
                height={DISC_SIZE}
                alignItems="center"
                justifyContent="center"
                borderRadius="$round"
                backgroundColor={passed ? fill : "$track"}
              >
                <Icon
                  icon={statusLooks[stage].icon}
                  size={17}
                  color={passed ? "background" : "muted"}
                />
              </Column>
              <Column
                flex={1}
                height={3}
                opacity={index < progressStages.length - 1 ? 1 : 0}
                backgroundColor={passed && isMarked(progressStages[index + 1]) ? fill : "$track"}
              />
            </Row>
            <Text
              variant="micro"
              weight={stage === current ? "semibold" : "regular"}
              muted={!passed}
              centered
            >
              {label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

/** How far the move has come, and what that means. */
export function StageTracker({ rumor }: { rumor: RumorPage }): ReactNode {
  const { t } = useTranslation("rumors");
  const words = useMoveWords();
  const status = statusOf(rumor);
  const { icon, tone } = looksOf(rumor);
  const { transfer } = rumor;
  const meaning = t(`meaning.${isLoneClaim(rumor) ? "loneClaim" : status}`, {
    club: words.club((transfer ?? rumor).to),
    date: transfer && words.day(transfer.date),
    publisher: rumor.claimedBy,
  });
  return (
    <Column gap="$md" paddingTop="$sm">
      <Steps rumor={rumor} />
      <Notice
        icon={icon}
        tone={status === "confirmed" ? "success" : tone}
        title={t(`status.${status}`)}
        message={meaning}
      />
    </Column>
  );
}
