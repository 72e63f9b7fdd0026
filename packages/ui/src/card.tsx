import { Pressable } from "./pressable";
import { Column } from "./stack";
import { styled } from "./styling/styled";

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

export const PressableCard = styled(Pressable, {
  ...surface,
  pressStyle: { opacity: 0.85, scale: 0.98 },
  variants,
});
