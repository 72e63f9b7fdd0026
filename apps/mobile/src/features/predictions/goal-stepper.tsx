import { MAX_PICK_GOALS } from "@football/domain/points";
import { Icon, type IconShape } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface StepProps {
  icon: IconShape;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function Step({ icon, label, ...button }: StepProps): ReactNode {
  return (
    <Pressable aria-label={label} width="$tap" alignItems="center" {...button}>
      <Column
        padding={8}
        borderRadius="$round"
        borderWidth={1}
        borderColor="$outline"
        backgroundColor="$background"
      >
        <Icon icon={icon} size={18} />
      </Column>
    </Pressable>
  );
}

interface GoalStepperProps {
  team: string;
  /** Undefined while nothing is picked. From there, minus gives 0 and plus gives 1. */
  goals: number | undefined;
  disabled?: boolean;
  large?: boolean;
  onChange: (goals: number) => void;
}

export function GoalStepper(props: GoalStepperProps): ReactNode {
  const { team, goals, disabled = false, large, onChange } = props;
  const { t } = useTranslation("predictions");
  return (
    <Row role="group" aria-label={t("stepper.goals", { team })}>
      <Step
        icon={Minus}
        label={t("stepper.fewer", { team })}
        disabled={disabled || goals === 0}
        onPress={() => onChange((goals ?? 1) - 1)}
      />
      <Text
        aria-live="polite"
        variant={large ? "hero" : "heading"}
        minWidth={large ? 42 : 30}
        muted={goals === undefined}
        centered
        tabular
      >
        {goals ?? "–"}
      </Text>
      <Step
        icon={Plus}
        label={t("stepper.more", { team })}
        disabled={disabled || goals === MAX_PICK_GOALS}
        onPress={() => onChange((goals ?? 0) + 1)}
      />
    </Row>
  );
}
