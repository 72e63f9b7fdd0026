import { useRumorBoard } from "@football/client/rumors";
import { PressableCard } from "@football/ui/card";
import { Icon } from "@football/ui/icon";
import { IconButton } from "@football/ui/icon-button";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

function openCentre(): void {
  router.push("/rumors");
}

export function TransferCentreButton(): ReactNode {
  const { t } = useTranslation("rumors");
  return <IconButton icon={ArrowLeftRight} label={t("centre.title")} onPress={openCentre} />;
}

/** Names the hottest rumors, and so asks for the centre's first page, which then opens at once. */
export function TransferCentreCard(): ReactNode {
  const { t } = useTranslation("rumors");
  const hottest = useRumorBoard({ sort: "hottest" }).data?.pages[0]?.items ?? [];
  const players = [...new Set(hottest.map(({ player }) => player.name))].slice(0, 2).join(", ");
  return (
    <PressableCard
      navy
      flexDirection="row"
      alignItems="center"
      gap="$md"
      padding="$md"
      onPress={openCentre}
    >
      <Column padding={10} borderRadius="$tile" backgroundColor="$navyDeep">
        <Icon icon={ArrowLeftRight} size={22} color="onNavy" />
      </Column>
      <Column flex={1}>
        <Text variant="title" color="$onNavy">
          {t("centre.title")}
        </Text>
        <Text variant="caption" color="$onNavyMuted" numberOfLines={1}>
          {players || t("centre.hint")}
        </Text>
      </Column>
      <Icon icon={ChevronRight} color="onNavy" />
    </PressableCard>
  );
}
