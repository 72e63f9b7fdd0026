import type { ReactNode } from "react";
import { Button } from "./button";
import { Icon, type IconShape } from "./icon";
import { Column } from "./stack";
import { Text } from "./text";

export interface EmptyStateProps {
  icon: IconShape;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <Column alignItems="center" gap="$sm" paddingHorizontal="$lg" paddingVertical="$xxl">
      <Column padding="$lg" marginBottom="$sm" borderRadius="$round" backgroundColor="$track">
        <Icon icon={icon} size={32} color="muted" />
      </Column>
      <Text variant="title" centered>
        {title}
      </Text>
      {hint ? (
        <Text variant="small" muted centered maxWidth={320}>
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} marginTop="$md" minWidth={160} maxWidth="100%" />}
    </Column>
  );
}
