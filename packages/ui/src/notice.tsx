import type { ReactNode } from "react";
import { Icon, type IconShape } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { type Tone, tones } from "./theme";

interface NoticeProps {
  icon: IconShape;
  tone?: Tone;
  title?: string;
  message: string;
  /** A button under the text. */
  children?: ReactNode;
}

/** A tinted box within a page. */
export function Notice({ icon, tone = "info", title, message, children }: NoticeProps): ReactNode {
  const { fill, text } = tones[tone];
  return (
    <Column gap="$md" padding="$md" borderRadius="$box" backgroundColor={`$${fill}`}>
      <Row gap="$sm" alignItems="flex-start">
        <Icon icon={icon} size={18} color={text} />
        <Column flex={1} gap="$xxs">
          {title ? (
            <Text variant="label" color={`$${text}`}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" color={`$${text}`}>
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}
