import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Icon, type IconShape } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import { Text } from "./text";
import type { ColorName } from "./theme";
import { useColors } from "./theme-provider";

interface Look {
  text: ColorName;
  fill?: ColorName;
  edge?: ColorName;
}

const looks = {
  primary: { text: "onAction", fill: "action" },
  secondary: { text: "color", fill: "track" },
  outline: { text: "color", edge: "outline" },
  ghost: { text: "link" },
  danger: { text: "onDanger", fill: "danger" },
  dangerOutline: { text: "danger", edge: "danger" },
  onNavy: { text: "navyDeep", fill: "onNavy" },
  outlineOnNavy: { text: "onNavy", edge: "onNavyMuted" },
} satisfies Record<string, Look>;

interface ButtonProps extends Omit<PressableProps, "children"> {
  label: string;
  variant?: keyof typeof looks;
  icon?: IconShape;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  busy = false,
  disabled = false,
  ...frame
}: ButtonProps): ReactNode {
  const { text, fill, edge }: Look = looks[variant];
  const colors = useColors();
  return (
    <Pressable
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      paddingHorizontal="$md"
      paddingVertical="$sm"
      borderRadius="$box"
      borderWidth={1}
      borderColor={edge ? `$${edge}` : "transparent"}
      backgroundColor={fill ? `$${fill}` : "transparent"}
      disabled={disabled || busy}
      aria-busy={busy}
      {...frame}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={colors[text]} />}
      {icon && !busy && <Icon icon={icon} size={18} color={text} />}
      <Text variant="label" centered flexShrink={1} color={`$${text}`}>
        {label}
      </Text>
    </Pressable>
  );
}
