import type { ReactNode } from "react";
import { Icon, type IconShape } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import type { ColorName } from "./theme";

interface IconButtonProps extends Omit<PressableProps, "children"> {
  icon: IconShape;
  /** Read out in place of the icon. */
  label: string;
  color?: ColorName;
  filled?: boolean;
  outlined?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  filled,
  outlined,
  ...frame
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      width="$tap"
      height="$tap"
      alignItems="center"
      borderRadius="$round"
      borderWidth={outlined ? 1 : 0}
      borderColor="$outline"
      {...frame}
    >
      <Icon icon={icon} size={22} color={color} filled={filled} />
    </Pressable>
  );
}
