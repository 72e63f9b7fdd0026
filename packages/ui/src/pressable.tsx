import { type StackStyleBase, useStyle, type WithThemeValues } from "@tamagui/core";
import type { ReactNode, Ref } from "react";
import {
  Pressable as NativePressable,
  type PressableProps as NativeProps,
  type View,
  type ViewStyle,
} from "react-native";
import { missingKeys } from "./missing-keys";
import type {} from "./tamagui-config";

type Behaviour = Pick<
  NativeProps,
  | "aria-busy"
  | "aria-checked"
  | "aria-expanded"
  | "aria-hidden"
  | "aria-label"
  | "aria-selected"
  | "onLayout"
  | "role"
  | "tabIndex"
  | "testID"
>;

export interface PressableProps extends Behaviour, WithThemeValues<StackStyleBase> {
  children?: ReactNode;
  ref?: Ref<View>;
  disabled?: boolean;
  /** How it looks under the finger. */
  pressStyle?: { opacity: number; scale?: number };
  onPress?: () => void;
}

const BEHAVIOUR = /^(aria-|on[A-Z]|(children|disabled|ref|role|tabIndex|testID)$)/;

function split(props: object): { behaviour: NativeProps; looks: object } {
  const entries = Object.entries(props);
  return {
    behaviour: Object.fromEntries(entries.filter(([name]) => BEHAVIOUR.test(name))),
    looks: Object.fromEntries(entries.filter(([name]) => !BEHAVIOUR.test(name))),
  };
}

/**
 * Anything that can be tapped. Never put one inside another. It is React Native's, since on phones
 * Tamagui's own `onPress` fires even after the finger has slid off.
 */
export function Pressable({
  role = "button",
  pressStyle = { opacity: 0.65 },
  ...props
}: PressableProps): ReactNode {
  const { behaviour, looks } = split(props);
  const resting: ViewStyle = useStyle<object>({
    minHeight: "$tap",
    justifyContent: "center",
    ...looks,
    ...(props.disabled && { opacity: 0.45 }),
  });
  const { opacity, scale } = pressStyle;
  const held = scale ? { opacity, transform: [{ scale }] } : { opacity };
  return (
    <NativePressable
      role={role}
      {...behaviour}
      {...missingKeys(role, props.disabled ? undefined : props.onPress)}
      style={({ pressed }) => (pressed ? [resting, held] : resting)}
    />
  );
}
