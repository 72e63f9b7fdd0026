import { type GetProps, isWeb } from "@tamagui/core";
import { Column } from "./stack";
import { styled } from "./styling/styled";

// A real button brings keyboard use with it, and the browser's styling, which is undone here.
const platformDefaults = isWeb
  ? ({
      render: "button",
      cursor: "pointer",
      backgroundColor: "transparent",
      borderWidth: 0,
      padding: 0,
      focusVisibleStyle: {
        outlineColor: "$action",
        outlineStyle: "solid",
        outlineWidth: 2,
        outlineOffset: -2,
      },
    } as const)
  : { accessible: true };

/** Anything that can be tapped. Never put one inside another. */
export const Pressable = styled(Column, {
  ...platformDefaults,
  role: "button",
  minHeight: "$tap",
  justifyContent: "center",
  pressStyle: { opacity: 0.65 },
  disabledStyle: { opacity: 0.45, cursor: "default" },
});

export type PressableProps = GetProps<typeof Pressable>;
