import type { ReactNode } from "react";
import { Icon, type IconShape } from "./icon";
import { Row, type StackProps } from "./stack";
import { Text } from "./text";
import { type Tone, tones } from "./theme";

interface BadgeProps extends Omit<StackProps, "children"> {
  label: string;
  tone?: Tone;
  icon?: IconShape;
}

export function Badge({ label, tone = "neutral", icon, ...frame }: BadgeProps): ReactNode {
  const { fill, text } = tones[tone];
  return (
    <Row
      gap="$xs"
      paddingHorizontal="$sm"
      paddingVertical={3}
      borderRadius="$badge"
      backgroundColor={`$${fill}`}
      {...frame}
    >
      {icon && <Icon icon={icon} size={13} color={text} />}
      <Text variant="caption" weight="semibold" tabular flexShrink={1} color={`$${text}`}>
        {label}
      </Text>
    </Row>
  );
}
