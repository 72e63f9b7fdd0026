import type { ReactNode } from "react";
import { Row, type StackProps } from "./stack";
import { Text } from "./text";

interface SectionTitleProps extends Omit<StackProps, "children"> {
  title: string;
  leading?: ReactNode;
  action?: ReactNode;
}

export function SectionTitle({ title, leading, action, ...frame }: SectionTitleProps): ReactNode {
  return (
    <Row gap="$sm" paddingTop="$sm" {...frame}>
      {leading}
      <Text role="heading" aria-level={2} variant="title" flex={1}>
        {title}
      </Text>
      {action}
    </Row>
  );
}
