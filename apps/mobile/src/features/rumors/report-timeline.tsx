import type { RumorReport } from "@football/domain/api/rumors";
import { Badge } from "@football/ui/badge";
import { Button } from "@football/ui/button";
import { Icon } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { tones } from "@football/ui/theme";
import ExternalLink from "lucide-react-native/icons/external-link";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { openLink } from "../../device/links";
import { useFormat } from "../../i18n/use-format";
import { useLanguage } from "../../i18n/use-locale";
import { statusLooks } from "./stage-badge";
import { joinFacts, useMoveWords } from "./use-move-words";

const FIRST_SHOWN = 8;

function ReportRow({ report, last }: { report: RumorReport; last: boolean }): ReactNode {
  const { t } = useTranslation("rumors");
  const format = useFormat();
  const words = useMoveWords();
  const { sourceName, title, language, stage, fee, trackRecord } = report;
  const isForeign = useLanguage() !== language;
  const { icon, tone } = statusLooks[stage];
  const { fill, text } = tones[tone];
  return (
    <Pressable
      role="link"
      testID={`rumor-report-${report.articleId}`}
      flexDirection="row"
      alignItems="stretch"
      gap="$md"
      onPress={() => void openLink(report.url)}
    >
      <Column alignItems="center">
        <Column padding={9} borderRadius="$round" backgroundColor={`$${fill}`}>
          <Icon icon={icon} size={18} color={text} />
        </Column>
        {!last && <Column flex={1} width={2} backgroundColor="$divider" />}
      </Column>
      <Column flex={1} gap="$xxs" paddingBottom={last ? 0 : "$lg"}>
        <Row columnGap="$sm" flexWrap="wrap" justifyContent="space-between">
          <Text variant="label" color={`$${text}`}>
            {joinFacts(t(`status.${stage}`), fee ? words.fee(fee) : undefined)}
          </Text>
          <Text variant="caption" muted>
            {format.dayAndTime(report.publishedAt)}
          </Text>
        </Row>
        <Row gap="$xs">
          <Text variant="small" weight="semibold" flexShrink={1}>
            {sourceName}
          </Text>
          <Icon icon={ExternalLink} size={13} color="muted" />
          {isForeign && (
            <Badge
              role="img"
              aria-label={t(`writtenIn.${language}`)}
              label={language.toUpperCase()}
              tone="warning"
              paddingVertical={0}
            />
          )}
        </Row>
        <Text variant="small">{title}</Text>
        <Text variant="caption" muted>
          {trackRecord ? t("page.trackRecord", trackRecord) : t("page.noTrackRecord")}
        </Text>
      </Column>
    </Pressable>
  );
}

/** Newest first. */
export function ReportTimeline({ reports }: { reports: RumorReport[] }): ReactNode {
  const { t } = useTranslation("rumors");
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? reports : reports.slice(0, FIRST_SHOWN);
  return (
    <Column>
      {shown.map((report, index) => (
        <ReportRow key={report.articleId} report={report} last={index === shown.length - 1} />
      ))}
      {shown.length < reports.length && (
        <Button
          variant="secondary"
          label={t("page.earlier")}
          marginTop="$md"
          onPress={() => setExpanded(true)}
        />
      )}
    </Column>
  );
}
