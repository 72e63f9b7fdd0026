import type { RumorPage } from "@football/domain/api/rumors";
import { progressRank, progressStages } from "@football/domain/rumor-stages";
import { Icon } from "@football/ui/icon";
import { Notice } from "@football/ui/notice";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { statusLooks } from "./stage-badge";
import { statusOf } from "./status";

const DISC_SIZE = 34;

function Steps({ rumor }: { rumor: RumorPage }): ReactNode {
  const { t } = useTranslation("rumors");
  const reached = progressRank(rumor.reached);
  const halted = rumor.stage === "denied" || rumor.stale;
  const fill = halted ? "$muted" : rumor.confirmed ? "$live" : "$action";
  return (
    <Row role="list" aria-label={t("board.stage")} alignItems="flex-start">
      {progressStages.map((stage, index) => {
        const passed = index <= reached;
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
                backgroundColor={passed ? fill : "$track"}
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
                backgroundColor={index < reached ? fill : "$track"}
              />
            </Row>
            <Text
              variant="micro"
              weight={index === reached ? "semibold" : "regular"}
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
  const format = useFormat();
  const status = statusOf(rumor);
  const { icon, tone } = statusLooks[status];
  const { transfer } = rumor;
  const meaning = t(`meaning.${status}`, {
    club: (transfer ?? rumor).to.name,
    // A day with no zone is read as local time, so it stays that day everywhere.
    date: transfer && format.date(new Date(`${transfer.date}T12:00`)),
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
