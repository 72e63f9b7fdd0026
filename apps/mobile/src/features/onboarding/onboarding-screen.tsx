import { Button } from "@football/ui/button";
import { CentredColumn } from "@football/ui/centred-column";
import { IconButton } from "@football/ui/icon-button";
import { Column, Row } from "@football/ui/stack";
import { Redirect } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { preferencesChanged } from "../../store/preferences";
import { usePermission } from "../alerts/use-permission";
import { AlertsStep } from "./alerts-step";
import { LanguageStep } from "./language-step";
import { PlayersStep } from "./players-step";
import { TeamsStep } from "./teams-step";

const steps = [LanguageStep, TeamsStep, PlayersStep, AlertsStep];

function Progress({ index }: { index: number }): ReactNode {
  const { t } = useTranslation("onboarding");
  return (
    <Row
      role="img"
      aria-label={t("progress", { step: index + 1, steps: steps.length })}
      flex={1}
      gap="$xs"
    >
      {steps.map((_, position) => (
        <Column
          key={position}
          flex={1}
          height={4}
          borderRadius="$round"
          backgroundColor={position <= index ? "$action" : "$divider"}
        />
      ))}
    </Row>
  );
}

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation(["onboarding", "common", "alerts"]);
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { ask } = usePermission();
  const onboarded = useAppSelector((state) => state.preferences.onboarded);
  const [index, setIndex] = useState(0);
  const Step = steps[index];
  const last = index === steps.length - 1;

  useEffect(() => {
    if (Platform.OS !== "android" || index === 0) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setIndex(index - 1);
      return true;
    });
    return () => subscription.remove();
  }, [index]);

  function next(): void {
    if (last) dispatch(preferencesChanged({ onboarded: true }));
    else setIndex(index + 1);
  }

  if (onboarded || !Step) return <Redirect href="/" />;
  return (
    <Column flex={1} paddingBottom={insets.bottom} backgroundColor="$background">
      <CentredColumn>
        <Row minHeight={56} gap="$sm" paddingLeft={index > 0 ? "$xs" : "$lg"} paddingRight="$xs">
          {index > 0 && (
            <IconButton
              icon={ChevronLeft}
              label={t("common:back")}
              onPress={() => setIndex(index - 1)}
            />
          )}
          <Progress index={index} />
          <Button label={t("skip")} variant="ghost" onPress={next} />
        </Row>
        <Column flex={1}>
          <Step />
        </Column>
        <Column
          paddingHorizontal="$lg"
          paddingVertical="$md"
          borderTopWidth={1}
          borderColor="$divider"
        >
          <Button
            label={last ? t("alerts:permission.allow") : t("continue")}
            minHeight={52}
            borderRadius="$pill"
            onPress={last ? () => void ask().finally(next) : next}
          />
        </Column>
      </CentredColumn>
    </Column>
  );
}
