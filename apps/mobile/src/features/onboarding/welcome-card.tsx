import { Card } from "@football/ui/card";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { useColors } from "@football/ui/theme-provider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Circle, G, Path } from "react-native-svg";

export function WelcomeCard(): ReactNode {
  const { t } = useTranslation(["onboarding", "common"]);
  const { onNavy } = useColors();
  return (
    <Card
      navy
      position="relative"
      overflow="hidden"
      gap="$sm"
      padding="$xl"
      minHeight={210}
      justifyContent="flex-end"
    >
      <Column aria-hidden position="absolute" top={0} right={0}>
        <Svg width={220} height={260} viewBox="0 0 220 260">
          <G fill="none" stroke={onNavy} strokeWidth={2} opacity={0.14}>
            <Circle cx={150} cy={70} r={92} />
            <Circle cx={150} cy={70} r={4} fill={onNavy} />
            <Path d="M150 0v260" />
          </G>
        </Svg>
      </Column>
      <Text role="heading" aria-level={1} variant="hero" color="$onNavy" maxWidth={230}>
        {t("common:appName")}
      </Text>
      <Text color="$onNavyMuted">{t("tagline")}</Text>
    </Card>
  );
}
