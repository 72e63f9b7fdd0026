import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Column } from "./stack";
import type { ColorName } from "./theme";
import { useColors } from "./theme-provider";

export type IconShape = LucideIcon;

interface IconProps {
  icon: IconShape;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** Decoration only: what it stands for belongs in a text or label beside it. */
export function Icon({ icon: Shape, size = 20, color = "color", filled }: IconProps): ReactNode {
  const value = useColors()[color];
  return (
    <Column aria-hidden>
      <Shape size={size} color={value} fill={filled ? value : "none"} />
    </Column>
  );
}
