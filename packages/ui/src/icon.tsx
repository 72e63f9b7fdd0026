import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import type { ColorName } from "./theme";
import { useColors } from "./theme-provider";

export type IconShape = LucideIcon;

interface IconProps {
  icon: IconShape;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

const rigid = { flexShrink: 0 };

/** Decoration only: what it stands for belongs in a text or label beside it. */
export function Icon({ icon: Shape, size = 20, color = "color", filled }: IconProps): ReactNode {
  const value = useColors()[color];
  const fill = filled ? value : "none";
  return <Shape aria-hidden size={size} color={value} fill={fill} style={rigid} />;
}
