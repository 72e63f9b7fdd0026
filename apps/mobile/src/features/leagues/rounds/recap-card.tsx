import type { Recap } from "@football/domain/api/league-tables";
import type { League } from "@football/domain/api/leagues";
import { Card } from "@football/ui/card";
import { Icon } from "@football/ui/icon";
import { IconButton } from "@football/ui/icon-button";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import Share2 from "lucide-react-native/icons/share-2";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSharePicture } from "../../../components/share-picture";
import { useRoundWords } from "../round-words";
import { RecapPicture } from "./recap-picture";
import { useRecapWords } from "./recap-words";

export function RecapCard({ league, recap }: { league: League; recap: Recap }): ReactNode {
  const { t } = useTranslation("leagues");
  const { title: roundTitle, people } = useRoundWords();
  const { title, winners, points, facts } = useRecapWords(recap, t("recap.you"));
  const round = roundTitle(recap.round);
  const label = t("recap.title", { round });
  const { share, busy, capture } = useSharePicture({
    title: label,
    fileName: `recap-${recap.round.id}`,
    content: <RecapPicture name={league.name} recap={recap} />,
  });
  return (
    <Column>
      <Card navy flush role="group" aria-label={label}>
        <Row gap="$md" padding="$md">
          <Column padding="$md" borderRadius="$tile" backgroundColor="$navyDeep">
            <Icon icon={Trophy} size={28} color="yellowCard" />
          </Column>
          <Column flex={1}>
            <Text variant="caption" color="$onNavyMuted">{`${title} · ${round}`}</Text>
            <Text variant={recap.winners.length > 1 ? "title" : "heading"} color="$onNavy">
              {winners}
            </Text>
            <Text variant="small" weight="semibold" color="$onNavy">
              {points}
            </Text>
          </Column>
          <IconButton
            icon={Share2}
            color="onNavy"
            label={t("recap.share")}
            alignSelf="flex-start"
            marginRight={-7}
            marginTop={-7}
            disabled={busy}
            onPress={share}
          />
        </Row>
        <Column gap="$sm" padding="$md" backgroundColor="$navyDeep">
          {recap.formerWinners.length > 0 && (
            <Text variant="small" color="$onNavy">
              {t("recap.changed", { names: people(recap.formerWinners) })}
            </Text>
          )}
          {recap.outstanding > 0 && (
            <Text variant="caption" color="$onNavyMuted">
              {t("recap.outstanding", { count: recap.outstanding })}
            </Text>
          )}
          {facts.map(({ icon, label, text }) => (
            <Row key={label} gap="$md">
              <Icon icon={icon} size={18} color="onNavyMuted" />
              <Column flex={1}>
                <Text variant="micro" color="$onNavyMuted">
                  {label}
                </Text>
                <Text variant="small" weight="semibold" color="$onNavy">
                  {text}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
      {capture}
    </Column>
  );
}
