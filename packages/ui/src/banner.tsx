import type { ReactNode } from "react";
import { Icon, type IconShape } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { type Tone, tones } from "./theme";

interface BannerProps {
  icon: IconShape;
  tone: Tone;
  message: string;
}

/** One line across the top of the app. */
export function Banner({ icon, tone, message }: BannerProps): ReactNode {
  const { fill, text } = tones[tone];
  return (
    <Row
      role="status"
      aria-live="polite"
      justifyContent="center"
      gap="$sm"
      paddingHorizontal="$md"
      paddingVertical="$sm"
      backgroundColor={`$${fill}`}
    >
      <Icon icon={icon} size={14} color={text} />
      <Text variant="caption" weight="semibold" flexShrink={1} color={`$${text}`}>
        {message}
      </Text>
    </Row>
  );
}
