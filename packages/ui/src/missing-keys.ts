import { isWeb } from "@tamagui/core";
import type { KeyboardEvent } from "react";
import type { Role } from "react-native";

/**
 * Props for the key that React Native for Web leaves out: it presses only buttons with the space
 * bar, and leaves a link's Enter to an address that ours do not have.
 */
export function missingKeys(role: Role, press: (() => void) | undefined): object | undefined {
  if (!isWeb || !press || role === "button") return undefined;
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== (role === "link" ? "Enter" : " ")) return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}
