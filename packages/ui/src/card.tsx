import { styled } from "@tamagui/core";
import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "./pressable";
import { Column } from "./stack";

const surface = {
  backgroundColor: "$card",
  borderColor: "$divider",
  borderWidth: 1,
  borderRadius: "$box",
  padding: "$lg",
} as const;

const variants = {
  navy: { true: { backgroundColor: "$navy", borderWidth: 0, borderRadius: "$feature" } },
  /** For rows that reach the card's edges. */
  flush: { true: { padding: 0, overflow: "hidden" } },
} as const;

export const Card = styled(Column, { ...surface, variants });

type PressableCardProps = PressableProps & Partial<Record<keyof typeof variants, boolean>>;

export function PressableCard({ navy, flush, ...props }: PressableCardProps): ReactNode {
  return (
    <Pressable
      {...surface}
      {...(navy && variants.navy.true)}
      {...(flush && variants.flush.true)}
      pressStyle={{ opacity: 0.85, scale: 0.98 }}
      {...props}
    />
  );
}
