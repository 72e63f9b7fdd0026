import { isWeb } from "@tamagui/core";

/**
 * Props that give a pressable with visible text a fuller sentence for screen readers. On the web
 * its name must stay the visible text, which voice control listens for, so the sentence follows it.
 */
export function spokenAs(sentence: string): { "aria-label"?: string; "aria-description"?: string } {
  return isWeb ? { "aria-description": sentence } : { "aria-label": sentence };
}
